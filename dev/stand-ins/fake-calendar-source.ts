import type { CalendarSource } from '@/services/calendar/calendar-source';
import { toDeviceEvents, toNativeEventDetails } from '@/services/calendar/event-mapping';
import type { EventDraft } from '@/types/calendars';
import type { PermissionState } from '@/types/permissions';
import { listDates } from '@/utils/dates/date-range';
import { addDays } from '@/utils/dates/iso-date';

import { listSampleEvents, MAX_SAMPLE_DAY_COUNT, SAMPLE_CALENDARS } from '../data/sample-events';
import { isFreshInstall, type StandInOptions } from '../scenarios';

const PERMISSION_KEY = 'calendarPermission';
const CREATED_EVENTS_KEY = 'createdEvents';
const FAILURE_DELAY_MILLISECONDS = 2000;

export function createFakeCalendarSource(options: StandInOptions): CalendarSource {
  const { scenario, memory, getCurrentTime } = options;
  const calendars = SAMPLE_CALENDARS.map((calendar) => ({
    ...calendar,
    writable: scenario !== 'read-only',
  }));

  function readPermission(): PermissionState {
    const isUndetermined = isFreshInstall(scenario);
    return memory.read(PERMISSION_KEY) ?? { granted: !isUndetermined, canAskAgain: isUndetermined };
  }

  function readCreatedEvents(): EventDraft[] {
    return memory.read(CREATED_EVENTS_KEY) ?? [];
  }

  function assertPermission(): void {
    if (!readPermission().granted) throw new Error('Calendar permission is not granted');
  }

  async function simulateFailure(): Promise<never> {
    await new Promise((resolve) => setTimeout(resolve, FAILURE_DELAY_MILLISECONDS));
    throw new Error(`The calendar provider fails in scenario=${scenario}`);
  }

  return {
    getPermission: async () => readPermission(),
    async requestPermission() {
      memory.write(PERMISSION_KEY, {
        granted: scenario !== 'permission-denied',
        canAskAgain: false,
      });
      return readPermission();
    },
    async listCalendars() {
      assertPermission();
      return calendars;
    },
    async listEvents(calendarId, range) {
      assertPermission();
      if (scenario === 'service-errors') return simulateFailure();
      const currentYear = getCurrentTime().getFullYear();
      const startDates = listDates({
        ...range,
        start: addDays(range.start, -MAX_SAMPLE_DAY_COUNT),
      });
      const events = [
        ...startDates.flatMap((date) => listSampleEvents(scenario, calendarId, date, currentYear)),
        ...readCreatedEvents()
          .filter((draft) => draft.calendarId === calendarId)
          .map((draft, index) => ({
            id: `created-${index}`,
            ...toNativeEventDetails(draft, 'ios'),
          })),
      ];
      return toDeviceEvents(events, { calendarId, range, platform: 'ios' });
    },
    async createEvent(draft) {
      assertPermission();
      if (scenario === 'service-errors') return simulateFailure();
      if (!calendars.some(({ id, writable }) => id === draft.calendarId && writable)) {
        throw new Error(`calendarId=${draft.calendarId} is not a writable calendar`);
      }
      memory.write(CREATED_EVENTS_KEY, [...readCreatedEvents(), draft]);
    },
  };
}
