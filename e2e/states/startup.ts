import type { Page } from '@playwright/test';

import { changeServices, pressControl } from '../preview';
import type { ScreenState } from '../screenState';

async function skipSteps(page: Page, stepCount: number) {
  await pressControl(page, 'Continue');
  for (let index = 0; index < stepCount; index += 1) await pressControl(page, 'Skip');
}

async function failToOpenDatabase(page: Page) {
  await changeServices(page, ({ databaseStorage }) => {
    databaseStorage.state.openFailure = 'unreadable';
  });
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
}

export const startupStates: ScreenState[] = [
  { name: 'onboarding-privacy', scenario: 'fresh' },
  { name: 'onboarding-health', scenario: 'fresh', open: (page) => skipSteps(page, 0) },
  { name: 'onboarding-location', scenario: 'fresh', open: (page) => skipSteps(page, 1) },
  { name: 'onboarding-passcode', scenario: 'fresh', open: (page) => skipSteps(page, 2) },
  { name: 'startup-error', scenario: 'empty', open: failToOpenDatabase },
  {
    name: 'startup-missing-key',
    scenario: 'empty',
    async open(page) {
      await changeServices(page, ({ databaseStorage }) => {
        databaseStorage.state.openFailure = 'missingKey';
      });
      await page.reload();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'startup-erase-confirmation',
    scenario: 'empty',
    async open(page) {
      await failToOpenDatabase(page);
      await pressControl(page, 'Start again empty');
    },
  },
];
