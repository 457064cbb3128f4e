import { expect, type Page } from '@playwright/test';

import { makeWritesFail } from '../faults';
import { enterText, openPreview, openTab, pressControl, restartPreview, test } from '../preview';

/** A person moves the row only after seeing it lift. */
const REACTION_TIME_MS = 200;

const WATER = 'Drink a glass of water';
const MEDICATION = 'Take my medication';
const OUTSIDE = 'Ten minutes outside';
const FRIEND = 'Message a friend';
const PHONE = 'Phone away by ten';

/** Returns the titles from top to bottom, as they are drawn. */
function listTitles(page: Page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((checkbox) => checkbox.ariaLabel),
    );
}

async function getHandleCenter(page: Page, title: string) {
  const box = (await page.getByRole('button', { name: `Reorder ${title}` }).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragTask(page: Page, title: string, targetTitle: string) {
  const start = await getHandleCenter(page, title);
  const end = await getHandleCenter(page, targetTitle);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  // The list stops taking pointer events once it has picked the row up.
  await expect(page.getByRole('checkbox', { name: title }).locator('../..')).toHaveCSS(
    'pointer-events',
    'none',
  );
  await page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    REACTION_TIME_MS,
  );
  await page.mouse.move(end.x, end.y, { steps: 30 });
  await page.mouse.up();
  await page.getByRole('checkbox', { name: title }).click({ trial: true });
}

test.describe('dragging', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, 'sample');
    await openTab(page, 'Self-Care');
  });

  test('reorders the tasks, and the order survives a reload', async ({ page }) => {
    await dragTask(page, WATER, OUTSIDE);
    await expect.poll(() => listTitles(page)).toEqual([MEDICATION, OUTSIDE, WATER, FRIEND, PHONE]);
    await dragTask(page, PHONE, MEDICATION);

    await restartPreview(page);
    await openTab(page, 'Self-Care');

    await expect.poll(() => listTitles(page)).toEqual([PHONE, MEDICATION, OUTSIDE, WATER, FRIEND]);
  });

  test('restores the order when the write fails', async ({ page }) => {
    await makeWritesFail(page);

    await dragTask(page, WATER, OUTSIDE);

    await expect(page.getByText('Couldn’t save that.')).toBeVisible();
    await expect.poll(() => listTitles(page)).toEqual([WATER, MEDICATION, OUTSIDE, FRIEND, PHONE]);
  });

  test('a swipe that starts on a handle leaves the list usable', async ({ page }) => {
    const { x, y } = await getHandleCenter(page, WATER);
    await page.mouse.move(x, y);
    // The paused clock keeps a slow machine from turning the swipe into a hold.
    await page.clock.pauseAt('2027-01-10T19:00:00-08:00');
    await page.mouse.down();
    await page.clock.runFor(80);
    await page.mouse.move(x, y + 120, { steps: 4 });
    await page.mouse.up();
    await page.clock.resume();

    await pressControl(page, FRIEND, 'checkbox');

    await expect(page.getByRole('checkbox', { name: FRIEND })).toBeChecked();
  });
});

test.describe('at 320 × 568 with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [name, title] of [
    ['words', 'Walk the long way round by the river, then sit on the bench and watch the boats.'],
    ['one word', 'W'.repeat(80)],
  ] as const) {
    test(`an 80-character task of ${name} wraps and can be checked`, async ({ page }) => {
      await openPreview(page, 'sample');
      await page.addStyleTag({ content: 'html { font-size: 200% }' });
      await openTab(page, 'Self-Care');
      await pressControl(page, 'Add task');
      await enterText(page, 'Title', title);
      await pressControl(page, 'Save');

      await pressControl(page, title, 'checkbox');

      await expect(page.getByRole('checkbox', { name: title })).toBeChecked();
      const titleText = page.getByRole('button', { name: `Edit ${title}` }).getByText(title);
      const isClipped = await titleText.evaluate(
        (text) => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight,
      );
      expect(isClipped).toBe(false);
      const titleBox = (await titleText.boundingBox())!;
      expect(titleBox.x + titleBox.width).toBeLessThan((await getHandleCenter(page, title)).x);
      await expect(page.getByRole('button', { name: `Reorder ${title}` })).toBeInViewport();
    });
  }
});
