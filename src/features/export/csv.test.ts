import * as fc from 'fast-check';

import { insertLargeHistory } from '../../../dev/sampleData/largeHistory';
import { createTextArbitrary } from '../../../test/arbitraries';
import {
  createTestDatabase,
  listAllCheckIns,
  seedCheckIn,
  type CheckInSeed,
} from '../../../test/database';
import { getFileText, parseCsv } from '../../../test/journalFiles';
import { MAX_NOTE_LENGTH } from '../../domain/checkIn';
import type { Database } from '../../services/database';
import { createCsvFile, type CsvOptions } from './csv';

const FULL_CHECK_IN: CheckInSeed = {
  recordedAt: '2027-01-09T08:05:00-08:00',
  mood: 4,
  triggerNames: ['Work', 'Sleep'],
  energy: 2,
  sleepHours: 7.5,
  steps: 12345,
  placeName: 'Riverside, Portland',
  latitude: 45.5,
  longitude: -122.67,
  note: 'She said "hi"\nand left',
};

function getCsvText(database: Database, options: Partial<CsvOptions> = {}) {
  const range = { startDate: '2000-01-01', endDate: '2030-01-01' };
  const allOptions = { range, includesNotes: true, includesPlaces: true, ...options };
  return getFileText(createCsvFile(database, allOptions, '2027-01-10'));
}

async function exportCheckIns(seeds: CheckInSeed[], options?: Partial<CsvOptions>) {
  const database = await createTestDatabase();
  seeds.forEach((seed) => seedCheckIn(database, seed));
  return getCsvText(database, options);
}

test('writes a byte order mark, the 11 columns, CRLF and empty missing values', async () => {
  expect(await exportCheckIns([FULL_CHECK_IN, { mood: 1 }])).toBe(
    '\ufeffdate,time,mood,triggers,energy,sleep_hours,steps,place,latitude,longitude,note\r\n' +
      '2027-01-09,08:05,4,Work;Sleep,2,7.5,12345,"Riverside, Portland",45.5,-122.67,' +
      '"She said ""hi""\nand left"\r\n' +
      '2027-01-10,18:50,1,,,,,,,,\r\n',
  );
});

test('writes zero as a value, not as a missing one', async () => {
  const text = await exportCheckIns([{ sleepHours: 0, steps: 0, latitude: 0, longitude: 0 }]);

  expect(parseCsv(text)).toMatchObject([
    { sleep_hours: '0', steps: '0', latitude: '0', longitude: '0' },
  ]);
});

test('includes both ends of the range, oldest first', async () => {
  const times = ['03T23:59', '04T00:00', '02T00:00', '01T23:59', '03T07:00'];
  const seeds = times.map((time) => ({ recordedAt: `2027-01-${time}:00-08:00` }));

  const text = await exportCheckIns(seeds, {
    range: { startDate: '2027-01-02', endDate: '2027-01-03' },
  });

  expect(parseCsv(text).map(({ date, time }) => `${date} ${time}`)).toEqual([
    '2027-01-02 00:00',
    '2027-01-03 07:00',
    '2027-01-03 23:59',
  ]);
});

test('writes each row once and in order across pages', async () => {
  const database = await createTestDatabase();
  const now = { createdAt: '2027-01-10T20:00:00.000Z', timeZoneOffsetMinutes: 60 };
  insertLargeHistory(database, now, 2001);

  const stepCounts = parseCsv(getCsvText(database)).map(({ steps }) => Number(steps));

  expect(stepCounts).toEqual(listAllCheckIns(database).map(({ steps }) => steps));
});

test('keeps a formula in a note as text, and a negative longitude as a number', async () => {
  const text = await exportCheckIns([{ ...FULL_CHECK_IN, note: '=SUM(A1:A9)' }]);

  expect(text).toContain(",-122.67,'=SUM(A1:A9)\r\n");
});

test.each(['=', '+', '-', '@', '\t', '\r'])(
  'puts an apostrophe before a note or place that starts with %j',
  async (character) => {
    const text = await exportCheckIns([{ note: `${character}1`, placeName: `${character}2` }]);

    expect(parseCsv(text)).toMatchObject([{ note: `'${character}1`, place: `'${character}2` }]);
  },
);

test('puts an apostrophe before triggers that start with a formula character', async () => {
  const text = await exportCheckIns([{ triggerNames: ['@home', 'Work'] }]);

  expect(parseCsv(text)).toMatchObject([{ triggers: "'@home;Work" }]);
});

test('writes a semicolon inside a trigger name as a comma', async () => {
  const text = await exportCheckIns([{ triggerNames: ['Rain; wind', 'Work'], note: 'a;b' }]);

  expect(parseCsv(text)).toMatchObject([{ triggers: 'Rain, wind;Work', note: 'a;b' }]);
});

test('an independent parser reads back every note', async () => {
  const notesArbitrary = fc.array(createTextArbitrary(0, MAX_NOTE_LENGTH), { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(notesArbitrary, async (notes) => {
      const rows = parseCsv(await exportCheckIns(notes.map((note) => ({ note }))));

      expect(rows.map(({ note }) => note)).toEqual(
        notes.map((note) => ([...'=+-@\t\r'].includes(note[0]!) ? `'${note}` : note)),
      );
    }),
    { seed: 20270110, numRuns: 100 },
  );
});
