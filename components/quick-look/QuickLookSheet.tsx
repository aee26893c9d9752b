/** Open while the view store has a `quickLookDate`. */
export function QuickLookSheet(): null {
  return null;
}
