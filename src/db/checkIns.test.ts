import { createTestDatabase, listAllCheckIns, seedCheckIn, seedTrigger } from '../../test/database';
import { deleteCheckIn, upsertCheckIn } from './checkIns';
import { listTriggers } from './triggers';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function getUseCounts() {
  return Object.fromEntries(listTriggers(database).map(({ name, useCount }) => [name, useCount]));
}

test.each([
  { mood: 0 },
  { mood: 6 },
  { energy: 6 },
  { sleepHours: 24.5 },
  { sleepHours: 7.25 },
  { steps: -1 },
  { note: 'a'.repeat(1001) },
  { placeName: 'a'.repeat(121) },
  { latitude: 45.51 },
  { source: 'tablet' },
])('the schema rejects invalid values, case %#', (fields) => {
  expect(() => seedCheckIn(database, fields)).toThrow('CHECK constraint failed');
});

test('upserting an existing id replaces its fields and triggers', () => {
  const checkIn = seedCheckIn(database, { mood: 2, triggerNames: ['Work'] });

  upsertCheckIn(database, { ...checkIn, mood: 5, triggerIds: [seedTrigger(database, 'Music')] });

  expect(listAllCheckIns(database)).toMatchObject([{ mood: 5, triggerNames: ['Music'] }]);
});

test('use counts follow inserts, updates and deletions', () => {
  const first = seedCheckIn(database, { triggerNames: ['Work', 'Music'] });
  const second = seedCheckIn(database, { triggerNames: ['Work'] });
  seedCheckIn(database, { triggerNames: ['Work'] });

  upsertCheckIn(database, { ...first, triggerIds: first.triggerIds.slice(0, 1) });
  deleteCheckIn(database, second.id);

  expect(getUseCounts()).toEqual({ Work: 2, Music: 0 });
});
