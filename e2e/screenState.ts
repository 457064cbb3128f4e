import type { Page } from '@playwright/test';

import type { Scenario } from '../dev/scenarios';
import { openPreview } from './preview';

/** One screen, sheet or dialog in one state. Each is photographed and scanned with axe. */
export interface ScreenState {
  name: string;
  scenario: Scenario;
  /** Goes from the scenario's first screen to the state. */
  open?(page: Page): Promise<void>;
}

export async function showScreenState(page: Page, { scenario, open }: ScreenState) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page, scenario);
  await open?.(page);
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 250)));
}
