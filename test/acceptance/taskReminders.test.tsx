import { screen } from '@testing-library/react-native';

import { listReminders } from '../../src/db/reminders';
import { enterText, openTab, pickDateTime, pressControl } from '../actions';
import { listSchedule, renderWithPermission, seedNotifications, seedTask } from '../reminders';
import { renderApp } from '../renderApp';

async function startTaskWithReminder(title: string) {
  await openTab('Self-Care');
  await pressControl('Add task');
  await enterText('Title', title);
  await pressControl('Daily reminder', 'switch');
}

async function openWalkEditor(isEnabled: boolean) {
  const app = await renderWithPermission((database) =>
    seedTask(database, 'Walk', { time: '08:00', isEnabled }),
  );
  await openTab('Self-Care');
  await pressControl(/^Edit Walk/);
  return app;
}

function getSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

test('a task’s reminder is daily, and its notification omits the title', async () => {
  const { notifier } = (await renderApp()).services;

  await startTaskWithReminder('Take sertraline');
  await pickDateTime('Time', '08:00');
  await pressControl('Save');

  expect(screen.getByText(/^8:00\sAM$/)).toBeOnTheScreen();
  expect(listSchedule(notifier)).toEqual(['08:00 daily']);
  expect(JSON.stringify([notifier.calls, notifier.state])).not.toContain('sertraline');
});

test('changing 08:00 to 09:00 schedules only 09:00, and deleting the task nothing', async () => {
  const { services } = await openWalkEditor(true);

  await pickDateTime('Time', '09:00');
  await pressControl('Save');
  expect(listSchedule(services.notifier)).toEqual(['09:00 daily']);

  await pressControl(/^Edit Walk/);
  await pressControl('Delete task');
  await pressControl('Delete');
  expect(listSchedule(services.notifier)).toEqual([]);
});

test('switching the reminder off removes it', async () => {
  const { services, database } = await openWalkEditor(true);

  await pressControl('Daily reminder', 'switch');
  await pressControl('Save');

  expect(listReminders(database)).toEqual([]);
  expect(listSchedule(services.notifier)).toEqual([]);
});

describe('a reminder that a restore left off', () => {
  test('stays off through a rename, and the list says so', async () => {
    const { services } = await openWalkEditor(false);
    expect(getSwitch()).not.toBeChecked();

    await enterText('Title', 'Run');
    await pressControl('Save');

    expect(screen.getByText(/^8:00\sAM · Off$/)).toBeOnTheScreen();
    expect(listSchedule(services.notifier)).toEqual([]);
  });

  test('can be switched on at its stored time', async () => {
    const { services } = await openWalkEditor(false);

    await pressControl('Daily reminder', 'switch');
    await pressControl('Save');

    expect(listSchedule(services.notifier)).toEqual(['08:00 daily']);
  });

  test('can be removed', async () => {
    const { database } = await openWalkEditor(false);

    await pressControl('Remove reminder');
    await pressControl('Save');

    expect(listReminders(database)).toEqual([]);
  });
});

describe('without permission', () => {
  async function refusePrompt() {
    const app = await renderApp();
    app.services.notifier.state.promptAnswer = 'denied';
    await startTaskWithReminder('Walk');
    return app;
  }

  test('the editor says so, and saves the reminder off', async () => {
    const { database } = await refusePrompt();
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();

    await pressControl('Save');

    expect(listReminders(database)).toMatchObject([{ time: '09:00', isEnabled: false }]);
  });

  test('the switch turns on after a return from system settings that allowed it', async () => {
    const { services, leaveAndReturn } = await refusePrompt();

    services.notifier.state.permissionStatus = 'granted';
    await leaveAndReturn();

    expect(getSwitch()).toBeChecked();
  });

  test('a rename does not disable a reminder that was on', async () => {
    const { services, database, leaveAndReturn } = await openWalkEditor(true);
    services.notifier.state.permissionStatus = 'denied';
    await leaveAndReturn();

    await enterText('Title', 'Run');
    await pressControl('Save');

    expect(listReminders(database)).toMatchObject([{ isEnabled: true }]);
  });
});

test('a 65th notification is refused, and the title is kept', async () => {
  await renderWithPermission((database) => seedNotifications(database, 64));

  await startTaskWithReminder('Walk');
  await pressControl('Save');

  expect(screen.getByText(/can schedule 64/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Walk')).toBeOnTheScreen();
});
