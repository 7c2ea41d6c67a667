import type { FileExchange, PickedFile } from '../../src/services/file-exchange';

export class FakeFileExchange implements FileExchange {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  /** What the picker returns. Null cancels it. */
  fileToPick: PickedFile | null = null;

  shareJsonFile(fileName: string, text: string): Promise<void> {
    this.sharedFiles.push({ fileName, text });
    return Promise.resolve();
  }

  pickFile(): Promise<PickedFile | null> {
    return Promise.resolve(this.fileToPick);
  }

  setTextToPick(text: string): void {
    const bytes = new TextEncoder().encode(text);
    const readBytes = (): Promise<Uint8Array> => Promise.resolve(bytes);
    this.fileToPick = { name: 'backup.json', sizeBytes: bytes.length, readBytes };
  }
}
