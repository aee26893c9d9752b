export function RepeatFormScreen(): null {
  return null;
}
