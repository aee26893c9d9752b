import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { applyMarkChange, listMarks } from '@/lib/database/mark-repository';
import { showSnackbar } from '@/stores/snackbar-store';
import type { DateRange, IsoDate } from '@/types/dates';
import type { DayMark, MarkChange, MarkerType } from '@/types/markers';
import { createRange, listDates } from '@/utils/dates/date-range';
import {
  planAddition,
  planHalfDaySwitch,
  planRemoval,
  planToggle,
} from '@/utils/markers/mark-changes';

import { useMarkSnackbar } from './use-mark-snackbar';
import { MARKS_KEY } from './use-marks';
import { MARKER_WRITE_SCOPE } from './write-scope';
import { useDatabase } from '../use-database';
import { useRefreshQueries } from '../use-refresh-queries';
import { useServices } from '../use-services';

interface MarkWrite {
  readonly range: DateRange;
  readonly marker: MarkerType | null;
  /** Receives the marks that `range` holds when the write's turn comes. */
  readonly planChange: (marks: readonly DayMark[]) => MarkChange;
  readonly describeChange: (change: MarkChange) => string;
}

interface MarkActions {
  readonly toggleMarker: (marker: MarkerType, range: DateRange) => void;
  /** Never removes a mark. */
  readonly markRange: (marker: MarkerType, range: DateRange) => void;
  /** A null `marker` removes every marker. */
  readonly removeMarker: (marker: MarkerType | null, range: DateRange) => void;
  readonly switchHalfDay: (marker: MarkerType, date: IsoDate) => void;
  /** Never removes a mark. Rejects when the write fails. */
  readonly markDates: (marker: MarkerType, sortedDates: readonly IsoDate[]) => Promise<unknown>;
}

/** Each action changes days within `calendarRange` in one transaction, with one Undo. */
export function useMarkActions(calendarRange: DateRange): MarkActions {
  const { t } = useTranslation();
  const { createId } = useServices();
  const database = useDatabase();
  const refreshMarks = useRefreshQueries(MARKS_KEY);
  const showMarkSnackbar = useMarkSnackbar(calendarRange);

  const { mutate, mutateAsync } = useMutation({
    scope: MARKER_WRITE_SCOPE,
    mutationFn: async ({ range, planChange }: MarkWrite) => {
      const change = planChange(await listMarks(database, range));
      await applyMarkChange(database, change);
      return change;
    },
    onSuccess: async (change, { range, marker, describeChange }) => {
      await refreshMarks();
      await showMarkSnackbar({ change, range, marker, text: describeChange(change) });
    },
  });

  function describeMarking(marker: MarkerType | null, { added, removed }: MarkChange): string {
    if (!marker) {
      return t('planning.clear.cleared', { count: new Set(removed.map(({ date }) => date)).size });
    }
    return added.length > 0
      ? t('markers.marked', { count: added.length, name: marker.name })
      : t('markers.unmarked', { count: removed.length, name: marker.name });
  }

  return {
    toggleMarker: (marker, range) =>
      mutate({
        range,
        marker,
        planChange: (marks) => planToggle(marks, marker.id, range, createId),
        describeChange: (change) => describeMarking(marker, change),
      }),
    markRange: (marker, range) =>
      mutate({
        range,
        marker,
        planChange: (marks) => planAddition(marks, marker.id, listDates(range), createId),
        describeChange: (change) => describeMarking(marker, change),
      }),
    removeMarker: (marker, range) =>
      mutate({
        range,
        marker,
        planChange: (marks) => planRemoval(marks, marker?.id ?? null),
        describeChange: (change) => describeMarking(marker, change),
      }),
    switchHalfDay: (marker, date) =>
      mutate({
        range: createRange(date),
        marker,
        planChange: (marks) => planHalfDaySwitch(marks, marker.id),
        describeChange: ({ added }) =>
          added[0]?.isHalfDay
            ? t('planning.halfDay.switchedToHalf', { name: marker.name })
            : t('planning.halfDay.switchedToFull', { name: marker.name }),
      }),
    markDates: async (marker, sortedDates) => {
      const [firstDate] = sortedDates;
      if (!firstDate) return;
      const { added } = await mutateAsync({
        range: createRange(firstDate, sortedDates.at(-1)),
        marker,
        planChange: (marks) => planAddition(marks, marker.id, sortedDates, createId),
        describeChange: (change) => describeMarking(marker, change),
      });
      if (added.length === 0) showSnackbar(t('markers.alreadyMarked', { name: marker.name }));
    },
  };
}
