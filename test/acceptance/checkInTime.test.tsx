import { screen } from '@testing-library/react-native';

import { logMood, pickDateTime, pressControl } from '../actions';
import { listAllCheckIns } from '../database';
import { renderApp } from '../renderApp';

async function chooseTime(localDate: string, localTime: string) {
  await pressControl(/^Change time/);
  await pickDateTime('Date', localDate);
  await pickDateTime('Time', localTime);
  await pressControl('Done');
}

test('a check-in stores its UTC offset and local date', async () => {
  const { database } = await renderApp({
    now: '2026-05-27T00:30:00+12:00',
    timeZone: 'Pacific/Auckland',
  });

  await logMood('Good');

  expect(listAllCheckIns(database)).toMatchObject([
    {
      createdAt: expect.stringMatching(/^2026-05-26T12:30/),
      timeZoneOffsetMinutes: 720,
      localDate: '2026-05-27',
    },
  ]);
});

test('the time chip backdates a check-in', async () => {
  const { database } = await renderApp();
  await pressControl('Good');

  await chooseTime('2027-01-08', '21:15');
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([
    { createdAt: '2027-01-09T05:15:00.000Z', localDate: '2027-01-08' },
  ]);
});

test('backdating across a DST change stores the offset of that day', async () => {
  const { database } = await renderApp({
    now: '2026-03-30T12:00:00+02:00',
    timeZone: 'Europe/Berlin',
  });
  await pressControl('Good');

  await chooseTime('2026-03-28', '12:00');
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([
    { createdAt: '2026-03-28T11:00:00.000Z', timeZoneOffsetMinutes: 60 },
  ]);
});

test('a future time is refused with a message', async () => {
  await renderApp();
  await pressControl('Good');

  await chooseTime('2027-01-10', '18:55');

  expect(screen.getByText('That time hasn’t happened yet.')).toBeOnTheScreen();
});

test('a time more than 30 days ago is refused with a message', async () => {
  await renderApp();
  await pressControl('Good');

  await chooseTime('2026-12-11', '18:49');

  expect(screen.getByText('Choose a time in the past 30 days.')).toBeOnTheScreen();
});

test('a low mood on an earlier day shows no low-mood sheet', async () => {
  await renderApp();
  await pressControl('Low');

  await chooseTime('2027-01-09', '12:00');
  await pressControl('Save');

  expect(screen.getByText('Check-in saved')).toBeOnTheScreen();
  expect(screen.queryByText('That sounds hard')).not.toBeOnTheScreen();
});
