export function MarkerListScreen(): null {
  return null;
}
