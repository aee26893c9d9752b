import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorOption } from '@/components/ui/ColorOption';
import { ControlRow } from '@/components/ui/ControlRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { HEAT_COLORS } from '@/constants/theme';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

import { SegmentedRow } from './SegmentedRow';

const DENSITIES = ['compact', 'comfortable'] as const;

export function YearViewSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings.yearView')}>
      <SwitchRow
        title={t('settings.heatmap')}
        value={settings.heatmap}
        onChange={(heatmap) => updateSettings({ heatmap })}
      />
      {settings.heatmap && (
        <ControlRow title={t('settings.heatColor')}>
          <View role="radiogroup" aria-label={t('settings.heatColor')} style={styles.colors}>
            {HEAT_COLORS.map(({ name, value }) => (
              <ColorOption
                key={name}
                size={26}
                color={value}
                label={t(`settings.heatColors.${name}`)}
                isSelected={value === settings.heatColor}
                onPress={() => updateSettings({ heatColor: value })}
              />
            ))}
          </View>
        </ControlRow>
      )}
      <SwitchRow
        title={t('settings.weekendShade')}
        value={settings.weekendShade}
        onChange={(weekendShade) => updateSettings({ weekendShade })}
      />
      <SwitchRow
        title={t('settings.weekNumbers')}
        value={settings.weekNumbers}
        onChange={(weekNumbers) => updateSettings({ weekNumbers })}
      />
      <SegmentedRow
        title={t('settings.density')}
        options={DENSITIES.map((value) => ({ value, label: t(`settings.densities.${value}`) }))}
        value={settings.density}
        onChange={(density) => updateSettings({ density })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  colors: { flexDirection: 'row' },
});
