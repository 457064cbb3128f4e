import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { addLocalDays } from '../src/domain/calendar';
import { openTab, pressControl } from './actions';
import { DEFAULT_NOW } from './database';

const CHECK_IN_ROW_NAME = /^(Awful|Low|Okay|Good|Great) at /;

/** Returns a `recordedAt` that is `dayCount` days before DEFAULT_NOW. */
export function getTimeDaysAgo(dayCount: number, localTime = '09:00') {
  return `${addLocalDays(DEFAULT_NOW.slice(0, 10), -dayCount)}T${localTime}:00-08:00`;
}

export async function openHistoryList() {
  await openTab('History');
  await pressControl('List', 'radio');
}

/** Opens Detail from a screen that shows exactly one check-in. */
export async function openOnlyCheckIn() {
  await pressControl(CHECK_IN_ROW_NAME);
}

/** Deletes the check-in that Detail shows. */
export async function deleteOpenCheckIn() {
  await pressControl('Delete');
  await pressControl('Delete');
}

/** FlashList recycles its cells and places each by `top`, so tree order is not screen order. */
function getCellTop(element: ReturnType<typeof screen.getByRole> | null): number {
  if (!element) return 0;
  return Number(StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent));
}

/** Returns the mood of each check-in row on the screen, from top to bottom. */
export function listRowMoods() {
  return screen
    .queryAllByRole('button', { name: CHECK_IN_ROW_NAME })
    .sort((a, b) => getCellTop(a) - getCellTop(b))
    .map((row) => row.props.accessibilityLabel.split(' ')[0]);
}

export function getCard(title: string) {
  return within(screen.getByLabelText(title));
}
