import { useQuery } from '@tanstack/react-query';

import { listMarkerTypes } from '@/lib/database/marker-type-repository';
import type { MarkerType } from '@/types/markers';

import { useDatabase } from '../use-database';

export const MARKER_TYPES_KEY = 'markerTypes';

/** In `sortOrder`; undefined while loading. */
export function useMarkerTypes(): readonly MarkerType[] | undefined {
  const database = useDatabase();
  return useQuery({ queryKey: [MARKER_TYPES_KEY], queryFn: () => listMarkerTypes(database) }).data;
}
