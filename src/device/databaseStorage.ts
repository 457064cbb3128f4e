import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { excludeFromBackup } from '../../modules/backup-exclusion';
import { MissingDatabaseKeyError, type DatabaseStorage } from '../services/database';
import type { PasscodeStore } from '../services/passcodeStore';
import {
  deleteDatabaseKey,
  generateDatabaseKey,
  readDatabaseKey,
  writeDatabaseKey,
} from './databaseKey';

const DIRECTORY_NAME = 'SQLite';
const FILE_NAME = 'clearing.db';

function configureConnection(connection: SQLiteDatabase, key: string): void {
  // A pragma cannot take a bound parameter. `key` holds only hexadecimal digits.
  connection.execSync(`PRAGMA key = "x'${key}'"`);
  // SQLite without SQLCipher ignores the key and would write plaintext.
  if (connection.getFirstSync('PRAGMA cipher_version') === null) {
    throw new Error('expo-sqlite was built without useSQLCipher');
  }
  // The first read throws if `key` is wrong. The journal mode persists in the file, so setting it
  // before the first migration only leaves a database from a later release unmodified.
  const row = connection.getFirstSync<{ user_version: number }>('PRAGMA user_version');
  if (row?.user_version === 0) connection.execSync('PRAGMA journal_mode = WAL');
}

export function createDatabaseStorage(passcodeStore: PasscodeStore): DatabaseStorage {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  /** Shared by all callers, so that two concurrent calls cannot generate two keys. */
  let connectionPromise: Promise<SQLiteDatabase> | null = null;

  async function prepareKey(): Promise<string> {
    const storedKey = await readDatabaseKey();
    if (new File(directory, FILE_NAME).exists) {
      if (storedKey === null) throw new MissingDatabaseKeyError(`${FILE_NAME} has no stored key`);
      return storedKey;
    }
    // iOS keeps keychain items across a reinstall.
    await passcodeStore.deleteHash();
    // `storedKey` is written again because, after a failed write, it exists only in memory.
    const key = storedKey ?? (await generateDatabaseKey());
    await writeDatabaseKey(key);
    return key;
  }

  async function openConnection(): Promise<SQLiteDatabase> {
    const key = await prepareKey();
    directory.create({ idempotent: true });
    excludeFromBackup(directory.uri);
    // A cached connection would survive a JavaScript reload with its key already set.
    const connection = openDatabaseSync(FILE_NAME, { useNewConnection: true }, directory.uri);
    try {
      configureConnection(connection, key);
    } catch (error) {
      connection.closeSync();
      throw error;
    }
    return connection;
  }

  return {
    openDatabase() {
      connectionPromise ??= openConnection().catch((error: unknown) => {
        connectionPromise = null;
        throw error;
      });
      return connectionPromise;
    },
    async deleteDatabase() {
      const connection = await connectionPromise?.catch(() => null);
      connectionPromise = null;
      connection?.closeSync();
      // expo-sqlite's deleteDatabaseSync would leave the -wal and -shm files.
      if (directory.exists) directory.delete();
      await deleteDatabaseKey();
    },
  };
}
