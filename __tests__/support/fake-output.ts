import type { FileExchange, PickedFile } from '@/services/files/file-exchange';
import type { Printer } from '@/services/printing/printer';

export function buildPickedFile(text: string, overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    byteCount: Buffer.byteLength(text),
    readText: async () => text,
    deleteCopy: jest.fn(),
    ...overrides,
  };
}

/** The picker returns `pickedFile`; without one, the user cancels. */
export function createFakeFileExchange(
  pickedFile: PickedFile | null = null,
): jest.Mocked<FileExchange> {
  return {
    shareFile: jest.fn().mockResolvedValue(undefined),
    pickFile: jest.fn().mockResolvedValue(pickedFile),
  };
}

export function createFakePrinter(): jest.Mocked<Printer> {
  return {
    readFonts: jest.fn().mockResolvedValue({ regular: 'cmVndWxhcg==', bold: 'Ym9sZA==' }),
    printDocument: jest.fn().mockResolvedValue(undefined),
    sharePdf: jest.fn().mockResolvedValue(undefined),
  };
}
