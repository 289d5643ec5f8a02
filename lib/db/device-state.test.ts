import { createTestId } from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';

import { getDeviceValue, setDeviceValue } from './account/device-value-repository';
import {
  getReminderId,
  listReminders,
  saveReminder,
  setReminderNotificationId,
} from './account/reminder-repository';
import type { UserDatabase } from './database';
import {
  clearActiveSession,
  getActiveSession,
  saveActiveSession,
} from './history/active-session-repository';
import { countUnsyncedRows } from './sync/unsynced-row-repository';
import { deleteRows } from './synced-rows';
import { reminderTable } from './synced-tables';

let database: UserDatabase;
beforeEach(async () => {
  database = await createTestDatabase();
});

describe('the active session', () => {
  const session = { sessionId: createTestId(), state: { restDeadline: 5 } };
  beforeEach(() => database.write((tx) => saveActiveSession(tx, session)));

  it('is replaced by the next one', async () => {
    const nextSession = { sessionId: createTestId(), state: { restDeadline: null } };

    await database.write((tx) => saveActiveSession(tx, nextSession));

    expect(await database.read(getActiveSession)).toEqual(nextSession);
  });

  it('is null once cleared', async () => {
    await database.write(clearActiveSession);

    expect(await database.read(getActiveSession)).toBeNull();
  });

  it('is never pending', async () => {
    expect(await database.read(countUnsyncedRows)).toMatchObject({ pendingCount: 0 });
  });
});

it.each([false, 0, '', '5', { list: [1] }, null])(
  'reads back the device value %p',
  async (value) => {
    await database.write((tx) => setDeviceValue(tx, 'key', value));

    expect(await database.read((db) => getDeviceValue(db, 'key'))).toEqual(value);
  },
);

describe("a reminder's notification id", () => {
  const reminder = { weekday: 3, time: '18:00', enabled: true };
  beforeEach(() =>
    database.write(async (tx) => {
      await saveReminder(tx, reminder);
      await setReminderNotificationId(tx, reminder.weekday, 'notification');
    }),
  );

  it('survives an edit of the reminder', async () => {
    await database.write((tx) => saveReminder(tx, { ...reminder, time: '07:30' }));

    expect(await database.read(listReminders)).toMatchObject([
      { time: '07:30', localNotificationId: 'notification' },
    ]);
  });

  it('can be cleared', async () => {
    await database.write((tx) => setReminderNotificationId(tx, reminder.weekday, null));

    expect(await database.read(listReminders)).toMatchObject([{ localNotificationId: null }]);
  });

  it('does not keep a deleted reminder listed', async () => {
    await database.write((tx) => deleteRows(tx, reminderTable, [getReminderId(reminder.weekday)]));

    expect(await database.read(listReminders)).toEqual([]);
  });
});
