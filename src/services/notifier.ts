import type { Reminder, ReminderKind } from '../domain/reminder';
import type { PermissionGuarded } from './permission';

export interface Notifier extends PermissionGuarded {
  /** Resolves to the ids of the scheduled notifications: none without permission. */
  schedule(reminder: Reminder): Promise<string[]>;
  cancel(notificationIds: string[]): Promise<void>;
  /** Cancels every pending notification and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (kind: ReminderKind) => void): () => void;
}
