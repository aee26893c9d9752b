import { MARKER_COLORS } from '@/constants/theme';
import type { MarkerType } from '@/types/markers';

const STROKE_BY_FILL = new Map<string, string>(
  MARKER_COLORS.map(({ fill, stroke }) => [fill, stroke]),
);

/** The tone in which outlines, dots, underlines and strikes are drawn. */
export function getStrokeColor(markerColor: string, isOnDarkBackground: boolean): string {
  return isOnDarkBackground ? markerColor : (STROKE_BY_FILL.get(markerColor) ?? markerColor);
}

/** The first unused color, or the first of the least used ones once all are taken. */
export function chooseNewMarkerColor(markers: readonly Pick<MarkerType, 'color'>[]): string {
  const countUses = (fill: string): number => markers.filter(({ color }) => color === fill).length;
  return MARKER_COLORS.map(({ fill }): string => fill).reduce((best, fill) =>
    countUses(fill) < countUses(best) ? fill : best,
  );
}
