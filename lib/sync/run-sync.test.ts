import { FIXED_LOGIN } from '@/dev/api/fixed-user';
import { createInMemoryApi, type InMemoryApi } from '@/dev/api/in-memory-api';
import { runDuringRequest } from '@/dev/api/interceptors';
import { createFakeClock } from '@/dev/services/fake-clock';
import {
  buildCuratedProgram,
  buildExercise,
  buildSession,
  buildSetLog,
  buildWorkout,
} from '@/dev/testing/builders/row-builders';
import { createSignedInDevice, createTestDevice, getOpenAccount } from '@/dev/testing/test-device';
import { updateUser } from '@/lib/db/account/user-repository';
import { listCuratedPrograms, listExercises } from '@/lib/db/exercise/catalog-repository';
import { saveSetLog } from '@/lib/db/history/set-log-repository';
import { listWorkouts } from '@/lib/db/planning/workout-repository';

const exercise = buildExercise();
const catalog = { exercises: [exercise], programs: [buildCuratedProgram()] };
let api: InMemoryApi;
let phone: Awaited<ReturnType<typeof createSignedInDevice>>;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

beforeEach(async () => {
  api = createInMemoryApi({ clock: createFakeClock(), catalog });
  phone = await createSignedInDevice(api);
});

it('makes one request when nothing has changed', async () => {
  await phone.database.write((tx) => saveSetLog(tx, buildSetLog()));
  await phone.sync.syncNow();
  api.takeRequestedRoutes();

  await phone.sync.syncNow();

  expect(api.takeRequestedRoutes()).toEqual(['GET /v1/sync/status']);
});

it('sends a setting again that was edited while in flight', async () => {
  await phone.database.write((tx) => updateUser(tx, { soundOn: false }));
  runDuringRequest(api, 'PUT /v1/account', () =>
    phone.database.write((tx) => updateUser(tx, { locale: 'de' })),
  );

  await phone.sync.syncNow();
  await phone.sync.syncNow();

  expect(api.getUser()).toMatchObject({ soundOn: false, locale: 'de' });
});

it("brings an editor's change to the catalog", async () => {
  api.updateCatalog({ exercises: [{ ...exercise, active: false }] });

  await phone.sync.syncNow();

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
