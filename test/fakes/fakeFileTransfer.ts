import type { FileTransfer } from '../../src/services/fileTransfer';

export interface FakeFileTransfer extends FileTransfer {
  state: { cachedFileNames: string[] };
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const state: FakeFileTransfer['state'] = { cachedFileNames: [] };
  return {
    state,
    async shareFile(file) {
      state.cachedFileNames.push(file.name);
    },
    pickFile: async () => null,
    deleteExpiredFiles() {},
    deleteAllFiles() {
      state.cachedFileNames = [];
    },
  };
}
