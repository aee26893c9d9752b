import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateButton } from '@/components/ui/DateButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDeleteCustomHoliday, useSaveCustomHoliday } from '@/hooks/holidays/use-custom-holidays';
import { useDateFormatter } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import { showYear } from '@/stores/view-store';
import type { CustomHoliday } from '@/types/holidays';
import { getYearRange } from '@/utils/dates/date-range';
import { getYear } from '@/utils/dates/iso-date';
import { occursInYear } from '@/utils/holidays/holiday-items';
import {
  customHolidayFieldsSchema,
  MAX_HOLIDAY_NAME_LENGTH,
} from '@/utils/holidays/holiday-schema';

interface CustomHolidayFormProps {
  /** Null creates a holiday. Only the first value counts: a deletion clears it before closing. */
  readonly initialHoliday: CustomHoliday | null;
}

export function CustomHolidayForm({ initialHoliday }: CustomHolidayFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { createId } = useServices();
  const today = useToday();
  const visibleYear = useVisibleYear();
  const saveHoliday = useSaveCustomHoliday();
  const deleteHoliday = useDeleteCustomHoliday();
  const [holiday] = useState(initialHoliday);

  const defaultDate = getYear(today) === visibleYear ? today : getYearRange(visibleYear).start;
  const form = useForm({
    resolver: zodResolver(customHolidayFieldsSchema),
    defaultValues: {
      name: holiday?.name ?? '',
      date: holiday?.date ?? defaultDate,
      repeatsYearly: holiday?.repeatsYearly ?? false,
    },
  });
  const date = useController({ control: form.control, name: 'date' }).field;
  const repeatsYearly = useController({ control: form.control, name: 'repeatsYearly' }).field;
  const repeatHint = t(
    date.value.endsWith('-02-29') ? 'holidays.form.leapDayHint' : 'holidays.form.repeatsHint',
    { date: formatDate(date.value, 'dayMonth'), year: getYear(date.value) },
  );

  async function submitHoliday(fields: Omit<CustomHoliday, 'id'>): Promise<void> {
    const savedHoliday = { ...fields, id: holiday?.id ?? createId() };
    await saveHoliday(savedHoliday);
    if (!occursInYear(savedHoliday, visibleYear)) showYear(getYear(savedHoliday.date));
  }

  return (
    <FormScreen
      title={t(holiday ? 'holidays.form.editTitle' : 'holidays.form.newTitle')}
      form={form}
      onSubmit={submitHoliday}
      deleteAction={
        holiday
          ? { label: t('holidays.form.delete'), onDelete: () => deleteHoliday(holiday) }
          : undefined
      }
    >
      <Section title={t('holidays.form.name')}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('holidays.form.name')}
          placeholder={t('holidays.form.namePlaceholder')}
          lengthLimit={MAX_HOLIDAY_NAME_LENGTH}
          autoFocus={!holiday}
        />
      </Section>
      <Section footer={repeatsYearly.value ? repeatHint : undefined}>
        <ListRow
          title={t('holidays.form.date')}
          trailing={
            <DateButton
              title={t('holidays.form.date')}
              value={date.value}
              onChange={date.onChange}
            />
          }
        />
        <SwitchRow
          title={t('holidays.form.repeatsYearly')}
          value={repeatsYearly.value}
          onChange={repeatsYearly.onChange}
        />
      </Section>
    </FormScreen>
  );
}
