import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { cacheEntries } from '../../test/fakes/fakeExpoFileSystem';
import { createFileTransfer } from './fileTransfer';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/fakeExpoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const MINUTE_MS = 60_000;
const PICKED_URI = 'file:///cache/DocumentPicker/copy.json';
const CSV_FILE = {
  name: 'checkins-20270110.csv',
  mimeType: 'text/csv',
  chunks: [new Uint8Array([1, 2]), new Uint8Array([3])],
};

function createFileTransferOn(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createFileTransfer();
}

function listCachedFileUris() {
  return [...cacheEntries].filter(([, content]) => content).map(([uri]) => uri);
}

function addPickedCopy() {
  cacheEntries.set('file:///cache/DocumentPicker', null).set(PICKED_URI, [7, 8]);
}

function moveClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

beforeEach(() => {
  cacheEntries.clear();
  jest.mocked(shareAsync).mockReset();
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    addPickedCopy();
    return { canceled: false, assets: [{ name: 'backup.json', uri: PICKED_URI, lastModified: 0 }] };
  });
});

describe('shareFile', () => {
  test('shares the complete file by its file URI, with its MIME type', async () => {
    let sharedContent;
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedContent = cacheEntries.get(uri);
    });

    await createFileTransferOn('ios').shareFile(CSV_FILE);

    expect(sharedContent).toEqual([1, 2, 3]);
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:\/\/\/cache\/.*\/checkins-20270110\.csv$/),
      { mimeType: 'text/csv' },
    );
  });

  test('deletes the file when the sheet closes on iOS', async () => {
    await createFileTransferOn('ios').shareFile(CSV_FILE);

    expect(listCachedFileUris()).toEqual([]);
  });

  test('gives a second export of the same name its own path on Android', async () => {
    const fileTransfer = createFileTransferOn('android');
    await fileTransfer.shareFile(CSV_FILE);
    moveClock(1000);

    await fileTransfer.shareFile(CSV_FILE);

    expect(listCachedFileUris()).toHaveLength(2);
  });

  test('leaves no file if the sheet fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

    await expect(createFileTransferOn('android').shareFile(CSV_FILE)).rejects.toThrow(
      'No activity',
    );
    expect(listCachedFileUris()).toEqual([]);
  });

  test('shares nothing and leaves no file if a later chunk fails', async () => {
    function* generateChunks() {
      yield new Uint8Array([1]);
      throw new Error('Read failed');
    }
    const file = { ...CSV_FILE, chunks: generateChunks() };

    await expect(createFileTransferOn('android').shareFile(file)).rejects.toThrow('Read failed');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(listCachedFileUris()).toEqual([]);
  });
});

describe('deleteExpiredFiles on Android', () => {
  test.each([
    [9, 1],
    [10, 0],
    [-24 * 60, 0],
  ])('at a launch %i minutes later, leaves %i files', async (minuteCount, expectedCount) => {
    await createFileTransferOn('android').shareFile(CSV_FILE);
    moveClock(minuteCount * MINUTE_MS);

    createFileTransfer().deleteExpiredFiles();

    expect(listCachedFileUris()).toHaveLength(expectedCount);
  });

  test('counts the 10 minutes from the closing of the sheet', async () => {
    const fileTransfer = createFileTransferOn('android');
    jest.mocked(shareAsync).mockImplementation(async () => {
      moveClock(30 * MINUTE_MS);
      fileTransfer.deleteExpiredFiles();
    });
    await fileTransfer.shareFile(CSV_FILE);

    fileTransfer.deleteExpiredFiles();
    expect(listCachedFileUris()).toHaveLength(1);

    moveClock(10 * MINUTE_MS);
    fileTransfer.deleteExpiredFiles();
    expect(listCachedFileUris()).toEqual([]);
  });

  test('deletes a picked copy that an earlier process left', () => {
    addPickedCopy();

    createFileTransferOn('android').deleteExpiredFiles();

    expect(listCachedFileUris()).toEqual([]);
  });
});

describe('pickFile', () => {
  test('keeps the copy through a foreground event, and deletes it after the read', async () => {
    const fileTransfer = createFileTransferOn('android');

    const result = await fileTransfer.pickFile(async ({ name, sizeBytes, readBytes }) => {
      fileTransfer.deleteExpiredFiles();
      return { name, sizeBytes, bytes: [...(await readBytes())] };
    });

    expect(result).toEqual({ name: 'backup.json', sizeBytes: 2, bytes: [7, 8] });
    expect(listCachedFileUris()).toEqual([]);
  });

  test('deletes the copy of a refused file', async () => {
    const result = createFileTransferOn('ios').pickFile(() => Promise.reject(new Error('Refused')));

    await expect(result).rejects.toThrow('Refused');
    expect(listCachedFileUris()).toEqual([]);
  });

  test('resolves to null if the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createFileTransferOn('ios').pickFile(async () => 'read')).toBeNull();
  });
});

test('deleteAllFiles deletes recent exports and picked copies, and nothing else', async () => {
  const fileTransfer = createFileTransferOn('android');
  await fileTransfer.shareFile(CSV_FILE);
  addPickedCopy();
  cacheEntries.set('file:///cache/font.ttf', [0]);

  fileTransfer.deleteAllFiles();

  expect(listCachedFileUris()).toEqual(['file:///cache/font.ttf']);
});

test('deleteAllFiles accepts an empty cache', () => {
  expect(createFileTransferOn('ios').deleteAllFiles).not.toThrow();
});
