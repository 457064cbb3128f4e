import * as fc from 'fast-check';

import { addLocalDays } from '../src/domain/calendar';
import { MOODS } from '../src/domain/mood';
import { toRecordedTime } from '../src/domain/recordedTime';
import { createTestDatabase, seedCheckIn } from './database';

const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Auckland',
  'Asia/Kathmandu',
  'Europe/Berlin',
  'America/St_Johns',
  'America/Los_Angeles',
  'Pacific/Pago_Pago',
];

/** The histories span twelve days, which include the DST changes of Berlin and Auckland. */
const FIRST_DATE = '2026-03-26';
const DAY_COUNT = 12;
const STEP_MS = 90 * 60_000;

export const TRIGGER_NAMES = Array.from('abcdefghijkl');
export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 40 };

const entryArbitrary = fc.record({
  // Coarse steps make equal instants common.
  instant: fc.nat(DAY_COUNT * 16).map((step) => new Date(Date.parse(FIRST_DATE) + step * STEP_MS)),
  timeZone: fc.constantFrom(...TIME_ZONES),
  mood: fc.constantFrom(...MOODS),
  steps: fc.option(fc.nat(20_000), { freq: 2 }),
  sleepHours: fc.option(fc.nat(12), { freq: 2 }),
  triggerNames: fc.uniqueArray(fc.constantFrom(...TRIGGER_NAMES), { maxLength: 3 }),
});

export const historyArbitrary = fc.array(entryArbitrary, { maxLength: 60, size: 'max' });

export const rangeArbitrary = fc
  .tuple(fc.integer({ min: -1, max: DAY_COUNT }), fc.nat(DAY_COUNT))
  .map(([offset, length]) => ({
    startDate: addLocalDays(FIRST_DATE, offset),
    endDate: addLocalDays(FIRST_DATE, offset + length),
  }));

type Entry = typeof entryArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns the entries oldest first, each with a date that Intl, not the app, has computed. */
export async function storeHistory(history: Entry[]) {
  const database = await createTestDatabase();
  const entries = history
    .map(({ instant, timeZone, ...fields }) => ({
      ...fields,
      instant,
      id: seedCheckIn(database, { ...fields, ...toRecordedTime(instant, timeZone) }).id,
      localDate: instant.toLocaleDateString('sv-SE', { timeZone }),
    }))
    .sort((a, b) => a.localDate.localeCompare(b.localDate) || +a.instant - +b.instant);
  return { database, entries };
}
