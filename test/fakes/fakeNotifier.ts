import {
  addLocalDays,
  getWeekday,
  listDates,
  type LocalTime,
  type Weekday,
} from '../../src/domain/calendar';
import { getLocalDate, resolveWallClock, toRecordedTime } from '../../src/domain/recordedTime';
import {
  listNotifications,
  MAX_PENDING_NOTIFICATIONS,
  NOTIFICATION_TEXTS,
  type Reminder,
  type ReminderKind,
  type RepeatingNotification,
} from '../../src/domain/reminder';
import type { Notifier } from '../../src/services/notifier';
import type { PermissionStatus } from '../../src/services/permission';
import { createFakePermission, type FakePermissionState } from './fakePermission';

interface PendingNotification extends RepeatingNotification {
  kind: ReminderKind;
  title: string;
  body: string;
  time: LocalTime;
  /** The first delivery, as an ISO instant. As on Android, a zone change does not move it. */
  dueAt: string;
}

type NotifierCall =
  | { method: 'schedule'; reminder: Reminder }
  | { method: 'cancel'; notificationIds: string[] }
  | { method: 'cancelAll' };

export interface FakeNotifier extends Notifier {
  state: FakePermissionState<PermissionStatus> & {
    /** The zone in which the system resolves the time of a new notification. */
    timeZone: string;
    pendingNotifications: PendingNotification[];
  };
  calls: NotifierCall[];
  /** Returns the pending notifications whose first delivery time has passed. */
  listDeliveredNotifications(): PendingNotification[];
  /** A tap before the app subscribes is the one that launches it. */
  fireTap(kind: ReminderKind): void;
}

function getNextOccurrence(time: LocalTime, weekday: Weekday | null, timeZone: string): string {
  const now = toRecordedTime(new Date(), timeZone);
  const startDate = getLocalDate(now);
  return listDates({ startDate, endDate: addLocalDays(startDate, 7) })
    .filter((date) => weekday === null || getWeekday(date) === weekday)
    .map((date) => resolveWallClock(date, time, timeZone).createdAt)
    .find((instant) => instant > now.createdAt)!;
}

export function createFakeNotifier(): FakeNotifier {
  const state: FakeNotifier['state'] = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    timeZone: 'America/Los_Angeles',
    pendingNotifications: [],
  };
  const calls: NotifierCall[] = [];
  const tapListeners = new Set<(kind: ReminderKind) => void>();
  let launchTap: ReminderKind | null = null;

  function removeNotifications(ids: string[]): void {
    state.pendingNotifications = state.pendingNotifications.filter(({ id }) => !ids.includes(id));
  }

  return {
    state,
    calls,
    ...createFakePermission(state),
    async schedule(reminder) {
      calls.push({ method: 'schedule', reminder });
      if (state.permissionStatus !== 'granted') return [];
      const { kind, time } = reminder;
      const notifications = listNotifications(reminder).map((notification) => ({
        ...notification,
        ...NOTIFICATION_TEXTS[kind],
        kind,
        time,
        dueAt: getNextOccurrence(time, notification.weekday, state.timeZone),
      }));
      const notificationIds = notifications.map(({ id }) => id);
      removeNotifications(notificationIds);
      // Like iOS, drops what exceeds the limit without an error.
      const freeCount = MAX_PENDING_NOTIFICATIONS - state.pendingNotifications.length;
      state.pendingNotifications.push(...notifications.slice(0, freeCount));
      return notificationIds;
    },
    listPendingIds: async () => state.pendingNotifications.map(({ id }) => id),
    async cancel(notificationIds) {
      calls.push({ method: 'cancel', notificationIds });
      removeNotifications(notificationIds);
    },
    async cancelAll() {
      calls.push({ method: 'cancelAll' });
      state.pendingNotifications = [];
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => tapListeners.delete(listener);
    },
    listDeliveredNotifications: () =>
      state.pendingNotifications.filter(({ dueAt }) => Date.parse(dueAt) <= Date.now()),
    fireTap(kind) {
      if (tapListeners.size === 0) launchTap = kind;
      tapListeners.forEach((listener) => listener(kind));
    },
  };
}
