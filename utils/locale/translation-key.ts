import type { ParseKeys } from 'i18next';

/** Type-checks a key that travels as a plain string, such as a zod error message. */
export function toTranslationKey(key: ParseKeys): string {
  return key;
}
