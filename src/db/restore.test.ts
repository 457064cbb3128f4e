import { createTestDatabase, listAllCheckIns, seedCheckIn, seedTrigger } from '../../test/database';
import { dumpTables, restoreText } from '../../test/journalFiles';
import { createSampleBackup } from '../../test/sampleBackup';
import { hasRecords } from '../domain/backup';
import type { Database } from '../services/database';
import { findCheckIn } from './checkIns';
import { listTriggers } from './triggers';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function restoreSample(changes: object = {}) {
  return restoreText(database, JSON.stringify({ ...createSampleBackup(), ...changes }));
}

test('reports the count of each kind of added record', async () => {
  expect(await restoreSample()).toEqual({
    checkIns: 2,
    triggers: 2,
    tasks: 2,
    taskCompletions: 1,
    reminders: 2,
    resources: 1,
    hiddenResources: 1,
  });
});

test('a second restore changes nothing', async () => {
  seedTrigger(database, 'WORK');
  await restoreSample();
  const expectedTables = dumpTables(database);

  expect(hasRecords(await restoreSample())).toBe(false);
  expect(dumpTables(database)).toEqual(expectedTables);
});

test('keeps the stored version of every record that has the same id', async () => {
  await restoreSample();
  database.execSync(`
    UPDATE checkIns SET mood = 5, note = 'Edited';
    DELETE FROM checkInTriggers;
    UPDATE triggers SET name = name || '!', normalizedName = normalizedName || '!';
    UPDATE tasks SET title = 'Edited';
    UPDATE reminders SET time = '06:00', isEnabled = 1;
    UPDATE resources SET value = '555-0199'`);
  const expectedTables = dumpTables(database);

  await restoreSample();

  expect(dumpTables(database)).toEqual(expectedTables);
});

test('adds to the existing check-ins without relinking their triggers', async () => {
  const existingCheckIn = seedCheckIn(database, { triggerNames: ['Rain'] });

  await restoreSample();

  expect(listAllCheckIns(database)).toMatchObject([
    { id: 'check-in-1', triggerNames: ['Work', 'Café'] },
    { id: 'check-in-2', triggerNames: [] },
    existingCheckIn,
  ]);
});

test('links check-ins to the stored trigger that has the same name', async () => {
  const storedId = seedTrigger(database, 'CAFE\u0301');

  const counts = await restoreSample();

  expect(counts.triggers).toBe(1);
  expect(findCheckIn(database, 'check-in-1')?.triggerIds).toEqual([storedId, 'trigger-1']);
  expect(listTriggers(database)[0]).toMatchObject({ id: storedId, isArchived: false, useCount: 1 });
});

test('links a check-in once when two of its triggers match the same one', async () => {
  const { triggers } = createSampleBackup();
  triggers[1]!.name = 'work';

  const counts = await restoreSample({ triggers });

  expect(counts.triggers).toBe(1);
  expect(findCheckIn(database, 'check-in-1')?.triggerNames).toEqual(['Work']);
});

test('matches a completion by task and date', async () => {
  await restoreSample();
  const [completion] = createSampleBackup().taskCompletions;

  await restoreSample({
    taskCompletions: [
      { ...completion, id: 'same-date' },
      { ...completion, id: 'new-date', date: '2027-01-08' },
      { ...completion, id: 'repeated-date', date: '2027-01-08' },
    ],
  });

  expect(dumpTables(database).taskCompletions).toMatchObject([
    { id: 'completion-1' },
    { id: 'new-date' },
  ]);
});

test('appends tasks after the existing ones, in the order of the backup', async () => {
  database.execSync("INSERT INTO tasks VALUES ('own', 'Stretch', 4, '2027-01-01T00:00:00.000Z')");

  await restoreSample();

  expect(database.getAllSync('SELECT id FROM tasks ORDER BY position', [])).toEqual([
    { id: 'own' },
    { id: 'task-1' },
    { id: 'task-2' },
  ]);
});

test('adds reminders switched off', async () => {
  await restoreSample();

  expect(dumpTables(database).reminders).toMatchObject([
    { time: '20:30', weekdays: '[1,3]', isEnabled: 0, notificationIds: '[]' },
    { time: '08:00', taskId: 'task-1', isEnabled: 0, notificationIds: '[]' },
  ]);
});

test('adds no second reminder to a task', async () => {
  await restoreSample();
  database.execSync("UPDATE reminders SET id = 'replacement' WHERE kind = 'task'");

  expect((await restoreSample()).reminders).toBe(0);
});

test('records a receipt for each restored watch check-in', async () => {
  await restoreSample();

  expect(dumpTables(database).watchReceipts).toEqual([{ checkInId: 'check-in-2' }]);
});

test('restores a deleted watch check-in whose receipt is still stored', async () => {
  await restoreSample();
  database.execSync("DELETE FROM checkIns WHERE source = 'watch'");

  expect((await restoreSample()).checkIns).toBe(1);
});
