import type { Page } from '@playwright/test';

import { addLocalDays } from '../src/domain/calendar';
import { MOODS } from '../src/domain/mood';
import type { SqlValue } from '../src/services/database';
import { createTestDatabase, seedCheckIn, type CheckInSeed } from '../test/database';
import type { FakeServices } from '../test/fakes/createFakeServices';

const LONG_TRIGGER_NAMES = [
  'Commuting across town on a rainy morning',
  'Conversations with my sister about money',
  'Waiting for the results from the surgery',
  'Wednesday meetings with the whole office',
  'Walking the dog along the river at night',
  'Reading the news first thing on weekdays',
  'Cooking a proper dinner for my housemate',
  'Neighbors renovating their kitchen again',
  'Practicing the piano before the concerts',
  'Donaudampfschifffahrtsgesellschaftsessen',
];

function getRecordedAt(daysAgo: number) {
  return `${addLocalDays('2027-01-10', -daysAgo)}T08:15:00-08:00`;
}

const SEEDS = {
  minimal: [{ mood: 2, source: 'watch' }],
  twoDays: [
    { recordedAt: getRecordedAt(1), mood: 3, steps: 2100, triggerNames: ['Work'] },
    {
      mood: 4,
      triggerNames: ['Friends', 'Outdoors'],
      note: 'Walked the long way home. The light on the river was lovely.',
      energy: 4,
      sleepHours: 7.5,
      steps: 8412,
      latitude: 45.51,
      longitude: -122.67,
      placeName: 'Riverside, Portland',
    },
  ],
  sparse: [89, 71, 70, 52, 38, 37, 36, 19, 8, 2].map((daysAgo, index) => ({
    recordedAt: getRecordedAt(daysAgo),
    mood: MOODS[(index * 2 + 1) % MOODS.length],
  })),
  longNames: LONG_TRIGGER_NAMES.map((_, index) => ({
    recordedAt: getRecordedAt(index),
    mood: MOODS[(index * 3) % MOODS.length],
    triggerNames: LONG_TRIGGER_NAMES.slice(0, LONG_TRIGGER_NAMES.length - index),
  })),
} satisfies Record<string, CheckInSeed[]>;

/** Copies a history into the `empty` scenario. Call it before History is first opened. */
export async function seedHistory(page: Page, name: keyof typeof SEEDS) {
  const database = await createTestDatabase();
  SEEDS[name].forEach((seed) => seedCheckIn(database, seed));
  const queries = {
    checkIns: 'SELECT * FROM checkIns',
    triggers: 'SELECT rowId, id, name, normalizedName, createdAt FROM triggers',
    checkInTriggers: 'SELECT * FROM checkInTriggers',
  };
  const inserts = Object.entries(queries).flatMap(([table, query]) =>
    database.getAllSync<Record<string, SqlValue>>(query, []).map((row) => {
      const columns = Object.keys(row);
      const sql = `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`;
      return { sql, values: Object.values(row) };
    }),
  );
  const services = await page.evaluateHandle<FakeServices>('previewServices');
  await services.evaluate(({ databaseStorage }, statements) => {
    statements.forEach(({ sql, values }) => databaseStorage.getDatabase().runSync(sql, values));
  }, inserts);
}
