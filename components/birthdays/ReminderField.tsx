import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { BIRTHDAY_REMINDERS } from '@/constants/birthdays';
import { SPACING } from '@/constants/theme';
import {
  useReminderPermission,
  useRequestReminderPermission,
} from '@/hooks/birthdays/use-reminder-permission';
import type { BirthdayReminder } from '@/types/birthdays';
import type { PermissionState } from '@/types/permissions';

import { ReminderPermissionBanner } from './ReminderPermissionBanner';

interface ReminderFieldProps {
  readonly value: BirthdayReminder;
  readonly onChange: (value: BirthdayReminder) => void;
  /** Shown while notifications are allowed. */
  readonly footer?: string;
}

/** Android 13 reports a denial before the first prompt, so `granted` alone does not decide. */
function isFinallyDenied({ granted, canAskAgain }: PermissionState): boolean {
  return !granted && !canAskAgain;
}

/** Asks for the notification permission when a reminder is chosen without it. */
export function ReminderField({ value, onChange, footer }: ReminderFieldProps): ReactElement {
  const { t } = useTranslation();
  const permission = useReminderPermission();
  const requestPermission = useRequestReminderPermission();
  const isDisabled = permission !== undefined && isFinallyDenied(permission);
  const hasHint = isDisabled || (permission?.granted === false && value !== 'none');

  function chooseReminder(reminder: BirthdayReminder): void {
    onChange(reminder);
    if (reminder === 'none' || permission?.granted) return;
    // A final denial disables the field, which would lock the new choice in.
    requestPermission((answer) => isFinallyDenied(answer) && onChange(value));
  }

  return (
    <View style={styles.container}>
      <Section footer={permission?.granted ? footer : undefined}>
        <SelectRow
          title={t('birthdays.reminder.label')}
          options={BIRTHDAY_REMINDERS.map((reminder) => ({
            value: reminder,
            label: t(`birthdays.reminder.options.${reminder}`),
          }))}
          value={value}
          onChange={chooseReminder}
          disabled={isDisabled}
        />
      </Section>
      {hasHint && <ReminderPermissionBanner canAskAgain={!isDisabled} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
