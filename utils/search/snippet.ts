import type { TextSegment } from '@/types/search';

import { foldText } from './fold-text';

// In code points. The first match has to fall within the two lines that a result shows.
const MAX_LEADING_LENGTH = 30;
const MAX_SNIPPET_LENGTH = 160;

/** Folding can change a character's length (ß to ss), so matches are mapped back by index. */
function findMatchedIndexes(characters: readonly string[], terms: readonly string[]): Set<number> {
  const foldedCharacters = characters.map((character) =>
    character === ' ' ? character : foldText(character),
  );
  const foldedText = foldedCharacters.join('');
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );

  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset >= 0) {
      sourceIndexes
        .slice(offset, offset + term.length)
        .forEach((index) => matchedIndexes.add(index));
      offset = foldedText.indexOf(term, offset + term.length);
    }
  }
  // A combining mark folds to nothing, and stays with its base character.
  foldedCharacters.forEach((folded, index) => {
    if (folded === '' && matchedIndexes.has(index - 1)) matchedIndexes.add(index);
  });
  return matchedIndexes;
}

function findSnippetStart(characters: readonly string[], firstMatchIndex: number): number {
  const earliestStart = firstMatchIndex - MAX_LEADING_LENGTH;
  if (earliestStart <= 0) return 0;
  const spaceIndex = characters.indexOf(' ', earliestStart);
  return spaceIndex >= 0 && spaceIndex < firstMatchIndex ? spaceIndex + 1 : earliestStart;
}

/** The part of `text` around its first match, on one line. `terms` are folded and not empty. */
export function buildSnippet(text: string, terms: readonly string[]): TextSegment[] {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  const matchedIndexes = findMatchedIndexes(characters, terms);
  const firstMatchIndex = characters.findIndex((_, index) => matchedIndexes.has(index));
  const start = findSnippetStart(characters, firstMatchIndex);
  const end = start + MAX_SNIPPET_LENGTH;

  const segments: { text: string; isMatch: boolean }[] = [];
  function appendText(addition: string, isMatch: boolean): void {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += addition;
    else segments.push({ text: addition, isMatch });
  }

  if (start > 0) appendText('…', false);
  characters
    .slice(start, end)
    .forEach((character, offset) => appendText(character, matchedIndexes.has(start + offset)));
  if (end < characters.length) appendText('…', false);
  return segments;
}
