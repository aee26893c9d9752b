import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { screenStyles } from '@/components/ui/Screen';
import { useServices } from '@/hooks/use-services';
import type { StartupFailure } from '@/hooks/use-startup';
import { useTheme } from '@/hooks/use-theme';

type Failure = StartupFailure | 'crash';

const ICONS: Record<Failure, IconName> = {
  newerDatabase: 'update',
  unreadableDatabase: 'database-alert-outline',
  crash: 'alert-circle-outline',
};

interface FailureScreenProps {
  readonly failure: Failure;
  readonly onRetry: () => void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { systemUi } = useServices();
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <EmptyState
          illustration={ICONS[failure]}
          title={t(`startup.${failure}.title`)}
          message={t(`startup.${failure}.message`)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
