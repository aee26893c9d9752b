export function MarkerOrderScreen(): null {
  return null;
}
