import { Directory, File, Paths } from 'expo-file-system';

import type { FileInfo, FileStore } from '../services/file-store';
import { deleteIfPresent, runAsync } from './file-operations';

function listFiles(directoryUri: string): FileInfo[] {
  const directory = new Directory(directoryUri);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => ({
      // iOS can list a file under "/private/var" although directoryUri starts with "/var".
      uri: `${directoryUri}/${file.name}`,
      sizeBytes: file.size,
      modifiedAtMs: file.lastModified ?? 0,
    }));
}

export function createFileStore(): FileStore {
  return {
    cacheDirectory: Paths.cache.uri.replace(/\/+$/, ''),
    createDirectory: (directoryUri) =>
      runAsync(() => new Directory(directoryUri).create({ intermediates: true, idempotent: true })),
    deleteDirectory: (directoryUri) => runAsync(() => deleteIfPresent(new Directory(directoryUri))),
    listFiles: (directoryUri) => runAsync(() => listFiles(directoryUri)),
    hasFile: (fileUri) => runAsync(() => new File(fileUri).exists),
    readBytes: async (fileUri) => new File(fileUri).bytes(),
    readText: async (fileUri) => new File(fileUri).text(),
    writeFile: (fileUri, content) => runAsync(() => new File(fileUri).write(content)),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(new File(destinationUri), { overwrite: true }),
    deleteFile: (fileUri) => runAsync(() => deleteIfPresent(new File(fileUri))),
  };
}
