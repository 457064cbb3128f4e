import { expect } from '@playwright/test';

import { enterPasscode, enterWrongPasscodes } from '../lockActions';
import { openPreview, restartPreview, test } from '../preview';

test('the lockout survives a reload', async ({ page }) => {
  await openPreview(page, 'locked');
  await enterWrongPasscodes(page, 5);

  await restartPreview(page);

  await expect(page.getByText(/Too many tries/)).toBeVisible();
});

test.describe('at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the whole keypad and Get help now fit without scrolling', async ({ page }) => {
    await openPreview(page, 'locked');

    for (const name of ['1', '0', 'Delete digit', 'Get help now']) {
      await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
    }
  });

  test('every key can be tapped with text at 200%', async ({ page }) => {
    await openPreview(page, 'locked');
    await page.addStyleTag({ content: 'html { font-size: 200% }' });

    for (const digit of '1234567890') {
      await enterPasscode(page, digit);
      await expect(page.getByLabel('1 of 4 digits entered')).toBeAttached();
      await page.getByRole('button', { name: 'Delete digit' }).click();
    }
    await enterPasscode(page);

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
