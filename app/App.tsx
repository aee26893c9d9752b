import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from '@/components/startup/FailureScreen';
import { DatabaseContext } from '@/hooks/use-database';
import { ServicesContext } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useStartup } from '@/hooks/use-startup';
import type { Services } from '@/services/services';

import { RootNavigator } from './navigation/RootNavigator';
import { LocaleProvider } from './providers/LocaleProvider';
import { QueryProvider } from './providers/QueryProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { TodayProvider } from './providers/TodayProvider';

export function App({ services }: { readonly services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryProvider>
              <StartupGate />
            </QueryProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StartupGate(): ReactElement | null {
  const startup = useStartup();
  if (startup.status === 'loading') return null;
  if (startup.status === 'ready') {
    return (
      <DatabaseContext value={startup.database}>
        <ReadyApp />
      </DatabaseContext>
    );
  }
  // Without a database there are no settings, so the failure follows the device.
  return (
    <ThemeProvider preference="system">
      <LocaleProvider preference="system">
        <FailureScreen failure={startup.failure} onRetry={startup.retry} />
      </LocaleProvider>
    </ThemeProvider>
  );
}

function ReadyApp(): ReactElement {
  const { theme, language } = useSettings();
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ThemeProvider preference={theme}>
      <LocaleProvider preference={language}>
        <TodayProvider>
          <ErrorBoundary
            onReset={reset}
            fallbackRender={({ resetErrorBoundary }) => (
              <FailureScreen failure="crash" onRetry={resetErrorBoundary} />
            )}
          >
            <RootNavigator />
          </ErrorBoundary>
        </TodayProvider>
      </LocaleProvider>
    </ThemeProvider>
  );
}
