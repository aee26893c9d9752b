import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useDateFormatter } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { useShowInYear } from '@/hooks/use-show-in-year';
import type { DateRange } from '@/types/dates';
import type { DayMark, MarkerType, WorkCalendar } from '@/types/markers';
import { getYear } from '@/utils/dates/iso-date';
import { countMarks } from '@/utils/markers/statistics';
import { hasWorkingDayLimit } from '@/utils/planning/working-days';

import { MarkerSwatch } from './MarkerSwatch';

interface MarkedRangeRowProps {
  readonly marker: MarkerType;
  readonly range: DateRange;
  readonly marks: readonly DayMark[];
  readonly calendar: WorkCalendar;
}

export function MarkedRangeRow({
  marker,
  range,
  marks,
  calendar,
}: MarkedRangeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const { excludeHolidays } = useSettings();
  const showInYear = useShowInYear();
  const { dayCount, weekdayCount } = countMarks(marks, calendar, excludeHolidays);
  const detailText = hasWorkingDayLimit(marker)
    ? t('markers.workingDayCount', { count: countMarks(marks, calendar, true).weekdayCount })
    : t('markers.weekdayCount', { count: weekdayCount });
  return (
    <ListRow
      hasChevron
      title={formatRange(range, { impliedYear: getYear(range.start) })}
      subtitle={`${t('common.dayCount', { count: dayCount })} · ${detailText}`}
      leading={<MarkerSwatch marker={marker} size={22} />}
      onPress={() => showInYear(range)}
    />
  );
}
