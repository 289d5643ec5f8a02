import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createFakeClock } from '@/dev/services/fake-clock';
import { createFakePreferenceStore } from '@/dev/services/fake-preference-store';

import type { LocalNotification } from '../notifier';
import { createExpoNotifier } from './notifier';

// The library logs a warning on import if it detects Expo Go, which jest-expo imitates.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const native = jest.mocked(Notifications);
const VIBRATION = [0, 250, 150, 250];
const CHANNEL_NAMES = { restAlerts: 'Pause', reminders: 'Erinnerungen', silentAlerts: 'Lautlos' };
const REST_ALERT: LocalNotification = {
  id: 'rest',
  title: 'Rest is over',
  body: 'Set 2 of 4',
  hasSound: true,
  trigger: { type: 'date', date: new Date('2027-01-11T12:01:30.000Z') },
};
const REMINDER: LocalNotification = {
  id: 'reminder-3',
  title: 'Time to train',
  body: 'Push day',
  hasSound: true,
  trigger: { type: 'weekly', weekday: 3, time: '18:05' },
};

function createNotifier(restSound: string | null = 'rest_end.wav') {
  const clock = createFakeClock('2027-01-11T12:00:00.000Z');
  return createExpoNotifier({ clock, preferenceStore: createFakePreferenceStore(), restSound });
}

async function getNativeRequest(notification: LocalNotification) {
  await createNotifier().schedule(notification);
  return native.scheduleNotificationAsync.mock.lastCall?.[0];
}

const buildRestAlert = (date: string): LocalNotification => ({
  ...REST_ALERT,
  trigger: { type: 'date', date: new Date(date) },
});

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

describe('schedule', () => {
  test('sends a rest alert with its tone, time-sensitive, on the rest channel', async () => {
    expect(await getNativeRequest(REST_ALERT)).toStrictEqual({
      identifier: 'rest',
      content: {
        title: 'Rest is over',
        body: 'Set 2 of 4',
        sound: 'rest_end.wav',
        vibrate: VIBRATION,
        interruptionLevel: 'timeSensitive',
        data: { isShownInForeground: false },
      },
      trigger: { type: 'date', date: new Date('2027-01-11T12:01:30Z'), channelId: 'rest-alerts' },
    });
  });

  test('sends a reminder as a weekly trigger on the reminder channel', async () => {
    expect(await getNativeRequest(REMINDER)).toStrictEqual({
      identifier: 'reminder-3',
      content: {
        title: 'Time to train',
        body: 'Push day',
        sound: true,
        vibrate: VIBRATION,
        data: { isShownInForeground: true },
      },
      trigger: { type: 'weekly', weekday: 4, hour: 18, minute: 5, channelId: 'reminders' },
    });
  });

  test.each([
    [1, 2],
    [6, 7],
    [7, 1],
  ])('converts weekday %i to %i', async (weekday, expectedWeekday) => {
    const trigger = { type: 'weekly', weekday, time: '07:00' } as const;
    const request = await getNativeRequest({ ...REMINDER, trigger });
    expect(request?.trigger).toMatchObject({ weekday: expectedWeekday });
  });

  test.each([REST_ALERT, REMINDER])('makes a soundless $id vibrate only', async (notification) => {
    expect(await getNativeRequest({ ...notification, hasSound: false })).toMatchObject({
      content: { sound: false, vibrate: VIBRATION },
      trigger: { channelId: 'silent-alerts' },
    });
  });

  test('rounds a date up to a whole second, so that iOS is never early', async () => {
    const request = await getNativeRequest(buildRestAlert('2027-01-11T12:01:30.200Z'));
    expect(request?.trigger).toMatchObject({ date: new Date('2027-01-11T12:01:31Z') });
  });

  test('cancels instead of scheduling when the date has passed', async () => {
    expect(await getNativeRequest(buildRestAlert('2027-01-11T11:59:59Z'))).toBeUndefined();
    expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('rest');
  });
});

describe('cancel', () => {
  test('waits for an earlier schedule that is still running', async () => {
    const completedCalls: string[] = [];
    native.scheduleNotificationAsync.mockImplementation(async () => {
      await new Promise(setImmediate);
      return String(completedCalls.push('schedule'));
    });
    native.cancelScheduledNotificationAsync.mockImplementation(async () => {
      completedCalls.push('cancel');
    });
    const notifier = createNotifier();
    await Promise.all([notifier.schedule(REST_ALERT), notifier.cancel('rest')]);
    expect(completedCalls).toEqual(['schedule', 'cancel']);
  });

  test('runs after a failed schedule', async () => {
    native.scheduleNotificationAsync.mockRejectedValue(new Error('Native failure'));
    const notifier = createNotifier();
    await expect(notifier.schedule(REST_ALERT)).rejects.toThrow('Native failure');
    await notifier.cancel('rest');
    expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('rest');
  });

  test('cancelAll removes both scheduled and delivered notifications', async () => {
    await createNotifier().cancelAll();
    expect(native.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(native.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('setChannelNames', () => {
  const defaults = {
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION,
  };

  test('creates three Android channels with the given names', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await createNotifier().setChannelNames(CHANNEL_NAMES);
    expect(native.setNotificationChannelAsync.mock.calls).toStrictEqual([
      ['rest-alerts', { ...defaults, name: 'Pause', sound: 'rest_end.wav' }],
      ['reminders', { ...defaults, name: 'Erinnerungen' }],
      ['silent-alerts', { ...defaults, name: 'Lautlos', sound: null }],
    ]);
  });

  test('leaves the default sound on the rest channel when none is bundled', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await createNotifier(null).setChannelNames(CHANNEL_NAMES);
    expect(native.setNotificationChannelAsync.mock.calls[0]?.[1]).not.toHaveProperty('sound');
  });
});

test.each([
  { notification: REST_ALERT, isShown: false },
  { notification: REMINDER, isShown: true },
])('foreground presentation of $notification.id is $isShown', async ({ notification, isShown }) => {
  const request = await getNativeRequest(notification);
  const handler = native.setNotificationHandler.mock.lastCall?.[0];
  expect(await handler?.handleNotification({ request } as Notifications.Notification)).toEqual({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  });
});

describe('subscribeToTaps', () => {
  const response = {
    notification: { request: { identifier: 'reminder-3' } },
  } as Notifications.NotificationResponse;

  test('reports and clears the notification that launched the app', () => {
    native.getLastNotificationResponse.mockReturnValue(response);
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['reminder-3']]);
    expect(native.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);
    native.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
    expect(listener.mock.calls).toEqual([['reminder-3']]);
  });
});
