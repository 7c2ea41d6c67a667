import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../services/file-exchange';
import { deleteIfPresent } from './file-operations';

export function createFileExchange(): FileExchange {
  return {
    async shareJsonFile(fileName, text) {
      // An Android app can read the file after shareAsync resolves, so the next export deletes it.
      const exportDirectory = new Directory(Paths.cache, 'exports');
      deleteIfPresent(exportDirectory);
      exportDirectory.create();

      const file = new File(exportDirectory, fileName);
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    async pickFile() {
      // Messaging and storage apps often give a JSON file another MIME type.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) return null;

      // asset.size is optional, so the size is read from the copy.
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
    },
  };
}
