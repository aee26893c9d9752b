import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import type { DateRange } from '@/types/dates';

/** For a single day, where the selection bar has no room for the Repeat button. */
export function RepeatChip({ range }: { readonly range: DateRange }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      label={t('year.repeat')}
      leading={<Icon name="repeat" size={18} color="secondaryText" />}
      onPress={() => navigation.navigate('RepeatForm', { range })}
    />
  );
}
