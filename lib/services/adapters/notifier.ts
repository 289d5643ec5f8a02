import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createTaskQueue } from '@/lib/task-queue';

import type { Clock } from '../clock';
import type { LocalNotification, Notifier } from '../notifier';
import type { PreferenceStore } from '../preference-store';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from './notification-permission';
import { buildChannels, buildRequest, type SoundFileName } from './notification-requests';

async function getForegroundBehavior({ request }: Notifications.Notification) {
  const isShown = request.content.data?.isShownInForeground === true;
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    // Android shows no banner unless this is true. The channel still decides whether it is audible.
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

async function cancelNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function cancelAllNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (id: string) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse) {
    // The library keeps the last response, which a later subscriber would receive again.
    Notifications.clearLastNotificationResponse();
    listener(notification.request.identifier);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

interface NotifierOptions {
  clock: Clock;
  preferenceStore: PreferenceStore;
  restSound: SoundFileName;
}

export function createExpoNotifier({
  clock,
  preferenceStore,
  restSound,
}: NotifierOptions): Notifier {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  // Native calls can complete out of order, which would let an alert outlive its cancellation.
  const enqueueTask = createTaskQueue();

  async function scheduleNotification(notification: LocalNotification): Promise<void> {
    const now = clock.getNow();
    const { id, trigger } = notification;
    if (trigger.type === 'date' && trigger.date <= now) {
      return Notifications.cancelScheduledNotificationAsync(id);
    }
    await Notifications.scheduleNotificationAsync(buildRequest(notification, { restSound, now }));
  }

  return {
    setChannelNames: (names) =>
      enqueueTask(async () => {
        if (Platform.OS !== 'android') return;
        for (const [id, channel] of Object.entries(buildChannels(names, restSound))) {
          await Notifications.setNotificationChannelAsync(id, channel);
        }
      }),
    schedule: (notification) => enqueueTask(() => scheduleNotification(notification)),
    cancel: (id) => enqueueTask(() => cancelNotification(id)),
    cancelAll: () => enqueueTask(cancelAllNotifications),
    getPermission: () => getNotificationPermission(preferenceStore),
    // Android shows its prompt only once a channel exists, so this waits for the queued calls.
    async requestPermission() {
      await enqueueTask(async () => undefined);
      return requestNotificationPermission(preferenceStore);
    },
    subscribeToTaps,
  };
}
