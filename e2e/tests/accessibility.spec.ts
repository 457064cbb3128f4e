import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from '../preview';
import { showScreenState } from '../screenState';
import { screenStates } from '../screenStates';

for (const state of screenStates) {
  test(`${state.name} has no serious or critical axe violation in either theme`, async ({
    page,
  }) => {
    await showScreenState(page, state);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(200);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const descriptions = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
      expect(descriptions).toEqual([]);
    }
  });
}
