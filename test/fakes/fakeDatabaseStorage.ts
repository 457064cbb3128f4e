import type { SqlJsStatic } from 'sql.js';

import { CONNECTION_PRAGMAS } from '../../src/db/migrate';
import {
  MissingDatabaseKeyError,
  type Database,
  type DatabaseStorage,
} from '../../src/services/database';
import { wrapSqlJsConnection } from './sqlJsDatabase';

export interface FakeDatabaseStorage extends DatabaseStorage {
  state: { openFailure: 'none' | 'unreadable' | 'missingKey'; isWriteFailing: boolean };
  /** The current database, without the failures that `state` injects. */
  getDatabase(): Database;
  /** Returns the bytes of the database file. */
  exportFile(): Uint8Array;
}

export function createFakeDatabaseStorage(
  sqlJs: SqlJsStatic,
  fileBytes?: Uint8Array,
): FakeDatabaseStorage {
  const state: FakeDatabaseStorage['state'] = { openFailure: 'none', isWriteFailing: false };

  function openConnection(bytes?: Uint8Array): InstanceType<SqlJsStatic['Database']> {
    const newConnection = new sqlJs.Database(bytes);
    // SQLCipher, which the phone uses, forces secure_delete on.
    newConnection.exec('PRAGMA secure_delete = ON');
    return newConnection;
  }

  let connection = openConnection(fileBytes);

  return {
    state,
    getDatabase: () => wrapSqlJsConnection(connection),
    exportFile() {
      const bytes = connection.export();
      // export() reopens the connection, which resets its pragmas.
      connection.exec(`${CONNECTION_PRAGMAS}; PRAGMA secure_delete = ON`);
      return bytes;
    },
    async openDatabase() {
      if (state.openFailure === 'missingKey') throw new MissingDatabaseKeyError('No database key');
      if (state.openFailure === 'unreadable') throw new Error('file is not a database');
      const database = wrapSqlJsConnection(connection);
      return {
        ...database,
        // Failing at the commit also proves that the work before it is rolled back.
        withTransactionSync: (work) =>
          database.withTransactionSync(() => {
            work();
            if (state.isWriteFailing) throw new Error('database or disk is full');
          }),
      };
    },
    async deleteDatabase() {
      connection.close();
      connection = openConnection();
      state.openFailure = 'none';
    },
  };
}
