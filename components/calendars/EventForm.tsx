import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { useCreateEvent, useDefaultCalendar } from '@/hooks/calendars/use-create-event';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { showWeek } from '@/stores/view-store';
import type { IsoDate } from '@/types/dates';
import {
  eventFormSchema,
  getInitialTimes,
  toEventDraft,
  type EventFormValues,
} from '@/utils/calendars/event-form';
import { splitWallTime } from '@/utils/calendars/wall-clock';

import { CalendarSelectRow } from './CalendarSelectRow';
import { EventTimeSection } from './EventTimeSection';

interface EventFormProps {
  readonly date: IsoDate;
  readonly hour?: number;
}

export function EventForm({ date, hour }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const { disabledCalendarIds } = useSettings();
  const defaultCalendar = useDefaultCalendar();
  const createEvent = useCreateEvent();
  const form = useForm<EventFormValues>({
    resolver: zodResolver(eventFormSchema),
    defaultValues: {
      title: '',
      allDay: false,
      calendarId: defaultCalendar?.id ?? '',
      ...getInitialTimes(date, hour, getCurrentTime()),
    },
  });
  const { value: calendarId, onChange: setCalendarId } = useController({
    control: form.control,
    name: 'calendarId',
  }).field;

  async function saveEvent(values: EventFormValues): Promise<void> {
    await createEvent(toEventDraft(values));
    showWeek(splitWallTime(values.start).date);
  }

  return (
    <FormScreen title={t('calendars.form.heading')} form={form} onSubmit={saveEvent}>
      <Section title={t('calendars.form.title')}>
        <FormTextField
          autoFocus
          control={form.control}
          name="title"
          label={t('calendars.form.title')}
          placeholder={t('calendars.form.titlePlaceholder')}
        />
      </Section>
      <EventTimeSection form={form} />
      <Section
        footer={
          disabledCalendarIds.includes(calendarId) ? t('calendars.form.calendarOff') : undefined
        }
      >
        <CalendarSelectRow
          title={t('calendars.form.calendar')}
          calendarId={calendarId}
          onChange={setCalendarId}
        />
      </Section>
    </FormScreen>
  );
}
