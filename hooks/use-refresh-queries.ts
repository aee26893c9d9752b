import { useQueryClient } from '@tanstack/react-query';

/**
 * Returns the function to call after a write. Mounted queries under `rootKeys` refetch; the others
 * are dropped, so that a screen or form opened later never starts from the old data.
 */
export function useRefreshQueries(...rootKeys: readonly string[]): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    await Promise.all(
      rootKeys.map((rootKey) => {
        queryClient.removeQueries({ queryKey: [rootKey], type: 'inactive' });
        return queryClient.invalidateQueries({ queryKey: [rootKey] });
      }),
    );
  };
}
