import { screen } from '@testing-library/react-native';

import { listReminders } from '../../src/db/reminders';
import { openTab, pickDateTime, pressControl } from '../actions';
import { listSchedule, renderWithPermission, seedNotifications, seedReminder } from '../reminders';
import { renderApp } from '../renderApp';

const DENIED_TEXT = 'Notifications are off for Clearing, so reminders stay off.';
const EVENING_SWITCH = /^8:30\sPM, Every day/;

async function addReminder(time: string) {
  await openTab('Settings');
  await pressControl('Add reminder');
  await pickDateTime('Time', time);
  await pressControl('Save');
}

function getEveningSwitch() {
  return screen.getByRole('switch', { name: EVENING_SWITCH });
}

describe('editing', () => {
  test('the first reminder asks for permission, and is then scheduled and counted', async () => {
    const { services } = await renderApp();
    await openTab('Settings');
    expect(services.notifier.state.permissionStatus).toBe('undetermined');

    await addReminder('20:30');

    expect(getEveningSwitch()).toBeChecked();
    expect(listSchedule(services.notifier)).toEqual(['20:30 daily']);
    expect(services.analyticsTransport.events.at(-1)?.name).toBe('reminder_added');
  });

  test('each chosen weekday gets its own notification', async () => {
    const { services } = await renderApp();
    await openTab('Settings');
    await pressControl('Add reminder');

    await pressControl('Saturday', 'checkbox');
    await pressControl('Sunday', 'checkbox');
    await pressControl('Save');

    expect(screen.getByText('Weekdays')).toBeOnTheScreen();
    expect(listSchedule(services.notifier)).toEqual([1, 2, 3, 4, 5].map((day) => `20:00 ${day}`));
  });

  test('editing one reminder’s time keeps the weekdays of both', async () => {
    const { services } = await renderWithPermission((database) => {
      seedReminder(database, { time: '08:00', weekdays: [1, 2] });
      seedReminder(database, { time: '18:00', weekdays: [5, 6] });
    });
    await openTab('Settings');

    await pressControl(/^Edit reminder, 8:00\sAM, Mon, Tue/);
    await pickDateTime('Time', '09:15');
    await pressControl('Save');

    expect(listSchedule(services.notifier)).toEqual(['09:15 1', '09:15 2', '18:00 5', '18:00 6']);
  });

  test('a reminder without a weekday is refused', async () => {
    const { database } = await renderWithPermission((database) =>
      seedReminder(database, { weekdays: [3] }),
    );
    await openTab('Settings');
    await pressControl(/^Edit reminder/);

    await pressControl('Wednesday', 'checkbox');
    await pressControl('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(listReminders(database)).toMatchObject([{ weekdays: [3] }]);
  });

  test('the switch cancels the reminder and schedules it again', async () => {
    const { services } = await renderWithPermission(seedReminder);
    await openTab('Settings');

    await pressControl(EVENING_SWITCH, 'switch');
    expect(listSchedule(services.notifier)).toEqual([]);

    await pressControl(EVENING_SWITCH, 'switch');
    expect(listSchedule(services.notifier)).toEqual(['20:30 daily']);
  });

  test('deleting a reminder cancels it', async () => {
    const { services } = await renderWithPermission(seedReminder);
    await openTab('Settings');

    await pressControl(/^Edit reminder/);
    await pressControl('Delete reminder');
    await pressControl('Delete');

    expect(screen.queryByRole('switch', { name: EVENING_SWITCH })).toBeNull();
    expect(listSchedule(services.notifier)).toEqual([]);
  });
});

describe('permission', () => {
  test('after a refusal the reminder is saved off, and the banner opens system settings', async () => {
    const { services, database } = await renderApp();
    services.notifier.state.promptAnswer = 'denied';

    await addReminder('20:30');
    await pressControl(EVENING_SWITCH, 'switch');
    await pressControl('Open system settings');

    expect(getEveningSwitch()).not.toBeChecked();
    expect(listReminders(database)).toMatchObject([{ isEnabled: false, notificationIds: [] }]);
    expect(services.links.openedLinks).toEqual([{ kind: 'settings' }]);
  });

  test('while the system can still prompt, the banner asks again', async () => {
    const { services } = await renderApp({ prepare: (_, database) => seedReminder(database) });
    await openTab('Settings');

    await pressControl('Allow notifications');

    expect(screen.queryByText(DENIED_TEXT)).toBeNull();
    expect(listSchedule(services.notifier)).toEqual(['20:30 daily']);
  });

  test('a reminder is off while permission is withdrawn, and resumes afterwards', async () => {
    const { services, leaveAndReturn } = await renderWithPermission(seedReminder);
    await openTab('Settings');

    services.notifier.state.permissionStatus = 'denied';
    await leaveAndReturn();
    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
    expect(getEveningSwitch()).not.toBeChecked();
    expect(listSchedule(services.notifier)).toEqual([]);

    services.notifier.state.permissionStatus = 'granted';
    await leaveAndReturn();
    expect(screen.queryByText(DENIED_TEXT)).toBeNull();
    expect(listSchedule(services.notifier)).toEqual(['20:30 daily']);
  });
});

describe('the limit of 64 notifications', () => {
  test('the 64th is scheduled and the 65th is refused in the editor', async () => {
    const { services, database } = await renderWithPermission((database) =>
      seedNotifications(database, 63),
    );
    await addReminder('20:30');
    expect(listSchedule(services.notifier)).toHaveLength(64);

    await addReminder('21:30');

    expect(screen.getByText(/can schedule 64 .* would make 65\./)).toBeOnTheScreen();
    expect(listReminders(database).at(-1)?.time).toBe('20:30');
  });

  test('a switch that would exceed it stays off', async () => {
    await renderWithPermission((database) => {
      seedNotifications(database, 64);
      seedReminder(database, { isEnabled: false });
    });
    await openTab('Settings');

    await pressControl(EVENING_SWITCH, 'switch');

    expect(screen.getByText(/can schedule 64/)).toBeOnTheScreen();
    expect(getEveningSwitch()).not.toBeChecked();
  });
});

describe('failures', () => {
  test('a failed write keeps the editor’s input and schedules nothing', async () => {
    const { services } = await renderApp();
    services.databaseStorage.state.isWriteFailing = true;

    await addReminder('07:45');

    expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Time, 7:45/ })).toBeOnTheScreen();
    expect(listSchedule(services.notifier)).toEqual([]);
  });

  test('a failed write leaves the switch on', async () => {
    const { services } = await renderWithPermission(seedReminder);
    await openTab('Settings');
    services.databaseStorage.state.isWriteFailing = true;

    await pressControl(EVENING_SWITCH, 'switch');

    expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
    expect(getEveningSwitch()).toBeChecked();
  });

  test('a failed prompt keeps the editor’s input', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.notifier, 'requestPermission').mockRejectedValue(new Error('No activity'));

    await addReminder('07:45');

    expect(screen.getByText(/couldn’t ask for permission/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Time, 7:45/ })).toBeOnTheScreen();
  });
});
