import type { Page } from '@playwright/test';

import { changeServices, enterText, openTab, press } from '../preview';
import type { ScreenState } from '../screenState';

const OPEN_TASKS = ['Ten minutes outside', 'Message a friend', 'Phone away by ten'];

function openChecklist(page: Page) {
  return openTab(page, 'Self-Care');
}

async function openNewTask(page: Page) {
  await openChecklist(page);
  await press(page, 'Add task');
}

async function openMedicationTask(page: Page) {
  await openChecklist(page);
  await press(page, /^Edit Take my medication/);
}

async function openNewReminder(page: Page) {
  await openTab(page, 'Settings');
  await press(page, 'Add reminder');
}

async function openStoredReminder(page: Page) {
  await openTab(page, 'Settings');
  await press(page, /^Edit reminder/);
}

function denyNotifications(page: Page) {
  return changeServices(page, ({ lifecycle, notifier }) => {
    notifier.state.permissionStatus = 'denied';
    lifecycle.setState('active');
  });
}

export const selfCareStates: ScreenState[] = [
  { name: 'self-care-empty', scenario: 'empty', open: openChecklist },
  { name: 'self-care-filled', scenario: 'sample', open: openChecklist },
  {
    name: 'self-care-first-task',
    scenario: 'empty',
    async open(page) {
      await openChecklist(page);
      await press(page, 'Add Slow breathing');
    },
  },
  {
    name: 'self-care-all-done',
    scenario: 'sample',
    async open(page) {
      await openChecklist(page);
      for (const title of OPEN_TASKS) await press(page, title, 'checkbox');
    },
  },
  {
    name: 'self-care-denied',
    scenario: 'sample',
    async open(page) {
      await denyNotifications(page);
      await openChecklist(page);
    },
  },
  { name: 'self-care-editor-empty', scenario: 'empty', open: openNewTask },
  { name: 'self-care-editor', scenario: 'sample', open: openMedicationTask },
  {
    name: 'self-care-editor-error',
    scenario: 'empty',
    async open(page) {
      await openNewTask(page);
      await enterText(page, 'Title', 'Walk the long way round by the river and back. '.repeat(2));
    },
  },
  {
    name: 'self-care-editor-denied',
    scenario: 'sample',
    async open(page) {
      await denyNotifications(page);
      await openMedicationTask(page);
    },
  },
  {
    name: 'self-care-delete',
    scenario: 'sample',
    async open(page) {
      await openMedicationTask(page);
      await press(page, 'Delete task');
    },
  },
  { name: 'reminders-empty', scenario: 'empty', open: (page) => openTab(page, 'Settings') },
  {
    name: 'reminders-filled',
    scenario: 'sample',
    async open(page) {
      await openNewReminder(page);
      for (const day of ['Tuesday', 'Thursday', 'Sunday']) await press(page, day, 'checkbox');
      await press(page, 'Save');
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
      await press(page, 'Save');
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
      await press(page, 'Delete reminder');
    },
  },
];
