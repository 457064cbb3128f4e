import { requireNativeModule } from 'expo';
import { getRandomBytesAsync } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { openDatabaseSync } from 'expo-sqlite';
import { randomBytes } from 'node:crypto';

import { createFakePasscodeStore } from '../../test/fakes/fakePasscodeStore';
import { MissingDatabaseKeyError } from '../services/database';
import { createDatabaseStorage } from './databaseStorage';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomBytesAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const DIRECTORY_URI = 'file:///documents/SQLite/';
const STORED_KEY = 'ab'.repeat(32);

/** Simulates the native libraries. The secure store commits as it does on Android. */
function createDevice({ file = null, storedKey = null } = {}) {
  const items = new Map(storedKey ? [['databaseKey', storedKey]] : []);
  const device = {
    file,
    committedItems: new Map(items),
    statements: [],
    openConnectionCount: 0,
    isDiskFull: false,
    hasSqlCipher: true,
    excludeFromBackup: jest.fn(),
    passcodeStore: createFakePasscodeStore(),
    launchApp: () => createDatabaseStorage(device.passcodeStore),
  };

  function commitItems() {
    if (!device.isDiskFull) device.committedItems = new Map(items);
    return !device.isDiskFull;
  }

  function openConnection() {
    let key;
    device.file ??= { key: null, userVersion: 0 };
    device.openConnectionCount += 1;
    return {
      execSync(sql) {
        device.statements.push(sql);
        key ??= /^PRAGMA key = "x'(\w{64})'"$/.exec(sql)?.[1];
        device.file.key ??= key;
      },
      getFirstSync(sql) {
        device.statements.push(sql);
        if (sql.includes('cipher_version')) return device.hasSqlCipher ? {} : null;
        if (key !== device.file.key) throw new Error('file is not a database');
        return { user_version: device.file.userVersion };
      },
      closeSync: () => (device.openConnectionCount -= 1),
    };
  }

  jest.resetAllMocks();
  requireNativeModule.mockReturnValue({ excludeFromBackup: device.excludeFromBackup });
  getRandomBytesAsync.mockImplementation(async (byteCount) => randomBytes(byteCount));
  getItemAsync.mockImplementation(async (name) => items.get(name) ?? null);
  setItemAsync.mockImplementation(async (name, value) => {
    items.set(name, value);
    commitItems();
  });
  deleteItemAsync.mockImplementation(async (name) => {
    items.delete(name);
    if (!commitItems()) throw new Error('Could not delete the item from SecureStore');
  });
  File.mockImplementation(() => ({ exists: device.file !== null }));
  Directory.mockImplementation(() => ({
    uri: DIRECTORY_URI,
    exists: true,
    create() {},
    delete: () => (device.file = null),
  }));
  openDatabaseSync.mockImplementation(openConnection);
  return device;
}

function createUsedDevice(storedKey = STORED_KEY) {
  return createDevice({ file: { key: STORED_KEY, userVersion: 1 }, storedKey });
}

describe('on first launch', () => {
  test('sets the stored key first, checks SQLCipher and enables WAL', async () => {
    const device = createDevice();
    await device.launchApp().openDatabase();
    expect(device.statements).toEqual([
      `PRAGMA key = "x'${device.committedItems.get('databaseKey')}'"`,
      'PRAGMA cipher_version',
      'PRAGMA user_version',
      'PRAGMA journal_mode = WAL',
    ]);
  });

  test('stores a 32-byte key that stays on the device', async () => {
    await createDevice().launchApp().openDatabase();
    expect(setItemAsync).toHaveBeenCalledWith('databaseKey', expect.stringMatching(/^\w{64}$/), {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  test('deletes the passcode hash of an earlier installation', async () => {
    const device = createDevice({ storedKey: STORED_KEY });
    device.passcodeStore.state.hash = 'stale';
    await device.launchApp().openDatabase();
    expect(device.passcodeStore.state.hash).toBeNull();
  });

  test('creates no file until the key is on disk, also on a retry', async () => {
    const device = createDevice();
    const storage = device.launchApp();
    device.isDiskFull = true;
    await expect(storage.openDatabase()).rejects.toThrow('SecureStore');
    await expect(storage.openDatabase()).rejects.toThrow('SecureStore');
    expect(device.file).toBeNull();

    device.isDiskFull = false;
    await storage.openDatabase();
    expect(device.committedItems.get('databaseKey')).toBe(device.file.key);
  });

  test('shares one key and one connection between concurrent calls', async () => {
    const device = createDevice();
    const storage = device.launchApp();
    await Promise.all([storage.openDatabase(), storage.openDatabase()]);
    expect(getRandomBytesAsync).toHaveBeenCalledTimes(1);
    expect(device.openConnectionCount).toBe(1);
  });

  test('rejects a build without SQLCipher before any write', async () => {
    const device = createDevice();
    device.hasSqlCipher = false;
    await expect(device.launchApp().openDatabase()).rejects.toThrow('useSQLCipher');
    expect(device.statements).not.toContain('PRAGMA journal_mode = WAL');
  });
});

describe('with an existing database', () => {
  test('modifies neither the file, the key nor the passcode hash', async () => {
    const device = createUsedDevice();
    device.passcodeStore.state.hash = 'current';
    await device.launchApp().openDatabase();
    expect(device.statements).not.toContain('PRAGMA journal_mode = WAL');
    expect(setItemAsync).not.toHaveBeenCalled();
    expect(device.passcodeStore.state.hash).toBe('current');
  });

  test('excludes the directory from backups', async () => {
    const device = createUsedDevice();
    await device.launchApp().openDatabase();
    expect(device.excludeFromBackup).toHaveBeenCalledWith(DIRECTORY_URI);
  });

  test.each([
    ['absent', null],
    ['malformed', `00'"; DROP TABLE checkIns; --`],
  ])('generates no key and opens no connection if the key is %s', async (_state, storedKey) => {
    const storage = createUsedDevice(storedKey).launchApp();
    await expect(storage.openDatabase()).rejects.toBeInstanceOf(MissingDatabaseKeyError);
    expect(setItemAsync).not.toHaveBeenCalled();
    expect(openDatabaseSync).not.toHaveBeenCalled();
  });

  test('opens on a retry after the keychain was unreadable', async () => {
    const device = createUsedDevice();
    const storage = device.launchApp();
    getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    await expect(storage.openDatabase()).rejects.toThrow('not allowed');
    await storage.openDatabase();
    expect(device.openConnectionCount).toBe(1);
  });

  test('closes the connection and keeps the file if the key is wrong', async () => {
    const device = createUsedDevice('cd'.repeat(32));
    await expect(device.launchApp().openDatabase()).rejects.toThrow('not a database');
    expect(device).toMatchObject({ openConnectionCount: 0, file: { key: STORED_KEY } });
  });

  test('deleteDatabase closes the connection and deletes the file and the key', async () => {
    const device = createUsedDevice();
    const storage = device.launchApp();
    await storage.openDatabase();
    await storage.deleteDatabase();
    expect(device).toMatchObject({ openConnectionCount: 0, file: null, committedItems: new Map() });
  });

  test('deleteDatabase allows a new database after the key was lost', async () => {
    const device = createUsedDevice(null);
    const storage = device.launchApp();
    await expect(storage.openDatabase()).rejects.toBeInstanceOf(MissingDatabaseKeyError);
    await storage.deleteDatabase();
    await storage.openDatabase();
    expect(device.file).toEqual({ key: device.committedItems.get('databaseKey'), userVersion: 0 });
  });
});
