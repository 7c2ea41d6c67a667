import type { FileInfo, FileStore } from '../../src/services/file-store';
import type { Utterance } from '../../src/services/speech-engine';

interface MemoryFile {
  readonly bytes: Uint8Array;
  readonly modifiedAtMs: number;
  /** What the file says. It survives a rewrite and a move, so the fake player can report it. */
  readonly utterance?: Utterance;
}

export class MemoryFileStore implements FileStore {
  readonly cacheDirectory = 'file:///cache';
  readonly files = new Map<string, MemoryFile>();
  private writeCount = 0;

  createDirectory(): Promise<void> {
    return Promise.resolve();
  }

  async deleteDirectory(directoryUri: string): Promise<void> {
    for (const { uri } of await this.listFiles(directoryUri)) this.files.delete(uri);
  }

  listFiles(directoryUri: string): Promise<FileInfo[]> {
    return Promise.resolve(
      [...this.files]
        .filter(([uri]) => uri.startsWith(`${directoryUri}/`))
        .map(([uri, { bytes, modifiedAtMs }]) => ({ uri, sizeBytes: bytes.length, modifiedAtMs })),
    );
  }

  hasFile(fileUri: string): Promise<boolean> {
    return Promise.resolve(this.files.has(fileUri));
  }

  async readBytes(fileUri: string): Promise<Uint8Array> {
    return (await this.getFile(fileUri)).bytes;
  }

  async readText(fileUri: string): Promise<string> {
    return new TextDecoder().decode(await this.readBytes(fileUri));
  }

  writeFile(
    fileUri: string,
    content: Uint8Array | string,
    utterance = this.files.get(fileUri)?.utterance,
  ): Promise<void> {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.writeCount += 1;
    this.files.set(fileUri, { bytes, modifiedAtMs: this.writeCount, utterance });
    return Promise.resolve();
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.files.set(destinationUri, await this.getFile(sourceUri));
    this.files.delete(sourceUri);
  }

  deleteFile(fileUri: string): Promise<void> {
    this.files.delete(fileUri);
    return Promise.resolve();
  }

  private getFile(fileUri: string): Promise<MemoryFile> {
    const file = this.files.get(fileUri);
    return file ? Promise.resolve(file) : Promise.reject(new Error(`No such file: uri=${fileUri}`));
  }
}
