import { expect } from '@playwright/test';

import { openPreview, pressControl, test } from '../preview';

test.use({ viewport: { width: 320, height: 568 } });

test('at 200% text, every mood can be chosen in the flow', async ({ page }) => {
  await openPreview(page, 'empty');
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await pressControl(page, 'Check in');

  for (const name of ['Awful', 'Low', 'Okay', 'Good', 'Great']) {
    await pressControl(page, name, 'radio');
    await expect(page.getByRole('radio', { name })).toBeChecked();
    await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 0.95 });
  }
});
