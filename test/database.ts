import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';

import { findCheckIn, selectCheckIns, upsertCheckIn } from '../src/db/checkIns';
import { migrateDatabase } from '../src/db/migrate';
import { upsertTrigger } from '../src/db/triggers';
import { EMPTY_LOCATION, type CheckIn } from '../src/domain/checkIn';
import type { Database } from '../src/services/database';
import { createFakeDatabaseStorage } from './fakes/fakeDatabaseStorage';

/** Sunday, January 10, 6:50 PM in the fake clock's zone, America/Los_Angeles. */
export const DEFAULT_NOW = '2027-01-10T18:50:00-08:00';

export async function createDatabaseStorage() {
  return createFakeDatabaseStorage(await initSqlJs());
}

/** Returns an empty, migrated, in-memory SQLite database. */
export async function createTestDatabase() {
  const database = (await createDatabaseStorage()).getDatabase();
  migrateDatabase(database);
  return database;
}

export function seedTrigger(database: Database, name: string) {
  const createdAt = new Date(DEFAULT_NOW).toISOString();
  return upsertTrigger(database, { id: randomUUID(), name, createdAt });
}

export interface CheckInSeed extends Partial<CheckIn> {
  /** A wall-clock time with its offset, such as 2027-01-09T08:00:00-08:00. */
  recordedAt?: string;
  triggerNames?: string[];
}

export function seedCheckIn(
  database: Database,
  { recordedAt = DEFAULT_NOW, triggerNames = [], ...fields }: CheckInSeed = {},
) {
  const createdAt = new Date(recordedAt).toISOString();
  const checkIn: CheckIn = {
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    timeZoneOffsetMinutes:
      (Date.parse(`${recordedAt.slice(0, 19)}Z`) - Date.parse(createdAt)) / 60_000,
    mood: 3,
    triggerIds: triggerNames.map((name) => seedTrigger(database, name)),
    note: '',
    energy: null,
    sleepHours: null,
    steps: null,
    ...EMPTY_LOCATION,
    source: 'phone',
    ...fields,
  };
  upsertCheckIn(database, checkIn);
  return findCheckIn(database, checkIn.id)!;
}

/** Returns every check-in, oldest first. */
export function listAllCheckIns(database: Database) {
  return selectCheckIns(database, 'ORDER BY createdAt, rowId', []);
}
