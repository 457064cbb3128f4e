import type { Page } from '@playwright/test';

import { changeServices, enterText, openTab, pressControl } from '../preview';
import type { ScreenState } from '../screenState';

async function openResources(page: Page, ...buttonNames: (string | RegExp)[]) {
  await openTab(page, 'Resources');
  for (const name of buttonNames) await pressControl(page, name);
}

async function chooseRegion(page: Page, name: string) {
  await openResources(page, /^Region, /);
  await pressControl(page, name, 'radio');
}

async function failToOpen(page: Page, rowName: RegExp) {
  await changeServices(page, ({ links }) => {
    links.state.isFailing = true;
  });
  await openResources(page, rowName);
}

async function waitForToastToClose(page: Page) {
  await page.getByRole('alert').waitFor({ state: 'detached', timeout: 20_000 });
}

const HIDE_FIRST_LINE = [/^Options for /, 'Hide'];

export const resourceStates: ScreenState[] = [
  { name: 'resources-empty', scenario: 'empty', open: (page) => openResources(page) },
  { name: 'resources-filled', scenario: 'sample', open: (page) => openResources(page) },
  {
    name: 'resources-categories',
    scenario: 'sample',
    async open(page) {
      await openResources(page);
      await page.getByRole('button', { name: 'Find treatment' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'resources-regions', scenario: 'empty', open: (page) => openResources(page, /^Region/) },
  { name: 'resources-uk', scenario: 'empty', open: (page) => chooseRegion(page, 'United Kingdom') },
  {
    name: 'resources-elsewhere',
    scenario: 'empty',
    open: (page) => chooseRegion(page, 'Elsewhere'),
  },
  {
    name: 'resources-all-hidden',
    scenario: 'empty',
    async open(page) {
      await chooseRegion(page, 'Elsewhere');
      await openResources(page, ...HIDE_FIRST_LINE);
    },
  },
  {
    name: 'resources-bundled-menu',
    scenario: 'empty',
    open: (page) => openResources(page, /^Options for 988/),
  },
  {
    name: 'resources-own-menu',
    scenario: 'sample',
    open: (page) => openResources(page, /^Options for My therapist/),
  },
  {
    name: 'resources-delete-confirmation',
    scenario: 'sample',
    open: (page) => openResources(page, /^Options for My therapist/, 'Delete'),
  },
  {
    name: 'resources-call-failed',
    scenario: 'sample',
    open: (page) => failToOpen(page, /^My ther/),
  },
  {
    name: 'resources-text-failed',
    scenario: 'empty',
    open: (page) => failToOpen(page, /^Crisis T/),
  },
  {
    name: 'resources-web-failed',
    scenario: 'empty',
    open: (page) => failToOpen(page, /^Find A H/),
  },
  {
    name: 'resources-category',
    scenario: 'empty',
    open: (page) => openResources(page, 'LGBTQ+ support'),
  },
  {
    name: 'resources-category-empty',
    scenario: 'empty',
    open: (page) => openResources(page, 'Alcohol and drugs', /^Options for SAMHSA/, 'Hide'),
  },
  {
    name: 'resources-hidden',
    scenario: 'empty',
    async open(page) {
      await openResources(page, ...HIDE_FIRST_LINE, ...HIDE_FIRST_LINE, /^Hidden resources/);
      await waitForToastToClose(page);
    },
  },
  {
    name: 'resources-hidden-empty',
    scenario: 'empty',
    async open(page) {
      await openResources(page, ...HIDE_FIRST_LINE, /^Hidden resources/);
      await waitForToastToClose(page);
      await pressControl(page, /^Show 988/);
    },
  },
  {
    name: 'resources-editor-empty',
    scenario: 'empty',
    open: (page) => openResources(page, 'Add resource'),
  },
  {
    name: 'resources-editor-filled',
    scenario: 'sample',
    open: (page) => openResources(page, /^Options for My therapist/, 'Edit'),
  },
  {
    name: 'resources-editor-error',
    scenario: 'empty',
    async open(page) {
      await openResources(page, 'Add resource');
      await enterText(page, 'Phone number', '202 555 0142 ext. 12');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'resources-help-now',
    scenario: 'empty',
    open: (page) => openResources(page, 'Veterans', 'Get help now'),
  },
];
