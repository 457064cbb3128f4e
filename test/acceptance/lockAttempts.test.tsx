import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/db/settings';
import { pressControl } from '../actions';
import {
  enterPasscode,
  enterWrongPasscodes,
  expectHome,
  queryLockScreen,
  renderLockedApp,
} from '../lockActions';
import { advanceTime } from '../renderApp';

const ONE_DAY_MS = 86_400_000;

function getKey(digit: string) {
  return screen.getByRole('button', { name: digit });
}

describe('attempt limit', () => {
  test('acceptance check 10: five wrong attempts block input for 30 s, then the passcode unlocks', async () => {
    await renderLockedApp();

    await enterWrongPasscodes(5);
    expect(screen.getByText('Too many tries. Try again in 30 s.')).toBeOnTheScreen();
    await enterPasscode();
    expect(queryLockScreen()).toBeOnTheScreen();

    await advanceTime(30_000);
    await enterPasscode();
    expectHome();
  });

  test('counts down each second and accepts input after exactly 30 s', async () => {
    await renderLockedApp();
    await enterWrongPasscodes(5);

    await advanceTime(29_000);
    expect(screen.getByText(/Try again in 1 s/)).toBeOnTheScreen();
    expect(getKey('1')).toBeDisabled();

    await advanceTime(1000);
    expect(getKey('1')).toBeEnabled();
  });

  test('says how many tries remain before the lockout', async () => {
    await renderLockedApp();

    await enterWrongPasscodes(4);

    expect(screen.getByText('Wrong passcode. 1 more try before a short wait.')).toBeOnTheScreen();
  });

  test('resets the count on success', async () => {
    const { database } = await renderLockedApp();
    await enterWrongPasscodes(4);

    await enterPasscode();

    expect(getSettings(database).failedAttemptCount).toBe(0);
  });

  test('keeps the count across a restart', async () => {
    const { restartApp } = await renderLockedApp();
    await enterWrongPasscodes(4);

    await restartApp();
    await enterWrongPasscodes(1);

    expect(getKey('1')).toBeDisabled();
  });

  test('resumes the lockout after a restart', async () => {
    const { restartApp } = await renderLockedApp();
    await enterWrongPasscodes(5);
    await advanceTime(10_000);

    await restartApp();

    expect(screen.getByText(/Try again in 20 s/)).toBeOnTheScreen();
  });

  test('does not lengthen the lockout when the clock is set back a day', async () => {
    const { services } = await renderLockedApp();
    await enterWrongPasscodes(5);
    await advanceTime(10_000);

    services.clock.state.offsetMs = -ONE_DAY_MS;
    await advanceTime(19_000);
    expect(getKey('1')).toBeDisabled();

    await advanceTime(1000);
    expect(getKey('1')).toBeEnabled();
  });

  test('ends the lockout within 30 s of a launch with the clock set back a day', async () => {
    const { services, restartApp } = await renderLockedApp();
    await enterWrongPasscodes(5);

    services.clock.state.offsetMs = -ONE_DAY_MS;
    await restartApp();
    expect(getKey('1')).toBeDisabled();

    await advanceTime(30_000);
    expect(getKey('1')).toBeEnabled();
  });

  test('enforces the limit while database writes fail', async () => {
    const { services } = await renderLockedApp();
    services.databaseStorage.state.isWriteFailing = true;

    await enterWrongPasscodes(5);
    expect(getKey('1')).toBeDisabled();

    await advanceTime(30_000);
    await enterPasscode();
    expectHome();
  });

  test('counts a secure store read failure as a wrong attempt', async () => {
    const { services, database } = await renderLockedApp();
    jest.spyOn(services.passcodeStore, 'readHash').mockRejectedValue(new Error('Keychain error'));

    await enterPasscode();

    expect(screen.getByText('Couldn’t check your passcode. Try again.')).toBeOnTheScreen();
    expect(getSettings(database).failedAttemptCount).toBe(1);
  });

  test('keeps the note on a forgotten passcode open when the lockout ends', async () => {
    await renderLockedApp();
    await enterWrongPasscodes(5);

    await pressControl('Forgot it?');
    await advanceTime(30_000);

    expect(screen.getByText(/Reinstalling Clearing removes the passcode/)).toBeOnTheScreen();
  });
});
