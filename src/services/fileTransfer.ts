export interface OutgoingFile {
  name: string;
  mimeType: string;
  chunks: Iterable<string>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileTransfer {
  /** Writes `file` to the cache and opens the share sheet. A failure leaves no file. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the cached files that no receiving app can still be reading. */
  deleteExpiredFiles(): void;
  /** Deletes every cached export, backup and picked copy. */
  deleteAllFiles(): void;
}
