import { screen } from '@testing-library/react-native';

import { TEST_PASSCODE } from '../../dev/testPasscode';
import { getSettings } from '../../src/db/settings';
import { openTab, pressControl } from '../actions';
import {
  enterPasscode,
  enterWrongPasscodes,
  queryLockScreen,
  renderLockedApp,
} from '../lockActions';
import { renderApp } from '../renderApp';

const NEW_PASSCODE = '1357';

async function openPasscodeSettings() {
  await openTab('Settings');
  await pressControl(/^Passcode/);
}

async function startSettingPasscode() {
  const app = await renderApp();
  await openPasscodeSettings();
  await pressControl('Require passcode', 'switch');
  return app;
}

async function unlockAndOpenPasscodeSettings() {
  const app = await renderLockedApp();
  await enterPasscode();
  await openPasscodeSettings();
  return app;
}

async function enterPasscodeTwice(passcode = NEW_PASSCODE) {
  await enterPasscode(passcode);
  await enterPasscode(passcode);
}

function getLockSwitch() {
  return screen.getByRole('switch', { name: 'Require passcode' });
}

describe('setting a passcode', () => {
  test('turns the lock on without locking until the next launch', async () => {
    const { restartApp } = await startSettingPasscode();

    await enterPasscodeTwice();
    expect(getLockSwitch()).toBeChecked();

    await restartApp();
    await enterPasscode(NEW_PASSCODE);
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('stores a salted hash, and none of it in the database', async () => {
    const { services } = await startSettingPasscode();

    await enterPasscodeTwice();

    const { hash } = services.passcodeStore.state;
    expect(hash).toMatch(/^v1:[0-9a-f-]{36}:[0-9a-f]{64}$/);
    const fileBytes = Buffer.from(services.databaseStorage.exportFile());
    expect(fileBytes.includes(hash!.slice(-64))).toBe(false);
  });

  test('starts over when the two entries differ', async () => {
    const { database } = await startSettingPasscode();

    await enterPasscode('1357');
    await enterPasscode('1358');

    expect(screen.getByText('Those didn’t match. Choose it again.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Choose a passcode' })).toBeOnTheScreen();
    expect(getSettings(database).isLockEnabled).toBe(false);
  });

  test('leaves the lock off when the secure store fails, and can be retried', async () => {
    const { services, database } = await startSettingPasscode();
    jest.spyOn(services.passcodeStore, 'writeHash').mockRejectedValueOnce(new Error('Disk full'));

    await enterPasscodeTwice();
    expect(screen.getByText(/Couldn’t save the passcode/)).toBeOnTheScreen();
    expect(getSettings(database).isLockEnabled).toBe(false);

    await enterPasscode(NEW_PASSCODE);
    expect(getLockSwitch()).toBeChecked();
  });

  test('reports a failed database write and leaves the lock off', async () => {
    const { services, database } = await startSettingPasscode();
    services.databaseStorage.state.isWriteFailing = true;

    await enterPasscodeTwice();

    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
    expect(getSettings(database).isLockEnabled).toBe(false);
  });

  test('in onboarding, warns that there is no recovery and then opens Home', async () => {
    const { restartApp } = await renderApp({ isFirstLaunch: true });
    await pressControl('Continue');
    await pressControl('Skip');
    await pressControl('Skip');
    expect(screen.getByText(/you have to reinstall/)).toBeOnTheScreen();

    await pressControl('Set a passcode');
    await enterPasscodeTwice();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();

    await restartApp();
    expect(queryLockScreen()).toBeOnTheScreen();
  });
});

describe('changing the passcode', () => {
  test('replaces the old one', async () => {
    const { restartApp } = await unlockAndOpenPasscodeSettings();
    await pressControl('Change passcode');
    await enterPasscode();
    await enterPasscodeTwice();
    await restartApp();

    await enterPasscode(TEST_PASSCODE);
    expect(queryLockScreen()).toBeOnTheScreen();

    await enterPasscode(NEW_PASSCODE);
    expect(queryLockScreen()).toBeNull();
  });

  test('uses a new salt for the same digits', async () => {
    const { services } = await unlockAndOpenPasscodeSettings();
    const previousDigest = services.passcodeStore.state.hash!.slice(-64);
    await pressControl('Change passcode');
    await enterPasscode();

    await enterPasscodeTwice(TEST_PASSCODE);

    expect(services.passcodeStore.state.hash).not.toContain(previousDigest);
  });

  test('needs the current one', async () => {
    await unlockAndOpenPasscodeSettings();
    await pressControl('Change passcode');

    await enterWrongPasscodes(1);

    expect(screen.getByText('Wrong passcode. Try again.')).toBeOnTheScreen();
    expect(screen.queryByText('Choose a passcode')).toBeNull();
  });
});

describe('turning the passcode off', () => {
  test('clears the hash and the app switcher protection', async () => {
    const { services } = await unlockAndOpenPasscodeSettings();
    await pressControl('Require passcode', 'switch');

    await enterPasscode();

    expect(getLockSwitch()).not.toBeChecked();
    expect(services.passcodeStore.state.hash).toBeNull();
    expect(services.screenPrivacy.state.isProtectionEnabled).toBe(false);
  });

  test('keeps the hash when the database write fails', async () => {
    const { services } = await unlockAndOpenPasscodeSettings();
    await pressControl('Require passcode', 'switch');
    services.databaseStorage.state.isWriteFailing = true;

    await enterPasscode();

    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
    expect(services.passcodeStore.state.hash).not.toBeNull();
  });

  test('succeeds and says so when the hash cannot be deleted', async () => {
    const { services } = await unlockAndOpenPasscodeSettings();
    jest.spyOn(services.passcodeStore, 'deleteHash').mockRejectedValue(new Error('Disk full'));
    await pressControl('Require passcode', 'switch');

    await enterPasscode();

    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.getByText(/couldn’t erase it/)).toBeOnTheScreen();
  });
});

test('every prompt shares one attempt counter', async () => {
  const { leaveAndReturn } = await unlockAndOpenPasscodeSettings();
  await pressControl('Change passcode');
  await enterWrongPasscodes(1);
  await pressControl('Back');
  await pressControl('Require passcode', 'switch');
  await enterWrongPasscodes(2);
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Delete all data');
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  await enterWrongPasscodes(1);
  await leaveAndReturn(60_000);

  await enterWrongPasscodes(1);

  expect(screen.getByText(/Try again in 30 s/)).toBeOnTheScreen();
});
