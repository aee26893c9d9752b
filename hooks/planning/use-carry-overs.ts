import { useQuery } from '@tanstack/react-query';

import { listCarryOvers } from '@/lib/database/carry-over-repository';
import type { CarryOver } from '@/types/markers';

import { useDatabase } from '../use-database';

export const CARRY_OVERS_KEY = 'carryOvers';

/** Of every marker and year; undefined while loading. */
export function useCarryOvers(): readonly CarryOver[] | undefined {
  const database = useDatabase();
  return useQuery({ queryKey: [CARRY_OVERS_KEY], queryFn: () => listCarryOvers(database) }).data;
}

export function useCarryOversOfMarker(
  markerTypeId: string | undefined,
): readonly CarryOver[] | undefined {
  return useCarryOvers()?.filter((carryOver) => carryOver.markerTypeId === markerTypeId);
}
