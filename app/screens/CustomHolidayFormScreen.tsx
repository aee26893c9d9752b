export function CustomHolidayFormScreen(): null {
  return null;
}
