import { createDatabaseStorage, createTestDatabase, seedCheckIn } from '../../test/database';
import type { Database } from '../services/database';
import { compactDatabase, deleteAllData, listTableNames } from './deleteAllData';
import { migrateDatabase } from './migrate';
import { getSettings, updateSettings } from './settings';
import { runTransaction } from './transaction';

const MARKER = 'zqxmarker';
const DELETED_AT = '2027-01-11T02:50:00.000Z';

function seedEveryTable(database: Database) {
  // Long notes fill several pages, which a DELETE only moves to the free list.
  for (let index = 0; index < 30; index += 1) {
    seedCheckIn(database, { note: MARKER.repeat(100), placeName: MARKER, triggerNames: [MARKER] });
  }
  database.execSync(`
    INSERT INTO tasks (id, title, position, createdAt) VALUES ('task', '${MARKER}', 0, '');
    INSERT INTO taskCompletions VALUES ('${MARKER}', 'task', '2027-01-10', '');
    INSERT INTO reminders VALUES ('${MARKER}', 'task', 'task', '08:00', '[1]', 1, '[]');
    INSERT INTO resources VALUES ('resource', '${MARKER}', 'phone', '555', '${MARKER}', '');
    INSERT INTO hiddenResources VALUES ('${MARKER}');
    INSERT INTO watchReceipts VALUES ('${MARKER}');
  `);
}

function listFilledTables(database: Database) {
  return listTableNames(database).filter(
    (name) => database.getAllSync(`SELECT 1 FROM ${name}`, []).length > 0,
  );
}

function commitDeletion(database: Database) {
  runTransaction(database, () => deleteAllData(database, DELETED_AT));
}

test('empties every table except settings', async () => {
  const database = await createTestDatabase();
  seedEveryTable(database);
  expect(listFilledTables(database)).toEqual(listTableNames(database));

  commitDeletion(database);

  expect(listFilledTables(database)).toEqual(['settings']);
});

test('empties a table that a later migration adds', async () => {
  const database = await createTestDatabase();
  seedEveryTable(database);
  database.execSync(`
    CREATE TABLE attachments (taskId TEXT REFERENCES tasks (id));
    INSERT INTO attachments VALUES ('task');
  `);

  commitDeletion(database);

  expect(database.getAllSync('SELECT * FROM attachments', [])).toEqual([]);
});

test('restores the default settings with a new install id and the deletion time', async () => {
  const database = await createTestDatabase();
  const defaults = getSettings(database);
  updateSettings(database, {
    isOnboardingDone: true,
    isLockEnabled: true,
    isBiometricsEnabled: true,
    failedAttemptCount: 3,
    regionCode: 'NZ',
    lastSleepHours: 4,
    lastBackupAt: DELETED_AT,
  });

  commitDeletion(database);

  expect(getSettings(database)).toEqual({
    ...defaults,
    installId: expect.not.stringContaining(defaults.installId),
    dataDeletedAt: DELETED_AT,
  });
});

test('keeps an analytics opt-out', async () => {
  const database = await createTestDatabase();
  updateSettings(database, { isAnalyticsEnabled: false });

  commitDeletion(database);

  expect(getSettings(database).isAnalyticsEnabled).toBe(false);
});

test('compaction leaves no deleted text in the file, even without secure_delete', async () => {
  const storage = await createDatabaseStorage();
  const database = storage.getDatabase();
  migrateDatabase(database);
  database.execSync('PRAGMA secure_delete = OFF');
  seedEveryTable(database);
  const { installId } = getSettings(database);
  commitDeletion(database);
  expect(Buffer.from(storage.exportFile()).includes(MARKER)).toBe(true);

  compactDatabase(database);

  const fileBytes = Buffer.from(storage.exportFile());
  expect(fileBytes.includes(MARKER)).toBe(false);
  expect(fileBytes.includes(installId)).toBe(false);
});
