import type { Reminder, ReminderKind } from '../domain/reminder';
import type { PermissionGuarded } from './permission';

export interface Notifier extends PermissionGuarded {
  /**
   * Schedules the notifications of `reminder` in the current time zone, replacing pending ones
   * with the same ids. Resolves to their ids: none without permission.
   */
  schedule(reminder: Reminder): Promise<string[]>;
  listPendingIds(): Promise<string[]>;
  cancel(notificationIds: string[]): Promise<void>;
  /** Cancels every pending notification and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (kind: ReminderKind) => void): () => void;
}
