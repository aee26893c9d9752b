import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/types/dates';
import { countDays } from '@/utils/dates/date-range';
import { countWeekdays, countWorkingDays, hasWorkingDayLimit } from '@/utils/planning/working-days';

import { useMarkerTypes } from './use-marker-types';
import { useWorkCalendar } from '../planning/use-work-calendar';

/** "7 days · 5 weekdays", in working days when a marker's limit counts those. */
export function useRangeSummary(range: DateRange): string {
  const { t } = useTranslation();
  const markers = useMarkerTypes();
  const calendar = useWorkCalendar(range);
  const daysText = t('common.dayCount', { count: countDays(range) });
  if (!markers || !calendar) return daysText;

  const detailText = markers.some(hasWorkingDayLimit)
    ? t('markers.workingDayCount', { count: countWorkingDays(range, calendar) })
    : t('markers.weekdayCount', { count: countWeekdays(range, calendar.weekendDays) });
  return `${daysText} · ${detailText}`;
}
