import type { Page } from '@playwright/test';

import { denyHealthAndLocation, makeWritesFail } from '../faults';
import { enterText, pickDateTime, press } from '../preview';
import type { ScreenState } from '../screenState';

async function openTriggerStep(page: Page) {
  await press(page, 'Good');
  await press(page, 'Next');
}

async function openDetailsStep(page: Page) {
  await openTriggerStep(page);
  await press(page, 'Next');
}

async function openTimeSheet(page: Page) {
  await press(page, 'Okay');
  await press(page, /^Change time/);
}

export const checkInStates: ScreenState[] = [
  { name: 'home-empty', scenario: 'empty' },
  { name: 'home-filled', scenario: 'sample' },
  {
    name: 'home-low-mood',
    scenario: 'sample',
    async open(page) {
      await press(page, 'Low');
      await press(page, 'Save');
    },
  },
  { name: 'check-in-mood-empty', scenario: 'empty', open: (page) => press(page, 'Check in') },
  { name: 'check-in-mood', scenario: 'empty', open: (page) => press(page, 'Good') },
  { name: 'check-in-time', scenario: 'empty', open: openTimeSheet },
  {
    name: 'check-in-time-picker',
    scenario: 'empty',
    async open(page) {
      await openTimeSheet(page);
      await press(page, /^Date, /);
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
      await press(page, 'Friends', 'checkbox');
      await press(page, 'Outdoors', 'checkbox');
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
      await press(page, 'Lively, 4 of 5', 'radio');
      await press(page, 'Add sleep');
      await press(page, 'More sleep');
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
      await press(page, 'Save');
    },
  },
  {
    name: 'check-in-discard',
    scenario: 'sample',
    async open(page) {
      await openTriggerStep(page);
      await press(page, 'Work', 'checkbox');
      await press(page, 'Close');
    },
  },
];
