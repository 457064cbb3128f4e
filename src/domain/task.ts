import type { LocalTime } from './calendar';
import { getLengthError, sanitizeLine } from './text';

export const MAX_TASK_TITLE_LENGTH = 80;

export interface SelfCareTask {
  id: string;
  title: string;
  position: number;
  /** The time of the task's row in the reminders table. */
  reminderTime: LocalTime | null;
  createdAt: string;
}

/** A task as the checklist shows it on one date. */
export interface ChecklistTask extends SelfCareTask {
  isCompleted: boolean;
  isReminderEnabled: boolean;
}

export interface ChecklistProgress {
  completedCount: number;
  totalCount: number;
}

export function getTaskTitleError(title: string): string | null {
  const sanitizedTitle = sanitizeLine(title);
  if (sanitizedTitle === '') return 'Type a title first.';
  return getLengthError(sanitizedTitle, MAX_TASK_TITLE_LENGTH);
}

export function getChecklistProgress(tasks: ChecklistTask[]): ChecklistProgress {
  return {
    completedCount: tasks.filter((task) => task.isCompleted).length,
    totalCount: tasks.length,
  };
}
