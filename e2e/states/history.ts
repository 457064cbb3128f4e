import type { Page } from '@playwright/test';

import { makeWritesFail } from '../faults';
import { seedHistory } from '../historySeeds';
import { enterText, openTab, pickDateTime, press } from '../preview';
import type { ScreenState } from '../screenState';

type Step = (page: Page) => Promise<unknown>;

const openHistory: Step = (page) => openTab(page, 'History');
const openFirstCheckIn: Step = (page) => press(page, /^(Awful|Low|Okay|Good|Great) at /);

function tap(name: string | RegExp, role: 'button' | 'radio' | 'checkbox' = 'button'): Step {
  return (page) => press(page, name, role);
}

function seed(name: Parameters<typeof seedHistory>[1]): Step {
  return (page) => seedHistory(page, name);
}

function scrollToCard(title: string): Step {
  return (page) =>
    page.getByRole('group', { name: title, exact: true }).evaluate((card) => card.scrollIntoView());
}

function defineState(name: string, scenario: ScreenState['scenario'], ...steps: Step[]) {
  async function open(page: Page) {
    for (const runStep of steps) await runStep(page);
  }
  return { name: `history-${name}`, scenario, open };
}

const openList = [openHistory, tap('List', 'radio')];
const show90Days = tap('90 days', 'radio');

export const historyStates: ScreenState[] = [
  defineState('empty', 'empty', openHistory),
  defineState('graph', 'sample', openHistory),
  defineState('graph-week', 'sample', openHistory, tap('7 days', 'radio'), tap('Earlier period')),
  defineState('graph-triggers', 'sample', openHistory, scrollToCard('Triggers')),
  defineState('graph-steps', 'sample', openHistory, scrollToCard('Mood and steps')),
  defineState('graph-calendar', 'sample', openHistory, scrollToCard('January 2027')),
  defineState('graph-one-day', 'empty', seed('minimal'), openHistory),
  defineState(
    'graph-one-day-scrolled',
    'empty',
    seed('minimal'),
    openHistory,
    scrollToCard('Mood and steps'),
  ),
  defineState('graph-two-days', 'empty', seed('twoDays'), openHistory),
  defineState(
    'graph-two-days-scrolled',
    'empty',
    seed('twoDays'),
    openHistory,
    scrollToCard('Triggers'),
  ),
  defineState('graph-sparse', 'empty', seed('sparse'), openHistory, show90Days),
  defineState('graph-90-full-days', 'large', openHistory, show90Days),
  defineState(
    'graph-long-names',
    'empty',
    seed('longNames'),
    openHistory,
    scrollToCard('Triggers'),
  ),
  defineState('list', 'sample', ...openList),
  defineState('list-search', 'sample', ...openList, (page) => enterText(page, 'Search', 'cafe')),
  defineState('list-no-matches', 'sample', ...openList, (page) =>
    enterText(page, 'Search', 'zeppelin'),
  ),
  defineState('list-filtered', 'sample', openHistory, tap(/^Friends, \d+ check-ins/)),
  defineState('list-long-names', 'empty', seed('longNames'), openHistory, tap(/ check-ins: /)),
  defineState('filter-mood', 'sample', ...openList, tap('Mood filter'), tap('Good', 'checkbox')),
  defineState('filter-trigger', 'sample', ...openList, tap('Trigger filter')),
  defineState('filter-trigger-empty', 'empty', seed('minimal'), ...openList, tap('Trigger filter')),
  defineState('filter-date', 'sample', ...openList, tap('Date filter'), tap('7 days', 'radio')),
  defineState('filter-date-error', 'sample', ...openList, tap('Date filter'), (page) =>
    pickDateTime(page, 'To', '2026-01-01'),
  ),
  defineState('day', 'sample', openHistory, tap(/^Sun, Jan 10, /)),
  defineState(
    'day-empty',
    'empty',
    seed('minimal'),
    openHistory,
    tap(/^Sun, Jan 10, /),
    openFirstCheckIn,
    tap('Delete'),
    tap('Delete'),
  ),
  defineState('detail-full', 'empty', seed('twoDays'), ...openList, openFirstCheckIn),
  defineState('detail-minimal', 'empty', seed('minimal'), ...openList, openFirstCheckIn),
  defineState('detail-long-names', 'empty', seed('longNames'), ...openList, openFirstCheckIn),
  defineState('detail-delete', 'sample', openFirstCheckIn, tap('Delete')),
  defineState(
    'detail-delete-error',
    'sample',
    makeWritesFail,
    openFirstCheckIn,
    tap('Delete'),
    tap('Delete'),
  ),
];
