import type { Database } from '../services/database';
import { initialSchema } from './migrations/001-initialSchema';

/** The migration at index n upgrades user_version n to n + 1. Append only. */
const MIGRATIONS = [initialSchema];

/** The database was written by a later release of the app. */
export class NewerDatabaseError extends Error {}

/** Enables foreign keys and applies the pending `migrations`, each in its own transaction. */
export function migrateDatabase(database: Database, migrations: string[] = MIGRATIONS): void {
  const [row] = database.getAllSync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `user_version ${storedVersion} is greater than the supported version ${migrations.length}`,
    );
  }

  database.execSync('PRAGMA foreign_keys = ON');
  migrations.slice(storedVersion).forEach((sql, index) => {
    database.withTransactionSync(() => {
      database.execSync(sql);
      database.execSync(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  });
}
