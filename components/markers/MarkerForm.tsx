import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LimitFields } from '@/components/planning/LimitFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { MAX_MARKER_NAME_LENGTH } from '@/constants/markers';
import { useDeleteMarker, useSaveMarker } from '@/hooks/markers/use-marker-actions';
import { useLocale } from '@/hooks/use-locale';
import type { DateRange } from '@/types/dates';
import type { MarkerDraft, MarkerType } from '@/types/markers';
import { chooseNewMarkerColor } from '@/utils/markers/marker-colors';
import {
  markerFormSchema,
  toMarkerFormValues,
  type MarkerFormValues,
} from '@/utils/markers/marker-form-schema';

import { MarkerColorPicker } from './MarkerColorPicker';
import { MarkerPreview } from './MarkerPreview';
import { MarkerStylePicker } from './MarkerStylePicker';
import { StartingPoints } from './StartingPoints';

interface MarkerFormProps {
  readonly markers: readonly MarkerType[];
  /** Undefined creates a marker. */
  readonly markerTypeId?: string;
  readonly rangeToMark?: DateRange;
  readonly year: number;
  readonly carryOverDayCount: number;
  readonly markCount: number;
}

export function MarkerForm(props: MarkerFormProps): ReactElement {
  // Saving or deleting changes the props while the form is still closing.
  const [{ markers, markerTypeId, rangeToMark, year, carryOverDayCount, markCount }] =
    useState(props);
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const storedMarker = markers.find(({ id }) => id === markerTypeId);
  const saveMarker = useSaveMarker({ storedMarker, year, rangeToMark });
  const deleteMarker = useDeleteMarker();

  const initialMarker = storedMarker ?? {
    name: '',
    color: chooseNewMarkerColor(markers),
    style: 'fill',
    limit: null,
  };
  const form = useForm<MarkerFormValues, unknown, MarkerDraft>({
    resolver: zodResolver(markerFormSchema),
    defaultValues: toMarkerFormValues({ ...initialMarker, carryOverDayCount }, formatNumber),
  });
  const { control } = form;
  const color = useController({ control, name: 'color' }).field;
  const style = useController({ control, name: 'style' }).field;

  function applyStartingPoint(startingPoint: Pick<MarkerType, 'name' | 'color' | 'style'>): void {
    Keyboard.dismiss();
    form.setValue('name', startingPoint.name, { shouldDirty: true, shouldValidate: true });
    color.onChange(startingPoint.color);
    style.onChange(startingPoint.style);
  }

  return (
    <FormScreen
      title={storedMarker ? t('markers.editMarker') : t('markers.newMarker')}
      form={form}
      onSubmit={saveMarker}
      deleteAction={
        storedMarker && {
          label: t('markers.form.delete'),
          confirmation: {
            title: t('markers.form.deleteTitle', { name: storedMarker.name }),
            message:
              markCount > 0
                ? t('markers.form.deleteMessage', { count: markCount })
                : t('markers.form.deleteUnusedMessage'),
          },
          onDelete: () => deleteMarker(storedMarker.id),
        }
      }
    >
      <MarkerPreview color={color.value} style={style.value} />
      <Section title={t('markers.form.name')}>
        <FormTextField
          control={control}
          name="name"
          label={t('markers.form.name')}
          placeholder={t('markers.form.namePlaceholder')}
          lengthLimit={MAX_MARKER_NAME_LENGTH}
          autoFocus={!storedMarker && markers.length > 0}
        />
        {markers.length === 0 && <StartingPoints onChoose={applyStartingPoint} />}
      </Section>
      <Section title={t('markers.form.color')}>
        <MarkerColorPicker value={color.value} onChange={color.onChange} />
      </Section>
      <Section title={t('markers.form.style')}>
        <MarkerStylePicker color={color.value} value={style.value} onChange={style.onChange} />
      </Section>
      <LimitFields control={control} year={year} />
    </FormScreen>
  );
}
