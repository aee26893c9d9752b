import { create } from 'zustand';

import type { IsoDate } from '@/types/dates';
import { isSupportedDate } from '@/utils/dates/date-range';
import { toSupportedYear } from '@/utils/dates/iso-date';

interface ViewState {
  /** Null follows today. */
  readonly visibleYear: number | null;
  /** Any day of the visible week. Null follows today. */
  readonly weekDate: IsoDate | null;
  readonly quickLookDate: IsoDate | null;
  /** While set, the grid dims every other marker. */
  readonly highlightedMarkerId: string | null;
}

export const useViewStore = create<ViewState>(() => ({
  visibleYear: null,
  weekDate: null,
  quickLookDate: null,
  highlightedMarkerId: null,
}));

export function showYear(year: number): void {
  useViewStore.setState({ visibleYear: toSupportedYear(year) });
}

export function showWeek(weekDate: IsoDate): void {
  useViewStore.setState({ weekDate });
}

export function openQuickLook(quickLookDate: IsoDate): void {
  if (isSupportedDate(quickLookDate)) useViewStore.setState({ quickLookDate });
}

export function closeQuickLook(): void {
  useViewStore.setState({ quickLookDate: null });
}

export function highlightMarker(highlightedMarkerId: string | null): void {
  useViewStore.setState({ highlightedMarkerId });
}
