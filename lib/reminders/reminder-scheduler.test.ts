import { setImmediate } from 'node:timers/promises';

import { createFakeDevice } from '@/dev/services/fake-device';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import { getReminderId, listReminders, saveReminder } from '@/lib/db/account/reminder-repository';
import { updateUser, type UserChanges } from '@/lib/db/account/user-repository';
import type { UserDatabase } from '@/lib/db/database';
import { deleteRows } from '@/lib/db/synced-rows';
import { reminderTable } from '@/lib/db/synced-tables';
import { createI18n } from '@/lib/i18n/create-i18n';
import type { LocalNotification } from '@/lib/services/notifier';

import { startReminderScheduler } from './reminder-scheduler';

const WEDNESDAY_REMINDER = { weekday: 3, time: '18:00', enabled: true };

let device: ReturnType<typeof createFakeDevice>;
let database: UserDatabase;
let scheduler: ReturnType<typeof startReminderScheduler>;

/** The stand-ins resolve without timers, so one turn of the event loop completes a run. */
const waitForScheduler = () => setImmediate();
const getTriggers = () => device.notifier.getScheduled().map(({ trigger }) => trigger);

async function changeReminder(changes: Partial<typeof WEDNESDAY_REMINDER>) {
  await database.write((tx) => saveReminder(tx, { ...WEDNESDAY_REMINDER, ...changes }));
  await waitForScheduler();
}

async function changeUser(changes: UserChanges) {
  await database.write((tx) => updateUser(tx, changes));
  await waitForScheduler();
}

async function returnToForeground() {
  device.appLifecycle.setInForeground(false);
  device.appLifecycle.setInForeground(true);
  await waitForScheduler();
}

beforeEach(async () => {
  device = createFakeDevice();
  device.notifier.setPermission('granted');
  database = await createTestDatabase();
  await changeReminder({});
  scheduler = startReminderScheduler(device, database);
  await waitForScheduler();
});

it('schedules the stored reminders when it starts', () => {
  expect(getTriggers()).toEqual([{ type: 'weekly', weekday: 3, time: '18:00' }]);
});

it('stores the id of the notification with its reminder', async () => {
  expect(await database.read(listReminders)).toMatchObject([{ localNotificationId: 'reminder-3' }]);
});

it('replaces the notification when the time changes', async () => {
  await changeReminder({ time: '06:30' });

  expect(getTriggers()).toEqual([{ type: 'weekly', weekday: 3, time: '06:30' }]);
});

it('cancels only the weekday that is disabled', async () => {
  await changeReminder({ weekday: 7 });
  await changeReminder({ enabled: false });

  expect(getTriggers()).toMatchObject([{ weekday: 7 }]);
});

it('cancels a deleted reminder', async () => {
  await database.write((tx) => deleteRows(tx, reminderTable, [getReminderId(3)]));
  await waitForScheduler();

  expect(getTriggers()).toEqual([]);
});

it('keeps only the rest alert when the master switch is turned off', async () => {
  const date = new Date(device.clock.getNow().getTime() + 60_000);
  const restAlert: LocalNotification = {
    id: 'session-alert',
    title: 'Rest over',
    body: '',
    hasSound: true,
    trigger: { type: 'date', date },
  };
  await device.notifier.schedule(restAlert);

  await changeUser({ remindersEnabled: false });

  expect(device.notifier.getScheduled()).toEqual([restAlert]);
});

it('restores the reminders when the master switch is turned on again', async () => {
  await changeUser({ remindersEnabled: false });
  await changeUser({ remindersEnabled: true });

  expect(getTriggers()).toMatchObject([{ weekday: 3 }]);
});

it('follows the sound setting', async () => {
  await changeUser({ soundOn: false });

  expect(device.notifier.getScheduled()).toMatchObject([{ hasSound: false }]);
});

it('follows the language', async () => {
  const schedule = jest.spyOn(device.notifier, 'schedule');

  await changeUser({ locale: 'de' });

  const title = createI18n('de').t('reminders.notification.title');
  expect(schedule.mock.calls).toMatchObject([[{ title }]]);
});

it('schedules again on return to the app, which applies a new time zone', async () => {
  await device.notifier.cancelAll();

  await returnToForeground();

  expect(getTriggers()).toMatchObject([{ weekday: 3 }]);
});

it('schedules nothing while the permission is denied', async () => {
  device.notifier.setPermission('denied');

  await returnToForeground();

  expect(getTriggers()).toEqual([]);
});

it('schedules nothing after stop, even from a run that had started', async () => {
  device.appLifecycle.setInForeground(false);
  scheduler.stop();
  await device.notifier.cancelAll();
  await waitForScheduler();

  expect(getTriggers()).toEqual([]);
});

describe('a failure to schedule', () => {
  const error = new Error('Injected failure');

  beforeEach(async () => {
    jest.spyOn(device.notifier, 'schedule').mockRejectedValueOnce(error);
    await changeReminder({ time: '07:00' });
  });

  it('is reported', () => {
    expect(device.crashReporter.getErrors()).toEqual([error]);
  });

  it('is corrected by the next run', async () => {
    await returnToForeground();

    expect(getTriggers()).toMatchObject([{ time: '07:00' }]);
  });
});
