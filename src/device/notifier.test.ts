import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Weekday } from '../domain/calendar';
import { ALL_WEEKDAYS, type Reminder } from '../domain/reminder';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function setPermission(status: string, granted: boolean, canAskAgain: boolean) {
  library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain } as never);
}

function createReminder(weekdays: Weekday[]): Reminder {
  const fields = { id: 'a', taskId: null, time: '08:05', isEnabled: true, notificationIds: [] };
  return { ...fields, kind: 'checkin', weekdays };
}

function listScheduledTriggers() {
  return library.scheduleNotificationAsync.mock.calls.map(([request]) => request.trigger);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  setPermission('granted', true, true);
  library.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => identifier!);
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

describe('scheduling', () => {
  test.each([
    ['Monday', 1, 2],
    ['Tuesday', 2, 3],
    ['Wednesday', 3, 4],
    ['Thursday', 4, 5],
    ['Friday', 5, 6],
    ['Saturday', 6, 7],
    ['Sunday', 7, 1],
  ] as const)('%s, ISO weekday %d, is the library’s weekday %d', async (_, isoWeekday, weekday) => {
    await createNotifier().schedule(createReminder([isoWeekday]));

    expect(listScheduledTriggers()).toEqual([
      { type: 'weekly', weekday, hour: 8, minute: 5, channelId: 'reminders' },
    ]);
  });

  test('all seven weekdays use one daily trigger', async () => {
    await createNotifier().schedule(createReminder(ALL_WEEKDAYS));

    expect(listScheduledTriggers()).toEqual([
      { type: 'daily', hour: 8, minute: 5, channelId: 'reminders' },
    ]);
  });

  test('resolves to deterministic identifiers', async () => {
    const notificationIds = await createNotifier().schedule(createReminder([1, 2]));

    expect(notificationIds).toEqual(['a_08:05_1', 'a_08:05_2']);
  });

  test('the content holds only fixed text and the kind', async () => {
    await createNotifier().schedule({ ...createReminder([1]), kind: 'task', taskId: 'b' });

    expect(library.scheduleNotificationAsync.mock.calls[0]![0].content).toEqual({
      title: 'One small thing',
      body: 'Time for something on your list.',
      sound: true,
      data: { kind: 'task' },
    });
  });

  test('schedules nothing without permission', async () => {
    setPermission('denied', false, false);

    expect(await createNotifier().schedule(createReminder([1]))).toEqual([]);
    expect(listScheduledTriggers()).toEqual([]);
  });

  test('lists and cancels pending notifications by identifier', async () => {
    const notifier = createNotifier();
    const requests = [{ identifier: 'a' }, { identifier: 'b' }];
    library.getAllScheduledNotificationsAsync.mockResolvedValue(requests as never);

    await notifier.cancel(await notifier.listPendingIds());

    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['a'], ['b']]);
  });

  test('cancelAll also dismisses delivered notifications', async () => {
    await createNotifier().cancelAll();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('a notification in the foreground shows a banner', async () => {
    createNotifier();
    const handler = library.setNotificationHandler.mock.calls[0]![0]!;

    const behavior = await handler.handleNotification({} as never);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});

describe('permission', () => {
  test.each([
    ['iOS before its prompt', 'undetermined', 'undetermined', false, true],
    ['Android 13 before its prompt', 'undetermined', 'denied', false, true],
    ['a final refusal', 'denied', 'denied', false, false],
    ['Android with notifications off in settings', 'denied', 'denied', true, true],
  ])('%s is "%s"', async (_, expectedStatus, status, granted, canAskAgain) => {
    setPermission(status, granted, canAskAgain);

    expect(await createNotifier().getPermissionStatus()).toBe(expectedStatus);
  });

  test('a blocked Android channel is "denied"', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const channel = { importance: Notifications.AndroidImportance.NONE };
    library.setNotificationChannelAsync.mockResolvedValue(channel as never);

    expect(await createNotifier().getPermissionStatus()).toBe('denied');
  });

  test('Android’s prompt follows the creation of the channel', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setPermission('denied', false, true);
    library.requestPermissionsAsync.mockImplementation(() => {
      const hasChannel = library.setNotificationChannelAsync.mock.calls.length > 0;
      if (hasChannel) setPermission('granted', true, true);
      return Notifications.getPermissionsAsync();
    });

    expect(await createNotifier().requestPermission()).toBe('granted');
  });
});

describe('taps', () => {
  function createResponse(date: number) {
    const request = { identifier: 'a', content: { data: { kind: 'task' } } };
    return { notification: { date, request } } as never;
  }

  function subscribeToTaps() {
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.calls[0]!;
    return { listener, emitResponse };
  }

  test('the launch tap is reported once, although it also arrives as an event', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse(1000));
    const { listener, emitResponse } = subscribeToTaps();
    expect(listener.mock.calls).toEqual([['task']]);

    emitResponse(createResponse(1000));

    expect(listener).toHaveBeenCalledTimes(1);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('each delivery of a repeating notification can be tapped', () => {
    const { listener, emitResponse } = subscribeToTaps();

    emitResponse(createResponse(1000));
    emitResponse(createResponse(87_400));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
