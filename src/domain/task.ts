import type { LocalTime } from './calendar';

export const MAX_TASK_TITLE_LENGTH = 80;

export interface SelfCareTask {
  id: string;
  title: string;
  position: number;
  /** The time of the task's row in the reminders table. */
  reminderTime: LocalTime | null;
  createdAt: string;
}
