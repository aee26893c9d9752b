import { useNavigation, usePreventRemoveContext } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { openQuickLook } from '@/stores/view-store';
import { getNearestOccurrence } from '@/utils/birthdays/birthday-occurrences';
import { createRange } from '@/utils/dates/date-range';
import { getLocalDate } from '@/utils/dates/iso-date';

import { useBirthdays } from './use-birthdays';
import { useServices } from '../use-services';
import { useShowInYear } from '../use-show-in-year';

/**
 * Opens Quick look at the birthday of a tapped notification. The tap is deferred while the
 * birthdays load, and until a form with unsaved changes is closed.
 */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { preventedRoutes } = usePreventRemoveContext();
  const { reminderScheduler, getCurrentTime } = useServices();
  const showInYear = useShowInYear();
  const birthdays = useBirthdays();
  const tappedBirthdayId = useRef<string | null>(null);

  const openTappedBirthday = useEffectEvent(() => {
    const hasDraft = Object.values(preventedRoutes).some(({ preventRemove }) => preventRemove);
    if (!birthdays || (hasDraft && !navigation.isFocused())) return;

    const birthday = birthdays.find(({ id }) => id === tappedBirthdayId.current);
    tappedBirthdayId.current = null;
    if (!birthday) return;
    const { date } = getNearestOccurrence(birthday, getLocalDate(getCurrentTime()));
    showInYear(createRange(date));
    openQuickLook(date);
  });

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps((birthdayId) => {
        tappedBirthdayId.current = birthdayId;
        openTappedBirthday();
      }),
    [reminderScheduler],
  );
  useEffect(() => navigation.addListener('focus', () => openTappedBirthday()), [navigation]);
  useEffect(() => {
    if (birthdays && navigation.isFocused()) openTappedBirthday();
  }, [birthdays, navigation]);
}
