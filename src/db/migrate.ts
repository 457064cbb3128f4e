import type { Database } from '../services/database';
import { initialSchema } from './migrations/001-initialSchema';
import { selectValue } from './select';

/** The migration at index n upgrades user_version n to n + 1. Append only. */
const MIGRATIONS = [initialSchema];

/**
 * The page cache may grow to 32 MB. With the default of 2 MB, restoring or searching a long history
 * reads, and on the phone decrypts, the same pages again and again.
 */
export const CONNECTION_PRAGMAS =
  'PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY';

/** The database was written by a later release of the app. */
export class NewerDatabaseError extends Error {}

/** Configures the connection and applies the pending `migrations`, each in its own transaction. */
export function migrateDatabase(database: Database, migrations: string[] = MIGRATIONS): void {
  const storedVersion = selectValue<number>(database, 'PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `user_version ${storedVersion} is greater than the supported version ${migrations.length}`,
    );
  }

  database.execSync(CONNECTION_PRAGMAS);
  migrations.slice(storedVersion).forEach((sql, index) => {
    database.withTransactionSync(() => {
      database.execSync(sql);
      database.execSync(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  });
}
