import { test } from './preview';
import { showScreenState } from './screenState';
import { screenStates } from './screenStates';

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

for (const { insets, ...viewport } of PHONES) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport });
    for (const state of screenStates) {
      test(state.name, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await showScreenState(page, state);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(200);
          await page.screenshot({
            path: `screenshots/${viewport.width}-${colorScheme}/${state.name}.png`,
          });
        }
      });
    }
  });
}
