import { expect, type Page } from '@playwright/test';

import { openPreview, pressControl, restartPreview, test } from '../preview';

test.use({ viewport: { width: 1280, height: 900 } });

function getWatch(page: Page) {
  return page.getByRole('group', { name: 'Watch' });
}

async function saveOnWatch(page: Page, moodLabel: string) {
  await getWatch(page).getByRole('radio', { name: moodLabel }).click();
  await getWatch(page).getByRole('button', { name: 'Save' }).click();
}

test('a check-in saved while unreachable survives a reload and then syncs', async ({ page }) => {
  const homeRow = page.getByRole('button', { name: /^Okay at .*, from your watch/ });
  await openPreview(page, 'empty');
  await pressControl(page, 'Phone reachable', 'switch');
  await saveOnWatch(page, 'Okay');

  await restartPreview(page);
  await expect(page.getByText('No check-ins yet today.')).toBeVisible();
  await expect(getWatch(page).getByRole('status')).toContainText('Will sync');
  await pressControl(page, 'Phone reachable', 'switch');

  await expect(getWatch(page).getByRole('status')).toContainText('Sent');
  await expect(homeRow).toHaveCount(1);
});

test('the watch offers six triggers and sends the selected one', async ({ page }) => {
  await openPreview(page, 'sample');
  const chips = getWatch(page).getByRole('checkbox');
  await expect(chips).toHaveCount(6);
  const triggerName = await chips.last().innerText();

  await chips.last().click();
  await saveOnWatch(page, 'Awful');

  const rowName = new RegExp(`^Awful at .*, from your watch, ${triggerName}$`);
  await expect(page.getByRole('button', { name: rowName })).toBeVisible();
});

test('Done returns to an empty form that counts the pending check-ins', async ({ page }) => {
  await openPreview(page, 'empty');
  await pressControl(page, 'Phone reachable', 'switch');
  await saveOnWatch(page, 'Good');

  await pressControl(page, 'Done');

  await expect(getWatch(page).getByRole('button', { name: 'Save' })).toBeDisabled();
  await expect(getWatch(page).getByText('Will sync: 1')).toBeAttached();
});

for (const viewport of [
  { width: 820, height: 700 },
  { width: 1280, height: 900 },
  { width: 1440, height: 800 },
]) {
  test(`the whole watch is visible at ${viewport.width} × ${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);

    await openPreview(page, 'empty');

    await expect(getWatch(page)).toBeInViewport({ ratio: 1 });
  });
}
