import { test } from './preview';
import { showScreenState } from './screenState';
import { screenStates } from './screenStates';

const PHONES = [
  { name: '390', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  { name: '320', width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  { name: 'large-text', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
];

for (const { name, insets, fontScale, ...viewport } of PHONES) {
  test.describe(`${name} wide`, () => {
    test.use({ viewport });
    for (const state of screenStates) {
      test(state.name, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await showScreenState(page, state);
        await page.addStyleTag({ content: `html { font-size: ${fontScale * 100}% }` });
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(200);
          await page.screenshot({
            path: `screenshots/${name}-${colorScheme}/${state.name}.png`,
          });
        }
      });
    }
  });
}
