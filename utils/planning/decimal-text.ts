import { z } from 'zod';

// At most two decimals, so that "1,000" is refused instead of read as 1.
const DECIMAL_PATTERN = /^(\d+|\d*[.,]\d{1,2})$/;

/** Takes a point or a comma as the decimal separator. NaN for any other text. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** A text field's value as a number, to be piped into the field's number schema. */
export const decimalTextSchema = z.string().transform(parseDecimal);
