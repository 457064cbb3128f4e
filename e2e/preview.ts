import { test as base, expect, type Page } from '@playwright/test';

import type { Scenario } from '../dev/scenarios';
import type { FakeServices } from '../test/fakes/createFakeServices';

const START_TIME = '2027-01-10T18:50:00-08:00';

/** Fails a test whose page logs an error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && errors.push(`${message.text()} (${message.location().url})`),
    );
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview on a Sunday evening, and waits for the first screen. */
export async function openPreview(page: Page, scenario: Scenario) {
  await page.clock.setSystemTime(START_TIME);
  await page.goto(`/?scenario=${scenario}`);
  await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
}

type Role = Parameters<Page['getByRole']>[0];

export async function pressControl(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name, exact: true }).first().click();
}

export async function openTab(page: Page, name: string) {
  await pressControl(page, name, 'tab');
}

export async function enterText(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Opens the DateTimeRow named `title` and picks `value`: YYYY-MM-DD or HH:mm. */
export async function pickDateTime(page: Page, title: string, value: string) {
  await pressControl(page, new RegExp(`^${title}, `));
  await page.getByLabel('Picker value').fill(value);
  await pressControl(page, 'Done');
}

/** Runs `change` in the page, so it cannot use variables of the test. */
export async function changeServices(page: Page, change: (services: FakeServices) => unknown) {
  const services = await page.evaluateHandle<FakeServices>('previewServices');
  await services.evaluate(change);
}

/** Reloads the page once the preview has saved the database to IndexedDB. */
export async function restartPreview(page: Page) {
  await page.locator('html:not([data-saving])').waitFor({ state: 'attached' });
  await page.reload();
}
