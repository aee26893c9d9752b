import { foldText } from '../search/fold-text';

/** A country or a region in the picker. */
export interface LocationOption {
  readonly code: string;
  readonly name: string;
  /** Folded by `foldText`. */
  readonly searchTerms: readonly string[];
}

interface NamedLocation {
  readonly code: string;
  readonly name: string;
  readonly aliases?: readonly string[];
}

/** Sorted by name in the alphabet of `language`. */
export function buildLocationOptions(
  locations: readonly NamedLocation[],
  language: string,
): LocationOption[] {
  const collator = new Intl.Collator(language);
  return locations
    .map(({ code, name, aliases = [] }) => ({
      code,
      name,
      searchTerms: [name, ...aliases].map(foldText),
    }))
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** Exact matches come first, then names that start with `query`, then those that contain it. */
export function searchLocations(
  options: readonly LocationOption[],
  query: string,
): LocationOption[] {
  const foldedQuery = foldText(query.trim());
  const matchers = [
    (term: string) => term === foldedQuery,
    (term: string) => term.startsWith(foldedQuery),
    (term: string) => term.includes(foldedQuery),
  ];
  const matches = matchers.flatMap((isMatch) =>
    options.filter(({ searchTerms }) => searchTerms.some(isMatch)),
  );
  return [...new Set(matches)];
}
