import type { LocalDate } from '../domain/calendar';
import { getLocalDate, type RecordedTime } from '../domain/recordedTime';
import type { Database } from '../services/database';

/** Completes the task on the local date of `time`, unless it is already completed on that date. */
export function insertTaskCompletion(
  database: Database,
  { id, taskId, time }: { id: string; taskId: string; time: RecordedTime },
): void {
  database.runSync(
    `INSERT INTO taskCompletions (id, taskId, date, completedAt) VALUES (?, ?, ?, ?)
     ON CONFLICT (taskId, date) DO NOTHING`,
    [id, taskId, getLocalDate(time), time.createdAt],
  );
}

export function deleteTaskCompletion(database: Database, taskId: string, date: LocalDate): void {
  database.runSync('DELETE FROM taskCompletions WHERE taskId = ? AND date = ?', [taskId, date]);
}
