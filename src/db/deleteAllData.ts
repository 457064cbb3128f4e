import type { Database } from '../services/database';
import { getSettings } from './settings';

export function listTableNames(database: Database): string[] {
  return database
    .getAllSync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
      [],
    )
    .map(({ name }) => name);
}

/**
 * Empties every table and restores the default settings, which include a new installId. Only the
 * analytics choice is kept. Call it in a transaction, and compactDatabase after the commit.
 */
export function deleteAllData(database: Database, deletedAt: string): void {
  const { isAnalyticsEnabled } = getSettings(database);
  // The schema supplies the tables, in no dependency order, so that a new one cannot be missed.
  database.execSync('PRAGMA defer_foreign_keys = ON');
  listTableNames(database).forEach((name) => database.execSync(`DELETE FROM "${name}"`));
  database.runSync(
    'INSERT INTO settings (id, isAnalyticsEnabled, dataDeletedAt) VALUES (1, ?, ?)',
    [isAnalyticsEnabled, deletedAt],
  );
}

/** Removes deleted content from the file and its write-ahead log. Fails inside a transaction. */
export function compactDatabase(database: Database): void {
  database.execSync('VACUUM');
  database.execSync('PRAGMA wal_checkpoint(TRUNCATE)');
}
