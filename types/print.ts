import type { MarkerType } from './markers';
import type { GridLayer } from './year';

/** In points of 1/72 inch, in landscape. */
export interface PaperSize {
  readonly width: number;
  readonly height: number;
}

/** TrueType files in base64. */
export interface EmbeddedFonts {
  readonly regular: string;
  readonly bold: string;
}

export interface PageText {
  readonly text: string;
  readonly x: number;
  /** The baseline. */
  readonly y: number;
  readonly fontSize: number;
  readonly color: string;
  readonly isBold?: boolean;
  /** Follows `text` in regular weight and the secondary color. */
  readonly suffix?: string;
  /** `start` when omitted. */
  readonly anchor?: 'middle' | 'end';
}

/** Paths, bottom to top, and the texts above them. */
export interface Drawing {
  readonly layers: readonly GridLayer[];
  readonly texts: readonly PageText[];
}

/** In CSS pixels, with the origin at the top left corner of 1 January. */
export interface PlannerPage extends Drawing {
  readonly viewBox: string;
}

export interface LegendEntry {
  readonly marker: MarkerType;
  readonly countText: string;
}
