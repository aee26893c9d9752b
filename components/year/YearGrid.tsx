import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridGeometry, YearCells } from '@/types/year';
import { buildLabelColumns } from '@/utils/year/grid-labels';
import { buildGridLayers, type GridAppearance } from '@/utils/year/grid-layers';
import { isolateMarker } from '@/utils/year/year-cells';

import { GridLabels } from './GridLabels';
import { GridPaths } from './GridPaths';

interface YearGridProps extends GridAppearance {
  readonly cells: YearCells;
  readonly geometry: GridGeometry;
  /** Indexed by `Weekday`. */
  readonly weekdayLabels: readonly string[];
  readonly highlightedMarkerId: string | null;
}

/** Any change inside an `Svg` repaints all of it, so the selection is not among the props. */
export const YearGrid = memo(function YearGrid({
  cells,
  geometry,
  weekdayLabels,
  highlightedMarkerId,
  ...appearance
}: YearGridProps): ReactElement {
  const shownCells = highlightedMarkerId ? isolateMarker(cells, highlightedMarkerId) : cells;
  const dimmedCells = highlightedMarkerId ? cells : undefined;
  return (
    <View aria-hidden style={styles.grid}>
      <GridPaths layers={buildGridLayers(shownCells, geometry, appearance, dimmedCells)} />
      <GridLabels
        columns={buildLabelColumns(shownCells, geometry, weekdayLabels, appearance.today)}
        geometry={geometry}
        colors={appearance.theme.colors}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
