import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { MAX_BIRTHDAY_NAME_LENGTH } from '@/constants/birthdays';
import { useDeleteBirthday, useSaveBirthday } from '@/hooks/birthdays/use-birthday-mutations';
import { useDateFormatter } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import type { Birthday } from '@/types/birthdays';
import { createBirthdayFormSchema, toBirthdayFormValues } from '@/utils/birthdays/birthday-form';
import { getNextOccurrence } from '@/utils/birthdays/birthday-occurrences';
import { isLeapDayInCommonYear } from '@/utils/birthdays/birthday-schema';
import { getNextFiring } from '@/utils/birthdays/reminder-firing';

import { BirthDateFields } from './BirthDateFields';
import { ReminderField } from './ReminderField';

/** Creates a birthday when `birthday` is undefined. */
export function BirthdayForm({ birthday }: { readonly birthday?: Birthday }): ReactElement {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const { formatDate, formatTime } = useDateFormatter();
  const today = useToday();
  const saveBirthday = useSaveBirthday(birthday?.id);
  const deleteBirthday = useDeleteBirthday();

  const schema = useMemo(() => createBirthdayFormSchema(today), [today]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toBirthdayFormValues(birthday, today),
  });
  const { control } = form;
  const { value: reminder, onChange: setReminder } = useController({
    control,
    name: 'reminder',
  }).field;

  // The footers depend on the date and the reminder alone, so any valid name will do.
  const details = schema.safeParse({ ...useWatch({ control }), name: '-' }).data;
  const draft = details && { ...details, id: '', notificationId: null };

  function describeDate(entry: Birthday): string {
    const { date, age } = getNextOccurrence(entry, today);
    const values = { age, date: formatDate(date, 'full'), year: entry.birthYear };
    if (isLeapDayInCommonYear(entry)) return t('birthdays.form.notLeapYear', values);
    return t(age ? 'birthdays.form.nextAge' : 'birthdays.form.nextDate', values);
  }

  function describeReminder(entry: Birthday): string | undefined {
    const firing = getNextFiring(entry, getCurrentTime());
    if (!firing) return undefined;
    return t('birthdays.form.nextReminder', {
      date: formatDate(firing.date, 'dayMonthYear'),
      time: formatTime(firing.time),
    });
  }

  return (
    <FormScreen
      title={t(birthday ? 'birthdays.form.editTitle' : 'birthdays.form.newTitle')}
      form={form}
      onSubmit={saveBirthday}
      deleteAction={
        birthday && {
          label: t('birthdays.form.delete'),
          onDelete: () => deleteBirthday(birthday.id),
        }
      }
    >
      <Section title={t('birthdays.form.name')}>
        <FormTextField
          control={control}
          name="name"
          label={t('birthdays.form.name')}
          placeholder={t('birthdays.form.namePlaceholder')}
          lengthLimit={MAX_BIRTHDAY_NAME_LENGTH}
          autoFocus={!birthday}
          autoCapitalize="words"
        />
      </Section>
      <BirthDateFields form={form} footer={draft && describeDate(draft)} />
      <ReminderField
        value={reminder}
        onChange={setReminder}
        footer={draft && describeReminder(draft)}
      />
    </FormScreen>
  );
}
