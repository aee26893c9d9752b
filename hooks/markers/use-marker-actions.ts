import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deleteMarkerType,
  listMarkerTypes,
  moveMarkerType,
  saveMarkerType,
} from '@/lib/database/marker-type-repository';
import { highlightMarker } from '@/stores/view-store';
import type { DateRange } from '@/types/dates';
import type { MarkerDraft, MarkerType } from '@/types/markers';
import { getYearRange, listDates } from '@/utils/dates/date-range';
import { planAddition } from '@/utils/markers/mark-changes';

import { useMarkSnackbar } from './use-mark-snackbar';
import { MARKER_TYPES_KEY } from './use-marker-types';
import { MARKS_KEY } from './use-marks';
import { MARKER_WRITE_SCOPE } from './write-scope';
import { CARRY_OVERS_KEY } from '../planning/use-carry-overs';
import { useDatabase } from '../use-database';
import { useRefreshQueries } from '../use-refresh-queries';
import { useServices } from '../use-services';

interface SaveMarkerOptions {
  /** Undefined creates a marker. */
  readonly storedMarker: MarkerType | undefined;
  /** The year of the draft's carry-over. */
  readonly year: number;
  /** Marked with the new marker in the same transaction. */
  readonly rangeToMark: DateRange | undefined;
}

export function useSaveMarker({
  storedMarker,
  year,
  rangeToMark,
}: SaveMarkerOptions): (draft: MarkerDraft) => Promise<unknown> {
  const { t } = useTranslation();
  const { createId, getCurrentTime } = useServices();
  const database = useDatabase();
  const range = rangeToMark ?? getYearRange(year);
  const refreshQueries = useRefreshQueries(MARKER_TYPES_KEY, CARRY_OVERS_KEY, MARKS_KEY);
  const showMarkSnackbar = useMarkSnackbar(range);

  return useMutation({
    scope: MARKER_WRITE_SCOPE,
    mutationFn: async ({ carryOverDayCount, ...fields }: MarkerDraft) => {
      const lastMarker = (await listMarkerTypes(database)).at(-1);
      const marker = {
        id: createId(),
        sortOrder: lastMarker ? lastMarker.sortOrder + 1 : 0,
        createdAt: getCurrentTime().toISOString(),
        ...storedMarker,
        ...fields,
      };
      const carryOver =
        carryOverDayCount === null
          ? null
          : { markerTypeId: marker.id, year, dayCount: carryOverDayCount };
      const change = planAddition([], marker.id, rangeToMark ? listDates(range) : [], createId);
      await saveMarkerType(database, marker, carryOver, change);
      return { marker, change };
    },
    onSuccess: async ({ marker, change }) => {
      await refreshQueries();
      const text = t('markers.marked', { count: change.added.length, name: marker.name });
      await showMarkSnackbar({ change, range, marker, text });
    },
  }).mutateAsync;
}

export function useDeleteMarker(): (id: string) => Promise<unknown> {
  const database = useDatabase();
  const refreshQueries = useRefreshQueries(MARKER_TYPES_KEY, CARRY_OVERS_KEY, MARKS_KEY);
  return useMutation({
    scope: MARKER_WRITE_SCOPE,
    mutationFn: (id: string) => deleteMarkerType(database, id),
    onSuccess: () => {
      highlightMarker(null);
      return refreshQueries();
    },
  }).mutateAsync;
}

export function useMoveMarker(): (id: string, offset: number) => void {
  const database = useDatabase();
  const { mutate } = useMutation({
    scope: MARKER_WRITE_SCOPE,
    mutationFn: ({ id, offset }: { id: string; offset: number }) =>
      moveMarkerType(database, id, offset),
    onSuccess: useRefreshQueries(MARKER_TYPES_KEY),
  });
  return (id, offset) => mutate({ id, offset });
}
