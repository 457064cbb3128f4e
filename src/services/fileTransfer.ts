export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Consumed in one synchronous pass, so no database write can occur between two chunks. */
  chunks: Iterable<Uint8Array<ArrayBuffer>>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileTransfer {
  /** Writes `file` to the cache and opens the share sheet. A failure leaves no file. */
  shareFile(file: OutgoingFile): Promise<void>;
  /**
   * Opens the file picker and resolves to the result of `readFile`, or to null if the user
   * cancels. The cached copy is deleted as soon as `readFile` settles.
   */
  pickFile<Result>(readFile: (file: PickedFile) => Promise<Result>): Promise<Result | null>;
  /** Deletes the cached files that no receiving app can still be reading. */
  deleteExpiredFiles(): void;
  /** Deletes every cached export, backup and picked copy. */
  deleteAllFiles(): void;
}
