import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SAMPLE_LEAP_YEAR } from '@/constants/birthdays';
import { useDateFormatter } from '@/hooks/use-locale';
import type { ImportCandidate } from '@/types/contacts';
import { formatIsoDate } from '@/utils/dates/iso-date';

interface ContactRowProps {
  readonly candidate: ImportCandidate;
  readonly isSelected: boolean;
  readonly onToggle: (key: string) => void;
}

export function ContactRow({ candidate, isSelected, onToggle }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { key, name, month, day, birthYear, isAlreadyAdded } = candidate;
  const date = formatDate(
    formatIsoDate(birthYear ?? SAMPLE_LEAP_YEAR, month, day),
    birthYear === null ? 'dayMonth' : 'dayMonthYear',
  );

  if (isAlreadyAdded) {
    return (
      <ListRow
        title={name}
        titleColor="secondaryText"
        subtitle={t('birthdays.import.alreadyAdded', { date })}
        leading={<Icon name="check" color="secondaryText" />}
      />
    );
  }
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={name}
      subtitle={date}
      leading={
        <Icon
          name={isSelected ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'}
          color={isSelected ? 'accent' : 'secondaryText'}
        />
      }
      onPress={() => onToggle(key)}
    />
  );
}
