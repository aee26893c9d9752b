import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deleteNote,
  findNote,
  listNoteDates,
  listNotes,
  saveNote,
} from '@/lib/database/note-repository';
import { showSnackbar } from '@/stores/snackbar-store';
import type { DateRange, IsoDate } from '@/types/dates';
import type { DayNote } from '@/types/notes';
import { getYearRange } from '@/utils/dates/date-range';

import { useDatabase } from '../use-database';
import { useRefreshQueries } from '../use-refresh-queries';
import { useServices } from '../use-services';

/** Every query that reads notes starts its key with this. */
export const NOTES_KEY = 'notes';

/** Undefined while loading; null when `date` has no note. */
export function useNote(date: IsoDate): DayNote | null | undefined {
  const database = useDatabase();
  return useQuery({ queryKey: [NOTES_KEY, 'day', date], queryFn: () => findNote(database, date) })
    .data;
}

export function useNoteDates(range: DateRange): readonly IsoDate[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: [NOTES_KEY, 'dates', range],
    queryFn: () => listNoteDates(database, range),
  }).data;
}

/** Undefined while loading. */
export function useYearNotes(year: number): readonly DayNote[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: [NOTES_KEY, 'year', year],
    queryFn: () => listNotes(database, getYearRange(year)),
  }).data;
}

/** Saving blank text deletes the note, with Undo. */
export function useSaveNote(date: IsoDate): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const database = useDatabase();
  const refreshNotes = useRefreshQueries(NOTES_KEY);

  const save = useMutation({
    mutationFn: (note: DayNote) => saveNote(database, note),
    onSuccess: refreshNotes,
  });
  const remove = useMutation({
    mutationFn: () => deleteNote(database, date),
    onSuccess: refreshNotes,
  });

  return async (text) => {
    if (text.trim() !== '') {
      return save.mutateAsync({ date, text, updatedAt: getCurrentTime().toISOString() });
    }
    const deletedNote = await remove.mutateAsync();
    if (deletedNote) showSnackbar(t('notes.deleted'), () => save.mutate(deletedNote));
  };
}
