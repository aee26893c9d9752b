import { useMutation, useQuery } from '@tanstack/react-query';

import type { ContactBirthday } from '@/types/contacts';

import { useRefreshQueries } from '../use-refresh-queries';
import { useServices } from '../use-services';

const CONTACTS_KEY = 'contacts';

type ContactsState =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly retry: () => void }
  | { readonly status: 'denied'; readonly canAskAgain: boolean }
  | {
      readonly status: 'ready';
      readonly contacts: readonly ContactBirthday[];
      readonly isLimited: boolean;
    };

/** Never prompts. The contacts are read again on foreground, and dropped when it unmounts. */
export function useContactBirthdays(): ContactsState {
  const { contactSource } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: [CONTACTS_KEY],
    queryFn: async (): Promise<ContactsState> => {
      const { granted, canAskAgain, isLimited } = await contactSource.getPermission();
      if (!granted) return { status: 'denied', canAskAgain };
      return { status: 'ready', contacts: await contactSource.listBirthdays(), isLimited };
    },
    gcTime: 0,
    refetchOnWindowFocus: 'always',
    throwOnError: false,
  });

  if (isError) return { status: 'failed', retry: () => void refetch() };
  return data ?? { status: 'loading' };
}

/** The returned function shows the system's prompt, and calls `onAnswer` when it has closed. */
export function useContactPrompt(
  prompt: 'requestPermission' | 'extendLimitedAccess',
): (onAnswer?: () => void) => void {
  const { contactSource } = useServices();
  const { mutate } = useMutation({
    mutationFn: () => contactSource[prompt](),
    onSuccess: useRefreshQueries(CONTACTS_KEY),
    meta: { errorMessageKey: 'birthdays.import.permissionFailed' },
  });
  return (onAnswer) => mutate(undefined, { onSuccess: onAnswer });
}
