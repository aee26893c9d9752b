export function LongBreaksScreen(): null {
  return null;
}
