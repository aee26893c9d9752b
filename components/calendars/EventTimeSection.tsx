import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ControlRow } from '@/components/ui/ControlRow';
import { DateButton } from '@/components/ui/DateButton';
import { PickerButton } from '@/components/ui/PickerButton';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDateFormatter } from '@/hooks/use-locale';
import type { IsoDate } from '@/types/dates';
import { getAllDayEnd, getEndAfterMove, type EventFormValues } from '@/utils/calendars/event-form';
import {
  getMinuteOfDay,
  splitWallTime,
  toInstant,
  toWallTime,
  type WallTime,
} from '@/utils/calendars/wall-clock';

const LABEL_KEYS = {
  start: {
    row: 'calendars.form.starts',
    date: 'calendars.form.startDate',
    time: 'calendars.form.startTime',
  },
  end: {
    row: 'calendars.form.ends',
    date: 'calendars.form.endDate',
    time: 'calendars.form.endTime',
  },
} as const;

export function EventTimeSection({
  form,
}: {
  readonly form: UseFormReturn<EventFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [allDay, start, end] = useWatch({ control, name: ['allDay', 'start', 'end'] });
  const errorKey = useFormState({ control, name: 'end' }).errors.end?.message;

  function setEnd(newEnd: WallTime): void {
    setValue('end', newEnd, { shouldDirty: true, shouldValidate: true });
  }

  function setStart(newStart: WallTime): void {
    setValue('start', newStart, { shouldDirty: true });
    setEnd(getEndAfterMove({ start, end }, newStart));
  }

  function setAllDay(isAllDay: boolean): void {
    setValue('allDay', isAllDay, { shouldDirty: true });
    setEnd(isAllDay ? getAllDayEnd({ start, end }) : end);
  }

  return (
    <Section error={errorKey && t(errorKey as ParseKeys)}>
      <SwitchRow title={t('calendars.allDay')} value={allDay} onChange={setAllDay} />
      <TimeRow field="start" value={start} hasTime={!allDay} onChange={setStart} />
      <TimeRow
        field="end"
        value={end}
        hasTime={!allDay}
        minimumDate={splitWallTime(start).date}
        onChange={setEnd}
      />
    </Section>
  );
}

interface TimeRowProps {
  readonly field: keyof typeof LABEL_KEYS;
  readonly value: WallTime;
  readonly hasTime: boolean;
  readonly minimumDate?: IsoDate;
  readonly onChange: (value: WallTime) => void;
}

function TimeRow({ field, value, hasTime, minimumDate, onChange }: TimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { date, minuteOfDay } = splitWallTime(value);
  const instant = toInstant(value);
  const labelKeys = LABEL_KEYS[field];
  return (
    <ControlRow title={t(labelKeys.row)}>
      <View style={styles.pickers}>
        <DateButton
          title={t(labelKeys.date)}
          value={date}
          minimumDate={minimumDate}
          onChange={(newDate) => onChange(toWallTime(newDate, minuteOfDay))}
        />
        {hasTime && (
          <PickerButton
            mode="time"
            title={t(labelKeys.time)}
            text={formatTime(instant.getTime())}
            value={instant}
            onConfirm={(newTime) => onChange(toWallTime(date, getMinuteOfDay(newTime)))}
          />
        )}
      </View>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: 6 },
});
