import { scheduleNotificationAsync } from 'expo-notifications';

import { getSettings } from '../../src/db/settings';
import { createNotifier } from '../../src/device/notifier';
import { addTrigger, enterText, logMood, openTab, openTriggerStep, pressControl } from '../actions';
import { listEventNames } from '../analytics';
import { shareExportAndBackup } from '../fileActions';
import { renderApp } from '../renderApp';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ status: 'granted' }),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
}));

const MARKER = 'zqxmarker';

test('an event has exactly four fields', async () => {
  const { services, database } = await renderApp();

  await logMood('Good');

  expect(services.analyticsTransport.events.at(-1)).toStrictEqual({
    name: 'check_in_saved',
    appVersion: '1.0.0',
    platform: 'ios',
    installId: getSettings(database).installId,
  });
});

test('sends nothing before onboarding ends', async () => {
  const { services } = await renderApp({ isFirstLaunch: true });
  expect(listEventNames(services)).toEqual([]);

  await pressControl('Skip setup');

  expect(listEventNames(services)).toEqual(['onboarding_completed']);
});

test('sends nothing after the opt-out, also after a restart', async () => {
  const { services, restartApp } = await renderApp();
  await openTab('Settings');

  await pressControl('Anonymous usage counts', 'switch');
  await restartApp();
  await logMood('Good');

  expect(listEventNames(services)).toEqual(['app_opened']);
});

test('a low mood and looking for help send the same events as a good mood', async () => {
  const { services } = await renderApp();

  await logMood('Awful');
  await pressControl('Open Self-Care Checklist');
  await openTab('Resources');
  await pressControl(/^988 Suicide & Crisis Lifeline, Call/);

  expect(services.links.openedLinks).toHaveLength(1);
  expect(listEventNames(services)).toEqual(['app_opened', 'check_in_saved']);
});

describe('marker text in every field', () => {
  async function enterCheckIn() {
    await openTriggerStep();
    await addTrigger(`${MARKER} trigger`);
    await pressControl('Next');
    await enterText('Note', `${MARKER} note`);
    await pressControl('Save');
  }

  async function enterSearch() {
    await openTab('History');
    await pressControl('List', 'radio');
    await enterText('Search', MARKER);
  }

  async function enterTaskWithReminder() {
    await openTab('Self-Care');
    await pressControl('Add task');
    await enterText('Title', `${MARKER} task`);
    await pressControl(/reminder/i, 'switch');
    await pressControl('Save');
  }

  async function enterResource() {
    await openTab('Resources');
    await pressControl('Add resource');
    await pressControl('Web', 'radio');
    await enterText('Title', `${MARKER} resource`);
    await enterText('Web address', `${MARKER}.example`);
    await enterText('Note', `${MARKER} hours`);
    await pressControl('Save');
  }

  async function enterManagedTrigger() {
    await openTab('Settings');
    await pressControl(/^Manage triggers/);
    await addTrigger(`${MARKER} added`);
    await pressControl(`Rename ${MARKER} added`);
    await enterText('Name', `${MARKER} renamed`);
    await pressControl('Save');
    await pressControl('Back');
  }

  async function runTrackedActions() {
    await pressControl('Add reminder');
    await pressControl('Save');
    await shareExportAndBackup();
  }

  test('reaches no analytics event and no notification', async () => {
    const { services } = await renderApp({
      prepare({ location, notifier }) {
        location.state.permissionStatus = 'granted';
        location.state.location = { latitude: 1, longitude: 2, placeName: `${MARKER} place` };
        // The real adapter builds the notifications' content.
        jest.spyOn(notifier, 'schedule').mockImplementation(createNotifier().schedule);
      },
    });

    await enterCheckIn();
    await enterSearch();
    await enterTaskWithReminder();
    await enterResource();
    await enterManagedTrigger();
    await runTrackedActions();

    const storedText = Buffer.from(services.databaseStorage.exportFile()).toString();
    for (const field of ['trigger', 'note', 'place', 'task', 'resource', 'hours', 'renamed']) {
      expect(storedText).toContain(`${MARKER} ${field}`);
    }
    const requests = jest.mocked(scheduleNotificationAsync).mock.calls.map(([request]) => request);
    const kinds = new Set(requests.map(({ content }) => content.data?.kind));
    expect(kinds).toEqual(new Set(['task', 'checkin']));
    expect(listEventNames(services)).toEqual([
      'app_opened',
      'check_in_saved',
      'history_viewed',
      'reminder_added',
      'export_created',
      'backup_created',
    ]);
    expect(JSON.stringify([requests, services.analyticsTransport.events])).not.toContain(MARKER);
  });
});
