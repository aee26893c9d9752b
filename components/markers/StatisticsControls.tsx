import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Touchable } from '@/components/ui/Touchable';
import { YearStepper } from '@/components/ui/YearStepper';
import { SPACING } from '@/constants/theme';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

export function StatisticsControls(): ReactElement {
  const { t } = useTranslation();
  const { excludeHolidays } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Card style={styles.card}>
      <YearStepper />
      <Touchable
        role="switch"
        aria-checked={excludeHolidays}
        onPress={() => updateSettings({ excludeHolidays: !excludeHolidays })}
        style={styles.switch}
      >
        <AppText style={styles.label}>{t('markers.statistics.excludeHolidays')}</AppText>
        <SwitchIndicator isOn={excludeHolidays} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: 2 },
  switch: {
    flexShrink: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingRight: 14,
  },
  label: { flexShrink: 1, fontSize: 14, lineHeight: 18, textAlign: 'right' },
});
