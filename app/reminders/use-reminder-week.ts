import { useDatabaseMutation, useDatabaseQuery } from '@/hooks/use-database';
import { useUpdateUser } from '@/hooks/use-user';
import type { Reminder } from '@/lib/api/generated/types.gen';
import type { DatabaseReader } from '@/lib/db/database';
import { listReminders, saveReminder } from '@/lib/db/reminder-repository';
import { listWorkouts } from '@/lib/db/workout-repository';
import { WEEKDAYS } from '@/lib/domain/local-date';

import { useNotificationPermission } from './use-notification-permission';

const DEFAULT_TIME = '18:00';

export type DayReminder = Pick<Reminder, 'weekday' | 'time' | 'enabled'>;

async function readReminderWeek(db: DatabaseReader) {
  const reminders = await listReminders(db);
  const workouts = await listWorkouts(db);
  return WEEKDAYS.map((weekday) => {
    const { time = DEFAULT_TIME, enabled = false } =
      reminders.find((reminder) => reminder.weekday === weekday) ?? {};
    const dayWorkouts = workouts.filter(({ weekdays }) => weekdays.includes(weekday));
    return {
      reminder: { weekday, time, enabled },
      workoutNames: dayWorkouts.map(({ name }) => name),
    };
  });
}

/** Reads and edits the seven reminders. The first one that is enabled asks for the permission. */
export function useReminderWeek() {
  const { permission, requestPermission } = useNotificationPermission();
  const updateUser = useUpdateUser();
  const saveMutation = useDatabaseMutation(saveReminder);
  const query = useDatabaseQuery({
    key: ['reminder-week'],
    tables: ['reminders', 'workouts'],
    read: readReminderWeek,
  });

  function saveDayReminder(reminder: DayReminder) {
    saveMutation.mutate(reminder);
    if (reminder.enabled && permission === 'undetermined') requestPermission();
  }

  function setRemindersEnabled(remindersEnabled: boolean) {
    updateUser.mutate({ remindersEnabled });
    if (remindersEnabled && permission === 'undetermined') requestPermission();
  }

  return { query, saveDayReminder, setRemindersEnabled };
}
