import * as fc from 'fast-check';

import { insertLargeHistory } from '../../../dev/sampleData/largeHistory';
import { createTextArbitrary } from '../../../test/arbitraries';
import { createTestDatabase, seedCheckIn } from '../../../test/database';
import { createBackupText, dumpTables, restoreText } from '../../../test/journalFiles';
import { createSampleBackup } from '../../../test/sampleBackup';
import { deleteAllData } from '../../db/deleteAllData';
import { getSettings } from '../../db/settings';
import { runTransaction } from '../../db/transaction';
import { ENERGY_LEVELS, EMPTY_LOCATION } from '../../domain/checkIn';
import { MOODS } from '../../domain/mood';
import { getTriggerNameError } from '../../domain/trigger';
import type { Database } from '../../services/database';
import { BackupTooLargeError, createBackupFile } from './backupFile';

const NOW = { createdAt: '2027-01-10T20:00:00.000Z', timeZoneOffsetMinutes: 60 };

const timestampArbitrary = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createCoordinateArbitrary(limit: number) {
  return fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
}

const checkInArbitrary = fc.record({
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
  timeZoneOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  mood: fc.constantFrom(...MOODS),
  triggerNames: fc.array(
    createTextArbitrary(1, 40).filter((name) => getTriggerNameError(name) === null),
    { maxLength: 3 },
  ),
  note: createTextArbitrary(0, 1000),
  energy: fc.option(fc.constantFrom(...ENERGY_LEVELS)),
  sleepHours: fc.option(fc.nat(48).map((value) => value / 2)),
  steps: fc.option(fc.nat()),
  source: fc.constantFrom('phone', 'watch'),
  location: fc.oneof(
    fc.constant(EMPTY_LOCATION),
    fc.record({
      latitude: createCoordinateArbitrary(90),
      longitude: createCoordinateArbitrary(180),
      placeName: fc.option(createTextArbitrary(1, 120)),
    }),
  ),
});

const taskArbitrary = fc.record({
  title: createTextArbitrary(1, 80),
  completedDates: fc.uniqueArray(timestampArbitrary.map((text) => text.slice(0, 10))),
  hasReminder: fc.boolean(),
});

const journalArbitrary = fc.record({
  checkIns: fc.array(checkInArbitrary),
  tasks: fc.array(taskArbitrary, { maxLength: 4 }),
  resourceNotes: fc.array(createTextArbitrary(0, 200), { maxLength: 3 }),
  hiddenIds: fc.uniqueArray(fc.uuid(), { maxLength: 3 }),
});

function insertRow(database: Database, table: string, ...values: (string | number)[]) {
  database.runSync(`INSERT INTO ${table} VALUES (${values.map(() => '?').join()})`, values);
}

/** Writes `journal` without the restore code, which is under test. */
function seedJournal(database: Database, journal) {
  for (const { location, ...seed } of journal.checkIns) {
    const { id, source } = seedCheckIn(database, { ...seed, ...location });
    if (source === 'watch') insertRow(database, 'watchReceipts', id);
  }
  database.execSync('UPDATE triggers SET isArchived = rowId % 2');
  journal.tasks.forEach(({ title, completedDates, hasReminder }, position) => {
    const id = `task-${position}`;
    insertRow(database, 'tasks', id, title, position, NOW.createdAt);
    for (const date of completedDates) {
      insertRow(database, 'taskCompletions', id + date, id, date, NOW.createdAt);
    }
    if (hasReminder) insertRow(database, 'reminders', id, 'task', id, '08:00', '[1,7]', 0, '[]');
  });
  journal.resourceNotes.forEach((note, index) =>
    insertRow(database, 'resources', `${index}`, 'GP', 'web', 'example.org', note, NOW.createdAt),
  );
  journal.hiddenIds.forEach((id) => insertRow(database, 'hiddenResources', id));
}

async function expectRoundTripToKeepTables(database: Database) {
  const expectedTables = dumpTables(database);
  const text = createBackupText(database);
  runTransaction(database, () => deleteAllData(database, NOW.createdAt));
  expect(Object.values(dumpTables(database)).flat()).toEqual([]);

  await restoreText(database, text);

  expect(dumpTables(database)).toEqual(expectedTables);
}

test('backup, delete all and restore return the same journal', async () => {
  await fc.assert(
    fc.asyncProperty(journalArbitrary, async (journal) => {
      const database = await createTestDatabase();
      seedJournal(database, journal);
      await expectRoundTripToKeepTables(database);
    }),
    { seed: 20270110, numRuns: 100 },
  );
});

test('a journal of several pages survives the round trip', async () => {
  const database = await createTestDatabase();
  insertLargeHistory(database, NOW, 5001);

  await expectRoundTripToKeepTables(database);
});

test('writes exactly the members of the documented format', async () => {
  const database = await createTestDatabase();
  await restoreText(database, JSON.stringify(createSampleBackup()));

  const text = createBackupText(database);

  expect(JSON.parse(text)).toEqual({ ...createSampleBackup(), createdAt: expect.any(String) });
  expect(text).not.toContain(getSettings(database).installId);
});

test('lists tasks in checklist order', async () => {
  const database = await createTestDatabase();
  insertRow(database, 'tasks', 'second', 'Stretch', 1, NOW.createdAt);
  insertRow(database, 'tasks', 'first', 'Walk', 0, NOW.createdAt);

  expect(JSON.parse(createBackupText(database)).tasks).toMatchObject([
    { id: 'first' },
    { id: 'second' },
  ]);
});

test('fails before it writes more than a restore accepts', async () => {
  const database = await createTestDatabase();
  // JSON escapes each of these control characters as 6 bytes.
  database.runSync(
    `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 17000)
     INSERT INTO checkIns
       (id, createdAt, updatedAt, timeZoneOffsetMinutes, localDate, mood, source, searchText, note)
     SELECT n, $now, $now, 0, '2027-01-10', 3, 'phone', '', $note FROM numbers`,
    { $now: NOW.createdAt, $note: '\u0001'.repeat(1000) },
  );
  let sizeBytes = 0;

  expect(() => {
    for (const chunk of createBackupFile(database, NOW).chunks) sizeBytes += chunk.length;
  }).toThrow(BackupTooLargeError);
  expect(sizeBytes).toBeGreaterThan(90_000_000);
  expect(sizeBytes).toBeLessThanOrEqual(100_000_000);
});
