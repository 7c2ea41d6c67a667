import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '../../src/services/file-exchange';

/** Downloads the file instead of sharing it. */
export const browserFileExchange: FileExchange = {
  shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, sizeBytes: file.size, readBytes };
  },
};
