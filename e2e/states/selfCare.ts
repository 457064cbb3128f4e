import type { Page } from '@playwright/test';

import { denyNotifications } from '../faults';
import { enterText, openTab, pressControl } from '../preview';
import type { ScreenState } from '../screenState';

const OPEN_TASKS = ['Ten minutes outside', 'Message a friend', 'Phone away by ten'];

function openChecklist(page: Page) {
  return openTab(page, 'Self-Care');
}

async function openNewTask(page: Page) {
  await openChecklist(page);
  await pressControl(page, 'Add task');
}

async function openMedicationTask(page: Page) {
  await openChecklist(page);
  await pressControl(page, /^Edit Take my medication/);
}

export const selfCareStates: ScreenState[] = [
  { name: 'self-care-empty', scenario: 'empty', open: openChecklist },
  { name: 'self-care-filled', scenario: 'sample', open: openChecklist },
  {
    name: 'self-care-first-task',
    scenario: 'empty',
    async open(page) {
      await openChecklist(page);
      await pressControl(page, 'Add Slow breathing');
    },
  },
  {
    name: 'self-care-all-done',
    scenario: 'sample',
    async open(page) {
      await openChecklist(page);
      for (const title of OPEN_TASKS) await pressControl(page, title, 'checkbox');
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
      await pressControl(page, 'Delete task');
    },
  },
];
