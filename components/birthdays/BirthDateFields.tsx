import { useEffect, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { MONTHS } from '@/constants/dates';
import { useDateFormatter } from '@/hooks/use-locale';
import type { BirthdayDetails } from '@/types/birthdays';
import type { BirthdayFormValues } from '@/utils/birthdays/birthday-form';

const YEAR_DIGIT_COUNT = 4;

interface BirthDateFieldsProps {
  readonly form: UseFormReturn<BirthdayFormValues, unknown, BirthdayDetails>;
  readonly footer?: string;
}

export function BirthDateFields({ form, footer }: BirthDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getMonthName } = useDateFormatter();
  const { control, subscribe, trigger, clearErrors } = form;
  const { value: month, onChange: setMonth } = useController({ control, name: 'month' }).field;

  // The three fields constrain each other, so a change to one validates each that is complete.
  useEffect(
    () =>
      subscribe({
        name: ['month', 'day', 'birthYear'],
        formState: { values: true },
        callback: ({ values }) => {
          if (values.day !== '') void trigger('day');
          if (values.birthYear.length >= YEAR_DIGIT_COUNT) void trigger('birthYear');
          else clearErrors('birthYear');
        },
      }),
    [subscribe, trigger, clearErrors],
  );

  return (
    <Section title={t('birthdays.form.date')} footer={footer}>
      <SelectRow
        title={t('birthdays.form.month')}
        options={MONTHS.map((value) => ({ value, label: getMonthName(value, 'long') }))}
        value={month}
        onChange={setMonth}
      />
      <FormTextField
        hasInlineLabel
        control={control}
        name="day"
        label={t('birthdays.form.day')}
        placeholder={t('birthdays.form.dayPlaceholder')}
        inputMode="numeric"
      />
      <FormTextField
        hasInlineLabel
        control={control}
        name="birthYear"
        label={t('birthdays.form.year')}
        placeholder={t('birthdays.form.yearPlaceholder')}
        inputMode="numeric"
      />
    </Section>
  );
}
