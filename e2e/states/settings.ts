import type { Page } from '@playwright/test';

import { denyHealthAndLocation } from '../faults';
import { enterPasscode, enterWrongPasscodes } from '../lockActions';
import { changeServices, openTab, pressControl, restartPreview } from '../preview';
import type { ScreenState } from '../screenState';

async function openSetting(page: Page, name: string) {
  await openTab(page, 'Settings');
  await pressControl(page, new RegExp(`^${name}`));
}

async function unlockAndOpenSetting(page: Page, name: string) {
  await enterPasscode(page);
  await openSetting(page, name);
}

async function openNewPasscodePrompt(page: Page) {
  await openSetting(page, 'Passcode');
  await pressControl(page, 'Require passcode', 'switch');
}

/** Leaves the stand-in's next prompt unmatched. */
async function enableBiometrics(page: Page) {
  await unlockAndOpenSetting(page, 'Passcode');
  await changeServices(page, ({ biometrics }) => (biometrics.state.isMatch = true));
  await pressControl(page, 'Use Touch ID', 'switch');
  await changeServices(page, ({ biometrics }) => (biometrics.state.isMatch = false));
}

async function showMissingPasscode(page: Page) {
  await enableBiometrics(page);
  await changeServices(page, ({ passcodeStore }) => passcodeStore.deleteHash());
  await restartPreview(page);
  await page.getByText('Your passcode is missing').waitFor();
}

const lockStates: ScreenState[] = [
  {
    name: 'lock',
    scenario: 'locked',
    async open(page) {
      await enableBiometrics(page);
      await restartPreview(page);
      await enterPasscode(page, '48');
    },
  },
  { name: 'lock-wrong', scenario: 'locked', open: (page) => enterWrongPasscodes(page, 3) },
  { name: 'lock-lockout', scenario: 'locked', open: (page) => enterWrongPasscodes(page, 5) },
  {
    name: 'lock-forgot',
    scenario: 'locked',
    async open(page) {
      await enterWrongPasscodes(page, 5);
      await pressControl(page, 'Forgot it?');
    },
  },
  { name: 'lock-help', scenario: 'locked', open: (page) => pressControl(page, 'Get help now') },
  { name: 'lock-missing', scenario: 'locked', open: showMissingPasscode },
  {
    name: 'lock-missing-erase',
    scenario: 'locked',
    async open(page) {
      await showMissingPasscode(page);
      await pressControl(page, 'Start again empty');
    },
  },
  {
    name: 'lock-cover',
    scenario: 'locked',
    async open(page) {
      await enterPasscode(page);
      await changeServices(page, ({ lifecycle }) => lifecycle.setState('inactive'));
    },
  },
  { name: 'passcode-off', scenario: 'empty', open: (page) => openSetting(page, 'Passcode') },
  { name: 'passcode-on', scenario: 'locked', open: enableBiometrics },
  { name: 'passcode-new', scenario: 'empty', open: openNewPasscodePrompt },
  {
    name: 'passcode-mismatch',
    scenario: 'empty',
    async open(page) {
      await openNewPasscodePrompt(page);
      await enterPasscode(page, '1357');
      await enterPasscode(page, '1358');
    },
  },
  {
    name: 'passcode-current',
    scenario: 'locked',
    async open(page) {
      await unlockAndOpenSetting(page, 'Passcode');
      await pressControl(page, 'Change passcode');
    },
  },
];

function createPermissionStates(title: 'Health' | 'Location'): ScreenState[] {
  const name = `settings-${title.toLowerCase()}`;
  return [
    { name, scenario: 'sample', open: (page) => openSetting(page, title) },
    { name: `${name}-skipped`, scenario: 'empty', open: (page) => openSetting(page, title) },
    {
      name: `${name}-denied`,
      scenario: 'empty',
      async open(page) {
        await denyHealthAndLocation(page);
        await openSetting(page, title);
      },
    },
  ];
}

export const settingsStates: ScreenState[] = [
  ...lockStates,
  { name: 'settings', scenario: 'sample', open: (page) => openTab(page, 'Settings') },
  {
    name: 'settings-end',
    scenario: 'empty',
    async open(page) {
      await openTab(page, 'Settings');
      await page.getByRole('button', { name: /^About/ }).scrollIntoViewIfNeeded();
    },
  },
  ...createPermissionStates('Health'),
  ...createPermissionStates('Location'),
  { name: 'settings-about', scenario: 'empty', open: (page) => openSetting(page, 'About') },
  { name: 'settings-delete', scenario: 'empty', open: (page) => openSetting(page, 'Delete all') },
  {
    name: 'settings-delete-confirm',
    scenario: 'empty',
    async open(page) {
      await openSetting(page, 'Delete all');
      await pressControl(page, 'Delete all data');
    },
  },
  {
    name: 'settings-delete-passcode',
    scenario: 'locked',
    async open(page) {
      await unlockAndOpenSetting(page, 'Delete all');
      await pressControl(page, 'Delete all data');
      await pressControl(page, 'Delete everything');
    },
  },
];
