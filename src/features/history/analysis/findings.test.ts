import { measureFindingRates } from '../../../../test/simulatedHistory';
import type { DaySummary } from '../../../db/historyAggregates';
import { getRangeEndingOn, getWeekday, listDates } from '../../../domain/calendar';
import { detectFindings } from './findings';

const DATES = listDates(getRangeEndingOn('2027-01-10', 90));

function createDays(getFields: (index: number) => Partial<DaySummary>): DaySummary[] {
  return DATES.map((localDate, index) => ({
    localDate,
    averageMood: 3,
    checkInCount: 1,
    steps: null,
    sleepHours: null,
    ...getFields(index),
  }));
}

function createTrigger(name: string, isPresent: (index: number) => boolean) {
  return { name, localDates: new Set(DATES.filter((_, index) => isPresent(index))) };
}

describe('on simulated histories whose moods and triggers come in runs', () => {
  test('at most 6% show any finding when 14 candidates have no effect', () => {
    expect(measureFindingRates(1, 600, {}).anyFindingRate).toBeLessThanOrEqual(0.06);
  });

  test('at most 6% show any finding when 42 candidates have no effect', () => {
    const { anyFindingRate } = measureFindingRates(2, 400, { triggerCount: 40 });
    expect(anyFindingRate).toBeLessThanOrEqual(0.06);
  });

  test('a planted effect of one mood point is found in at least 80%', () => {
    const { detectionRate } = measureFindingRates(3, 300, { plantedEffect: 1 });
    expect(detectionRate).toBeGreaterThanOrEqual(0.8);
  });
});

test('a finding has both averages and both day counts', () => {
  const isPresent = (index: number) => index % 3 === 0;
  const days = createDays((index) => ({ averageMood: isPresent(index) ? 4 : 3 }));

  expect(detectFindings(days, [createTrigger('Friends', isPresent)])).toEqual([
    {
      factor: { kind: 'trigger', name: 'Friends' },
      daysWith: { averageMood: 4, dayCount: 30 },
      daysWithout: { averageMood: 3, dayCount: 60 },
    },
  ]);
});

test.each([
  [4, 0],
  [5, 1],
])('a perfect link on %i days gives %i findings', (dayCount, findingCount) => {
  const isPresent = (index: number) => index % 10 === 3 && index < dayCount * 10;
  const days = createDays((index) => ({ averageMood: isPresent(index) ? 5 : 3 }));

  expect(detectFindings(days, [createTrigger('Friends', isPresent)])).toHaveLength(findingCount);
});

test('a certain difference below 0.3 is not a finding', () => {
  const isPresent = (index: number) => index % 3 === 0;
  const days = createDays((index) => ({ averageMood: isPresent(index) ? 3.25 : 3 }));

  expect(detectFindings(days, [createTrigger('Friends', isPresent)])).toEqual([]);
});

test('a constant mood gives no finding', () => {
  const days = createDays(() => ({}));

  expect(detectFindings(days, [createTrigger('Work', (index) => index % 2 === 0)])).toEqual([]);
});

test('days without recorded sleep are on neither side of the sleep comparison', () => {
  const nights = [
    { sleepHours: 5.5, averageMood: 2 },
    { sleepHours: 6, averageMood: 4 },
    { sleepHours: null, averageMood: 1 },
  ];
  const days = createDays((index) => nights[index % nights.length]!);

  expect(detectFindings(days, [])).toEqual([
    {
      factor: { kind: 'shortSleep' },
      daysWith: { averageMood: 2, dayCount: 30 },
      daysWithout: { averageMood: 4, dayCount: 30 },
    },
  ]);
});

test('Saturdays and Sundays are compared with the other days', () => {
  const days = createDays((index) => ({ averageMood: getWeekday(DATES[index]!) > 5 ? 4 : 3 }));

  expect(detectFindings(days, [])).toMatchObject([
    { factor: { kind: 'weekend' }, daysWith: { dayCount: 26 }, daysWithout: { dayCount: 64 } },
  ]);
});

test('only the three largest differences are returned, largest first', () => {
  const effects = [1, -1.4, 1.2, -1.6];
  const isPresent = (index: number, triggerIndex: number) => index % 9 === triggerIndex * 2;
  const triggers = effects.map((effect, triggerIndex) =>
    createTrigger(`${effect}`, (index) => isPresent(index, triggerIndex)),
  );
  const days = createDays((index) => ({
    averageMood: 3 + (effects.find((_, triggerIndex) => isPresent(index, triggerIndex)) ?? 0),
  }));

  expect(detectFindings(days, triggers).map(({ factor }) => factor)).toMatchObject([
    { name: '-1.6' },
    { name: '-1.4' },
    { name: '1.2' },
  ]);
});
