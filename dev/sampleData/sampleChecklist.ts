import { upsertReminder } from '../../src/db/reminders';
import { insertTaskCompletion } from '../../src/db/taskCompletions';
import { upsertTask } from '../../src/db/tasks';
import type { LocalTime } from '../../src/domain/calendar';
import type { RecordedTime } from '../../src/domain/recordedTime';
import { ALL_WEEKDAYS } from '../../src/domain/reminder';
import type { Database } from '../../src/services/database';
import { createRandom } from './random';

const SEED = 4004;

const TASKS: { title: string; reminderTime?: LocalTime; isCompleted?: boolean }[] = [
  { title: 'Drink a glass of water', isCompleted: true },
  { title: 'Take my medication', reminderTime: '08:00', isCompleted: true },
  { title: 'Ten minutes outside', reminderTime: '12:30' },
  { title: 'Message a friend' },
  { title: 'Phone away by ten', reminderTime: '22:00' },
];

/** Inserts five tasks, two of them done today, and one check-in reminder. */
export function insertSampleChecklist(database: Database, now: RecordedTime): void {
  const { createUuid } = createRandom(SEED);

  function insertDailyReminder(time: LocalTime, taskId: string | null): void {
    upsertReminder(database, {
      id: createUuid(),
      kind: taskId ? 'task' : 'checkin',
      taskId,
      time,
      weekdays: ALL_WEEKDAYS,
      isEnabled: true,
    });
  }

  for (const { title, reminderTime, isCompleted } of TASKS) {
    const taskId = createUuid();
    upsertTask(database, { id: taskId, title, createdAt: now.createdAt });
    if (reminderTime) insertDailyReminder(reminderTime, taskId);
    if (isCompleted) insertTaskCompletion(database, { id: createUuid(), taskId, time: now });
  }
  insertDailyReminder('20:30', null);
}
