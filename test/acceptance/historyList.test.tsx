import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';

import { enterText, pickDateTime, pressControl } from '../actions';
import type { CheckInSeed } from '../database';
import {
  deleteOpenCheckIn,
  getTimeDaysAgo,
  listRowMoods,
  openHistoryList,
  openOnlyCheckIn,
} from '../historyActions';
import { renderApp } from '../renderApp';

const CHECK_INS: CheckInSeed[] = [
  { recordedAt: getTimeDaysAgo(0, '12:00'), mood: 5, triggerNames: ['Friends'], note: 'Café day' },
  { recordedAt: getTimeDaysAgo(0, '08:00'), mood: 2, triggerNames: ['Work'], note: 'Gave 100%' },
  { recordedAt: getTimeDaysAgo(1), mood: 4, triggerNames: ['Work'], placeName: 'Zürich' },
  { recordedAt: getTimeDaysAgo(20), mood: 1, note: 'Lost 1000 words' },
];
const ALL_MOODS = ['Great', 'Low', 'Good', 'Awful'];

async function openList(checkIns = CHECK_INS) {
  await renderApp({ checkIns });
  await openHistoryList();
}

async function applyFilter(name: string, choices: string[]) {
  await pressControl(`${name} filter`);
  for (const choice of choices) await pressControl(choice, 'checkbox');
  await pressControl('Done');
}

test('check-ins are grouped by day, newest first, with the day’s average', async () => {
  await openList();

  expect(listRowMoods()).toEqual(ALL_MOODS);
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Monday, December 21, 2026' })).toBeOnTheScreen();
  expect(screen.getByText('Average 3.5')).toBeOnTheScreen();
});

test.each([
  ['CAFE', ['Great']],
  ['work', ['Low', 'Good']],
  ['zurich', ['Good']],
  ['100%', ['Low']],
])('searching for %s shows %j', async (searchText, expectedMoods) => {
  await openList();

  await enterText('Search', searchText);

  expect(listRowMoods()).toEqual(expectedMoods);
});

test('"Clear search" shows every check-in again', async () => {
  await openList();
  await enterText('Search', 'zurich');

  await pressControl('Clear search');

  expect(listRowMoods()).toEqual(ALL_MOODS);
});

test('a filtered day keeps the average of all its check-ins', async () => {
  await openList();

  await applyFilter('Mood', ['Great']);

  expect(screen.getByText('Average 3.5')).toBeOnTheScreen();
});

test('filters combine, and each clears alone', async () => {
  await openList();
  await applyFilter('Mood', ['Awful', 'Low']);
  await applyFilter('Trigger', ['Work']);
  expect(listRowMoods()).toEqual(['Low']);

  await pressControl('Clear mood filter');
  expect(listRowMoods()).toEqual(['Low', 'Good']);

  await pressControl('Clear trigger filter');
  expect(listRowMoods()).toEqual(ALL_MOODS);
});

test('Cancel leaves a filter as it was', async () => {
  await openList();
  await pressControl('Mood filter');
  await pressControl('Low', 'checkbox');

  await pressControl('Cancel');

  expect(listRowMoods()).toEqual(ALL_MOODS);
});

test('the date filter includes both of its ends, and clears', async () => {
  await openList();
  await pressControl('Date filter');
  await pickDateTime('From', '2026-12-21');
  await pickDateTime('To', '2027-01-09');
  await pressControl('Done');
  expect(listRowMoods()).toEqual(['Good', 'Awful']);

  await pressControl('Clear date filter');

  expect(listRowMoods()).toEqual(ALL_MOODS);
});

test('the date filter offers the last 7 days', async () => {
  await openList();
  await pressControl('Date filter');

  await pressControl('7 days', 'radio');
  await pressControl('Done');

  expect(listRowMoods()).toEqual(['Great', 'Low', 'Good']);
});

test('picking an end before the start moves the start too', async () => {
  await openList();
  await pressControl('Date filter');

  await pickDateTime('To', '2026-01-01');

  expect(screen.getByRole('button', { name: 'From, Jan 1, 2026' })).toBeOnTheScreen();
});

test('"No matches" offers to remove the search and every filter', async () => {
  await openList();
  await applyFilter('Mood', ['Great']);
  await enterText('Search', 'zurich');
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  await pressControl('Show all check-ins');

  expect(listRowMoods()).toEqual(ALL_MOODS);
});

test('returning from Detail keeps the search and the filters', async () => {
  await openList();
  await applyFilter('Trigger', ['Work']);
  await enterText('Search', 'gave');

  await openOnlyCheckIn();
  await pressControl('Back');

  expect(screen.getByDisplayValue('gave')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Trigger filter, Work' })).toBeOnTheScreen();
  expect(listRowMoods()).toEqual(['Low']);
});

describe('with 100 days of history', () => {
  const checkIns = Array.from({ length: 100 }, (_, daysAgo): CheckInSeed => ({
    recordedAt: getTimeDaysAgo(daysAgo),
    mood: daysAgo === 0 ? 5 : 3,
  }));
  const getListProps = () => screen.UNSAFE_getByType(FlashList).props;
  const countLoadedDays = () => getListProps().data.length / 2;
  const reachEnd = () => act(async () => getListProps().onEndReached());

  test('the list loads a page at a time, up to the first check-in', async () => {
    await openList(checkIns);
    expect(countLoadedDays()).toBe(40);

    await reachEnd();
    await reachEnd();

    expect(countLoadedDays()).toBe(100);
  });

  test('a deletion keeps the loaded pages', async () => {
    await openList(checkIns);
    await reachEnd();

    await pressControl(/^Great at /);
    await deleteOpenCheckIn();

    expect(listRowMoods()).not.toContain('Great');
    expect(countLoadedDays()).toBe(80);
  });
});
