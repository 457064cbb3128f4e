import { randomUUID } from 'node:crypto';

import { upsertReminder } from '../src/db/reminders';
import { upsertTask } from '../src/db/tasks';
import { ALL_WEEKDAYS, type ReminderInput } from '../src/domain/reminder';
import type { Database } from '../src/services/database';
import { DEFAULT_NOW } from './database';
import type { FakeNotifier } from './fakes/fakeNotifier';
import { renderApp } from './renderApp';

/** Inserts an enabled daily check-in reminder at 8:30 PM, unless `fields` say otherwise. */
export function seedReminder(database: Database, fields: Partial<ReminderInput> = {}) {
  upsertReminder(database, {
    id: randomUUID(),
    kind: 'checkin',
    taskId: null,
    time: '20:30',
    weekdays: ALL_WEEKDAYS,
    isEnabled: true,
    ...fields,
  });
}

export function seedTask(database: Database, title: string, reminder?: Partial<ReminderInput>) {
  const id = randomUUID();
  upsertTask(database, { id, title, createdAt: new Date(DEFAULT_NOW).toISOString() });
  if (reminder) seedReminder(database, { kind: 'task', taskId: id, ...reminder });
}

/** Inserts enabled reminders, from 1:00 AM on, that need `notificationCount` notifications. */
export function seedNotifications(database: Database, notificationCount: number) {
  for (let index = 0; index * 6 < notificationCount; index += 1) {
    const weekdays = ALL_WEEKDAYS.slice(0, Math.min(6, notificationCount - index * 6));
    seedReminder(database, { time: `01:${String(index).padStart(2, '0')}`, weekdays });
  }
}

/** Returns the system's schedule, sorted, as "HH:mm daily" or "HH:mm <ISO weekday>". */
export function listSchedule(notifier: FakeNotifier) {
  return notifier.state.pendingNotifications
    .map(({ time, weekday }) => `${time} ${weekday ?? 'daily'}`)
    .sort();
}

/** Like renderApp, with notifications allowed and the rows that `seedRows` inserts. */
export function renderWithPermission(seedRows?: (database: Database) => void) {
  return renderApp({
    prepare({ notifier }, database) {
      notifier.state.permissionStatus = 'granted';
      seedRows?.(database);
    },
  });
}
