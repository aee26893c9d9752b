import { zodResolver } from '@hookform/resolvers/zod';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MarkerSwatch } from '@/components/markers/MarkerSwatch';
import { DateButton } from '@/components/ui/DateButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectRow } from '@/components/ui/SelectRow';
import { useHolidayYearSync } from '@/hooks/holidays/use-holiday-sync';
import { useMarkActions } from '@/hooks/markers/use-mark-actions';
import { useDateFormatter } from '@/hooks/use-locale';
import type { DateRange } from '@/types/dates';
import type { MarkerType } from '@/types/markers';
import { createRange, listYears } from '@/utils/dates/date-range';
import { getLastWritableDate } from '@/utils/markers/write-range';
import {
  createRepeatSchema,
  getDefaultRepeatValues,
  listRepeatedDates,
  REPEAT_UNITS,
} from '@/utils/planning/repeat';

import { RepeatPreview } from './RepeatPreview';

interface RepeatFormProps {
  readonly range: DateRange;
  readonly markers: readonly MarkerType[];
  readonly initialMarker: MarkerType;
}

export function RepeatForm({ range, markers, initialMarker }: RepeatFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const lastWritableDate = getLastWritableDate(range.start);
  const { markDates } = useMarkActions({ start: range.start, end: lastWritableDate });
  const schema = createRepeatSchema(range);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getDefaultRepeatValues(range, initialMarker.id),
  });
  const { control } = form;
  const markerTypeId = useController({ control, name: 'markerTypeId' }).field;
  const unit = useController({ control, name: 'unit', rules: { deps: 'interval' } }).field;
  const { field: endDate, fieldState } = useController({ control, name: 'endDate' });
  const rule = schema.safeParse(useWatch({ control })).data;
  const marker = markers.find(({ id }) => id === markerTypeId.value) ?? initialMarker;
  // A limit in working days needs the holidays of every year that the repeat reaches.
  useHolidayYearSync(listYears(createRange(range.start, endDate.value)));

  return (
    <FormScreen
      title={t('planning.repeat.title')}
      submitLabel={t('planning.repeat.submit')}
      form={form}
      onSubmit={(validRule) => markDates(marker, listRepeatedDates(range, validRule))}
    >
      <RepeatPreview
        range={range}
        dates={rule ? listRepeatedDates(range, rule) : []}
        color={marker.color}
      />
      <Section>
        <ListRow
          title={t('planning.repeat.selection')}
          value={formatRange(range, { monthWidth: 'short' })}
        />
        <SelectRow
          title={t('planning.repeat.marker')}
          options={markers.map((option) => ({
            value: option.id,
            label: option.name,
            leading: <MarkerSwatch marker={option} size={22} />,
          }))}
          value={markerTypeId.value}
          onChange={markerTypeId.onChange}
        />
      </Section>
      <Section
        footer={t('planning.repeat.hint')}
        error={fieldState.error && t(fieldState.error.message as ParseKeys)}
      >
        <FormTextField
          hasInlineLabel
          control={control}
          name="interval"
          label={t('planning.repeat.interval')}
          inputMode="numeric"
        />
        <ListRow
          title={t('planning.repeat.unit')}
          trailing={
            <SegmentedControl
              title={t('planning.repeat.unit')}
              options={REPEAT_UNITS.map((value) => ({
                value,
                label: t(`planning.repeat.units.${value}`),
              }))}
              value={unit.value}
              onChange={unit.onChange}
            />
          }
        />
        <ListRow
          title={t('planning.repeat.endDate')}
          trailing={
            <DateButton
              title={t('planning.repeat.endDate')}
              value={endDate.value}
              minimumDate={range.end}
              maximumDate={lastWritableDate}
              onChange={endDate.onChange}
            />
          }
        />
      </Section>
    </FormScreen>
  );
}
