import { useQuery, type QueryClient } from '@tanstack/react-query';

import type { CalendarSource } from '@/services/calendar/calendar-source';
import type { DeviceCalendar } from '@/types/calendars';
import type { PermissionState } from '@/types/permissions';

import { useServices } from '../use-services';
import { CALENDARS_KEY, EVENTS_KEY } from './query-keys';

interface CalendarAccess {
  readonly permission: PermissionState;
  readonly calendars: readonly DeviceCalendar[];
}

interface CalendarsState {
  /** Undefined until the first read succeeds. */
  readonly permission: PermissionState | undefined;
  /** Empty without permission. */
  readonly calendars: readonly DeviceCalendar[];
  readonly isLoading: boolean;
  readonly hasFailed: boolean;
  /** Reads the permission, the calendars and the displayed events again. */
  readonly refresh: () => void;
}

const NO_CALENDARS: readonly DeviceCalendar[] = [];

/** The system reports no changes, so each read of the calendars also expires the cached events. */
async function readAccess(source: CalendarSource, client: QueryClient): Promise<CalendarAccess> {
  const permission = await source.getPermission();
  if (!permission.granted) {
    client.removeQueries({ queryKey: [EVENTS_KEY] });
    return { permission, calendars: NO_CALENDARS };
  }
  const calendars = await source.listCalendars();
  void client.invalidateQueries({ queryKey: [EVENTS_KEY] });
  return { permission, calendars };
}

export function useCalendars(): CalendarsState {
  const { calendarSource } = useServices();
  const { data, isLoading, isError, refetch } = useQuery({
    queryKey: [CALENDARS_KEY],
    queryFn: ({ client }) => readAccess(calendarSource, client),
    refetchOnWindowFocus: 'always',
    retryOnMount: false,
    throwOnError: false,
  });
  return {
    permission: data?.permission,
    calendars: data?.calendars ?? NO_CALENDARS,
    isLoading,
    hasFailed: isError,
    refresh: () => void refetch(),
  };
}
