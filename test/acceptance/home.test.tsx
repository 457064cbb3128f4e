import { screen } from '@testing-library/react-native';

import { logMood } from '../actions';
import { advanceTime, renderApp, type RenderOptions } from '../renderApp';

const LATE_EVENING: RenderOptions = { now: '2027-01-10T23:59:30-08:00', checkIns: [{ mood: 4 }] };

test("lists only today's check-ins, newest first", async () => {
  await renderApp({
    checkIns: [
      { recordedAt: '2027-01-10T08:14:00-08:00', mood: 3 },
      { recordedAt: '2027-01-10T18:00:00-08:00', mood: 4 },
      { recordedAt: '2027-01-09T23:59:00-08:00', mood: 1 },
    ],
  });

  const rows = screen.getAllByRole('button', { name: / at \d/ });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Good at 6:00\sPM/),
    expect.stringMatching(/^Okay at 8:14\sAM/),
  ]);
});

test('the label of the dots has the average mood of each of the last seven days', async () => {
  await renderApp({
    checkIns: [
      { recordedAt: '2027-01-03T12:00:00-08:00', mood: 1 },
      { recordedAt: '2027-01-04T09:00:00-08:00', mood: 3 },
      { recordedAt: '2027-01-04T21:00:00-08:00', mood: 5 },
      { mood: 2 },
    ],
  });

  expect(
    screen.getByRole('button', {
      name: /^Last seven days: Monday Good, Tuesday no check-in, .*Sunday Low$/,
    }),
  ).toBeOnTheScreen();
});

test('rolls over at midnight while open', async () => {
  await renderApp(LATE_EVENING);

  await advanceTime(31_000);

  expect(screen.getByText('Monday, January 11')).toBeOnTheScreen();
  expect(screen.getByText('No check-ins yet today.')).toBeOnTheScreen();
});

test('rolls over after midnight passed in the background', async () => {
  const { leaveAndReturn } = await renderApp(LATE_EVENING);

  await leaveAndReturn(7 * 60 * 60_000);

  expect(screen.getByText('No check-ins yet today.')).toBeOnTheScreen();
});

test('the low-mood sheet is gone on the next day', async () => {
  const { leaveAndReturn } = await renderApp();
  await logMood('Low');

  await leaveAndReturn(14 * 60 * 60_000);

  expect(screen.queryByText('That sounds hard')).not.toBeOnTheScreen();
});

test('times follow a change to the 24-hour clock', async () => {
  const { services, leaveAndReturn } = await renderApp({ checkIns: [{ mood: 4 }] });

  services.locale.state.uses24HourClock = true;
  await leaveAndReturn();

  expect(screen.getByRole('button', { name: 'Good at 18:50' })).toBeOnTheScreen();
});
