import { AxiosError } from 'axios';

import { createNetworkError } from '@/dev/api/adapter-errors';
import { FIXED_LOGIN } from '@/dev/api/fixed-user';
import { createInMemoryApi, type InMemoryApi } from '@/dev/api/in-memory-api';
import { createFakeClock } from '@/dev/services/fake-clock';
import {
  buildCuratedProgram,
  buildExercise,
  buildSession,
  buildSetLog,
  buildWorkout,
} from '@/dev/testing/builders/row-builders';
import { createSignedInDevice, createTestDevice, getOpenAccount } from '@/dev/testing/test-device';
import { listFeedback, queueFeedback } from '@/lib/db/account/feedback-repository';
import { listReminders, saveReminder } from '@/lib/db/account/reminder-repository';
import { getUser, updateUser } from '@/lib/db/account/user-repository';
import { listCuratedPrograms, listExercises } from '@/lib/db/exercise/catalog-repository';
import { listSessions, saveSession, saveSessions } from '@/lib/db/history/session-repository';
import { listMatchingSetLogs, saveSetLog } from '@/lib/db/history/set-log-repository';
import { deleteWorkout, listWorkouts, saveWorkout } from '@/lib/db/planning/workout-repository';

type Device = Awaited<ReturnType<typeof createSignedInDevice>>;

const exercise = buildExercise();
let api: InMemoryApi;
let phone: Device;
let tablet: Device;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

beforeEach(async () => {
  const catalog = { exercises: [exercise], programs: [buildCuratedProgram()] };
  api = createInMemoryApi({ clock: createFakeClock(), catalog });
  phone = await createSignedInDevice(api);
  tablet = await createSignedInDevice(api);
  api.takeRequestedRoutes();
});

async function syncInTurn(...devices: Device[]): Promise<void> {
  for (const { sync } of devices) await sync.syncNow();
}

function logSession({ database }: Device) {
  return database.write(async (tx) => {
    const session = await saveSession(tx, buildSession());
    await saveSetLog(tx, buildSetLog({ sessionId: session.id }));
  });
}

async function shareWorkout() {
  const workout = await phone.database.write((tx) => saveWorkout(tx, buildWorkout()));
  await syncInTurn(phone, tablet);
  return workout;
}

/** Runs `task` once, after the API has handled `targetRoute` and before its response arrives. */
function runDuringRequest(targetRoute: string, task: () => Promise<unknown>): void {
  api.setInterceptor(async ({ route, forward }) => {
    const response = await forward();
    if (route !== targetRoute) return response;
    api.setInterceptor(null);
    await task();
    return response;
  });
}

function loseResponses(): void {
  api.setInterceptor(async ({ config, route, forward }) => {
    const response = await forward();
    if (route.startsWith('GET')) return response;
    throw createNetworkError(config);
  });
}

it('makes one request when nothing has changed', async () => {
  await logSession(phone);
  await syncInTurn(phone);
  api.takeRequestedRoutes();

  await syncInTurn(phone);

  expect(api.takeRequestedRoutes()).toEqual(['GET /v1/sync/status']);
});

describe('two devices', () => {
  it('keep both sessions after training at once', async () => {
    await logSession(phone);
    await logSession(tablet);

    await syncInTurn(phone, tablet, phone);

    expect(await phone.database.read(listMatchingSetLogs)).toHaveLength(2);
    expect(await tablet.database.read(listMatchingSetLogs)).toHaveLength(2);
  });

  it('keep a workout deleted when one was offline and made no later edit', async () => {
    const workout = await shareWorkout();
    await tablet.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Earlier edit' }));
    phone.services.clock.advanceBy(1000);
    await phone.database.write((tx) => deleteWorkout(tx, workout.id));

    await syncInTurn(phone, tablet);

    expect(await tablet.database.read(listWorkouts)).toEqual([]);
  });

  it('take the later edit although the other clock is hours ahead', async () => {
    tablet.services.clock.advanceBy(5 * 3_600_000);
    const workout = await shareWorkout();
    await tablet.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Earlier' }));
    phone.services.clock.advanceBy(1000);
    await phone.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Later' }));

    await syncInTurn(tablet, phone, tablet);

    expect(await tablet.database.read(listWorkouts)).toMatchObject([{ name: 'Later' }]);
  });

  it('take an edit of a row whose updatedAt is far in the future', async () => {
    const workout = buildWorkout({ updatedAt: '2999-01-01T00:00:00.000Z' });
    api.addRows('workouts', [workout]);
    await syncInTurn(phone, tablet);
    await phone.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Edited' }));

    await syncInTurn(phone, tablet);

    expect(await tablet.database.read(listWorkouts)).toMatchObject([{ name: 'Edited' }]);
  });

  it("do not duplicate a weekday's reminder", async () => {
    for (const { database } of [phone, tablet]) {
      await database.write((tx) => saveReminder(tx, { weekday: 3, time: '18:00', enabled: true }));
    }

    await syncInTurn(phone, tablet);

    expect(await tablet.database.read(listReminders)).toHaveLength(1);
  });

  it('share their settings', async () => {
    await phone.database.write((tx) => updateUser(tx, { weightUnit: 'lb' }));

    await syncInTurn(phone, tablet);

    expect(await tablet.database.read(getUser)).toMatchObject({ weightUnit: 'lb' });
  });
});

