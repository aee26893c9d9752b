import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextButton } from '@/components/ui/TextButton';
import { usePermissionAction } from '@/hooks/calendars/use-calendar-permission';
import { useCalendars } from '@/hooks/calendars/use-calendars';
import { useDefaultCalendar } from '@/hooks/calendars/use-create-event';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { groupCalendarsBySource } from '@/utils/calendars/calendar-choice';
import { getCalendarTitle } from '@/utils/calendars/titles';

import { CalendarDot } from './CalendarDot';
import { CalendarSelectRow } from './CalendarSelectRow';

/** The Settings screen's `Section`s for calendars to show and the default calendar. */
export function CalendarSettings(): ReactElement {
  const { t } = useTranslation();
  const { calendars } = useCalendars();
  const { disabledCalendarIds } = useSettings();
  const updateSettings = useUpdateSettings();
  const defaultCalendar = useDefaultCalendar();

  // Filtering `calendars` also drops the ids of calendars that no longer exist.
  function setCalendarEnabled(calendarId: string, isEnabled: boolean): void {
    updateSettings({
      disabledCalendarIds: calendars
        .map(({ id }) => id)
        .filter((id) => (id === calendarId ? !isEnabled : disabledCalendarIds.includes(id))),
    });
  }

  if (calendars.length === 0) {
    return (
      <Section title={t('calendars.settings.heading')}>
        <NoCalendarsRow />
      </Section>
    );
  }

  return (
    <>
      {groupCalendarsBySource(calendars).map(({ source, calendars: sourceCalendars }) => (
        <Section
          key={source}
          title={
            source
              ? t('calendars.settings.sourceHeading', { source })
              : t('calendars.settings.heading')
          }
        >
          {sourceCalendars.map((calendar) => (
            <SwitchRow
              key={calendar.id}
              leading={<CalendarDot color={calendar.color} />}
              title={getCalendarTitle(calendar, t)}
              subtitle={calendar.writable ? undefined : t('calendars.settings.readOnly')}
              value={!disabledCalendarIds.includes(calendar.id)}
              onChange={(isEnabled) => setCalendarEnabled(calendar.id, isEnabled)}
            />
          ))}
        </Section>
      ))}
      {defaultCalendar && (
        <Section>
          <CalendarSelectRow
            title={t('calendars.settings.defaultCalendar')}
            calendarId={defaultCalendar.id}
            onChange={(defaultCalendarId) => updateSettings({ defaultCalendarId })}
          />
        </Section>
      )}
    </>
  );
}

function NoCalendarsRow(): ReactElement {
  const { t } = useTranslation();
  const { permission, isLoading, hasFailed, refresh } = useCalendars();
  const permissionAction = usePermissionAction();

  if (isLoading) return <LoadingState />;
  if (hasFailed) {
    const retryButton = <TextButton label={t('common.retry')} onPress={refresh} />;
    return <ListRow title={t('calendars.unavailable')} trailing={retryButton} />;
  }
  if (!permission?.granted) {
    return (
      <ListRow
        title={t('calendars.settings.accessOff')}
        subtitle={t('calendars.settings.accessOffHint')}
        trailing={<TextButton {...permissionAction} />}
      />
    );
  }
  return (
    <ListRow
      title={t('calendars.settings.noCalendars')}
      subtitle={t('calendars.settings.noCalendarsHint')}
    />
  );
}
