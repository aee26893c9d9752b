import { useMutation } from '@tanstack/react-query';

import { applyMarkChange, listMarks } from '@/lib/database/mark-repository';
import { listMarkerTypes } from '@/lib/database/marker-type-repository';
import { showSnackbar } from '@/stores/snackbar-store';
import type { DateRange } from '@/types/dates';
import type { MarkChange, MarkerType } from '@/types/markers';
import { planUndo } from '@/utils/markers/mark-changes';

import { MARKS_KEY } from './use-marks';
import { MARKER_WRITE_SCOPE } from './write-scope';
import { useOverrunWarning } from '../planning/use-overrun-warning';
import { useDatabase } from '../use-database';
import { useRefreshQueries } from '../use-refresh-queries';

interface StoredChange {
  readonly change: MarkChange;
  /** Contains every mark of `change`. */
  readonly range: DateRange;
  /** Null when the change concerns several markers. */
  readonly marker: MarkerType | null;
  readonly text: string;
}

/**
 * Returns a function that reports a stored change within `calendarRange`, with Undo and with a
 * warning if it exceeds a limit.
 */
export function useMarkSnackbar(
  calendarRange: DateRange,
): (storedChange: StoredChange) => Promise<void> {
  const database = useDatabase();
  const describeOverrun = useOverrunWarning(calendarRange);
  const { mutate: undoChange } = useMutation({
    scope: MARKER_WRITE_SCOPE,
    mutationFn: async ({ change, range }: StoredChange) => {
      const markerTypeIds = new Set((await listMarkerTypes(database)).map(({ id }) => id));
      const marks = await listMarks(database, range);
      await applyMarkChange(database, planUndo(marks, change, markerTypeIds));
    },
    onSuccess: useRefreshQueries(MARKS_KEY),
  });

  return async (storedChange) => {
    const { change, range, marker, text } = storedChange;
    if (change.added.length === 0 && change.removed.length === 0) return;
    const warning = marker && (await describeOverrun(marker, range, change.added));
    showSnackbar(warning ? `${text} ${warning}` : text, () => undoChange(storedChange));
  };
}