describe('push', () => {
  it('stores a set once when a response is lost', async () => {
    await phone.database.write((tx) => saveSetLog(tx, buildSetLog()));
    loseResponses();
    await syncInTurn(phone);
    api.setInterceptor(null);

    await syncInTurn(phone);

    expect(api.listRows('set-logs')).toMatchObject([{ revision: 1 }]);
    expect(phone.sync.store.getState().pendingCount).toBe(0);
  });

  it.each([403, 404])("sends a set after a proxy's page with status %i", async (status) => {
    await logSession(phone);
    api.setInterceptor(async ({ config }) => {
      const response = { status, statusText: '', headers: {}, config, data: '<html>' };
      throw new AxiosError('', '', config, null, response);
    });
    await syncInTurn(phone);
    api.setInterceptor(null);

    await syncInTurn(phone);

    expect(api.listRows('set-logs')).toHaveLength(1);
  });

  it('sends a row again that was edited while in flight', async () => {
    const workout = await phone.database.write((tx) => saveWorkout(tx, buildWorkout()));
    runDuringRequest('PUT /v1/sync/workouts', () =>
      phone.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Edited' })),
    );

    await syncInTurn(phone);

    expect(api.listRows('workouts')).toMatchObject([{ name: 'Edited' }]);
  });

  it('keeps a setting that was edited while in flight', async () => {
    await phone.database.write((tx) => updateUser(tx, { soundOn: false }));
    runDuringRequest('PUT /v1/account', () =>
      phone.database.write((tx) => updateUser(tx, { locale: 'de' })),
    );

    await syncInTurn(phone, phone);

    expect(api.getUser()).toMatchObject({ soundOn: false, locale: 'de' });
  });

  it.each([
    ['row', 501, null],
    ['byte', 100, '語'.repeat(2000)],
  ])('splits a batch over the %s limit', async (_limit, length, note) => {
    const sessions = Array.from({ length }, () => buildSession({ note }));
    await phone.database.write((tx) => saveSessions(tx, sessions));

    await syncInTurn(phone);

    expect(api.listRows('sessions')).toHaveLength(length);
  });
});

describe('pull', () => {
  it('keeps a newer pending row', async () => {
    const workout = buildWorkout();
    api.addRows('workouts', [workout]);
    runDuringRequest('GET /v1/sync/workouts', () =>
      phone.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Local' })),
    );

    await syncInTurn(phone);

    expect(await phone.database.read(listWorkouts)).toMatchObject([{ name: 'Local' }]);
  });

  it('follows every page', async () => {
    api.addRows(
      'sessions',
      Array.from({ length: 600 }, () => buildSession()),
    );

    await syncInTurn(phone);

    expect(await phone.database.read((db) => listSessions(db))).toHaveLength(600);
  });

  it("does not rewrite the device's own rows", async () => {
    await logSession(phone);
    const changedTables: string[] = [];
    phone.database.subscribe((tables) => changedTables.push(...tables));

    await syncInTurn(phone);

    expect(changedTables).not.toContain('set_logs');
  });

  it("brings an editor's change to the catalog", async () => {
    api.updateCatalog({ exercises: [{ ...exercise, active: false }] });

    await syncInTurn(phone);

    expect(await phone.database.read(listExercises)).toMatchObject([
      { id: exercise.id, active: false },
    ]);
  });

  it('loads the account of a new device before its history', async () => {
    api.addRows('sessions', [buildSession()]);
    api.addRows('workouts', [buildWorkout()]);
    api.failRequests('network', 'GET /v1/sync/sessions');
    const { auth } = createTestDevice(api);
    await auth.signIn(FIXED_LOGIN);
    const { database, sync } = getOpenAccount(auth);

    await sync.syncNow();

    expect(sync.store.getState()).toMatchObject({ hasLoadedAccount: true, lastSyncedAt: null });
    expect(await database.read(listWorkouts)).toHaveLength(1);
    expect(await database.read(listCuratedPrograms)).toHaveLength(1);
  });
});

describe('feedback', () => {
  beforeEach(() =>
    phone.database.write((tx) =>
      queueFeedback(tx, { category: 'idea', body: 'Hi', appVersion: '1' }),
    ),
  );

  it('is sent once', async () => {
    await syncInTurn(phone, phone);

    expect(api.takeRequestedRoutes().filter((route) => route.includes('feedback'))).toHaveLength(1);
    expect(await phone.database.read(listFeedback)).toMatchObject([{ status: 'sent' }]);
  });

  it('stays pending when its response is lost', async () => {
    loseResponses();

    await syncInTurn(phone);

    expect(await phone.database.read(listFeedback)).toMatchObject([{ status: 'pending' }]);
  });

  it('fails when it is refused', async () => {
    api.failRequests({ status: 400, code: 'validation_failed' }, 'POST /v1/feedback');

    await syncInTurn(phone);

    expect(await phone.database.read(listFeedback)).toMatchObject([{ status: 'failed' }]);
  });

  it('delays no set when it reaches its daily limit', async () => {
    api.failRequests(
      { status: 429, code: 'rate_limited', retryAfterSec: 80_000 },
      'POST /v1/feedback',
    );
    await syncInTurn(phone);
    await logSession(phone);

    await syncInTurn(phone);

    expect(api.listRows('set-logs')).toHaveLength(1);
  });
});
