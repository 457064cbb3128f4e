import type { LocalDate } from '../domain/calendar';
import type { ChecklistTask, SelfCareTask } from '../domain/task';
import { sanitizeLine } from '../domain/text';
import type { Database } from '../services/database';
import type { Row } from './rows';

/** Returns every task in the user's order, with its completion on `date`. */
export function listChecklistTasks(database: Database, date: LocalDate): ChecklistTask[] {
  return database
    .getAllSync<Row<ChecklistTask>>(
      `SELECT tasks.*, reminders.time AS reminderTime, reminders.isEnabled AS isReminderEnabled,
         EXISTS (SELECT 1 FROM taskCompletions WHERE taskId = tasks.id AND date = ?) AS isCompleted
       FROM tasks LEFT JOIN reminders ON reminders.taskId = tasks.id
       ORDER BY position, createdAt`,
      [date],
    )
    .map((row) => ({
      ...row,
      isCompleted: row.isCompleted === 1,
      isReminderEnabled: row.isReminderEnabled === 1,
    }));
}

export function findTaskTitle(database: Database, id: string): string | null {
  const [row] = database.getAllSync<{ title: string }>('SELECT title FROM tasks WHERE id = ?', [
    id,
  ]);
  return row?.title ?? null;
}

/** Appends `task` to the list. If its id exists, changes only the title. */
export function upsertTask(
  database: Database,
  task: Pick<SelfCareTask, 'id' | 'title' | 'createdAt'>,
): void {
  database.runSync(
    `INSERT INTO tasks (id, title, position, createdAt)
     VALUES (?, ?, (SELECT coalesce(max(position) + 1, 0) FROM tasks), ?)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title`,
    [task.id, sanitizeLine(task.title), task.createdAt],
  );
}

/** Also deletes the task's completions and reminder. */
export function deleteTask(database: Database, id: string): void {
  database.runSync('DELETE FROM tasks WHERE id = ?', [id]);
}

export function reorderTasks(database: Database, orderedIds: string[]): void {
  orderedIds.forEach((id, position) =>
    database.runSync('UPDATE tasks SET position = ? WHERE id = ?', [position, id]),
  );
}
