import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { YearIllustration } from '@/components/startup/YearIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useRequestCalendarPermission } from '@/hooks/calendars/use-calendar-permission';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useUpdateSettings } from '@/hooks/use-settings';

const MAX_ILLUSTRATION_SIZE = 360;

function Explanation({
  icon,
  text,
}: {
  readonly icon: IconName;
  readonly text: string;
}): ReactElement {
  return (
    <View style={styles.explanation}>
      <IconTile name={icon} />
      <AppText style={styles.fill}>{text}</AppText>
    </View>
  );
}

export function PermissionGateScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { isShort } = useLayoutMode();
  const requestPermission = useRequestCalendarPermission();
  const updateSettings = useUpdateSettings();
  const [isRequesting, setIsRequesting] = useState(false);
  const size = Math.min(MAX_ILLUSTRATION_SIZE, width * 0.78, height * (isShort ? 0.62 : 0.36));

  async function requestAccessAndContinue(): Promise<void> {
    setIsRequesting(true);
    await requestPermission();
    updateSettings({ hasPassedPermissionGate: true });
  }

  return (
    <Screen background="background">
      <ScrollView contentContainerStyle={[styles.content, isShort && styles.row]}>
        <YearIllustration size={size} />
        <View style={styles.texts}>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>
            {t('startup.gate.title')}
          </AppText>
          <Explanation icon="calendar-outline" text={t('startup.gate.calendars')} />
          <Explanation icon="lock-outline" text={t('startup.gate.privacy')} />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label={t('startup.gate.continue')}
          isBusy={isRequesting}
          onPress={requestAccessAndContinue}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl + SPACING.xs,
    paddingHorizontal: SPACING.xxl + SPACING.xs,
    paddingTop: SPACING.lg,
  },
  row: { flexDirection: 'row' },
  texts: { width: '100%', maxWidth: 400, flexShrink: 1, gap: SPACING.lg },
  explanation: { flexDirection: 'row', gap: SPACING.md },
  footer: {
    width: '100%',
    maxWidth: 456,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xxl + SPACING.xs,
    paddingVertical: SPACING.lg,
  },
});
