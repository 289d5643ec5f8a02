import { createProxyError } from '@/dev/api/adapter-errors';
import { createInMemoryApi, type InMemoryApi } from '@/dev/api/in-memory-api';
import { loseNextResponse, runDuringRequest } from '@/dev/api/interceptors';
import { createFakeClock } from '@/dev/services/fake-clock';
import { buildSession, buildSetLog, buildWorkout } from '@/dev/testing/builders/row-builders';
import { createSignedInDevice } from '@/dev/testing/test-device';
import { saveSessions } from '@/lib/db/history/session-repository';
import { saveSetLog } from '@/lib/db/history/set-log-repository';
import { saveWorkout } from '@/lib/db/planning/workout-repository';

let api: InMemoryApi;
let phone: Awaited<ReturnType<typeof createSignedInDevice>>;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

beforeEach(async () => {
  api = createInMemoryApi({ clock: createFakeClock() });
  phone = await createSignedInDevice(api);
});

it('stores a set once when a response is lost', async () => {
  await phone.database.write((tx) => saveSetLog(tx, buildSetLog()));
  loseNextResponse(api, 'PUT /v1/sync/set-logs');
  await phone.sync.syncNow();

  await phone.sync.syncNow();

  expect(api.listRows('set-logs')).toMatchObject([{ revision: 1 }]);
  expect(phone.sync.store.getState().pendingCount).toBe(0);
});

it.each([403, 404])("sends a set after a proxy's page with status %i", async (status) => {
  await phone.database.write((tx) => saveSetLog(tx, buildSetLog()));
  api.setInterceptor(async ({ config }) => {
    throw createProxyError(config, status);
  });
  await phone.sync.syncNow();
  api.setInterceptor(null);

  await phone.sync.syncNow();

  expect(api.listRows('set-logs')).toHaveLength(1);
});

it('sends a row again that was edited while in flight', async () => {
  const workout = await phone.database.write((tx) => saveWorkout(tx, buildWorkout()));
  runDuringRequest(api, 'PUT /v1/sync/workouts', () =>
    phone.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Edited' })),
  );

  await phone.sync.syncNow();

  expect(api.listRows('workouts')).toMatchObject([{ name: 'Edited' }]);
});

it.each([
  ['row', 501, null],
  ['byte', 100, '語'.repeat(2000)],
])('splits a batch over the %s limit', async (_limit, length, note) => {
  const sessions = Array.from({ length }, () => buildSession({ note }));
  await phone.database.write((tx) => saveSessions(tx, sessions));

  await phone.sync.syncNow();

  expect(api.listRows('sessions')).toHaveLength(length);
});
