import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { useHolidayStatus } from '@/hooks/holidays/use-holiday-status';
import { useLocale } from '@/hooks/use-locale';
import { getLocalDate } from '@/utils/dates/iso-date';
import { getCountryName } from '@/utils/holidays/countries';

/** The "Holidays from" line, or the notice that `year` has no cached holidays. */
export function HolidayNotice({ year }: { readonly year: number }): ReactElement | null {
  const { t } = useTranslation();
  const { language, dateFormatter } = useLocale();
  const status = useHolidayStatus(year);

  function getMessage(): string | null {
    switch (status.kind) {
      case 'cached': {
        const date = getLocalDate(new Date(status.fetchedAt));
        return t('holidays.notice.cached', {
          date: dateFormatter.formatDate(date, 'dayMonthYear'),
        });
      }
      case 'missing':
        if (status.isPartial) return t('holidays.notice.partlyMissing');
        return t(status.isOnline ? 'holidays.notice.failed' : 'holidays.notice.offline');
      case 'unavailable':
        return status.isPartial
          ? t('holidays.notice.countryUnavailable', {
              country: getCountryName(status.countryCode, language),
            })
          : t('holidays.notice.yearUnavailable', { year });
      default:
        return null;
    }
  }

  const message = getMessage();
  if (message === null) return null;
  return (
    <View style={styles.row}>
      <Icon
        name={status.kind === 'unavailable' ? 'information-outline' : 'cloud-off-outline'}
        size={15}
        color="secondaryText"
      />
      <AppText
        aria-live="polite"
        variant="secondary"
        color="secondaryText"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  message: { flexShrink: 1 },
});
