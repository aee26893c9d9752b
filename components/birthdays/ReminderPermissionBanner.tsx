import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useRequestReminderPermission } from '@/hooks/birthdays/use-reminder-permission';
import { useServices } from '@/hooks/use-services';
import type { PermissionState } from '@/types/permissions';

/** Says that notifications are off, and offers the prompt or else the system settings. */
export function ReminderPermissionBanner({
  canAskAgain,
}: Pick<PermissionState, 'canAskAgain'>): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const requestPermission = useRequestReminderPermission();
  return (
    <Banner
      icon="bell-off-outline"
      message={t(canAskAgain ? 'birthdays.reminder.notAllowed' : 'birthdays.reminder.denied')}
      action={
        canAskAgain
          ? { label: t('birthdays.reminder.allow'), onPress: () => requestPermission() }
          : { label: t('birthdays.reminder.settings'), onPress: systemUi.openSettings }
      }
    />
  );
}
