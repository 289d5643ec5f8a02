import type { Reminder, User } from '@/lib/api/generated/types.gen';
import { createI18n } from '@/lib/i18n/create-i18n';
import type { LocalNotification } from '@/lib/services/notifier';

const ID_PREFIX = 'reminder-';

/** A fixed id per weekday makes scheduling again a replacement, never a duplicate. */
export function getReminderNotificationId(weekday: number): string {
  return `${ID_PREFIX}${weekday}`;
}

export function isReminderNotificationId(id: string): boolean {
  return id.startsWith(ID_PREFIX);
}

/** Returns the notification of each enabled reminder, by weekday. */
export function buildReminderNotifications(user: User, reminders: readonly Reminder[]) {
  const { t } = createI18n(user.locale);
  const activeReminders = reminders.filter(({ enabled }) => enabled && user.remindersEnabled);
  return new Map<number, LocalNotification>(
    activeReminders.map(({ weekday, time }) => [
      weekday,
      {
        id: getReminderNotificationId(weekday),
        title: t('reminders.notification.title'),
        body: t('reminders.notification.body'),
        hasSound: user.soundOn,
        trigger: { type: 'weekly', weekday, time },
      },
    ]),
  );
}
