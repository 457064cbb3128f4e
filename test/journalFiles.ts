import { parse } from 'csv-parse/sync';

import { listTableNames } from '../src/db/deleteAllData';
import { restoreRecords } from '../src/db/restore';
import { runTransaction } from '../src/db/transaction';
import { createBackupFile } from '../src/features/backup/backupFile';
import { readBackup } from '../src/features/backup/readBackup';
import type { Database } from '../src/services/database';
import type { OutgoingFile } from '../src/services/fileTransfer';
import { createPickedFile } from './fakes/fakeFileTransfer';

/** Keeps a byte order mark. */
export function getFileText(file: OutgoingFile | null) {
  return Buffer.concat([...file!.chunks]).toString('utf8');
}

/** Reads `text` with an independent parser. Returns one object for each row, keyed by column. */
export function parseCsv(text: string) {
  return parse<Record<string, string>>(text, { bom: true, columns: true });
}

export function createBackupText(database: Database) {
  const now = { createdAt: '2027-01-11T02:50:00.000Z', timeZoneOffsetMinutes: -480 };
  return getFileText(createBackupFile(database, now));
}

/** Validates and restores `text`, and returns the counts of the added records. */
export async function restoreText(database: Database, text: string) {
  const backup = await readBackup(createPickedFile('backup.json', text));
  return runTransaction(database, () => restoreRecords(database, backup));
}

/** Returns the rows of every table except settings, by table name. */
export function dumpTables(database: Database) {
  const names = listTableNames(database).filter((name) => name !== 'settings');
  return Object.fromEntries(
    names.map((name) => [name, database.getAllSync<object>(`SELECT * FROM ${name}`, [])]),
  );
}
