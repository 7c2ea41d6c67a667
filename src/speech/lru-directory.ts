import type { FileStore } from '../services/file-store';

/** Bounds a directory's size. Files from an earlier process rank by their modification time. */
export class LruDirectory {
  /** File sizes by URI, least recently used first. */
  private pendingIndex: Promise<Map<string, number>> | null = null;

  constructor(
    private readonly fileStore: FileStore,
    readonly uri: string,
    private readonly maxSizeBytes: number,
  ) {}

  async markUsed(fileUri: string): Promise<void> {
    const index = await this.loadIndex();
    const sizeBytes = index.get(fileUri);
    if (sizeBytes === undefined) return;
    index.delete(fileUri);
    index.set(fileUri, sizeBytes);
  }

  /** Records a new file, then deletes the least recently used files above maxSizeBytes. */
  async addFile(fileUri: string, sizeBytes: number): Promise<void> {
    const index = await this.loadIndex();
    index.delete(fileUri);
    index.set(fileUri, sizeBytes);

    let totalSizeBytes = [...index.values()].reduce((sum, size) => sum + size, 0);
    for (const [oldestUri, oldestSizeBytes] of index) {
      if (totalSizeBytes <= this.maxSizeBytes) return;
      totalSizeBytes -= oldestSizeBytes;
      await this.deleteFile(oldestUri);
    }
  }

  async deleteFile(fileUri: string): Promise<void> {
    (await this.loadIndex()).delete(fileUri);
    await this.fileStore.deleteFile(fileUri);
  }

  async deleteAllFiles(): Promise<void> {
    this.pendingIndex = null;
    await this.fileStore.deleteDirectory(this.uri);
  }

  private loadIndex(): Promise<Map<string, number>> {
    this.pendingIndex ??= this.fileStore.listFiles(this.uri).then(
      (files) => {
        files.sort((left, right) => left.modifiedAtMs - right.modifiedAtMs);
        return new Map(files.map((file) => [file.uri, file.sizeBytes]));
      },
      (error: unknown) => {
        this.pendingIndex = null;
        throw error;
      },
    );
    return this.pendingIndex;
  }
}
