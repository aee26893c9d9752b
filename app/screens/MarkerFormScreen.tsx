export function MarkerFormScreen(): null {
  return null;
}
