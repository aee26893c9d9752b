const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Characters that Unicode does not decompose into a base letter and marks. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  // The iOS keyboard types curly quotes.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII = /[\u0080-\uffff]/;

/** Removes case and accents for matching. The result can differ from `text` in length. */
export function foldText(text: string): string {
  // On Android, Hermes normalizes through a call into Java, which ASCII text does not need.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}
