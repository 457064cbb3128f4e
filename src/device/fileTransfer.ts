import { millisecondsInMinute } from 'date-fns/constants';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileTransfer, OutgoingFile } from '../services/fileTransfer';

/** An Android receiver may read a shared file after the share sheet has closed. */
const ANDROID_RETENTION_MS = 10 * millisecondsInMinute;

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function writeFile(directory: Directory, { name, chunks }: OutgoingFile): File {
  directory.create({ intermediates: true });
  const file = new File(directory, name);
  file.create();
  // On iOS a handle reports a full disk as an error, whereas File.write() with `append` raises
  // an Objective-C exception.
  const handle = file.open();
  try {
    for (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
  return file;
}

export function createFileTransfer(): FileTransfer {
  const sharedFilesDirectory = new Directory(Paths.cache, 'SharedFiles');
  const pickedFilesDirectory = new Directory(Paths.cache, 'DocumentPicker');
  const retentionMs = Platform.OS === 'android' ? ANDROID_RETENTION_MS : 0;
  let isTransferring = false;
  let lastShareClosedAtMs = 0;

  function isExpired(timeMs: number): boolean {
    // The absolute value keeps a clock that was set back from postponing the deletion.
    return Math.abs(Date.now() - timeMs) >= retentionMs;
  }

  return {
    async shareFile(outgoingFile) {
      // Android grants a receiver access by path, so a later export must not reuse the path.
      const directory = new Directory(sharedFilesDirectory, String(Date.now()));
      isTransferring = true;
      try {
        const { uri } = writeFile(directory, outgoingFile);
        await shareAsync(uri, { mimeType: outgoingFile.mimeType });
      } catch (error) {
        deleteDirectory(directory);
        throw error;
      } finally {
        isTransferring = false;
      }
      lastShareClosedAtMs = Date.now();
      if (retentionMs === 0) deleteDirectory(directory);
    },

    async pickFile(readFile) {
      isTransferring = true;
      try {
        // No type filter, because providers label JSON files inconsistently.
        const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) return null;
        // An Android provider may omit asset.size, so the copy is measured.
        const file = new File(asset.uri);
        return await readFile({
          name: asset.name,
          sizeBytes: file.size,
          readBytes: () => file.bytes(),
        });
      } finally {
        isTransferring = false;
        deleteDirectory(pickedFilesDirectory);
      }
    },

    deleteExpiredFiles() {
      // Returning from the picker or the share sheet is itself a foreground event.
      if (isTransferring) return;
      deleteDirectory(pickedFilesDirectory);
      if (!sharedFilesDirectory.exists || !isExpired(lastShareClosedAtMs)) return;
      sharedFilesDirectory
        .list()
        .filter((directory) => isExpired(Number(directory.name)))
        .forEach((directory) => directory.delete());
    },

    deleteAllFiles() {
      deleteDirectory(sharedFilesDirectory);
      deleteDirectory(pickedFilesDirectory);
    },
  };
}
