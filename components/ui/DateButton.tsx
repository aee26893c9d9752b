import type { ReactElement } from 'react';

import { MAX_DATE, MIN_DATE } from '@/constants/dates';
import { useDateFormatter } from '@/hooks/use-locale';
import type { IsoDate } from '@/types/dates';
import { getLocalDate, toLocalTime } from '@/utils/dates/iso-date';

import { PickerButton } from './PickerButton';

interface DateButtonProps {
  readonly title: string;
  readonly value: IsoDate;
  readonly minimumDate?: IsoDate;
  readonly maximumDate?: IsoDate;
  readonly onChange: (date: IsoDate) => void;
}

// Midnight does not exist on some daylight-saving days; noon always does.
const NOON = 12;

export function DateButton({
  title,
  value,
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
  onChange,
}: DateButtonProps): ReactElement {
  const { formatDate } = useDateFormatter();
  return (
    <PickerButton
      mode="date"
      title={title}
      text={formatDate(value, 'fullShort')}
      value={toLocalTime(value, NOON)}
      minimumDate={toLocalTime(minimumDate)}
      maximumDate={toLocalTime(maximumDate, 23, 59)}
      onConfirm={(instant) => onChange(getLocalDate(instant))}
    />
  );
}
