import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { LIMIT_COUNTINGS } from '@/constants/markers';
import type { MarkerDraft } from '@/types/markers';
import type { MarkerFormValues } from '@/utils/markers/marker-form-schema';

interface LimitFieldsProps {
  readonly control: Control<MarkerFormValues, unknown, MarkerDraft>;
  /** The year of the carry-over field. */
  readonly year: number;
}

export function LimitFields({ control, year }: LimitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const kind = useController({ control, name: 'limitKind' }).field;
  const counting = useController({ control, name: 'counting' }).field;
  const isYearly = kind.value === 'yearly';
  const isRolling = kind.value === 'rolling';
  const numberField = { control, hasInlineLabel: true };
  const footers = {
    none: undefined,
    yearly: counting.value === 'workingDays' ? t('planning.limit.workingDaysHint') : undefined,
    rolling: t('planning.limit.rollingFooter'),
  };

  return (
    <Section title={t('planning.limit.section')} footer={footers[kind.value]}>
      <SelectRow
        title={t('planning.limit.title')}
        options={[
          { value: 'none', label: t('planning.limit.kinds.none') },
          {
            value: 'yearly',
            label: t('planning.limit.kinds.yearly'),
            subtitle: t('planning.limit.yearlyHint'),
          },
          {
            value: 'rolling',
            label: t('planning.limit.kinds.rolling'),
            subtitle: t('planning.limit.rollingHint'),
          },
        ]}
        value={kind.value}
        onChange={kind.onChange}
      />
      {isYearly && (
        <FormTextField
          {...numberField}
          name="yearlyDayCount"
          label={t('planning.limit.yearlyDayCount')}
          inputMode="decimal"
        />
      )}
      {isYearly && (
        <FormTextField
          {...numberField}
          name="carryOverDayCount"
          label={t('planning.limit.carryOver', { year })}
          placeholder="0"
          inputMode="decimal"
        />
      )}
      {isYearly && (
        <SelectRow
          title={t('planning.limit.counting')}
          options={LIMIT_COUNTINGS.map((value) => ({
            value,
            label: t(`planning.limit.countings.${value}`),
          }))}
          value={counting.value}
          onChange={counting.onChange}
        />
      )}
      {isRolling && (
        <FormTextField
          {...numberField}
          name="rollingDayCount"
          label={t('planning.limit.rollingDayCount')}
          inputMode="numeric"
        />
      )}
      {isRolling && (
        <FormTextField
          {...numberField}
          name="windowDayCount"
          label={t('planning.limit.windowDayCount')}
          inputMode="numeric"
        />
      )}
    </Section>
  );
}
