import type { Page } from '@playwright/test';

import { TEST_PASSCODE } from '../dev/testPasscode';
import { pressControl } from './preview';

/** Taps the digits of `passcode` and waits for the result. */
export async function enterPasscode(page: Page, passcode = TEST_PASSCODE) {
  for (const digit of passcode) await pressControl(page, digit);
  await page.getByLabel('4 of 4 digits entered').waitFor({ state: 'detached' });
}

export async function enterWrongPasscodes(page: Page, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) await enterPasscode(page, '0000');
}
