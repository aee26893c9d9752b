import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import {
  dragSelection,
  selectAndOpenDay,
  selectRange,
  toggleDaySelection,
  useSelectionStore,
} from '@/stores/selection-store';
import { getYear } from '@/utils/dates/iso-date';
import { getCellDate, getCellIndex, getNearestCellDate } from '@/utils/year/hit-test';

import { useServices } from '../use-services';

interface CellActions {
  /** The cells of the selection's first and last day, readable from a worklet. */
  readonly selectedCellIndexes: SharedValue<readonly number[]>;
  readonly tapCell: (cellIndex: number) => void;
  readonly longPressCell: (cellIndex: number) => void;
  readonly dragOverCell: (anchorIndex: number, cellIndex: number) => void;
  readonly finishDrag: () => void;
}

/** What the grid's gestures do on the JavaScript thread. A selection change re-renders no caller. */
export function useCellActions(year: number): CellActions {
  const { haptics } = useServices();
  const selectedCellIndexes = useSharedValue<readonly number[]>([]);

  useEffect(() => {
    function copySelection(): void {
      const { selection } = useSelectionStore.getState();
      const ends = selection ? [selection.start, selection.end] : [];
      selectedCellIndexes.set(ends.filter((date) => getYear(date) === year).map(getCellIndex));
    }
    copySelection();
    return useSelectionStore.subscribe(copySelection);
  }, [year, selectedCellIndexes]);

  return {
    selectedCellIndexes,
    tapCell(cellIndex) {
      const date = getCellDate(year, cellIndex);
      if (date) toggleDaySelection(date);
    },
    longPressCell(cellIndex) {
      const date = getCellDate(year, cellIndex);
      if (!date) return;
      haptics.playImpact();
      selectAndOpenDay(date);
    },
    dragOverCell(anchorIndex, cellIndex) {
      const date = getNearestCellDate(year, cellIndex);
      const { dragDate } = useSelectionStore.getState();
      const hasTouchedDay =
        dragDate ?? getCellDate(year, anchorIndex) ?? getCellDate(year, cellIndex);
      if (!hasTouchedDay || date === dragDate) return;
      haptics.playSelection();
      dragSelection(getNearestCellDate(year, anchorIndex), date);
    },
    finishDrag() {
      const { selection, dragDate } = useSelectionStore.getState();
      if (selection && dragDate) selectRange(selection);
    },
  };
}
