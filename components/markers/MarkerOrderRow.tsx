import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import type { MarkerType } from '@/types/markers';

import { MarkerSwatch } from './MarkerSwatch';

interface MarkerOrderRowProps {
  readonly marker: MarkerType;
  readonly index: number;
  readonly markerCount: number;
  readonly onMove: (offset: number) => void;
}

export function MarkerOrderRow({
  marker,
  index,
  markerCount,
  onMove,
}: MarkerOrderRowProps): ReactElement {
  const { t } = useTranslation();
  const { name } = marker;
  return (
    <ListRow
      title={name}
      leading={<MarkerSwatch marker={marker} size={24} />}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-collapse-up"
            label={t('markers.order.moveToTop', { name })}
            disabled={index === 0}
            onPress={() => onMove(-markerCount)}
          />
          <IconButton
            icon="arrow-up"
            label={t('markers.order.moveUp', { name })}
            disabled={index === 0}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('markers.order.moveDown', { name })}
            disabled={index === markerCount - 1}
            onPress={() => onMove(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -SPACING.sm },
});
