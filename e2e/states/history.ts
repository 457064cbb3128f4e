import type { Page } from '@playwright/test';

import { makeWritesFail } from '../faults';
import { seedHistory } from '../historySeeds';
import { enterText, openTab, pressControl } from '../preview';
import type { ScreenState } from '../screenState';

type Step = (page: Page) => Promise<unknown>;

const openHistory: Step = (page) => openTab(page, 'History');
const openFirstCheckIn: Step = (page) => pressControl(page, /^(Awful|Low|Okay|Good|Great) at /);

function createTapStep(
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' = 'button',
): Step {
  return (page) => pressControl(page, name, role);
}

function createSeedStep(name: Parameters<typeof seedHistory>[1]): Step {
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

const openList = [openHistory, createTapStep('List', 'radio')];
const show90Days = createTapStep('90 days', 'radio');

export const historyStates: ScreenState[] = [
  defineState('empty', 'empty', openHistory),
  defineState('graph', 'sample', openHistory),
  defineState(
    'graph-week',
    'sample',
    openHistory,
    createTapStep('7 days', 'radio'),
    createTapStep('Earlier period'),
  ),
  defineState('graph-triggers', 'sample', openHistory, scrollToCard('Triggers')),
  defineState('graph-steps', 'sample', openHistory, scrollToCard('Mood and steps')),
  defineState('graph-calendar', 'sample', openHistory, scrollToCard('January 2027')),
  defineState('graph-one-day', 'empty', createSeedStep('minimal'), openHistory),
  defineState(
    'graph-one-day-scrolled',
    'empty',
    createSeedStep('minimal'),
    openHistory,
    scrollToCard('Mood and steps'),
  ),
  defineState('graph-two-days', 'empty', createSeedStep('twoDays'), openHistory),
  defineState(
    'graph-two-days-scrolled',
    'empty',
    createSeedStep('twoDays'),
    openHistory,
    scrollToCard('Triggers'),
  ),
  defineState('graph-sparse', 'empty', createSeedStep('sparse'), openHistory, show90Days),
  defineState('graph-90-full-days', 'large', openHistory, show90Days),
  defineState(
    'graph-long-names',
    'empty',
    createSeedStep('longNames'),
    openHistory,
    scrollToCard('Triggers'),
  ),
  defineState('list', 'sample', ...openList),
  defineState('list-search', 'sample', ...openList, (page) => enterText(page, 'Search', 'cafe')),
  defineState('list-no-matches', 'sample', ...openList, (page) =>
    enterText(page, 'Search', 'zeppelin'),
  ),
  defineState('list-filtered', 'sample', openHistory, createTapStep(/^Friends, \d+ check-ins/)),
  defineState(
    'list-long-names',
    'empty',
    createSeedStep('longNames'),
    openHistory,
    createTapStep(/ check-ins: /),
  ),
  defineState(
    'filter-mood',
    'sample',
    ...openList,
    createTapStep('Mood filter'),
    createTapStep('Good', 'checkbox'),
  ),
  defineState('filter-trigger', 'sample', ...openList, createTapStep('Trigger filter')),
  defineState(
    'filter-trigger-empty',
    'empty',
    createSeedStep('minimal'),
    ...openList,
    createTapStep('Trigger filter'),
  ),
  defineState(
    'filter-date',
    'sample',
    ...openList,
    createTapStep('Date filter'),
    createTapStep('7 days', 'radio'),
  ),
  defineState('day', 'sample', openHistory, createTapStep(/^Sun, Jan 10, /)),
  defineState(
    'day-empty',
    'empty',
    createSeedStep('minimal'),
    openHistory,
    createTapStep(/^Sun, Jan 10, /),
    openFirstCheckIn,
    createTapStep('Delete'),
    createTapStep('Delete'),
  ),
  defineState('detail-full', 'empty', createSeedStep('twoDays'), ...openList, openFirstCheckIn),
  defineState('detail-minimal', 'empty', createSeedStep('minimal'), ...openList, openFirstCheckIn),
  defineState(
    'detail-long-names',
    'empty',
    createSeedStep('longNames'),
    ...openList,
    openFirstCheckIn,
  ),
  defineState('detail-delete', 'sample', openFirstCheckIn, createTapStep('Delete')),
  defineState(
    'detail-delete-error',
    'sample',
    makeWritesFail,
    openFirstCheckIn,
    createTapStep('Delete'),
    createTapStep('Delete'),
  ),
];
