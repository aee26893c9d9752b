import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

/** Ignores `mutate` while a call is pending: a second tap can arrive before `isPending` renders. */
export function useExclusiveMutation<Data, Variables = void>(
  options: Omit<UseMutationOptions<Data, Error, Variables>, 'onSettled'>,
): UseMutationResult<Data, Error, Variables> {
  const isRunning = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled: () => {
      isRunning.current = false;
    },
  });
  return {
    ...mutation,
    mutate: (...parameters) => {
      if (isRunning.current) return;
      isRunning.current = true;
      mutation.mutate(...parameters);
    },
  };
}
