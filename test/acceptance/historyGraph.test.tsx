import { screen } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';

import { logMood, openTab, pressControl } from '../actions';
import { listEventNames } from '../analytics';
import type { CheckInSeed } from '../database';
import { getCard, getTimeDaysAgo, listRowMoods } from '../historyActions';
import { renderApp } from '../renderApp';

const NOT_ENOUGH_DATA = 'Not enough data yet';

function createSeed(daysAgo: number, fields: CheckInSeed = {}): CheckInSeed {
  return { recordedAt: getTimeDaysAgo(daysAgo), ...fields };
}

async function openGraph(checkIns: CheckInSeed[]) {
  const app = await renderApp({ checkIns });
  await openTab('History');
  return app;
}

/** Returns the number of points in each unbroken part of the drawn mood line. */
function listLineSegmentLengths() {
  const paths = screen.getByRole('img', { name: /^Line graph/ }).findAllByType(Path);
  const { d } = paths.find(({ props }) => props.fill === 'none' && props.strokeLinejoin)!.props;
  return (d as string)
    .split('M')
    .slice(1)
    .map((segment) => segment.split('L').length);
}

test('without check-ins, History shows its empty state and offers a check-in', async () => {
  await openGraph([]);
  expect(screen.getByText('Your check-ins will appear here.')).toBeOnTheScreen();

  await pressControl('Check in');

  expect(screen.getByText('Pick the closest one.')).toBeOnTheScreen();
});

test('acceptance check 5: the line appears with the second day', async () => {
  await openGraph([createSeed(1, { mood: 3 })]);
  expect(getCard('Mood over time').getByText(NOT_ENOUGH_DATA)).toBeOnTheScreen();

  await openTab('Home');
  await logMood('Great');
  await openTab('History');

  expect(getCard('Mood over time').queryByText(NOT_ENOUGH_DATA)).toBeNull();
  expect(listLineSegmentLengths()).toEqual([2]);
});

test('two check-ins on one day are one data point', async () => {
  await openGraph([createSeed(0), createSeed(0)]);

  expect(getCard('Mood over time').getByText(NOT_ENOUGH_DATA)).toBeOnTheScreen();
});

test('a day without a check-in is a gap in the line', async () => {
  await openGraph([6, 5, 4, 1, 0].map((daysAgo) => createSeed(daysAgo)));

  expect(listLineSegmentLengths()).toEqual([3, 2]);
});

test('the summary averages days, not check-ins, and compares with the period before', async () => {
  await openGraph([
    ...[0, 0, 0].map((daysAgo) => createSeed(daysAgo, { mood: 5 })),
    createSeed(29, { mood: 2 }),
    createSeed(30, { mood: 4 }),
    createSeed(60, { mood: 1 }),
  ]);

  expect(screen.getByLabelText('Average mood, 3.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Change from the 30 days before, −0.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 check-ins')).toBeOnTheScreen();
});

test('the change is missing when the period before has no check-in', async () => {
  await openGraph([createSeed(0)]);

  expect(screen.getByLabelText(/^Change from/)).toHaveTextContent(/—/);
});

