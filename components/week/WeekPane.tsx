/** The week with its header; fills the Week tab or the right pane of the split view. */
export function WeekPane(): null {
  return null;
}
