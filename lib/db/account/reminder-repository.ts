import { eq, getTableColumns, isNull } from 'drizzle-orm';

import type { Reminder } from '@/lib/api/generated/types.gen';

import { upsertRows } from '../bulk';
import type { DatabaseReader, WriteTransaction } from '../database';
import { reminderNotifications } from '../schema/device';
import { reminders } from '../schema/training';
import { saveRow } from '../synced-rows';
import { reminderTable } from '../synced-tables';

export type LocalReminder = Reminder & { localNotificationId: string | null };

/** Every device derives the same id, so a weekday never has two reminders. */
export function getReminderId(weekday: number): string {
  return `00000000-0000-4000-8000-00000000000${weekday}`;
}

/** Returns Monday's first. */
export function listReminders(db: DatabaseReader): Promise<LocalReminder[]> {
  const { localNotificationId } = reminderNotifications;
  return db
    .select({ ...getTableColumns(reminders), localNotificationId })
    .from(reminders)
    .leftJoin(reminderNotifications, eq(reminderNotifications.weekday, reminders.weekday))
    .where(isNull(reminders.deletedAt))
    .orderBy(reminders.weekday)
    .all();
}

export function saveReminder(
  tx: WriteTransaction,
  reminder: Pick<Reminder, 'weekday' | 'time' | 'enabled'>,
): Promise<Reminder> {
  return saveRow(tx, reminderTable, { ...reminder, id: getReminderId(reminder.weekday) });
}

export async function setReminderNotificationId(
  tx: WriteTransaction,
  weekday: number,
  localNotificationId: string | null,
): Promise<void> {
  if (localNotificationId === null) {
    await tx.delete(reminderNotifications).where(eq(reminderNotifications.weekday, weekday));
  } else {
    await upsertRows(tx, reminderNotifications, [{ weekday, localNotificationId }]);
  }
}
