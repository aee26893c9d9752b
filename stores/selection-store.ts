import { create } from 'zustand';

import type { DateRange, IsoDate } from '@/types/dates';
import { createRange } from '@/utils/dates/date-range';
import { getYear } from '@/utils/dates/iso-date';

import { highlightMarker, openQuickLook, showWeek, showYear } from './view-store';

interface SelectionState {
  readonly selection: DateRange | null;
  /** The day under the finger while a range is being dragged. */
  readonly dragDate: IsoDate | null;
}

export const useSelectionStore = create<SelectionState>(() => ({
  selection: null,
  dragDate: null,
}));

export function selectRange(selection: DateRange): void {
  useSelectionStore.setState({ selection, dragDate: null });
  highlightMarker(null);
  showWeek(selection.start);
}

/** Leaves the visible week alone; `selectRange` moves it when the drag ends. */
export function dragSelection(anchorDate: IsoDate, dragDate: IsoDate): void {
  useSelectionStore.setState({ selection: createRange(anchorDate, dragDate), dragDate });
}

export function toggleDaySelection(date: IsoDate): void {
  const { selection } = useSelectionStore.getState();
  if (selection?.start === date && selection.end === date) clearSelection();
  else selectRange(createRange(date));
}

export function selectAndOpenDay(date: IsoDate): void {
  showYear(getYear(date));
  selectRange(createRange(date));
  openQuickLook(date);
}

export function clearSelection(): void {
  useSelectionStore.setState({ selection: null, dragDate: null });
}
