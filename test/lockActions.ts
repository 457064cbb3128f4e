import { screen } from '@testing-library/react-native';

import { enableTestPasscode, TEST_PASSCODE } from '../dev/testPasscode';
import { pressControl, waitForPaint } from './actions';
import { renderApp, type RenderOptions } from './renderApp';

const WRONG_PASSCODE = '0000';

/** Taps the digits of `passcode` and waits for the result. */
export async function enterPasscode(passcode = TEST_PASSCODE) {
  for (const digit of passcode) await pressControl(digit);
  await waitForPaint();
}

export async function enterWrongPasscodes(attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) await enterPasscode(WRONG_PASSCODE);
}

/** Like renderApp, with the lock on and TEST_PASSCODE as the passcode. */
export function renderLockedApp(options: RenderOptions = {}) {
  return renderApp({
    ...options,
    async prepare(services, database) {
      await enableTestPasscode(services, database);
      await options.prepare?.(services, database);
    },
  });
}

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Enter your passcode' });
}

export function expectHome() {
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
}
