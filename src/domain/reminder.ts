import { listWeekdays, type LocalTime, type Weekday } from './calendar';

/** iOS drops further pending notifications without an error. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export const ALL_WEEKDAYS = listWeekdays(1);

export type ReminderKind = 'checkin' | 'task';

/** Fixed text, because it shows on the lock screen and Android stores it unencrypted. */
export const NOTIFICATION_TEXTS: Record<ReminderKind, { title: string; body: string }> = {
  checkin: { title: 'A moment for you', body: 'Time for a quick check-in.' },
  task: { title: 'One small thing', body: 'Time for something on your list.' },
};

/** The fields of a reminder that the user sets. */
export interface ReminderInput {
  id: string;
  kind: ReminderKind;
  taskId: string | null;
  time: LocalTime;
  weekdays: Weekday[];
  isEnabled: boolean;
}

export interface Reminder extends ReminderInput {
  /** The notifications that the system should hold for this reminder: none while disabled. */
  notificationIds: string[];
}

export interface RepeatingNotification {
  id: string;
  /** Null repeats daily. */
  weekday: Weekday | null;
}

function isDaily(weekdays: Weekday[]): boolean {
  return weekdays.length === ALL_WEEKDAYS.length;
}

/** An id holds its time and weekday, so an edit changes the ids and a repeated call does not. */
export function listNotifications(reminder: ReminderInput): RepeatingNotification[] {
  if (!reminder.isEnabled) return [];
  const weekdays = isDaily(reminder.weekdays) ? [null] : reminder.weekdays;
  return weekdays.map((weekday) => ({
    id: `${reminder.id}_${reminder.time}_${weekday ?? 'daily'}`,
    weekday,
  }));
}

/** Returns the message if saving `reminder` beside `storedReminders` exceeds the limit, or null. */
export function getNotificationLimitError(
  storedReminders: ReminderInput[],
  reminder: ReminderInput,
): string | null {
  const otherReminders = storedReminders.filter(({ id }) => id !== reminder.id);
  const notificationCount = [...otherReminders, reminder].flatMap(listNotifications).length;
  if (notificationCount <= MAX_PENDING_NOTIFICATIONS) return null;
  return `Clearing can schedule ${MAX_PENDING_NOTIFICATIONS} notifications, and this would make ${notificationCount}. Turn a reminder off or pick fewer days first.`;
}
