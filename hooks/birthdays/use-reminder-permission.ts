import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PermissionState } from '@/types/permissions';

import { useServices } from '../use-services';

const REMINDER_PERMISSION_KEY = ['reminderPermission'];

/** Undefined until it is known. It is read again on each return to the foreground. */
export function useReminderPermission(): PermissionState | undefined {
  const { reminderScheduler } = useServices();
  return useQuery({
    queryKey: REMINDER_PERMISSION_KEY,
    queryFn: () => reminderScheduler.getPermission(),
    refetchOnWindowFocus: 'always',
    throwOnError: false,
  }).data;
}

/** The returned function prompts, and calls `onAnswer` with the resulting permission. */
export function useRequestReminderPermission(): (
  onAnswer?: (permission: PermissionState) => void,
) => void {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: async () => {
      await reminderScheduler.prepareChannel(t('birthdays.notification.channel'));
      return reminderScheduler.requestPermission();
    },
    onSuccess: (permission) => queryClient.setQueryData(REMINDER_PERMISSION_KEY, permission),
    meta: { errorMessageKey: 'birthdays.reminder.permissionFailed' },
  });
  return (onAnswer) => mutate(undefined, { onSuccess: onAnswer });
}
