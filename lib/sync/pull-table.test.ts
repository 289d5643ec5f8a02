import { createInMemoryApi, type InMemoryApi } from '@/dev/api/in-memory-api';
import { runDuringRequest } from '@/dev/api/interceptors';
import { createFakeClock } from '@/dev/services/fake-clock';
import { buildSession, buildSetLog, buildWorkout } from '@/dev/testing/builders/row-builders';
import { createSignedInDevice } from '@/dev/testing/test-device';
import { listSessions } from '@/lib/db/history/session-repository';
import { saveSetLog } from '@/lib/db/history/set-log-repository';
import { listWorkouts, saveWorkout } from '@/lib/db/planning/workout-repository';

let api: InMemoryApi;
let phone: Awaited<ReturnType<typeof createSignedInDevice>>;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

beforeEach(async () => {
  api = createInMemoryApi({ clock: createFakeClock() });
  phone = await createSignedInDevice(api);
});

it('keeps a newer pending row', async () => {
  const workout = buildWorkout();
  api.addRows('workouts', [workout]);
  runDuringRequest(api, 'GET /v1/sync/workouts', () =>
    phone.database.write((tx) => saveWorkout(tx, { ...workout, name: 'Local' })),
  );

  await phone.sync.syncNow();

  expect(await phone.database.read(listWorkouts)).toMatchObject([{ name: 'Local' }]);
});

it('follows every page', async () => {
  api.addRows(
    'sessions',
    Array.from({ length: 600 }, () => buildSession()),
  );

  await phone.sync.syncNow();

  expect(await phone.database.read((db) => listSessions(db))).toHaveLength(600);
});

it("does not rewrite the device's own rows", async () => {
  await phone.database.write((tx) => saveSetLog(tx, buildSetLog()));
  const changedTables: string[] = [];
  phone.database.subscribe((tables) => changedTables.push(...tables));

  await phone.sync.syncNow();

  expect(changedTables).not.toContain('set_logs');
});
