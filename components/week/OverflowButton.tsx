import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { openQuickLook } from '@/stores/view-store';
import type { IsoDate } from '@/types/dates';

interface OverflowButtonProps {
  readonly date: IsoDate;
  readonly count: number;
  readonly style: StyleProp<ViewStyle>;
}

/** "+n" for the items of `date` that have no room. It opens Quick look, which lists them all. */
export function OverflowButton({ date, count, style }: OverflowButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useDateFormatter();
  return (
    <Touchable
      aria-label={t('week.overflowLabel', { count, date: formatDate(date, 'weekdayDayMonth') })}
      onPress={() => openQuickLook(date)}
      style={[styles.button, { backgroundColor: colors.separator }, style]}
    >
      <AppText variant="caption" weight="semibold" allowFontScaling={false} style={styles.count}>
        {t('week.overflow', { count })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: 3,
    borderRadius: RADII.marker,
  },
  count: { minWidth: 28, fontSize: 10, letterSpacing: -0.4, textAlign: 'center' },
});
