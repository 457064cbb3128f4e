import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalTime, Weekday } from '../domain/calendar';
import { listNotifications, NOTIFICATION_TEXTS } from '../domain/reminder';
import type { Notifier } from '../services/notifier';
import type { PermissionStatus } from '../services/permission';

const CHANNEL_ID = 'reminders';

/** Creates Android's channel if it is missing, and returns whether the user has blocked it. */
async function prepareChannel(): Promise<{ isBlocked: boolean }> {
  if (Platform.OS !== 'android') return { isBlocked: false };
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: false,
  });
  return { isBlocked: channel?.importance === Notifications.AndroidImportance.NONE };
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  if ((await prepareChannel()).isBlocked) return 'denied';
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports "denied" before its first prompt. It reports `granted` with that status
  // when notifications are off in system settings, which no prompt can change.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function createTrigger(
  time: LocalTime,
  weekday: Weekday | null,
): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const fields = {
    channelId: CHANNEL_ID,
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
  };
  // The library numbers weekdays from Sunday, and ISO from Monday.
  return weekday === null
    ? { ...fields, type: DAILY }
    : { ...fields, type: WEEKLY, weekday: (weekday % 7) + 1 };
}

export function createNotifier(): Notifier {
  const reportedTapKeys = new Set<string>();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus,
    async requestPermission() {
      const status = await getPermissionStatus();
      if (status !== 'undetermined') return status;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermissionStatus();
    },
    async schedule(reminder) {
      if ((await getPermissionStatus()) !== 'granted') return [];
      const { kind, time } = reminder;
      const notificationIds: string[] = [];
      for (const { id, weekday } of listNotifications(reminder)) {
        notificationIds.push(
          await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { ...NOTIFICATION_TEXTS[kind], sound: true, data: { kind } },
            trigger: createTrigger(time, weekday),
          }),
        );
      }
      return notificationIds;
    },
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async cancel(notificationIds) {
      for (const id of notificationIds) await Notifications.cancelScheduledNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // One tap can arrive both as an event and as the last response. A repeating notification
        // keeps its identifier, so the delivery date distinguishes two taps.
        const tapKey = `${notification.request.identifier} ${notification.date}`;
        if (reportedTapKeys.has(tapKey)) return;
        reportedTapKeys.add(tapKey);
        const kind = notification.request.content.data?.kind;
        if (kind === 'checkin' || kind === 'task') listener(kind);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
