import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorOption } from '@/components/ui/ColorOption';
import { MARKER_COLORS, SPACING } from '@/constants/theme';

interface MarkerColorPickerProps {
  readonly value: string;
  readonly onChange: (color: string) => void;
}

export function MarkerColorPicker({ value, onChange }: MarkerColorPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('markers.form.color')} style={styles.grid}>
      {MARKER_COLORS.map(({ name, fill }) => (
        <View key={name} style={styles.cell}>
          <ColorOption
            color={fill}
            label={t(`markers.colors.${name}`)}
            isSelected={fill === value}
            onPress={() => onChange(fill)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, padding: SPACING.sm },
  // Just under a fifth, so that rounding never wraps the fifth cell.
  cell: { flexGrow: 1, flexBasis: '19%' },
});
