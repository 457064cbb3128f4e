import type { Page } from '@playwright/test';

import { denyNotifications } from '../faults';
import { changeServices, openTab, pressControl } from '../preview';
import type { ScreenState } from '../screenState';

async function openNewReminder(page: Page) {
  await openTab(page, 'Settings');
  await pressControl(page, 'Add reminder');
}

async function openStoredReminder(page: Page) {
  await openTab(page, 'Settings');
  await pressControl(page, /^Edit reminder/);
}

export const reminderStates: ScreenState[] = [
  { name: 'reminders-empty', scenario: 'empty', open: (page) => openTab(page, 'Settings') },
  {
    name: 'reminders-filled',
    scenario: 'sample',
    async open(page) {
      await openNewReminder(page);
      for (const day of ['Tuesday', 'Thursday', 'Sunday'])
        await pressControl(page, day, 'checkbox');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'reminders-denied',
    scenario: 'sample',
    async open(page) {
      await denyNotifications(page);
      await openTab(page, 'Settings');
    },
  },
  {
    name: 'reminders-schedule-error',
    scenario: 'sample',
    async open(page) {
      await changeServices(page, ({ notifier }) => {
        notifier.schedule = () => Promise.reject(new Error('Service unavailable'));
      });
      await openNewReminder(page);
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'reminders-editor-denied',
    scenario: 'empty',
    async open(page) {
      await denyNotifications(page);
      await openNewReminder(page);
    },
  },
  { name: 'reminders-editor', scenario: 'empty', open: openNewReminder },
  {
    name: 'reminders-editor-error',
    scenario: 'sample',
    async open(page) {
      await openStoredReminder(page);
      for (const day of await page.getByRole('checkbox').all()) await day.click();
    },
  },
  {
    name: 'reminders-delete',
    scenario: 'sample',
    async open(page) {
      await openStoredReminder(page);
      await pressControl(page, 'Delete reminder');
    },
  },
];
