import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { useLocale } from '@/hooks/use-locale';
import { useSettings, useUpdateSettings, useWeekStart } from '@/hooks/use-settings';
import type { Preferences } from '@/types/settings';
import { listWeekdays } from '@/utils/dates/week';

import { SegmentedRow } from './SegmentedRow';
import { WeekendRow } from './WeekendRow';

const THEMES = ['system', 'light', 'dark'] as const;

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const { deviceLocale, dateFormatter } = useLocale();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const weekStart = useWeekStart();

  return (
    <Section title={t('settings.general')}>
      <SelectRow
        title={t('settings.weekStart')}
        options={listWeekdays(deviceLocale.weekStart).map((value) => ({
          value,
          label: dateFormatter.getWeekdayName(value, 'long'),
        }))}
        value={weekStart}
        onChange={(value) => updateSettings({ weekStart: value })}
      />
      <WeekendRow />
      <SelectRow<Preferences['language']>
        title={t('settings.language')}
        options={[
          { value: 'system', label: t('settings.systemLanguage') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <SegmentedRow
        title={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </Section>
  );
}
