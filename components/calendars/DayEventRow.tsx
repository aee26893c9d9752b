import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-locale';
import type { DeviceCalendar, DeviceEvent } from '@/types/calendars';
import type { IsoDate } from '@/types/dates';
import { formatTimesOnDate } from '@/utils/calendars/event-times';
import { getCalendarTitle, getEventTitle } from '@/utils/calendars/titles';

interface DayEventRowProps {
  readonly event: DeviceEvent;
  readonly date: IsoDate;
  readonly calendar: DeviceCalendar | undefined;
}

export function DayEventRow({ event, date, calendar }: DayEventRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  const title = getEventTitle(event, t);
  const calendarTitle = calendar && getCalendarTitle(calendar, t);
  const [start, end] = formatTimesOnDate(event, date, dateFormatter, t);

  return (
    <Touchable
      aria-label={[title, end ? `${start} – ${end}` : start, calendarTitle].join(', ')}
      onPress={() => navigation.navigate('EventDetails', { event })}
      style={styles.row}
    >
      <View style={styles.times}>
        <AppText variant="secondary" weight="medium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {start}
        </AppText>
        {end !== undefined && (
          <AppText
            variant="secondary"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {end}
          </AppText>
        )}
      </View>
      <View style={[styles.bar, { backgroundColor: calendar?.color }]} />
      <View style={styles.texts}>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
          {calendarTitle}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingVertical: 7 },
  times: { width: 70, paddingRight: SPACING.xs },
  bar: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: RADII.round },
  texts: { flex: 1, paddingHorizontal: SPACING.md },
});
