export interface PickedFile {
  readonly name: string;
  readonly sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileExchange {
  /** Opens the share sheet with a JSON file that holds text. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Opens the file picker for any file type. Resolves null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
