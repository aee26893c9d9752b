import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';

interface FigureProps {
  readonly value: number;
  readonly label: string;
  readonly isOverLimit?: boolean;
}

/** A large number over its label, a third of a row wide. */
export function Figure({ value, label, isOverLimit = false }: FigureProps): ReactElement {
  const valueText = useLocale().formatNumber(value);
  return (
    <View accessible aria-label={`${valueText} ${label}`} style={styles.figure}>
      <AppText
        variant="title"
        color={isOverLimit ? 'danger' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {valueText}
      </AppText>
      <AppText variant="secondary" color={isOverLimit ? 'danger' : 'secondaryText'}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { width: '33%' },
  value: { fontSize: 24, lineHeight: 29 },
});
