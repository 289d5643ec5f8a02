import { createInMemoryApi, type InMemoryApi } from '@/dev/api/in-memory-api';
import { buildSetLog, buildWorkout } from '@/dev/testing/builders/row-builders';
import { interceptStatements } from '@/dev/testing/database/intercept-statements';
import { createMemorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import { createSignedInDevice } from '@/dev/testing/test-device';
import { queueFeedback } from '@/lib/db/account/feedback-repository';
import { saveSetLog } from '@/lib/db/history/set-log-repository';
import { listWorkouts, saveWorkout } from '@/lib/db/planning/workout-repository';
import { listFailedRowDetails } from '@/lib/db/sync/failed-row-repository';

let api: InMemoryApi;
let device: Awaited<ReturnType<typeof createSignedInDevice>>;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

beforeEach(async () => {
  api = createInMemoryApi();
  device = await createSignedInDevice(api);
  api.takeRequestedRoutes();
});

const logSet = () => device.database.write((tx) => saveSetLog(tx, buildSetLog()));
const getStatus = () => device.sync.store.getState();

describe('triggers', () => {
  it('sends quick writes in one request, after a delay', async () => {
    await logSet();
    await logSet();

    await jest.advanceTimersByTimeAsync(1000);

    expect(api.takeRequestedRoutes().filter((route) => route.startsWith('PUT'))).toEqual([
      'PUT /v1/sync/set-logs',
    ]);
  });

  it('sends a write that was made during a run', async () => {
    api.setInterceptor(async ({ forward }) => {
      api.setInterceptor(null);
      await logSet();
      return forward();
    });
    await device.sync.syncNow();

    await jest.advanceTimersByTimeAsync(1000);

    expect(api.listRows('set-logs')).toHaveLength(1);
  });

  it('leaves no timer once everything is synced', async () => {
    await logSet();

    await jest.advanceTimersByTimeAsync(1000);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves no timer for feedback over its daily limit', async () => {
    api.failRequests(
      { status: 429, code: 'rate_limited', retryAfterSec: 80_000 },
      'POST /v1/feedback',
    );
    await device.database.write((tx) =>
      queueFeedback(tx, { category: 'idea', body: 'Hi', appVersion: '1' }),
    );

    await jest.advanceTimersByTimeAsync(1000);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('syncs on returning to the foreground', async () => {
    device.services.appLifecycle.setInForeground(false);
    device.services.appLifecycle.setInForeground(true);

    await jest.advanceTimersByTimeAsync(0);

    expect(api.takeRequestedRoutes()).toEqual(['GET /v1/sync/status']);
  });

  it('sends pending rows on leaving the foreground', async () => {
    await logSet();
    await jest.advanceTimersByTimeAsync(0);

    device.services.appLifecycle.setInForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(api.listRows('set-logs')).toHaveLength(1);
  });
});

describe('offline', () => {
  beforeEach(async () => {
    device.services.connectivity.setOnline(false);
    await logSet();
    await device.sync.syncNow();
  });

  it('makes no request', () => {
    expect(api.takeRequestedRoutes()).toEqual([]);
  });

  it('shows the pending rows', () => {
    expect(getStatus()).toMatchObject({ isOffline: true, isSyncing: false, pendingCount: 1 });
  });

  it('syncs on reconnecting', async () => {
    device.services.connectivity.setOnline(true);

    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toMatchObject({ isOffline: false, pendingCount: 0 });
  });
});

describe.each([
  'network',
  { status: 408, code: 'internal_error' },
  { status: 429, code: 'rate_limited' },
  { status: 503, code: 'service_unavailable' },
] as const)('after the failure %p', (failure) => {
  beforeEach(async () => {
    api.failRequests(failure);
    await logSet();
    await device.sync.syncNow();
  });

  it('refuses no row', () => {
    expect(getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
  });

  it('retries by itself', async () => {
    api.setInterceptor(null);

    await jest.advanceTimersByTimeAsync(2000);

    expect(api.listRows('set-logs')).toHaveLength(1);
  });
});

describe('a rejected row', () => {
  const workout = buildWorkout();

  beforeEach(async () => {
    const results = [{ id: workout.id, status: 'rejected', code: 'row_limit_exceeded' }];
    api.setInterceptor(async ({ route, config, forward }) =>
      route === 'PUT /v1/sync/workouts'
        ? { status: 200, statusText: '', headers: {}, config, data: { results } }
        : forward(),
    );
    await device.database.write((tx) => saveWorkout(tx, workout));
    await logSet();
    await device.sync.syncNow();
    api.setInterceptor(null);
  });

  it('is listed with its code', async () => {
    expect(await device.database.read((db) => listFailedRowDetails(db, 10))).toMatchObject([
      { resource: 'workouts', rowId: workout.id, errorCode: 'row_limit_exceeded' },
    ]);
  });

  it('stays on the phone, unsent', async () => {
    await device.sync.syncNow();

    expect(await device.database.read(listWorkouts)).toHaveLength(1);
    expect(api.listRows('workouts')).toEqual([]);
  });

  it('blocks no other row', () => {
    expect(getStatus()).toMatchObject({ pendingCount: 0, failedCount: 1 });
  });

  it('is sent by Retry', async () => {
    await device.sync.retryFailedRows();

    expect(api.listRows('workouts')).toHaveLength(1);
  });

  it('is sent again after an edit', async () => {
    await device.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Edited' }));

    await device.sync.syncNow();

    expect(api.listRows('workouts')).toMatchObject([{ name: 'Edited' }]);
  });
});

it('shows a failing server as offline', async () => {
  api.failRequests({ status: 503, code: 'service_unavailable' });

  await device.sync.syncNow();

  expect(getStatus().isOffline).toBe(true);
});

it('marks the rows of a refused batch failed', async () => {
  api.failRequests({ status: 400, code: 'validation_failed' }, 'PUT /v1/sync/set-logs');
  await logSet();

  await device.sync.syncNow();

  expect(getStatus()).toMatchObject({ pendingCount: 0, failedCount: 1 });
});

describe('a full disk during a pull', () => {
  async function failPull() {
    const disk = { isFull: false };
    const sqlStorage = interceptStatements(createMemorySqlStorage(), (sql) => {
      if (disk.isFull && sql.startsWith('insert into "workout_exercises"'))
        throw new Error('disk is full');
    });
    const { database, sync } = await createSignedInDevice(api, sqlStorage);
    const workout = buildWorkout();
    api.addRows('workouts', [workout]);
    disk.isFull = true;
    await sync.syncNow();
    disk.isFull = false;
    return { database, sync, workout };
  }

  it('pulls the page again', async () => {
    const { database, sync, workout } = await failPull();

    await sync.syncNow();

    expect(await database.read(listWorkouts)).toEqual([workout]);
  });

  it('sets hasStorageError until a run succeeds', async () => {
    const { sync } = await failPull();
    expect(sync.store.getState().hasStorageError).toBe(true);

    await sync.syncNow();

    expect(sync.store.getState().hasStorageError).toBe(false);
  });
});

it('clears isOffline before the run after an outage ends', async () => {
  device.sync.store.setState({ isOffline: true });
  await logSet();
  const offlineStates: boolean[] = [];
  api.setInterceptor(({ forward }) => {
    offlineStates.push(getStatus().isOffline);
    return forward();
  });

  await device.sync.syncNow();

  expect(offlineStates.slice(0, 2)).toEqual([true, false]);
});
