import { listReminders, setReminderNotificationId } from '@/lib/db/account/reminder-repository';
import { getUser } from '@/lib/db/account/user-repository';
import type { DatabaseReader, UserDatabase } from '@/lib/db/database';
import { WEEKDAYS } from '@/lib/domain/local-date';
import type { Services } from '@/lib/services/services';
import { createTaskQueue } from '@/lib/task-queue';

import { buildReminderNotifications, getReminderNotificationId } from './reminder-notifications';

type SchedulerServices = Pick<Services, 'notifier' | 'appLifecycle' | 'crashReporter'>;

async function readReminderSettings(db: DatabaseReader) {
  return { user: await getUser(db), reminders: await listReminders(db) };
}

/**
 * Keeps the weekly notifications equal to the stored reminders until `stop` is called.
 * Android keeps an alarm's instant when the time zone changes, so every change between foreground
 * and background schedules them again.
 */
export function startReminderScheduler(
  { notifier, appLifecycle, crashReporter }: SchedulerServices,
  database: UserDatabase,
) {
  const enqueueTask = createTaskQueue();
  let isStopped = false;

  async function applyReminders(): Promise<void> {
    const isPermitted = (await notifier.getPermission()) === 'granted';
    const { user, reminders } = await database.read(readReminderSettings);
    // Sign-out cancels every notification, and none may be scheduled after that.
    if (isStopped) return;
    const notifications = buildReminderNotifications(user, isPermitted ? reminders : []);
    await Promise.all(
      WEEKDAYS.map((weekday) => {
        const notification = notifications.get(weekday);
        return notification
          ? notifier.schedule(notification)
          : notifier.cancel(getReminderNotificationId(weekday));
      }),
    );
    for (const { weekday, localNotificationId } of reminders) {
      const scheduledId = notifications.get(weekday)?.id ?? null;
      if (scheduledId === localNotificationId) continue;
      await database.write((tx) => setReminderNotificationId(tx, weekday, scheduledId));
    }
  }

  function rescheduleReminders(): void {
    enqueueTask(applyReminders).catch((error: unknown) => {
      if (!isStopped) crashReporter.captureError(error);
    });
  }

  const subscriptions = [
    appLifecycle.subscribe(rescheduleReminders),
    database.subscribe((changedTables) => {
      if (changedTables.has('reminders') || changedTables.has('users')) rescheduleReminders();
    }),
  ];
  rescheduleReminders();

  return {
    stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
