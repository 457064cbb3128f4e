import type { FileTransfer, PickedFile } from '../../src/services/fileTransfer';

export interface SharedFile {
  name: string;
  mimeType: string;
  chunks: Uint8Array<ArrayBuffer>[];
}

/** Behaves as Android does: a shared file stays in the cache after the share sheet closes. */
export interface FakeFileTransfer extends FileTransfer {
  state: { cachedFileNames: string[]; areCachedFilesExpired: boolean; isFailing: boolean };
  /** File contents are outside `state`, which the preview stores as JSON. */
  getLastSharedFile(): SharedFile | null;
  /** Sets the file that the user picks. Null cancels the picker. */
  setPickedFile(file: PickedFile | null): void;
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const state: FakeFileTransfer['state'] = {
    cachedFileNames: [],
    areCachedFilesExpired: false,
    isFailing: false,
  };
  let lastSharedFile: SharedFile | null = null;
  let pickedFile: PickedFile | null = null;
  return {
    state,
    getLastSharedFile: () => lastSharedFile,
    setPickedFile(file) {
      pickedFile = file;
    },
    async shareFile({ name, mimeType, chunks }) {
      if (state.isFailing) throw new Error('No space left on device');
      lastSharedFile = { name, mimeType, chunks: [...chunks] };
      state.cachedFileNames.push(name);
    },
    async pickFile(readFile) {
      if (state.isFailing) throw new Error('Failed to read the selected document');
      return pickedFile && readFile(pickedFile);
    },
    deleteExpiredFiles() {
      if (state.areCachedFilesExpired) state.cachedFileNames = [];
    },
    deleteAllFiles() {
      state.cachedFileNames = [];
    },
  };
}
