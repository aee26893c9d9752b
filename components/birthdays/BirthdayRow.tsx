import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateBadge } from '@/components/ui/DateBadge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SAMPLE_LEAP_YEAR } from '@/constants/birthdays';
import { useDateFormatter } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-today';
import type { BirthdayOccurrence } from '@/types/birthdays';
import { describeCountdown } from '@/utils/birthdays/describe-countdown';
import { formatIsoDate, parseIsoDate } from '@/utils/dates/iso-date';

interface BirthdayRowProps {
  readonly occurrence: BirthdayOccurrence;
  readonly areRemindersAllowed: boolean;
}

export function BirthdayRow({ occurrence, areRemindersAllowed }: BirthdayRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { birthday, date } = occurrence;
  const { month, day } = parseIsoDate(date);
  const color = date === today ? 'accent' : undefined;

  const countdown = describeCountdown(occurrence, today, t);
  const subtitle =
    day === birthday.day
      ? countdown
      : t('birthdays.countdown.leapDay', {
          countdown,
          date: formatDate(formatIsoDate(SAMPLE_LEAP_YEAR, month, birthday.day), 'dayMonth'),
        });
  const hasReminder = birthday.reminder !== 'none';
  const label = t(hasReminder ? 'birthdays.list.rowWithReminder' : 'birthdays.list.row', {
    name: birthday.name,
    date: formatDate(date, 'dayMonth'),
    countdown: subtitle,
    reminder: t(`birthdays.reminder.options.${birthday.reminder}`),
  });

  return (
    <ListRow
      hasChevron
      aria-label={label}
      title={birthday.name}
      titleColor={color}
      subtitle={subtitle}
      leading={<DateBadge month={month} day={day} color={color} />}
      trailing={
        hasReminder && (
          <Icon
            name={areRemindersAllowed ? 'bell-outline' : 'bell-off-outline'}
            size={20}
            color="secondaryText"
          />
        )
      }
      onPress={() => navigation.navigate('BirthdayForm', { birthdayId: birthday.id })}
    />
  );
}
