/** Counts code points, as the schemas' length limits do. */
export function countCharacters(text: string): number {
  return [...text].length;
}
