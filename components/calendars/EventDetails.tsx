import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { RADII, SPACING } from '@/constants/theme';
import { useCalendars } from '@/hooks/calendars/use-calendars';
import { useDateFormatter } from '@/hooks/use-locale';
import type { DeviceEvent } from '@/types/calendars';
import { describeEventTimes } from '@/utils/calendars/event-times';
import { getCalendarTitle, getEventTitle } from '@/utils/calendars/titles';

export function EventDetails({ event }: { readonly event: DeviceEvent }): ReactElement {
  const { t } = useTranslation();
  const calendar = useCalendars().calendars.find(({ id }) => id === event.calendarId);
  const timeLines = describeEventTimes(event, useDateFormatter(), t);

  return (
    <>
      <Section>
        <View style={styles.summary}>
          <View style={[styles.bar, { backgroundColor: calendar?.color }]} />
          <View style={styles.texts}>
            <AppText selectable role="heading" variant="header" style={styles.title}>
              {getEventTitle(event, t)}
            </AppText>
            {timeLines.map((line) => (
              <AppText key={line} color="secondaryText">
                {line}
              </AppText>
            ))}
          </View>
        </View>
        {calendar && (
          <ListRow
            leading={<IconTile name="calendar-blank-outline" />}
            title={getCalendarTitle(calendar, t)}
            subtitle={calendar.source || undefined}
          />
        )}
        {event.location !== null && (
          <ListRow leading={<IconTile name="map-marker-outline" />} title={event.location} />
        )}
      </Section>
      {event.notes !== null && (
        <Section title={t('calendars.details.notes')}>
          <AppText selectable style={styles.notes}>
            {event.notes}
          </AppText>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  bar: { width: 4, borderRadius: RADII.round },
  texts: { flex: 1 },
  title: { paddingBottom: SPACING.xs },
  notes: { padding: 14 },
});
