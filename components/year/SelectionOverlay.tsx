import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useSelectionStore } from '@/stores/selection-store';
import type { GridGeometry } from '@/types/year';
import { computeRangeFrames } from '@/utils/year/hit-test';

/** Keeps the ring off the cell's corner fold and dots. */
const RING_OUTSET = 1;

interface SelectionOverlayProps {
  readonly year: number;
  readonly geometry: GridGeometry;
}

export function SelectionOverlay({ year, geometry }: SelectionOverlayProps): ReactElement[] | null {
  const { colors } = useTheme();
  const selection = useSelectionStore((state) => state.selection);
  if (!selection) return null;

  const paint = {
    borderColor: colors.accent,
    backgroundColor: colors.selection,
    // The halo separates the ring from a heat tint of the same hue.
    boxShadow: `0 0 0 1.5px ${colors.background}`,
  };
  return computeRangeFrames(selection, year, geometry, RING_OUTSET).map((frame, index) => (
    <View key={index} testID="selection" style={[styles.ring, frame, paint]} />
  ));
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: RADII.marker + 1,
    pointerEvents: 'none',
  },
});
