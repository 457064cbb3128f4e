import { screen } from '@testing-library/react-native';

import { getSettings, updateSettings } from '../../src/db/settings';
import {
  enterText,
  logMood,
  openDetailsStep,
  openTab,
  pressControl,
  waitForPaint,
} from '../actions';
import { listAllCheckIns } from '../database';
import { shareExportAndBackup } from '../fileActions';
import { enterPasscode, enterWrongPasscodes, renderLockedApp } from '../lockActions';
import { advanceTime, renderApp } from '../renderApp';

const NOTE = 'A private thought';
const checkIns = [{ note: NOTE }];

async function openConfirmation() {
  await openTab('Settings');
  await pressControl('Delete all data');
  await pressControl('Delete all data');
}

async function confirmDeletion() {
  await openConfirmation();
  await pressControl('Delete everything');
  await waitForPaint();
}

test('returns to onboarding and leaves no note text in the database file', async () => {
  const { services } = await renderApp({
    checkIns,
    prepare: (_, database) => database.execSync('PRAGMA secure_delete = OFF'),
  });

  await confirmDeletion();

  expect(screen.getByText('Welcome to Clearing')).toBeOnTheScreen();
  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  expect(Buffer.from(services.databaseStorage.exportFile()).includes(NOTE)).toBe(false);
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const { database } = await renderApp({ checkIns });
  await openConfirmation();

  await pressControl('Cancel');

  expect(listAllCheckIns(database)).toHaveLength(1);
});

test('deletes nothing after a wrong passcode', async () => {
  const { database } = await renderLockedApp({ checkIns });
  await enterPasscode();
  await confirmDeletion();

  await enterWrongPasscodes(1);

  expect(listAllCheckIns(database)).toHaveLength(1);
});

test('clears the passcode, so the next launch opens on onboarding', async () => {
  const { services, restartApp } = await renderLockedApp({ checkIns });
  await enterPasscode();
  await confirmDeletion();

  await enterPasscode();
  await restartApp();

  expect(services.passcodeStore.state.hash).toBeNull();
  expect(screen.getByText('Welcome to Clearing')).toBeOnTheScreen();
});

test('cancels the scheduled notifications', async () => {
  const { services } = await renderApp({
    prepare: ({ notifier }) => void (notifier.state.permissionStatus = 'granted'),
  });
  await openTab('Settings');
  await pressControl('Add reminder');
  await pressControl('Save');
  expect(services.notifier.state.pendingNotifications).toHaveLength(1);

  await confirmDeletion();

  expect(services.notifier.state.pendingNotifications).toEqual([]);
});

test('leaves no export or backup in the cache', async () => {
  const { services } = await renderApp({ checkIns });
  await openTab('Settings');
  await shareExportAndBackup();
  await pressControl('Back');
  expect(services.fileTransfer.state.cachedFileNames).toHaveLength(2);

  await confirmDeletion();

  expect(services.fileTransfer.state.cachedFileNames).toEqual([]);
});

test('sends later events under a new install id', async () => {
  const { services, database } = await renderApp();
  const previousInstallId = getSettings(database).installId;
  await confirmDeletion();

  await pressControl('Skip setup');

  expect(services.analyticsTransport.events.at(-1)).toMatchObject({
    name: 'onboarding_completed',
    installId: expect.not.stringContaining(previousInstallId),
  });
});

test('keeps an analytics opt-out in force', async () => {
  const { services } = await renderApp({
    prepare: (_, database) => updateSettings(database, { isAnalyticsEnabled: false }),
  });
  await confirmDeletion();

  await pressControl('Skip setup');
  await logMood('Good');

  expect(services.analyticsTransport.events).toEqual([]);
});

test('a location that arrives afterwards does not reinsert a check-in', async () => {
  const { database } = await renderApp({
    prepare: ({ location }) =>
      void Object.assign(location.state, { permissionStatus: 'granted', delayMs: 9000 }),
  });
  await logMood('Good');
  await confirmDeletion();

  await advanceTime(9000);

  expect(listAllCheckIns(database)).toEqual([]);
});

test('changes nothing, passcode included, when the database write fails', async () => {
  const { services, database } = await renderLockedApp({ checkIns });
  await enterPasscode();
  await confirmDeletion();
  services.databaseStorage.state.isWriteFailing = true;

  await enterPasscode();

  expect(screen.getByText(/Couldn’t delete your data/)).toBeOnTheScreen();
  expect(listAllCheckIns(database)).toHaveLength(1);
  expect(services.passcodeStore.state.hash).not.toBeNull();
});

test('runs every cleanup step and names those that fail', async () => {
  const { services, database } = await renderApp({ checkIns });
  jest.spyOn(services.fileTransfer, 'deleteAllFiles').mockImplementation(() => {
    throw new Error('File is busy');
  });
  jest.spyOn(services.notifier, 'cancelAll').mockRejectedValue(new Error('No service'));

  await confirmDeletion();

  expect(screen.getByText(/clear temporary copies of exports or reminders/)).toBeOnTheScreen();
  expect(listAllCheckIns(database)).toEqual([]);
});

test('discards a draft that the lock interrupted', async () => {
  const { services, leaveAndReturn } = await renderLockedApp();
  await enterPasscode();
  await openDetailsStep();
  await enterText('Note', NOTE);
  await services.passcodeStore.deleteHash();
  await leaveAndReturn(60_000);
  await pressControl('Start again empty');
  await pressControl('Erase and start again');
  await pressControl('Skip setup');

  await openDetailsStep();

  expect(screen.queryByDisplayValue(NOTE)).toBeNull();
});
