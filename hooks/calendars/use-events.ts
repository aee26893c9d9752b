import {
  useQueries,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DeviceEvent } from '@/types/calendars';
import type { DateRange } from '@/types/dates';
import { containsDate, intersectRanges } from '@/utils/dates/date-range';

import { useServices } from '../use-services';
import { useSettings } from '../use-settings';
import { EVENTS_KEY } from './query-keys';
import { useCalendars } from './use-calendars';

interface EventsState {
  /** From the enabled calendars, and never from another range. Keeps its identity between renders. */
  readonly events: readonly DeviceEvent[];
  readonly isFetching: boolean;
  /** True when the last query of any calendar failed. `events` keeps that calendar's last result. */
  readonly hasFailed: boolean;
}

function combineResults(results: UseQueryResult<DeviceEvent[]>[]): EventsState {
  return {
    events: results.flatMap(({ data }) => data ?? []),
    isFetching: results.some(({ isFetching }) => isFetching),
    hasFailed: results.some(({ isError }) => isError),
  };
}

/** A day or a week needs no query of its own when an up-to-date result covers it. */
function findCachedEvents(
  queryClient: QueryClient,
  calendarId: string,
  range: DateRange,
): DeviceEvent[] | undefined {
  const [coveringResult] = queryClient.getQueriesData<DeviceEvent[]>({
    queryKey: [EVENTS_KEY, calendarId],
    predicate: ({ queryKey, state }) => {
      const cachedRange = queryKey[2] as DateRange;
      const isCurrent = state.status === 'success' && !state.isInvalidated;
      return (
        isCurrent && containsDate(cachedRange, range.start) && containsDate(cachedRange, range.end)
      );
    },
  });
  return coveringResult?.[1]?.filter(({ dates }) => intersectRanges(dates, range) !== null);
}

/** With `isEnabled` false, returns what is cached for `range` and starts no query. */
export function useEvents(range: DateRange, isEnabled = true): EventsState {
  const { calendarSource } = useServices();
  const queryClient = useQueryClient();
  const { calendars } = useCalendars();
  const { disabledCalendarIds } = useSettings();

  // One query per calendar, so that each fails, refreshes and is switched off on its own.
  return useQueries({
    queries: calendars
      .filter(({ id }) => !disabledCalendarIds.includes(id))
      .map(({ id }) => ({
        queryKey: [EVENTS_KEY, id, range],
        queryFn: ({ signal }: { signal: AbortSignal }) =>
          calendarSource.listEvents(id, range, signal),
        initialData: () => findCachedEvents(queryClient, id, range),
        enabled: isEnabled,
        throwOnError: false,
      })),
    combine: combineResults,
  });
}
