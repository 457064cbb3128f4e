import { act, screen } from '@testing-library/react-native';

import { getSettings, updateSettings } from '../../src/db/settings';
import { openTab, pressControl } from '../actions';
import { listAllCheckIns } from '../database';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  enterPasscode,
  enterWrongPasscodes,
  queryLockScreen,
  renderLockedApp,
} from '../lockActions';

const BIOMETRIC_LABEL = 'Use Touch ID';

function renderWithBiometrics(prepare: (services: FakeServices) => unknown = () => {}) {
  return renderLockedApp({
    checkIns: [{ mood: 4 }],
    async prepare(services, database) {
      updateSettings(database, { isBiometricsEnabled: true });
      jest.spyOn(services.biometrics, 'authenticate');
      await prepare(services);
    },
  });
}

function queryHomeTab() {
  return screen.queryByRole('tab', { name: 'Home' });
}

describe('biometrics', () => {
  test('prompts at launch and unlocks on a match', async () => {
    await renderWithBiometrics(({ biometrics }) => (biometrics.state.isMatch = true));

    expect(queryHomeTab()).toBeSelected();
  });

  test('stays locked and does not prompt again after a cancellation and a short absence', async () => {
    const { services, leaveAndReturn } = await renderWithBiometrics();

    await leaveAndReturn(2000);

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  test('defers the prompt of a background launch until the app is active', async () => {
    const { services } = await renderWithBiometrics(({ lifecycle }) =>
      lifecycle.setState('background'),
    );
    expect(services.biometrics.authenticate).not.toHaveBeenCalled();

    await act(async () => services.lifecycle.setState('active'));

    expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  test('unlocks from the keypad’s button and resets the failure count', async () => {
    const { services, database } = await renderWithBiometrics();
    await enterWrongPasscodes(2);
    services.biometrics.state.isMatch = true;

    await pressControl(BIOMETRIC_LABEL);

    expect(queryHomeTab()).toBeSelected();
    expect(getSettings(database).failedAttemptCount).toBe(0);
  });

  test('is blocked during the lockout, also after a restart', async () => {
    const { services, restartApp } = await renderWithBiometrics();
    await enterWrongPasscodes(5);
    services.biometrics.state.isMatch = true;

    await restartApp();

    expect(screen.getByRole('button', { name: BIOMETRIC_LABEL })).toBeDisabled();
  });

  test('is not used unless the user enabled it', async () => {
    await renderLockedApp({ prepare: ({ biometrics }) => void (biometrics.state.isMatch = true) });

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BIOMETRIC_LABEL })).toBeNull();
  });

  test('is not offered once nothing is enrolled', async () => {
    await renderWithBiometrics(({ biometrics }) => (biometrics.state.enrolledType = null));
    expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();

    await enterPasscode();
    await openTab('Settings');
    await pressControl(/^Passcode/);

    expect(screen.queryByRole('switch', { name: /^Use / })).toBeNull();
  });

  test('reports a sensor failure and still accepts the passcode', async () => {
    await renderWithBiometrics(({ biometrics }) =>
      jest.mocked(biometrics.authenticate).mockRejectedValue(new Error('lockout')),
    );
    expect(screen.getByText(/Couldn’t use Touch ID/)).toBeOnTheScreen();

    await enterPasscode();

    expect(queryHomeTab()).toBeSelected();
  });

  test.each([true, false])(
    'is enabled in Settings only by a match (match: %s)',
    async (isMatch) => {
      const { services, database } = await renderLockedApp();
      await enterPasscode();
      await openTab('Settings');
      await pressControl(/^Passcode/);
      services.biometrics.state.isMatch = isMatch;

      await pressControl(BIOMETRIC_LABEL, 'switch');

      expect(getSettings(database).isBiometricsEnabled).toBe(isMatch);
    },
  );
});

describe('a missing hash', () => {
  function renderWithoutHash() {
    return renderWithBiometrics(({ passcodeStore }) => passcodeStore.deleteHash());
  }

  test('keeps the journal locked and unchanged', async () => {
    const { database } = await renderWithoutHash();

    await pressControl('Retry');

    expect(screen.getByText('Your passcode is still missing.')).toBeOnTheScreen();
    expect(queryHomeTab()).toBeNull();
    expect(listAllCheckIns(database)).toHaveLength(1);
  });

  test('returns to the keypad when Retry finds the hash', async () => {
    const { services } = await renderWithoutHash();
    await services.passcodeStore.writeHash('v1:salt:digest');

    await pressControl('Retry');

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('lets a biometric match set a new passcode', async () => {
    const { services, restartApp } = await renderWithoutHash();
    services.biometrics.state.isMatch = true;
    await pressControl(BIOMETRIC_LABEL);
    await enterPasscode('1357');
    await enterPasscode('1357');
    expect(queryHomeTab()).toBeSelected();
    services.biometrics.state.isMatch = false;

    await restartApp();
    await enterPasscode('1357');

    expect(queryHomeTab()).toBeSelected();
  });

  test('discards that match after 60 s in the background', async () => {
    const { services, leaveAndReturn } = await renderWithoutHash();
    services.biometrics.state.isMatch = true;
    await pressControl(BIOMETRIC_LABEL);
    services.biometrics.state.isMatch = false;

    await leaveAndReturn(60_000);

    expect(screen.getByText('Your passcode is missing')).toBeOnTheScreen();
  });

  test('offers to erase the journal, which leads to onboarding', async () => {
    const { database } = await renderWithoutHash();

    await pressControl('Start again empty');
    await pressControl('Erase and start again');

    expect(screen.getByText('Welcome to Clearing')).toBeOnTheScreen();
    expect(listAllCheckIns(database)).toEqual([]);
  });
});
