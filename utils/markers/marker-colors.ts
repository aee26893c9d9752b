import { MARKER_COLORS } from '@/constants/theme';

const STROKE_BY_FILL = new Map<string, string>(
  MARKER_COLORS.map(({ fill, stroke }) => [fill, stroke]),
);

/** The tone in which outlines, dots, underlines and strikes are drawn. */
export function getStrokeColor(markerColor: string, isOnDarkGround: boolean): string {
  return isOnDarkGround ? markerColor : (STROKE_BY_FILL.get(markerColor) ?? markerColor);
}
