import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import type { DateRange } from '@/types/dates';

export function NewMarkerChip({ rangeToMark }: { readonly rangeToMark?: DateRange }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      label={t('markers.newMarker')}
      color="accent"
      leading={<Icon name="plus" size={18} />}
      onPress={() => navigation.navigate('MarkerForm', { rangeToMark })}
    />
  );
}
