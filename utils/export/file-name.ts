/** Keeps `text` readable, without the characters that a path or a file URI reserves. */
export function toFileBaseName(text: string): string {
  return text
    .replace(/[\s\u0000-\u001F"#%*./:<>?[\\\]^`{|}]+/g, ' ')
    .trim()
    .replace(/ /g, '-');
}
