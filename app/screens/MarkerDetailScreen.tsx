export function MarkerDetailScreen(): null {
  return null;
}
