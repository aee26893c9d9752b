import type { PaperSize } from '@/types/print';

export const PAPER_SIZES = {
  a4: { width: 842, height: 595 },
  letter: { width: 792, height: 612 },
} as const satisfies Record<string, PaperSize>;

type Paper = keyof typeof PAPER_SIZES;

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function selectPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}
