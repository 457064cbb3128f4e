import * as fc from 'fast-check';

import {
  historyArbitrary,
  PROPERTY_OPTIONS,
  rangeArbitrary,
  storeHistory,
  TRIGGER_NAMES,
} from '../../test/historyArbitraries';
import type { DateRange } from '../domain/calendar';
import { MOODS } from '../domain/mood';
import { listDailyMoods } from './checkIns';
import {
  countCheckInsWithTrigger,
  getAverageMoodsByDate,
  listDaySummaries,
  listTopTriggers,
  listTriggerDates,
} from './historyAggregates';

type StoredHistory = Awaited<ReturnType<typeof storeHistory>>;

/** Runs `check` on random histories across time zones. Its `entries` are those in its `range`. */
async function assertForHistories(check: (history: StoredHistory & { range: DateRange }) => void) {
  await fc.assert(
    fc.asyncProperty(historyArbitrary, rangeArbitrary, async (history, range) => {
      const { database, entries } = await storeHistory(history);
      const entriesInRange = entries.filter(
        ({ localDate }) => localDate >= range.startDate && localDate <= range.endDate,
      );
      check({ database, range, entries: entriesInRange });
    }),
    PROPERTY_OPTIONS,
  );
}

function summarizeDays(entries: StoredHistory['entries']) {
  return [...new Set(entries.map(({ localDate }) => localDate))].map((localDate) => {
    const day = entries.filter((entry) => entry.localDate === localDate);
    return {
      localDate,
      averageMood: day.reduce((sum, { mood }) => sum + mood, 0) / day.length,
      checkInCount: day.length,
      steps: day.findLast(({ steps }) => steps !== null)?.steps ?? null,
      sleepHours: day.findLast(({ sleepHours }) => sleepHours !== null)?.sleepHours ?? null,
    };
  });
}

function groupByTrigger(entries: StoredHistory['entries']) {
  return TRIGGER_NAMES.map((name) => ({
    name,
    matches: entries.filter(({ triggerNames }) => triggerNames.includes(name)),
  })).filter(({ matches }) => matches.length > 0);
}

test('day summaries equal a direct calculation', async () => {
  await assertForHistories(({ database, range, entries }) => {
    expect(listDaySummaries(database, range)).toEqual(summarizeDays(entries));
  });
});

test('daily moods equal a direct calculation', async () => {
  await assertForHistories(({ database, range, entries }) => {
    expect(listDailyMoods(database, range)).toEqual(
      summarizeDays(entries).map(({ localDate, averageMood, checkInCount }) => ({
        localDate,
        averageMood,
        checkInCount,
      })),
    );
  });
});

test('the averages of chosen dates equal a direct calculation', async () => {
  await assertForHistories(({ database, entries }) => {
    const expected = summarizeDays(entries).map((day) => [day.localDate, day.averageMood] as const);
    const localDates = entries.map(({ localDate }) => localDate);
    expect(getAverageMoodsByDate(database, localDates)).toEqual(new Map(expected));
  });
});

test('the top ten triggers and their moods equal a direct calculation', async () => {
  await assertForHistories(({ database, range, entries }) => {
    const expected = groupByTrigger(entries)
      .sort((a, b) => b.matches.length - a.matches.length)
      .slice(0, 10)
      .map(({ name, matches }) => ({
        name,
        checkInCount: matches.length,
        countsByMood: Object.fromEntries(
          MOODS.map((mood) => [mood, matches.filter((entry) => entry.mood === mood).length]),
        ),
      }));
    expect(listTopTriggers(database, range)).toMatchObject(expected);
  });
});

test('the dates of each trigger equal a direct calculation', async () => {
  await assertForHistories(({ database, range, entries }) => {
    const expected = groupByTrigger(entries).map(({ name, matches }) => ({
      name,
      localDates: new Set(matches.map(({ localDate }) => localDate)),
    }));
    const triggers = listTriggerDates(database, range);
    expect(triggers.sort((a, b) => a.name.localeCompare(b.name))).toEqual(expected);
  });
});

test('the count of check-ins with a trigger equals a direct calculation', async () => {
  await assertForHistories(({ database, range, entries }) => {
    const expected = entries.filter(({ triggerNames }) => triggerNames.length > 0).length;
    expect(countCheckInsWithTrigger(database, range)).toBe(expected);
  });
});
