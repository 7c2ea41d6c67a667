export interface FileInfo {
  readonly uri: string;
  readonly sizeBytes: number;
  readonly modifiedAtMs: number;
}

/** Directory URIs have no trailing slash. */
export interface FileStore {
  /** The system can purge this directory at any time. */
  readonly cacheDirectory: string;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(directoryUri: string): Promise<void>;
  /** Deletes the contents too, and accepts a missing directory. */
  deleteDirectory(directoryUri: string): Promise<void>;
  /** Returns an empty list for a missing directory. */
  listFiles(directoryUri: string): Promise<FileInfo[]>;
  hasFile(fileUri: string): Promise<boolean>;
  readBytes(fileUri: string): Promise<Uint8Array>;
  readText(fileUri: string): Promise<string>;
  /** Replaces an existing file. A string is written as UTF-8. */
  writeFile(fileUri: string, content: Uint8Array | string): Promise<void>;
  /** Replaces an existing destination. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Accepts a missing file. */
  deleteFile(fileUri: string): Promise<void>;
}
