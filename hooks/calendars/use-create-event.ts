import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { showSnackbar } from '@/stores/snackbar-store';
import type { DeviceCalendar, EventDraft } from '@/types/calendars';
import { findDefaultCalendar } from '@/utils/calendars/calendar-choice';
import { getCalendarTitle } from '@/utils/calendars/titles';

import { useServices } from '../use-services';
import { useSettings } from '../use-settings';
import { EVENTS_KEY } from './query-keys';
import { useCalendars } from './use-calendars';

/** Undefined when no calendar is writable. */
export function useDefaultCalendar(): DeviceCalendar | undefined {
  return findDefaultCalendar(useCalendars().calendars, useSettings());
}

/** The message that says why no event can be created; null when one can. */
export function useCreationErrorKey(): ParseKeys | null {
  const { permission, calendars } = useCalendars();
  if (!permission) return 'calendars.unavailable';
  if (!permission.granted) return 'calendars.needsPermission';
  return calendars.some(({ writable }) => writable) ? null : 'calendars.noWritableCalendar';
}

export function useCreateEvent(): (draft: EventDraft) => Promise<void> {
  const { t } = useTranslation();
  const { calendarSource } = useServices();
  const { calendars } = useCalendars();
  const { disabledCalendarIds } = useSettings();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (draft: EventDraft) => calendarSource.createEvent(draft),
    onSuccess: async (_, { calendarId }) => {
      const queryKey = [EVENTS_KEY, calendarId];
      // Invalidation alone would keep a first query that started before the write.
      await queryClient.cancelQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey });

      const calendar = calendars.find(({ id }) => id === calendarId);
      if (!calendar) return;
      const isHidden = disabledCalendarIds.includes(calendarId);
      const messageKey = isHidden ? 'calendars.form.addedToHidden' : 'calendars.form.added';
      showSnackbar(t(messageKey, { calendar: getCalendarTitle(calendar, t) }));
    },
    meta: { errorMessageKey: 'calendars.form.saveFailed' },
  }).mutateAsync;
}
