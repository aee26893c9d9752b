import { useQuery } from '@tanstack/react-query';

import { listBirthdays } from '@/lib/database/birthday-repository';
import type { Birthday } from '@/types/birthdays';

import { useDatabase } from '../use-database';

/** Every query that reads birthdays starts its key with this. */
export const BIRTHDAYS_KEY = 'birthdays';

/** Ordered by month, day and name; undefined while loading. */
export function useBirthdays(): readonly Birthday[] | undefined {
  const database = useDatabase();
  return useQuery({ queryKey: [BIRTHDAYS_KEY], queryFn: () => listBirthdays(database) }).data;
}
