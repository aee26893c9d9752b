import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '@/config/query-client';
import { useServices } from '@/hooks/use-services';
import { showErrorSnackbar } from '@/stores/snackbar-store';

export function QueryProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { connectivity } = useServices();
  const [queryClient] = useState(() => createQueryClient(showErrorSnackbar));

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
