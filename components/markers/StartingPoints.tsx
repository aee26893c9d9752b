import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { STARTING_POINTS } from '@/constants/markers';
import { SPACING } from '@/constants/theme';
import type { MarkerType } from '@/types/markers';

import { MarkerSwatch } from './MarkerSwatch';

interface StartingPointsProps {
  readonly onChoose: (startingPoint: Pick<MarkerType, 'name' | 'color' | 'style'>) => void;
}

export function StartingPoints({ onChoose }: StartingPointsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {STARTING_POINTS.map(({ key, color, style }) => {
        const name = t(`markers.startingPoints.${key}`);
        return (
          <Chip
            key={key}
            label={name}
            accessibilityLabel={t('markers.form.startWith', { name })}
            leading={<MarkerSwatch marker={{ color, style }} />}
            onPress={() => onChoose({ name, color, style })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm - 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
