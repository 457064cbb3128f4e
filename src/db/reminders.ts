import { listNotifications, type Reminder, type ReminderInput } from '../domain/reminder';
import type { Database } from '../services/database';
import type { Row } from './rows';

type ReminderRow = Row<Omit<Reminder, 'weekdays' | 'notificationIds'>> & {
  weekdays: string;
  notificationIds: string;
};

/** Returns the check-in and task reminders, earliest time first. */
export function listReminders(database: Database): Reminder[] {
  return database
    .getAllSync<ReminderRow>('SELECT * FROM reminders ORDER BY time, rowid', [])
    .map((row) => ({
      ...row,
      weekdays: JSON.parse(row.weekdays),
      isEnabled: row.isEnabled === 1,
      notificationIds: JSON.parse(row.notificationIds),
    }));
}

export function upsertReminder(database: Database, reminder: ReminderInput): void {
  const { id, kind, taskId, time, weekdays, isEnabled } = reminder;
  const notificationIds = listNotifications(reminder).map((notification) => notification.id);
  database.runSync(
    `INSERT INTO reminders (id, kind, taskId, time, weekdays, isEnabled, notificationIds)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET time = excluded.time, weekdays = excluded.weekdays,
       isEnabled = excluded.isEnabled, notificationIds = excluded.notificationIds`,
    [id, kind, taskId, time, JSON.stringify(weekdays), isEnabled, JSON.stringify(notificationIds)],
  );
}

export function deleteReminder(database: Database, id: string): void {
  database.runSync('DELETE FROM reminders WHERE id = ?', [id]);
}
