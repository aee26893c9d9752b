import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useCalendars } from '@/hooks/calendars/use-calendars';
import { useEvents } from '@/hooks/calendars/use-events';
import type { DateRange } from '@/types/dates';

/** Shown while the last query for `range` has failed, so that its days do not look free. */
export function EventRetryLine({ range }: { readonly range: DateRange }): ReactElement | null {
  const { t } = useTranslation();
  const { hasFailed: haveCalendarsFailed, refresh } = useCalendars();
  const { hasFailed: haveEventsFailed } = useEvents(range, false);
  if (!haveCalendarsFailed && !haveEventsFailed) return null;

  const textProps = { variant: 'secondary', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  return (
    <Touchable onPress={refresh} style={styles.line}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <AppText {...textProps} color="secondaryText" style={styles.message}>
        {t('calendars.loadFailed')}
      </AppText>
      <AppText {...textProps} weight="semibold" color="accent">
        {t('common.retry')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
  },
  message: { flexShrink: 1 },
});
