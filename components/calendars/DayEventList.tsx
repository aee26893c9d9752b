import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCalendars } from '@/hooks/calendars/use-calendars';
import { useEvents } from '@/hooks/calendars/use-events';
import type { IsoDate } from '@/types/dates';
import { sortEvents } from '@/utils/calendars/event-order';
import { createRange } from '@/utils/dates/date-range';

import { DayEventRow } from './DayEventRow';

/** Quick look's event rows. */
export function DayEventList({ date }: { readonly date: IsoDate }): ReactElement | null {
  const { calendars } = useCalendars();
  const { events } = useEvents(createRange(date));
  if (events.length === 0) return null;
  return (
    <View>
      {sortEvents(events).map((event) => (
        <DayEventRow
          key={event.key}
          event={event}
          date={date}
          calendar={calendars.find(({ id }) => id === event.calendarId)}
        />
      ))}
    </View>
  );
}
