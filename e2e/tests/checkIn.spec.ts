import { expect } from '@playwright/test';

import { enterText, openPreview, pressControl, restartPreview, test } from '../preview';

test('a saved check-in is on Home after a reload', async ({ page }) => {
  await openPreview(page, 'fresh');
  await pressControl(page, 'Skip setup');
  await pressControl(page, 'Good');
  await pressControl(page, 'Save');

  await restartPreview(page);

  await expect(page.getByRole('button', { name: /^Good at 6:5\d/ })).toBeVisible();
});

test.describe('at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  const lines = Array.from({ length: 10 }, (_, index) => `Line ${index + 1}`).join('\n');

  test.beforeEach(async ({ page }) => {
    await openPreview(page, 'empty');
    await pressControl(page, 'Good');
    await pressControl(page, 'Next');
    await pressControl(page, 'Next');
  });

  test('the caret and Save stay visible after ten lines', async ({ page }) => {
    const noteField = page.getByRole('textbox', { name: 'Note' });

    await noteField.pressSequentially(lines);

    const hiddenHeightBelowCaret = await noteField.evaluate(
      (field) => field.scrollHeight - field.scrollTop - field.clientHeight,
    );
    expect(hiddenHeightBelowCaret).toBeLessThan(22);
    await expect(noteField).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  });

  test('Back keeps a ten-line note', async ({ page }) => {
    await enterText(page, 'Note', lines);

    await pressControl(page, 'Back');
    await pressControl(page, 'Next');

    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(lines);
  });
});
