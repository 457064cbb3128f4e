import type { Page } from '@playwright/test';

import { enterText, openTab, pressControl } from '../preview';
import type { ScreenState } from '../screenState';

async function openTriggers(page: Page, ...buttonNames: string[]) {
  await openTab(page, 'Settings');
  for (const name of [/^Manage triggers/, ...buttonNames]) await pressControl(page, name);
}

export const triggerStates: ScreenState[] = [
  { name: 'triggers-empty', scenario: 'empty', open: (page) => openTriggers(page) },
  { name: 'triggers-filled', scenario: 'sample', open: (page) => openTriggers(page) },
  {
    name: 'triggers-duplicate',
    scenario: 'sample',
    async open(page) {
      await openTriggers(page);
      await enterText(page, 'Add trigger', 'work');
      await pressControl(page, 'Add');
    },
  },
  {
    name: 'triggers-rename-error',
    scenario: 'sample',
    async open(page) {
      await openTriggers(page, 'Rename Work');
      await enterText(page, 'Name', 'sleep');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'triggers-delete-confirmation',
    scenario: 'sample',
    open: (page) => openTriggers(page, 'Delete Work'),
  },
  {
    name: 'triggers-archived',
    scenario: 'sample',
    async open(page) {
      await openTriggers(page, 'Delete Work', 'Delete');
      await page.getByText(/^Archived triggers stay/).scrollIntoViewIfNeeded();
    },
  },
];
