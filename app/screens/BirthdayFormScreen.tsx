export function BirthdayFormScreen(): null {
  return null;
}
