import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { MarkerType } from '@/types/markers';
import { getStrokeColor } from '@/utils/markers/marker-colors';

const SAMPLE_DAYS = [2, 3, 4, 5, 6];

/** Five consecutive days as the marker would draw them. */
export function MarkerPreview({ color, style }: Pick<MarkerType, 'color' | 'style'>): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const stroke = getStrokeColor(color, isDark);
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('markers.form.preview', { style: t(`markers.styles.${style}`) })}
        style={[
          styles.days,
          style === 'fill' && { backgroundColor: color },
          style === 'outline' && { borderColor: stroke },
        ]}
      >
        {SAMPLE_DAYS.map((day) => (
          <View key={day} style={styles.day}>
            <AppText
              variant="row"
              weight={style === 'fill' ? 'bold' : 'medium'}
              color={style === 'fill' ? 'onMarker' : 'text'}
              allowFontScaling={false}
            >
              {day}
            </AppText>
            {style !== 'fill' && style !== 'outline' && (
              <View style={[styles.shape, styles[style], { backgroundColor: stroke }]} />
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.lg },
  days: {
    flexDirection: 'row',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  day: { width: 50, height: 35, alignItems: 'center', justifyContent: 'center' },
  shape: { position: 'absolute', borderRadius: RADII.round },
  underline: { left: 12, right: 12, bottom: 2, height: 3 },
  dot: { top: 14, right: 7, width: 7, height: 7 },
  strike: { top: 16.5, left: 9, right: 9, height: 2, transform: [{ rotate: '-30deg' }] },
});
