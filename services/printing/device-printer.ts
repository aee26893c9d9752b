import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FONT_ASSETS } from '@/config/fonts';
import { FONTS } from '@/constants/theme';

import type { PrintDocument, Printer } from './printer';
import { MIME_TYPES } from '../files/file-exchange';
import { prepareOutgoingFile } from '../files/outgoing-file';

async function readAssetAsBase64(moduleId: number): Promise<string> {
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  return new File(asset.localUri ?? asset.uri).base64();
}

/** Returns the URI of the PDF. */
async function renderPdf({ baseName, html, paperSize }: PrintDocument): Promise<string> {
  // Without `textZoom`, Android's web view scales text by the system font size.
  const { uri } = await printToFileAsync({ html, ...paperSize, textZoom: 100 });
  const file = prepareOutgoingFile(`${baseName}.pdf`);
  await new File(uri).move(file);
  return file.uri;
}

/** iOS rejects when the print dialog is dismissed. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createDevicePrinter(): Printer {
  return {
    readFonts: async () => ({
      regular: await readAssetAsBase64(FONT_ASSETS[FONTS.regular]),
      bold: await readAssetAsBase64(FONT_ASSETS[FONTS.bold]),
    }),

    // Printing the PDF and not the HTML keeps the layout when the dialog changes the paper.
    printDocument: async (document) => {
      const uri = await renderPdf(document);
      try {
        await printAsync({ uri, orientation: Orientation.landscape });
      } catch (error) {
        if (!isCancellation(error)) throw error;
      }
    },

    sharePdf: async (document) =>
      shareAsync(await renderPdf(document), { mimeType: MIME_TYPES.pdf }),
  };
}
