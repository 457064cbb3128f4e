import { expect, type Locator, type Page } from '@playwright/test';

import { openPreview, openTab, pressControl, test } from '../preview';

interface Point {
  x: number;
  y: number;
}

const SWIPE_STEP_COUNT = 8;
const CHECK_IN_ROW_NAME = /^(Awful|Low|Okay|Good|Great) at /;

test.use({ hasTouch: true });

async function swipe(page: Page, start: Point, offset: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const progress = step / SWIPE_STEP_COUNT;
    const touchPoints = [{ x: start.x + offset.x * progress, y: start.y + offset.y * progress }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Opens the 7-day graph of a history without gaps, and returns its mood line. */
async function openWeekGraph(page: Page) {
  await openPreview(page, 'large');
  await openTab(page, 'History');
  await pressControl(page, '7 days', 'radio');
  // The screen can scroll only once the deferred cards have rendered.
  await page.getByRole('heading', { name: 'January 2027' }).waitFor();
  return page.getByRole('img', { name: /^Line graph of your mood on 7 days/ });
}

function getSelectedDay(page: Page, dateText: string) {
  return page.getByRole('button', { name: new RegExp(`^${dateText}, `) });
}

async function getPointOfDay(chart: Locator, dayIndex: number) {
  const dot = (await chart.locator('circle').nth(dayIndex).boundingBox())!;
  return { x: dot.x + dot.width / 2, y: dot.y + dot.height / 2 };
}

test('tapping the line selects a day', async ({ page }) => {
  const chart = await openWeekGraph(page);
  const { x, y } = await getPointOfDay(chart, 2);

  await page.touchscreen.tap(x, y);

  await expect(getSelectedDay(page, 'Wed, Jan 6')).toBeVisible();
});

test('dragging along the line selects the day under the finger', async ({ page }) => {
  const chart = await openWeekGraph(page);
  const start = await getPointOfDay(chart, 1);
  const end = await getPointOfDay(chart, 4);

  await swipe(page, start, { x: end.x - start.x, y: 0 });

  await expect(getSelectedDay(page, 'Fri, Jan 8')).toBeVisible();
});

test('a vertical drag on the line scrolls and selects nothing', async ({ page }) => {
  const chart = await openWeekGraph(page);

  await swipe(page, await getPointOfDay(chart, 2), { x: 0, y: -200 });

  await expect(page.getByRole('radio', { name: '7 days' })).not.toBeInViewport();
  await expect(getSelectedDay(page, 'Sun, Jan 10')).toBeAttached();
});

test('the list keeps its scroll position after an edit on a later page', async ({ page }) => {
  await openPreview(page, 'large');
  await openTab(page, 'History');
  await pressControl(page, 'List', 'radio');
  const heading = page.getByRole('heading', { name: 'Thursday, December 10, 2026' });
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(heading).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await heading.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = (await heading.boundingBox())!;
  expect(await page.getByRole('button', { name: CHECK_IN_ROW_NAME }).count()).toBeLessThan(40);

  await page.mouse.click(195, box.y + 70);
  await pressControl(page, 'Edit');
  await pressControl(page, 'Great', 'radio');
  await pressControl(page, 'Save');
  await pressControl(page, 'Back');

  await expect.poll(async () => (await heading.boundingBox())?.y).toBeCloseTo(box.y, 0);
});
