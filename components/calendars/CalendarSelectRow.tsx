import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/SelectRow';
import { useCalendars } from '@/hooks/calendars/use-calendars';
import { getCalendarTitle } from '@/utils/calendars/titles';

import { CalendarDot } from './CalendarDot';

interface CalendarSelectRowProps {
  readonly title: string;
  readonly calendarId: string;
  readonly onChange: (calendarId: string) => void;
}

/** Chooses among the writable calendars. */
export function CalendarSelectRow({
  title,
  calendarId,
  onChange,
}: CalendarSelectRowProps): ReactElement {
  const { t } = useTranslation();
  const { calendars } = useCalendars();
  const options = calendars
    .filter(({ writable }) => writable)
    .map((calendar) => ({
      value: calendar.id,
      label: getCalendarTitle(calendar, t),
      subtitle: calendar.source || undefined,
      leading: <CalendarDot color={calendar.color} />,
    }));
  return <SelectRow title={title} options={options} value={calendarId} onChange={onChange} />;
}
