import type { Page } from '@playwright/test';

import { denyHealthAndLocation, makeWritesFail } from '../faults';
import { enterText, pickDateTime, pressControl } from '../preview';
import type { ScreenState } from '../screenState';

async function openTriggerStep(page: Page) {
  await pressControl(page, 'Good');
  await pressControl(page, 'Next');
}

async function openDetailsStep(page: Page) {
  await openTriggerStep(page);
  await pressControl(page, 'Next');
}

async function openTimeSheet(page: Page) {
  await pressControl(page, 'Okay');
  await pressControl(page, /^Change time/);
}

export const checkInStates: ScreenState[] = [
  { name: 'home-empty', scenario: 'empty' },
  { name: 'home-filled', scenario: 'sample' },
  {
    name: 'home-low-mood',
    scenario: 'sample',
    async open(page) {
      await pressControl(page, 'Low');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'check-in-mood-empty',
    scenario: 'empty',
    open: (page) => pressControl(page, 'Check in'),
  },
  { name: 'check-in-mood', scenario: 'empty', open: (page) => pressControl(page, 'Good') },
  { name: 'check-in-time', scenario: 'empty', open: openTimeSheet },
  {
    name: 'check-in-time-picker',
    scenario: 'empty',
    async open(page) {
      await openTimeSheet(page);
      await pressControl(page, /^Date, /);
    },
  },
  {
    name: 'check-in-time-error',
    scenario: 'empty',
    async open(page) {
      await openTimeSheet(page);
      await pickDateTime(page, 'Time', '23:30');
    },
  },
  { name: 'check-in-triggers-empty', scenario: 'empty', open: openTriggerStep },
  {
    name: 'check-in-triggers',
    scenario: 'sample',
    async open(page) {
      await openTriggerStep(page);
      await pressControl(page, 'Friends', 'checkbox');
      await pressControl(page, 'Outdoors', 'checkbox');
    },
  },
  {
    name: 'check-in-triggers-error',
    scenario: 'sample',
    async open(page) {
      await openTriggerStep(page);
      await enterText(page, 'Add trigger', 'The long commute across town on rainy mornings');
    },
  },
  { name: 'check-in-details-empty', scenario: 'empty', open: openDetailsStep },
  {
    name: 'check-in-details',
    scenario: 'sample',
    async open(page) {
      await openDetailsStep(page);
      await enterText(page, 'Note', 'Walked the long way home. The light on the river was lovely.');
      await pressControl(page, 'Lively, 4 of 5', 'radio');
      await pressControl(page, 'Add sleep');
      await pressControl(page, 'More sleep');
    },
  },
  {
    name: 'check-in-details-denied',
    scenario: 'empty',
    async open(page) {
      await denyHealthAndLocation(page);
      await openDetailsStep(page);
    },
  },
  {
    name: 'check-in-save-error',
    scenario: 'sample',
    async open(page) {
      await makeWritesFail(page);
      await openDetailsStep(page);
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'check-in-discard',
    scenario: 'sample',
    async open(page) {
      await openTriggerStep(page);
      await pressControl(page, 'Work', 'checkbox');
      await pressControl(page, 'Close');
    },
  },
];
