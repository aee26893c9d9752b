import * as fastCheck from 'fast-check';

import { WEEKDAYS } from '@/constants/dates';
import { listDates } from '@/utils/dates/date-range';
import { addDays } from '@/utils/dates/iso-date';
import { countWorkingDays, isWorkingDay } from '@/utils/planning/working-days';

import { BAVARIAN_CALENDAR } from '../../support/work-calendars';

describe('countWorkingDays', () => {
  it('leaves out weekends and holidays', () => {
    expect(countWorkingDays({ start: '2027-05-15', end: '2027-05-30' }, BAVARIAN_CALENDAR)).toBe(8);
  });

  it('agrees with a count day by day, for any weekend', () => {
    fastCheck.assert(
      fastCheck.property(
        fastCheck.nat(365),
        fastCheck.nat(400),
        fastCheck.subarray([...WEEKDAYS]),
        (offset, length, weekendDays) => {
          const start = addDays('2026-12-01', offset);
          const range = { start, end: addDays(start, length) };
          const calendar = { ...BAVARIAN_CALENDAR, weekendDays };

          expect(countWorkingDays(range, calendar)).toBe(
            listDates(range).filter((date) => isWorkingDay(date, calendar)).length,
          );
        },
      ),
    );
  });
});
