import type { TFunction } from 'i18next';

import type { DateFormatter } from '../dates/date-formatter';
import { getLocalDate } from '../dates/iso-date';

/** "10 January 2027 at 09:41", in the device's time zone. */
export function describeBackupTime(
  timestamp: string,
  { formatDate, formatTime }: DateFormatter,
  t: TFunction,
): string {
  const instant = new Date(timestamp);
  return t('backup.dateAndTime', {
    date: formatDate(getLocalDate(instant), 'dayMonthYear'),
    time: formatTime(instant.getTime()),
  });
}
