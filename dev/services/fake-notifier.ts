import type { AppLifecycle } from '@/lib/services/app-lifecycle';
import type { Clock } from '@/lib/services/clock';
import type { LocalNotification, NotificationPermission, Notifier } from '@/lib/services/notifier';

import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeClock } from './fake-clock';
import { createListenerSet } from './listener-set';

export interface FakeNotifier extends Notifier {
  getScheduled(): LocalNotification[];
  /** Returns the rest alerts that came due in the background while permission was granted. */
  getDelivered(): LocalNotification[];
  getPermissionRequestCount(): number;
  /** Changes the permission, as the system settings would. */
  setPermission(permission: NotificationPermission): void;
  /** Sets the answer to the system's prompt. The default is "granted". */
  setPermissionAnswer(answer: NotificationPermission): void;
  /** A tap without a listener counts as the launch of the app, and goes to the first listener. */
  tap(id: string): void;
}

export function createFakeNotifier({
  clock = createFakeClock(),
  appLifecycle = createFakeAppLifecycle(),
}: { clock?: Clock; appLifecycle?: AppLifecycle } = {}): FakeNotifier {
  const scheduled = new Map<string, LocalNotification>();
  const delivered: LocalNotification[] = [];
  const tapListeners = createListenerSet<string>();
  let permission: NotificationPermission = 'undetermined';
  let permissionAnswer: NotificationPermission = 'granted';
  let permissionRequestCount = 0;
  let launchNotificationId: string | null = null;
  let isInForeground = appLifecycle.isInForeground();

  const isDue = ({ trigger }: LocalNotification) =>
    trigger.type === 'date' && trigger.date <= clock.getNow();

  // Runs before every read and state change instead of on a timer, so that any clock can drive it.
  function deliverDueAlerts() {
    for (const notification of [...scheduled.values()].filter(isDue)) {
      scheduled.delete(notification.id);
      if (permission === 'granted' && !isInForeground) delivered.push(notification);
    }
  }

  function setPermission(value: NotificationPermission) {
    deliverDueAlerts();
    permission = value;
  }

  appLifecycle.subscribe((value) => {
    deliverDueAlerts();
    isInForeground = value;
  });

  return {
    setChannelNames: async () => undefined,
    async schedule(notification) {
      deliverDueAlerts();
      if (isDue(notification)) scheduled.delete(notification.id);
      else scheduled.set(notification.id, notification);
    },
    async cancel(id) {
      deliverDueAlerts();
      scheduled.delete(id);
    },
    async cancelAll() {
      deliverDueAlerts();
      scheduled.clear();
    },
    getPermission: async () => permission,
    async requestPermission() {
      permissionRequestCount += 1;
      if (permission === 'undetermined') setPermission(permissionAnswer);
      return permission;
    },
    subscribeToTaps(listener) {
      if (launchNotificationId !== null) listener(launchNotificationId);
      launchNotificationId = null;
      return tapListeners.subscribe(listener);
    },
    getScheduled() {
      deliverDueAlerts();
      return [...scheduled.values()];
    },
    getDelivered() {
      deliverDueAlerts();
      return [...delivered];
    },
    getPermissionRequestCount: () => permissionRequestCount,
    setPermission,
    setPermissionAnswer(answer) {
      permissionAnswer = answer;
    },
    tap(id) {
      if (tapListeners.isEmpty()) launchNotificationId = id;
      else tapListeners.emit(id);
    },
  };
}
