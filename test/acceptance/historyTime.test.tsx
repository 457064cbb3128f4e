import { screen } from '@testing-library/react-native';

import { enterText, logMood, openTab, pickDateTime, pressControl } from '../actions';
import { listAllCheckIns } from '../database';
import { getCard, openHistoryList, openOnlyCheckIn } from '../historyActions';
import { renderApp } from '../renderApp';

test('a check-in keeps its date and time after a flight west to the previous day', async () => {
  const { services, leaveAndReturn } = await renderApp({
    now: '2026-05-27T00:30:00+12:00',
    timeZone: 'Pacific/Auckland',
  });
  await logMood('Good');

  services.clock.state.timeZone = 'Asia/Kathmandu';
  await leaveAndReturn();

  await openTab('History');
  expect(screen.getByLabelText('Wed, May 27, 4.0 from 1 check-in')).toBeOnTheScreen();
  await pressControl('List', 'radio');
  expect(screen.getByRole('heading', { name: 'Wednesday, May 27' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Good at 12:30\sAM/ })).toBeOnTheScreen();
});

test('the week that includes a DST change has each date once', async () => {
  const marchDays = [23, 24, 25, 26, 27, 28, 29, 30];
  await renderApp({
    now: '2026-03-30T00:30:00+02:00',
    timeZone: 'Europe/Berlin',
    checkIns: marchDays.map((day) => ({
      recordedAt: `2026-03-${day}T00:15:00${day === 30 ? '+02:00' : '+01:00'}`,
    })),
  });

  await openTab('History');
  await pressControl('7 days', 'radio');

  const card = getCard('Mood over time');
  expect(card.getByText('Daily average · Mar 24 – Mar 30')).toBeOnTheScreen();
  expect(card.getByRole('img', { name: /on 7 days/ })).toHaveTextContent('TueWedThuFriSatSunMon');
});

test('moving a check-in across midnight updates both averages and keeps its steps', async () => {
  await renderApp({
    now: '2026-10-02T10:00:00-07:00',
    checkIns: [
      { recordedAt: '2026-10-01T12:00:00-07:00', mood: 2 },
      { recordedAt: '2026-10-02T00:05:00-07:00', mood: 5, steps: 40 },
      { recordedAt: '2026-10-02T09:00:00-07:00', mood: 3 },
    ],
  });
  await openHistoryList();
  await pressControl(/^Great at /);
  await pressControl('Edit');

  await pressControl(/^Change time/);
  await pickDateTime('Date', '2026-10-01');
  await pickDateTime('Time', '23:55');
  await pressControl('Done');
  await pressControl('Save');

  expect(screen.getByText('Thu, Oct 1 · 11:55 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Steps, 40')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Graph', 'radio');
  expect(screen.getByLabelText(/October 1, Good, 3.5 from 2/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/October 2, Okay, 3.0 from 1/)).toBeOnTheScreen();
});

test('editing the note of a check-in from another zone keeps its time and offset', async () => {
  const { database } = await renderApp({ checkIns: [{ recordedAt: '2027-01-08T00:30:20+05:45' }] });
  await openHistoryList();
  await openOnlyCheckIn();
  await pressControl('Edit');
  await pressControl('Next');
  await pressControl('Next');

  await enterText('Note', 'Written later');
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([
    {
      note: 'Written later',
      createdAt: '2027-01-07T18:45:20.000Z',
      timeZoneOffsetMinutes: 345,
      localDate: '2027-01-08',
    },
  ]);
});
