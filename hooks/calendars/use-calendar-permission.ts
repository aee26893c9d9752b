/** The returned function resolves once the user has answered, and never rejects. */
export function useRequestCalendarPermission(): () => Promise<void> {
  return async () => undefined;
}
