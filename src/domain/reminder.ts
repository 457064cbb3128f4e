import type { LocalTime, Weekday } from './calendar';

export type ReminderKind = 'checkin' | 'task';

export interface Reminder {
  id: string;
  kind: ReminderKind;
  taskId: string | null;
  time: LocalTime;
  weekdays: Weekday[];
  isEnabled: boolean;
  notificationIds: string[];
}
