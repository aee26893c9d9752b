export function CountryPickerScreen(): null {
  return null;
}
