import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BirthdayList } from '@/components/birthdays/BirthdayList';
import { ReminderNotice } from '@/components/birthdays/ReminderNotice';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBirthdays } from '@/hooks/birthdays/use-birthdays';

export function BirthdaysScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const birthdays = useBirthdays();
  return (
    <Screen>
      <ScreenHeader
        kind="pushed"
        title={t('birthdays.title')}
        actions={
          <IconButton
            icon="plus"
            label={t('birthdays.form.newTitle')}
            onPress={() => navigation.navigate('BirthdayForm', {})}
          />
        }
      />
      <ReminderNotice />
      {birthdays ? <BirthdayList birthdays={birthdays} /> : <LoadingState />}
    </Screen>
  );
}
