import { MIME_TYPES, type FileExchange } from '@/services/files/file-exchange';

export function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Sharing downloads the file, and picking opens the browser's file chooser. */
export function createBrowserFileExchange(): FileExchange {
  return {
    shareFile: async ({ baseName, type, text }) =>
      downloadFile(`${baseName}.${type}`, new Blob([text], { type: MIME_TYPES[type] })),

    pickFile: async () => {
      const file = await chooseFile();
      if (!file) return null;
      return { byteCount: file.size, readText: () => file.text(), deleteCopy: () => undefined };
    },
  };
}
