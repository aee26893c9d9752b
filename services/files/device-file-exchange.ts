import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { MIME_TYPES, type FileExchange } from './file-exchange';
import { prepareOutgoingFile } from './outgoing-file';

export function createDeviceFileExchange(): FileExchange {
  return {
    shareFile: async ({ baseName, type, text }) => {
      const file = prepareOutgoingFile(`${baseName}.${type}`);
      file.create();
      file.write(text);
      await shareAsync(file.uri, { mimeType: MIME_TYPES[type] });
    },

    pickFile: async () => {
      // No type filter: mail and cloud apps often label a JSON file as text or as binary.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (!assets?.[0]) return null;
      const copy = new File(assets[0].uri);
      return {
        byteCount: copy.size,
        readText: () => copy.text(),
        deleteCopy: () => copy.delete(),
      };
    },
  };
}
