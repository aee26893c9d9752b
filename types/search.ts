import type { SEARCH_KINDS } from '@/constants/search';

import type { IsoDate } from './dates';
import type { MarkerType } from './markers';

export type SearchKind = (typeof SEARCH_KINDS)[number];

export type SearchEntry = {
  /** Unique within its kind. */
  readonly key: string;
  readonly text: string;
  readonly foldedText: string;
} & (
  | { readonly kind: Exclude<SearchKind, 'markers'>; readonly date: IsoDate }
  /** `date` is null for a marker without marks. */
  | { readonly kind: 'markers'; readonly date: IsoDate | null; readonly marker: MarkerType }
);

export type SearchIndex = Readonly<Record<SearchKind, readonly SearchEntry[]>>;

export interface TextSegment {
  readonly text: string;
  readonly isMatch: boolean;
}
