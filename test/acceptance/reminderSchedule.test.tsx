import { act, screen } from '@testing-library/react-native';

import { deleteReminder, listReminders } from '../../src/db/reminders';
import { runTransaction } from '../../src/db/transaction';
import { logMood, openTab, pressControl } from '../actions';
import { listSchedule, renderWithPermission, seedReminder } from '../reminders';
import { advanceTime } from '../renderApp';

const SYNC_ERROR = /your phone couldn’t update its schedule/;
const EVENING_SWITCH = /^8:30\sPM, Every day/;

test('an empty system schedule is rebuilt at launch, with no duplicates', async () => {
  const { services, restartApp } = await renderWithPermission((database) => {
    seedReminder(database);
    seedReminder(database, { time: '08:00', weekdays: [1, 7] });
  });
  services.notifier.state.pendingNotifications = [];

  await restartApp();
  await restartApp();

  expect(listSchedule(services.notifier)).toEqual(['08:00 1', '08:00 7', '20:30 daily']);
});

test('a launch reschedules a notification that is still pending', async () => {
  const { services, restartApp } = await renderWithPermission(seedReminder);
  services.notifier.calls.length = 0;

  await restartApp();

  expect(services.notifier.calls).toMatchObject([{ method: 'schedule' }]);
});

test('a 15:00 reminder set in Amsterdam is scheduled for 15:00 in New York', async () => {
  const { services, database, leaveAndReturn } = await renderWithPermission();
  const { clock, notifier } = services;

  async function changeTimeZone(timeZone: string) {
    clock.state.timeZone = timeZone;
    notifier.state.timeZone = timeZone;
    await leaveAndReturn();
  }
  seedReminder(database, { time: '15:00' });
  await changeTimeZone('Europe/Amsterdam');
  expect(notifier.state.pendingNotifications).toMatchObject([
    { dueAt: '2027-01-11T14:00:00.000Z' },
  ]);

  await changeTimeZone('America/New_York');

  expect(notifier.state.pendingNotifications).toMatchObject([
    { dueAt: '2027-01-11T20:00:00.000Z' },
  ]);
});

test('a check-in and a return to the app do not change a correct schedule', async () => {
  const { services, leaveAndReturn } = await renderWithPermission(seedReminder);
  services.notifier.calls.length = 0;

  await logMood('Good');
  await leaveAndReturn();

  expect(services.notifier.calls).toEqual([]);
});

test('a reminder that another feature deletes is cancelled', async () => {
  const { services, database } = await renderWithPermission(seedReminder);
  const { id } = listReminders(database)[0]!;

  await act(async () => runTransaction(database, () => deleteReminder(database, id)));
  await advanceTime();

  expect(listSchedule(services.notifier)).toEqual([]);
});

test('a reminder switched off during a slow schedule call is cancelled', async () => {
  const { services } = await renderWithPermission((database) =>
    seedReminder(database, { isEnabled: false }),
  );
  const { schedule } = services.notifier;
  jest.spyOn(services.notifier, 'schedule').mockImplementation(async (reminder) => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return schedule(reminder);
  });
  await openTab('Settings');

  await pressControl(EVENING_SWITCH, 'switch');
  await pressControl(EVENING_SWITCH, 'switch');
  await advanceTime(5000);

  expect(services.notifier.calls).toMatchObject([{ method: 'schedule' }, { method: 'cancel' }]);
  expect(listSchedule(services.notifier)).toEqual([]);
});

test.each(['getPermissionStatus', 'listPendingIds', 'schedule'] as const)(
  'a failure of %s at launch is shown, and loses no reminder',
  async (method) => {
    const { services, restartApp } = await renderWithPermission(seedReminder);
    jest.spyOn(services.notifier, method).mockRejectedValue(new Error('Service unavailable'));

    await restartApp();
    await openTab('Settings');

    expect(screen.getByText(SYNC_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: EVENING_SWITCH })).toBeChecked();
    expect(listSchedule(services.notifier)).toEqual(['20:30 daily']);
  },
);

test('Try again repeats a failed cancellation', async () => {
  const { services } = await renderWithPermission(seedReminder);
  jest.spyOn(services.notifier, 'cancel').mockRejectedValueOnce(new Error('Service unavailable'));
  await openTab('Settings');
  await pressControl(EVENING_SWITCH, 'switch');

  await pressControl('Try again');

  expect(screen.queryByText(SYNC_ERROR)).toBeNull();
  expect(listSchedule(services.notifier)).toEqual([]);
});
