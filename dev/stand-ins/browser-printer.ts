import { FONT_ASSETS } from '@/config/fonts';
import { FONTS } from '@/constants/theme';
import type { Printer } from '@/services/printing/printer';
import { Asset } from 'expo-asset';

import { downloadFile } from './browser-file-exchange';

async function fetchAssetAsBase64(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** A web page cannot write a PDF, so sharing downloads the HTML that a phone would convert. */
export function createBrowserPrinter(): Printer {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.onload = () => frame.contentWindow?.print();

  return {
    readFonts: async () => ({
      regular: await fetchAssetAsBase64(FONT_ASSETS[FONTS.regular]),
      bold: await fetchAssetAsBase64(FONT_ASSETS[FONTS.bold]),
    }),

    printDocument: async ({ html }) => {
      frame.srcdoc = html;
      document.body.append(frame);
    },

    sharePdf: async ({ baseName, html }) =>
      downloadFile(`${baseName}.html`, new Blob([html], { type: 'text/html' })),
  };
}
