import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRefreshQueries } from '../use-refresh-queries';
import { useServices } from '../use-services';
import { CALENDARS_KEY } from './query-keys';
import { useCalendars } from './use-calendars';

interface PermissionAction {
  readonly label: string;
  readonly onPress: () => void;
}

/** The returned function resolves once the user has answered, and never rejects. */
export function useRequestCalendarPermission(): () => Promise<void> {
  const { calendarSource } = useServices();
  const { mutate } = useMutation({
    mutationFn: () => calendarSource.requestPermission(),
    onSettled: useRefreshQueries(CALENDARS_KEY),
    meta: { errorMessageKey: 'calendars.permissionFailed' },
  });
  return () => new Promise((resolve) => mutate(undefined, { onSettled: () => resolve() }));
}

/** Asks again while the system allows that, and otherwise opens the system settings. */
export function usePermissionAction(): PermissionAction {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { permission } = useCalendars();
  const requestPermission = useRequestCalendarPermission();
  return permission?.canAskAgain
    ? { label: t('calendars.allow'), onPress: () => void requestPermission() }
    : { label: t('calendars.openSettings'), onPress: () => systemUi.openSettings() };
}
