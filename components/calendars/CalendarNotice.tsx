import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { usePermissionAction } from '@/hooks/calendars/use-calendar-permission';
import { useCalendars } from '@/hooks/calendars/use-calendars';
import { useEvents } from '@/hooks/calendars/use-events';
import type { DateRange } from '@/types/dates';

/** The permission banner, or the retry line after a failed query for `range`. */
export function CalendarNotice({ range }: { readonly range: DateRange }): ReactElement | null {
  const { t } = useTranslation();
  const { permission, hasFailed: haveCalendarsFailed, refresh } = useCalendars();
  const { hasFailed: haveEventsFailed } = useEvents(range, false);
  const permissionAction = usePermissionAction();

  if (permission?.granted === false) {
    return (
      <View style={styles.banner}>
        <Banner
          icon="calendar-remove-outline"
          message={t('calendars.accessOff')}
          action={permissionAction}
        />
      </View>
    );
  }
  if (!haveCalendarsFailed && !haveEventsFailed) return null;

  return (
    <Touchable onPress={refresh} style={styles.retryLine}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <AppText
        variant="secondary"
        color="secondaryText"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {t('calendars.loadFailed')}
      </AppText>
      <AppText
        variant="secondary"
        weight="semibold"
        color="accent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('common.retry')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  retryLine: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
  },
  message: { flexShrink: 1 },
});
