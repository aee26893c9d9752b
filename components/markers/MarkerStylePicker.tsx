import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MARKER_STYLES } from '@/constants/markers';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { MarkerStyle } from '@/types/markers';

import { MarkerSwatch } from './MarkerSwatch';

interface MarkerStylePickerProps {
  readonly color: string;
  readonly value: MarkerStyle;
  readonly onChange: (style: MarkerStyle) => void;
}

export function MarkerStylePicker({
  color,
  value,
  onChange,
}: MarkerStylePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.accentContainer, borderColor: colors.accent };
  return (
    <View role="radiogroup" aria-label={t('markers.form.style')} style={styles.row}>
      {MARKER_STYLES.map((style) => (
        <Touchable
          key={style}
          role="radio"
          aria-checked={style === value}
          onPress={() => onChange(style)}
          style={[styles.option, style === value && selectedStyle]}
        >
          <MarkerSwatch marker={{ color, style }} size={28} />
          <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`markers.styles.${style}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
});
