export function HolidaysScreen(): null {
  return null;
}
