export function BirthdaysScreen(): null {
  return null;
}
