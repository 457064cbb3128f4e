import { screen } from '@testing-library/react-native';

import type { Database } from '../src/services/database';
import { openTab } from './actions';
import { seedTask } from './reminders';
import { renderApp } from './renderApp';

export async function openChecklist(titles: string[], now?: string) {
  const app = await renderApp({
    now,
    prepare: (_, database) => titles.forEach((title) => seedTask(database, title)),
  });
  await openTab('Self-Care');
  return app;
}

export function getTask(name: string) {
  return screen.getByRole('checkbox', { name });
}

export function listShownTitles() {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

export function listCompletionDates(database: Database) {
  return database
    .getAllSync<{ date: string }>('SELECT date FROM taskCompletions ORDER BY date', [])
    .map(({ date }) => date);
}
