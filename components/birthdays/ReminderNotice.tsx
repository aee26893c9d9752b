import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { screenStyles } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useBirthdays } from '@/hooks/birthdays/use-birthdays';
import { useReminderPermission } from '@/hooks/birthdays/use-reminder-permission';
import { retryReminderSync, useReminderStore } from '@/stores/reminder-store';

import { ReminderPermissionBanner } from './ReminderPermissionBanner';

/** Shown while a chosen reminder would not fire. */
export function ReminderNotice(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useReminderPermission();
  const hasSyncFailed = useReminderStore((state) => state.hasSyncFailed);
  const hasReminders = useBirthdays()?.some(({ reminder }) => reminder !== 'none');
  const isPermissionMissing = permission !== undefined && !permission.granted;
  if (!hasReminders || !(isPermissionMissing || hasSyncFailed)) return null;

  return (
    <View role="alert" style={[screenStyles.column, styles.container]}>
      {isPermissionMissing ? (
        <ReminderPermissionBanner canAskAgain={permission.canAskAgain} />
      ) : (
        <Banner
          icon="bell-alert-outline"
          message={t('birthdays.reminder.syncFailed')}
          action={{ label: t('common.retry'), onPress: retryReminderSync }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
