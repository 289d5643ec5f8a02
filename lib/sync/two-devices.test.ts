import { createInMemoryApi, type InMemoryApi } from '@/dev/api/in-memory-api';
import { createFakeClock } from '@/dev/services/fake-clock';
import { buildSession, buildSetLog, buildWorkout } from '@/dev/testing/builders/row-builders';
import { createSignedInDevice } from '@/dev/testing/test-device';
import { listReminders, saveReminder } from '@/lib/db/account/reminder-repository';
import { getUser, updateUser } from '@/lib/db/account/user-repository';
import { saveSession } from '@/lib/db/history/session-repository';
import { listMatchingSetLogs, saveSetLog } from '@/lib/db/history/set-log-repository';
import { deleteWorkout, listWorkouts, saveWorkout } from '@/lib/db/planning/workout-repository';

type Device = Awaited<ReturnType<typeof createSignedInDevice>>;

let api: InMemoryApi;
let phone: Device;
let tablet: Device;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

beforeEach(async () => {
  api = createInMemoryApi({ clock: createFakeClock() });
  phone = await createSignedInDevice(api);
  tablet = await createSignedInDevice(api);
});

async function syncSequentially(...devices: Device[]): Promise<void> {
  for (const { sync } of devices) await sync.syncNow();
}

function logSession({ database }: Device) {
  return database.write(async (tx) => {
    const session = await saveSession(tx, buildSession());
    await saveSetLog(tx, buildSetLog({ sessionId: session.id }));
  });
}

async function saveSyncedWorkout() {
  const workout = await phone.database.write((tx) => saveWorkout(tx, buildWorkout()));
  await syncSequentially(phone, tablet);
  return workout;
}

describe('two devices', () => {
  it('keep both sessions after training at once', async () => {
    await logSession(phone);
    await logSession(tablet);

    await syncSequentially(phone, tablet, phone);

    expect(await phone.database.read(listMatchingSetLogs)).toHaveLength(2);
    expect(await tablet.database.read(listMatchingSetLogs)).toHaveLength(2);
  });

  it('keep a workout deleted when one was offline and made no later edit', async () => {
    const workout = await saveSyncedWorkout();
    await tablet.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Earlier edit' }));
    phone.services.clock.advanceBy(1000);
    await phone.database.write((tx) => deleteWorkout(tx, workout.id));

    await syncSequentially(phone, tablet);

    expect(await tablet.database.read(listWorkouts)).toEqual([]);
  });

  it('take the later edit although the other clock is hours ahead', async () => {
    tablet.services.clock.advanceBy(5 * 3_600_000);
    const workout = await saveSyncedWorkout();
    await tablet.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Earlier' }));
    phone.services.clock.advanceBy(1000);
    await phone.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Later' }));

    await syncSequentially(tablet, phone, tablet);

    expect(await tablet.database.read(listWorkouts)).toMatchObject([{ name: 'Later' }]);
  });

  it('take an edit of a row whose updatedAt is far in the future', async () => {
    const workout = buildWorkout({ updatedAt: '2999-01-01T00:00:00.000Z' });
    api.addRows('workouts', [workout]);
    await syncSequentially(phone, tablet);
    await phone.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Edited' }));

    await syncSequentially(phone, tablet);

    expect(await tablet.database.read(listWorkouts)).toMatchObject([{ name: 'Edited' }]);
  });

  it("do not duplicate a weekday's reminder", async () => {
    for (const { database } of [phone, tablet]) {
      await database.write((tx) => saveReminder(tx, { weekday: 3, time: '18:00', enabled: true }));
    }

    await syncSequentially(phone, tablet);

    expect(await tablet.database.read(listReminders)).toHaveLength(1);
  });

  it('share their settings', async () => {
    await phone.database.write((tx) => updateUser(tx, { weightUnit: 'lb' }));

    await syncSequentially(phone, tablet);

    expect(await tablet.database.read(getUser)).toMatchObject({ weightUnit: 'lb' });
  });
});
