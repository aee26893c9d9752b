import { SEARCH_KINDS } from '@/constants/search';
import type { SearchEntry, SearchIndex, SearchKind } from '@/types/search';

import { foldText } from './fold-text';

interface ResultGroup {
  readonly kind: SearchKind;
  readonly entries: readonly SearchEntry[];
}

export interface ResultSection {
  readonly key: SearchKind;
  readonly data: readonly SearchEntry[];
  readonly matchCount: number;
}

/** A collapsed group shows this many entries, so that the groups after it stay reachable. */
const COLLAPSED_ENTRY_COUNT = 5;

export function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** An entry matches when it contains every one of `terms`, in any order. */
export function findMatches(index: SearchIndex, terms: readonly string[]): ResultGroup[] {
  if (terms.length === 0) return [];
  return SEARCH_KINDS.map((kind) => ({
    kind,
    entries: index[kind].filter(({ foldedText }) =>
      terms.every((term) => foldedText.includes(term)),
    ),
  })).filter(({ entries }) => entries.length > 0);
}

/** The last group has nothing after it, so it is never collapsed. */
export function toSections(
  groups: readonly ResultGroup[],
  expandedKinds: readonly SearchKind[],
): ResultSection[] {
  return groups.map(({ kind, entries }, index) => {
    const isExpanded = index === groups.length - 1 || expandedKinds.includes(kind);
    const data = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
    return { key: kind, data, matchCount: entries.length };
  });
}