test.each([
  ['7 days', 'Jan 4 – Jan 10', '1 check-in'],
  ['30 days', 'Dec 12 – Jan 10', '2 check-ins'],
  ['90 days', 'Oct 13 – Jan 10', '3 check-ins'],
])('the range %s covers %s', async (option, rangeText, countLabel) => {
  await openGraph([6, 7, 89, 90].map((daysAgo) => createSeed(daysAgo)));

  await pressControl(option, 'radio');

  expect(screen.getByText(`Daily average · ${rangeText}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(countLabel)).toBeOnTheScreen();
});

test('the arrows stop at the first check-in and at today', async () => {
  await openGraph([createSeed(65)]);
  expect(screen.getByRole('button', { name: 'Later period' })).toBeDisabled();

  await pressControl('Earlier period');
  await pressControl('Earlier period');

  expect(screen.getByText('Daily average · Oct 13 – Nov 11, 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Earlier period' })).toBeDisabled();
});

test.each(['Later period', 'Back to today'])('"%s" returns to the latest period', async (name) => {
  await openGraph([createSeed(65)]);
  await pressControl('Earlier period');
  await pressControl('90 days', 'radio');

  await pressControl(name);

  expect(screen.getByText('Daily average · Oct 13 – Jan 10')).toBeOnTheScreen();
});

test('the latest period advances at midnight', async () => {
  const { leaveAndReturn } = await openGraph([createSeed(0)]);

  await leaveAndReturn(12 * 3_600_000);

  expect(screen.getByText('Daily average · Jan 5 – Jan 11')).toBeOnTheScreen();
});

test('the selected day shows its average to one decimal and opens its check-ins', async () => {
  await openGraph([
    createSeed(2, { mood: 1 }),
    ...([4, 4, 5] as const).map((mood) => createSeed(1, { mood })),
  ]);

  await pressControl('Sat, Jan 9, 4.3 from 3 check-ins');

  expect(listRowMoods()).toEqual(['Great', 'Good', 'Good']);
});

test('one check-in with two triggers is too few for the bars', async () => {
  await openGraph([createSeed(0, { triggerNames: ['Work', 'Sleep'] }), createSeed(1)]);

  expect(getCard('Triggers').getByText(NOT_ENOUGH_DATA)).toBeOnTheScreen();
});

test('a bar opens the list filtered to its trigger and the period', async () => {
  await openGraph([
    createSeed(0, { mood: 4, triggerNames: ['Work'] }),
    createSeed(1, { mood: 5, triggerNames: ['Friends'] }),
    createSeed(2, { mood: 2, triggerNames: ['Work'] }),
    createSeed(40, { mood: 1, triggerNames: ['Work'] }),
  ]);

  await pressControl('Work, 2 check-ins: 1 Low, 1 Good');

  expect(listRowMoods()).toEqual(['Good', 'Low']);
  expect(screen.getByRole('button', { name: 'Date filter, Dec 12 – Jan 10' })).toBeOnTheScreen();
});

test('a day without steps has no dot, and a day with zero steps has one', async () => {
  await openGraph([
    createSeed(2, { mood: 2, steps: 0 }),
    createSeed(1, { mood: 3 }),
    createSeed(0, { mood: 5, steps: 7000 }),
    { mood: 4 },
  ]);

  const chart = screen.getByRole('img', {
    name: 'Dot graph of mood and steps on 2 days, from 0 steps with mood 2.0 to 7,000 steps with mood 4.5.',
  });
  expect(chart.findAllByType(Circle).filter(({ props }) => props.stroke)).toHaveLength(2);
});

test('steps on one day are too few for the dots', async () => {
  await openGraph([createSeed(0, { steps: 500 }), createSeed(1)]);

  expect(getCard('Mood and steps').getByText(NOT_ENOUGH_DATA)).toBeOnTheScreen();
});

describe('What stands out', () => {
  function createFriendsPattern(firstDaysAgo: number) {
    return Array.from({ length: 30 }, (_, index) =>
      createSeed(firstDaysAgo + index, index % 3 ? {} : { mood: 4, triggerNames: ['Friends'] }),
    );
  }

  test('states a finding over 90 days, whatever the range', async () => {
    await openGraph(createFriendsPattern(0));

    await pressControl('7 days', 'radio');

    const card = getCard('What stands out');
    expect(card.getByText(/in the 90 days to Jan 10/)).toBeOnTheScreen();
    expect(card.getByText('Days with Friends were 1.0 higher')).toBeOnTheScreen();
    expect(card.getByText('4.0 on 10 days · 3.0 on 20 other days')).toBeOnTheScreen();
  });

  test('covers the 90 days that end with the shown period', async () => {
    await openGraph(createFriendsPattern(90));
    expect(screen.getByText('Nothing stands out, and that’s okay')).toBeOnTheScreen();

    await pressControl('Earlier period');

    expect(screen.getByText('Days with Friends were 1.0 higher')).toBeOnTheScreen();
  });
});

test('a day of an earlier month opens from the calendar', async () => {
  await openGraph([createSeed(0), createSeed(10, { mood: 2 })]);

  await pressControl('Earlier month');
  await pressControl('Thursday, December 31, Low, 2.0 from 1 check-in');

  expect(screen.getByRole('heading', { name: 'Thursday, December 31, 2026' })).toBeOnTheScreen();
  expect(listRowMoods()).toEqual(['Low']);
});

test('switching to the list and back keeps the period', async () => {
  await openGraph([createSeed(65)]);
  await pressControl('Earlier period');

  await pressControl('List', 'radio');
  await pressControl('Graph', 'radio');

  expect(screen.getByText('Daily average · Nov 12 – Dec 11, 2026')).toBeOnTheScreen();
});

test('each visit to History counts one analytics event', async () => {
  const { services } = await openGraph([createSeed(0)]);

  await pressControl('List', 'radio');
  await openTab('Home');
  await openTab('History');

  const names = listEventNames(services);
  expect(names.filter((name) => name === 'history_viewed')).toHaveLength(2);
});
