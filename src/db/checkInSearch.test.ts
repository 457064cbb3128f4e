import * as fc from 'fast-check';

import { createTestDatabase, seedCheckIn, seedTrigger } from '../../test/database';
import {
  historyArbitrary,
  PROPERTY_OPTIONS,
  rangeArbitrary,
  storeHistory,
  TRIGGER_NAMES,
} from '../../test/historyArbitraries';
import type { StoredCheckIn } from '../domain/checkIn';
import { MOODS } from '../domain/mood';
import type { Database, SqlParameters } from '../services/database';
import { EMPTY_FILTER, searchCheckIns, type CheckInFilter } from './checkInSearch';

function listAllPages(database: Database, filter: CheckInFilter, limit: number) {
  const checkIns: StoredCheckIn[] = [];
  let page;
  do {
    page = searchCheckIns(database, filter, { limit, cursor: checkIns.at(-1) });
    checkIns.push(...page);
  } while (page.length === limit);
  return checkIns;
}

test.each([
  ['CAFE', { note: 'At the café' }, { note: 'At the calf' }],
  ['café', { note: 'cafe\u0301' }, { note: 'tea' }],
  ['zurich', { placeName: 'Zürich' }, { placeName: 'Bern' }],
  ['ecole', { triggerNames: ['École'] }, { triggerNames: ['Work'] }],
  ['strasse', { placeName: 'Hauptstraße' }, { placeName: 'Hauptweg' }],
  ['ПАРК', { note: 'в парке' }, { note: 'дома' }],
  ["couldn't", { note: 'Couldn’t sleep' }, { note: 'Could sleep' }],
  ['100%', { note: 'Gave 100% today' }, { note: 'Gave 1000 today' }],
  ['a_b', { note: 'a_b' }, { note: 'axb' }],
  ['100%', { triggerNames: ['100%'] }, { triggerNames: ['1000'] }],
  ['a*[b]\\', { note: 'a*[b]\\' }, { note: 'aab' }],
  ["' OR 1=1 --", { note: "' or 1=1 --" }, { note: 'other' }],
  ['  river\0 ', { note: 'river' }, { note: 'lake' }],
])('the search %j matches %j and not %j', async (searchText, matchingSeed, otherSeed) => {
  const database = await createTestDatabase();
  const expected = seedCheckIn(database, matchingSeed);
  seedCheckIn(database, otherSeed);

  expect(listAllPages(database, { ...EMPTY_FILTER, searchText }, 10)).toEqual([expected]);
});

test('paging returns each check-in that passes the filters once, newest first', async () => {
  const filterArbitrary = fc.record({
    moods: fc.subarray([...MOODS]),
    names: fc.oneof(fc.constant([]), fc.subarray(TRIGGER_NAMES)),
    dateRange: fc.option(rangeArbitrary, { freq: 2 }),
    limit: fc.integer({ min: 1, max: 5 }),
  });
  await fc.assert(
    fc.asyncProperty(historyArbitrary, filterArbitrary, async (history, options) => {
      const { moods, dateRange, limit } = options;
      const names: string[] = [...options.names];
      const { database, entries } = await storeHistory(history);
      const triggerIds = names.map((name) => seedTrigger(database, name));
      const expectedIds = entries
        .filter(({ mood }) => moods.length === 0 || moods.includes(mood))
        .filter((entry) => names.length === 0 || entry.triggerNames.some((n) => names.includes(n)))
        .filter(({ localDate }) => !dateRange || localDate >= dateRange.startDate)
        .filter(({ localDate }) => !dateRange || localDate <= dateRange.endDate)
        .map(({ id }) => id)
        .reverse();

      const filter = { searchText: '', moods, triggerIds, dateRange };
      expect(listAllPages(database, filter, limit).map(({ id }) => id)).toEqual(expectedIds);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a later page seeks the date index and needs no sort', async () => {
  const database = await createTestDatabase();
  const cursor = seedCheckIn(database);
  const getAllSync = jest.spyOn(database, 'getAllSync');
  searchCheckIns(database, EMPTY_FILTER, { limit: 10, cursor });
  const [sql, parameters] = getAllSync.mock.lastCall as [string, SqlParameters];

  const plan = JSON.stringify(database.getAllSync(`EXPLAIN QUERY PLAN ${sql}`, parameters));

  expect(plan).toContain('SEARCH checkIns USING INDEX checkInsByDate');
  expect(plan).not.toContain('TEMP B-TREE');
});
