import type { EmbeddedFonts, PaperSize } from '@/types/print';

export interface PrintDocument {
  /** Without the extension. */
  readonly baseName: string;
  readonly html: string;
  readonly paperSize: PaperSize;
}

export interface Printer {
  /** The print web view cannot see the app's fonts, so the document embeds them. */
  readonly readFonts: () => Promise<EmbeddedFonts>;
  /** Opens the system's print dialog. Resolves when the user cancels, too. */
  readonly printDocument: (document: PrintDocument) => Promise<void>;
  readonly sharePdf: (document: PrintDocument) => Promise<void>;
}
