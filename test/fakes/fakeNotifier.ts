import type { Reminder, ReminderKind } from '../../src/domain/reminder';
import type { Notifier } from '../../src/services/notifier';
import type { PermissionStatus } from '../../src/services/permission';
import { createFakePermission, type FakePermissionState } from './fakePermission';

export interface FakeNotifier extends Notifier {
  state: FakePermissionState<PermissionStatus> & { scheduledReminders: Reminder[] };
  fireTap(kind: ReminderKind): void;
}

export function createFakeNotifier(): FakeNotifier {
  const state: FakeNotifier['state'] = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    scheduledReminders: [],
  };
  const listeners = new Set<(kind: ReminderKind) => void>();
  return {
    state,
    ...createFakePermission(state),
    async schedule(reminder) {
      state.scheduledReminders.push(reminder);
      return [reminder.id];
    },
    async cancel(ids) {
      state.scheduledReminders = state.scheduledReminders.filter(({ id }) => !ids.includes(id));
    },
    async cancelAll() {
      state.scheduledReminders = [];
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fireTap: (kind) => listeners.forEach((listener) => listener(kind)),
  };
}
