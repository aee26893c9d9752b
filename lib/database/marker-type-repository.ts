import type { MarkerType } from '@/types/markers';

import type { Database } from './database';
import { markerTypes } from './schema';

export async function listMarkerTypes(database: Database): Promise<MarkerType[]> {
  return database.select().from(markerTypes).orderBy(markerTypes.sortOrder);
}
