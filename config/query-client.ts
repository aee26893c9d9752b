import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Replaces the general failure message. */
      errorMessageKey?: ParseKeys;
    };
  }
}

/**
 * The defaults suit the local database: a read stays fresh until a write invalidates it, runs
 * offline, and fails into the error boundary. Every failed write reaches `showError`.
 */
export function createQueryClient(showError: (messageKey: ParseKeys) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (_error, _variables, _context, { meta }) => {
        showError(meta?.errorMessageKey ?? 'common.saveFailed');
      },
    }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: 'always' },
    },
  });
}
