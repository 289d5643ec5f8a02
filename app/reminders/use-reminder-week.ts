import { useDatabaseMutation, useDatabaseQuery } from '@/hooks/use-database';
import { useToday } from '@/hooks/use-today';
import { useUpdateUser } from '@/hooks/use-user';
import type { Reminder } from '@/lib/api/generated/types.gen';
import { listReminders, saveReminder } from '@/lib/db/account/reminder-repository';
import type { DatabaseReader, WriteTransaction } from '@/lib/db/database';
import { PROGRAM_PROGRESS_TABLES } from '@/lib/db/planning/enrolled-program-repository';
import { getSchedule } from '@/lib/db/planning/schedule-repository';
import { WEEKDAYS } from '@/lib/domain/local-date';
import { listWeekdayWorkouts } from '@/lib/domain/program/day-plan';

import { useNotificationPermission } from './use-notification-permission';

const DEFAULT_TIME = '18:00';

export type DayReminder = Pick<Reminder, 'weekday' | 'time' | 'enabled'>;

async function readReminderWeek(db: DatabaseReader, today: string) {
  const reminders = await listReminders(db);
  const schedule = await getSchedule(db, today);
  return WEEKDAYS.map((weekday) => {
    const { time = DEFAULT_TIME, enabled = false } =
      reminders.find((reminder) => reminder.weekday === weekday) ?? {};
    return {
      reminder: { weekday, time, enabled },
      workoutNames: listWeekdayWorkouts(schedule, weekday).map(({ name }) => name),
    };
  });
}

async function saveReminders(tx: WriteTransaction, reminders: readonly DayReminder[]) {
  for (const reminder of reminders) await saveReminder(tx, reminder);
}

/** Reads and edits the seven reminders. The first one that is enabled asks for the permission. */
export function useReminderWeek() {
  const { permission, requestPermission } = useNotificationPermission();
  const updateUser = useUpdateUser();
  const saveMutation = useDatabaseMutation(saveReminders);
  const today = useToday();
  const query = useDatabaseQuery({
    key: ['reminder-week', today],
    tables: ['reminders', ...PROGRAM_PROGRESS_TABLES],
    read: (db) => readReminderWeek(db, today),
  });

  function saveDayReminders(reminders: readonly DayReminder[]) {
    saveMutation.mutate(reminders);
    if (reminders.some(({ enabled }) => enabled) && permission === 'undetermined')
      requestPermission();
  }

  function setRemindersEnabled(remindersEnabled: boolean) {
    updateUser.mutate({ remindersEnabled });
    if (remindersEnabled && permission === 'undetermined') requestPermission();
  }

  return { query, saveDayReminders, setRemindersEnabled };
}
