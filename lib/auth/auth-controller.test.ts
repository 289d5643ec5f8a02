import { createResponseError } from '@/dev/api/adapter-errors';
import { RESET_CODE } from '@/dev/api/auth-routes';
import { FIXED_LOGIN, FIXED_TOKEN, FIXED_USER, getFixedCredentials } from '@/dev/api/fixed-user';
import { createInMemoryApi, type InMemoryApi } from '@/dev/api/in-memory-api';
import { createFakeClock } from '@/dev/services/fake-clock';
import { buildWorkout } from '@/dev/testing/builders/row-builders';
import { interceptStatements } from '@/dev/testing/database/intercept-statements';
import { createMemorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import { createSignedInDevice, createTestDevice, getOpenAccount } from '@/dev/testing/test-device';
import { getUser, updateUser } from '@/lib/db/account/user-repository';
import { listWorkouts, saveWorkout } from '@/lib/db/planning/workout-repository';

import type { AuthController } from './auth-controller';

const DAY_MS = 24 * 60 * 60 * 1000;
let api: InMemoryApi;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
beforeEach(() => {
  api = createInMemoryApi({ clock: createFakeClock() });
});

const flushTasks = () => jest.advanceTimersByTimeAsync(0);
const addWorkout = (auth: AuthController) =>
  getOpenAccount(auth).database.write((tx) => saveWorkout(tx, buildWorkout()));

describe('signing in', () => {
  it('has the user row before any sync', async () => {
    const { auth } = createTestDevice(api);
    api.failRequests('network', 'GET /v1/sync/status');

    await auth.signUp({ email: 'new@example.com', password: 'long-enough', locale: 'fr' });

    expect(await getOpenAccount(auth).database.read(getUser)).toMatchObject({ locale: 'fr' });
  });

  it("rejects with the server's code", async () => {
    const signIn = createTestDevice(api).auth.signIn({ ...FIXED_LOGIN, password: 'wrong' });

    await expect(signIn).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  it('works with a provider', async () => {
    const { auth } = createTestDevice(api);

    await auth.signInWithProvider({ provider: 'apple', idToken: 'id-token' });

    expect(getOpenAccount(auth).userId).toBe(FIXED_USER.id);
  });

  it('follows a password reset', async () => {
    const { auth } = createTestDevice(api);
    await auth.requestPasswordReset(FIXED_LOGIN.email);

    await auth.confirmPasswordReset({ ...FIXED_LOGIN, code: RESET_CODE });

    expect(auth.store.getState().status).toBe('signedIn');
  });

  it('sends again what a restored backup lacks', async () => {
    const restoreBackup = api.createBackup();
    const { auth, sync, database } = await createSignedInDevice(api);
    await addWorkout(auth);
    await database.write((tx) => updateUser(tx, { soundOn: false }));
    await sync.syncNow();
    restoreBackup();
    await sync.syncNow();

    await auth.signIn(FIXED_LOGIN);
    await flushTasks();

    expect(api.listRows('workouts')).toHaveLength(1);
    expect(api.getUser().soundOn).toBe(false);
  });

  it('is finished by restore after the database failed to open', async () => {
    const sqlStorage = createMemorySqlStorage();
    jest.spyOn(sqlStorage, 'openDatabase').mockRejectedValueOnce(new Error('disk is full'));
    const { auth } = createTestDevice(api, sqlStorage);
    await auth.signIn(FIXED_LOGIN);
    expect(auth.store.getState().status).toBe('failed');

    await auth.restore();

    expect(auth.store.getState().status).toBe('signedIn');
  });
});

describe('restore', () => {
  it('is signed out without a token', async () => {
    const { auth } = createTestDevice(api);

    await auth.restore();

    expect(auth.store.getState()).toEqual({ status: 'signedOut', reason: null });
  });

  it('opens the stored rows while the API never answers', async () => {
    const { auth } = await createSignedInDevice(api);
    await addWorkout(auth);
    await auth.close();
    api.setInterceptor(() => new Promise(() => undefined));

    await auth.restore();

    expect(await getOpenAccount(auth).database.read(listWorkouts)).toHaveLength(1);
  });

  it('keeps the token when the database fails to open', async () => {
    let isFailing = false;
    const sqlStorage = interceptStatements(createMemorySqlStorage(), () => {
      if (isFailing) throw new Error('disk I/O error');
    });
    const { auth, services } = await createSignedInDevice(api, sqlStorage);
    await auth.close();
    isFailing = true;

    await auth.restore();

    expect(auth.store.getState().status).toBe('failed');
    expect(await services.tokenStore.load()).not.toBeNull();
  });

  describe('with a token but no database file', () => {
    async function restoreOffline() {
      const other = await createSignedInDevice(api);
      await other.database.write((tx) => updateUser(tx, { weightUnit: 'lb' }));
      await other.sync.syncNow();
      const { auth, services } = createTestDevice(api);
      await services.tokenStore.save(getFixedCredentials(services.clock.getNow()));
      api.failRequests('network');
      await auth.restore();
      await flushTasks();
      api.setInterceptor(null);
      return getOpenAccount(auth);
    }

    it('has a user row offline', async () => {
      const { database } = await restoreOffline();

      expect(await database.read(getUser)).toMatchObject({ id: FIXED_USER.id });
    });

    it("merges an offline edit into the account's settings", async () => {
      const { database, sync } = await restoreOffline();
      await database.write((tx) => updateUser(tx, { soundOn: false }));

      await sync.syncNow();

      expect(api.getUser()).toMatchObject({ weightUnit: 'lb', soundOn: false });
    });
  });
});

describe('a 401', () => {
  async function expireWithUnsyncedRow() {
    const device = await createSignedInDevice(api);
    await addWorkout(device.auth);
    api.revokeTokens();
    await device.sync.syncNow();
    await flushTasks();
    return device;
  }

  it('signs out as expired and clears the token', async () => {
    const { auth, services } = await expireWithUnsyncedRow();

    expect(auth.store.getState()).toEqual({ status: 'signedOut', reason: 'expired' });
    expect(await services.tokenStore.load()).toBeNull();
  });

  it('uploads the unsynced rows after the next sign-in', async () => {
    const { auth } = await expireWithUnsyncedRow();

    await auth.signIn(FIXED_LOGIN);
    await flushTasks();

    expect(api.listRows('workouts')).toHaveLength(1);
  });

  it('gives the next user none of the rows', async () => {
    const { auth } = await expireWithUnsyncedRow();

    await auth.signUp({ email: 'other@example.com', password: 'long-enough' });
    await flushTasks();

    const { database, userId } = getOpenAccount(auth);
    expect(await database.read(listWorkouts)).toEqual([]);
    expect(api.listRows('workouts', userId)).toEqual([]);
  });

  it('for an earlier token leaves a new sign-in alone', async () => {
    const { auth, sync } = await createSignedInDevice(api);
    api.setInterceptor(async ({ config }) => {
      api.setInterceptor(null);
      await auth.signIn(FIXED_LOGIN);
      throw createResponseError(config, { status: 401, code: 'unauthorized' });
    });

    await sync.syncNow();
    await flushTasks();

    expect(auth.store.getState().status).toBe('signedIn');
  });
});

describe('the token', () => {
  async function restoreWithTokenAge(ageMs: number) {
    const { auth, services } = createTestDevice(api);
    await services.tokenStore.save(getFixedCredentials(services.clock.getNow()));
    services.clock.advanceBy(ageMs);
    await auth.restore();
    await flushTasks();
    return (await services.tokenStore.load())?.token;
  }

  it('is kept within a day', async () => {
    expect(await restoreWithTokenAge(DAY_MS - 1)).toBe(FIXED_TOKEN);
  });

  it('is refreshed after a day', async () => {
    expect(await restoreWithTokenAge(DAY_MS)).toMatch(/^token-/);
  });

  it('is kept when the refresh fails', async () => {
    api.failRequests('network', 'POST /v1/auth/refresh');

    expect(await restoreWithTokenAge(DAY_MS)).toBe(FIXED_TOKEN);
  });
});

describe('signOut', () => {
  it('sends the pending rows, then deletes the file', async () => {
    const { auth, services } = await createSignedInDevice(api);
    const deleteDatabase = jest.spyOn(services.sqlStorage, 'deleteDatabase');
    await addWorkout(auth);

    expect(await auth.signOut()).toEqual({ hasKeptUnsyncedRows: false });
    expect(api.listRows('workouts')).toHaveLength(1);
    expect(deleteDatabase).toHaveBeenCalledTimes(1);
  });

  it.each(['network', { status: 400, code: 'validation_failed' }] as const)(
    'keeps the file when a row meets the failure %p',
    async (failure) => {
      const { auth } = await createSignedInDevice(api);
      await addWorkout(auth);
      api.failRequests(failure, 'PUT /v1/sync/workouts');

      expect(await auth.signOut()).toEqual({ hasKeptUnsyncedRows: true });

      await auth.signIn(FIXED_LOGIN);
      expect(await getOpenAccount(auth).database.read(listWorkouts)).toHaveLength(1);
    },
  );

  it('revokes and clears the token', async () => {
    const { auth, services } = await createSignedInDevice(api);

    await auth.signOut();
    await flushTasks();

    expect(api.takeRequestedRoutes()).toContain('POST /v1/auth/sign-out');
    expect(await services.tokenStore.load()).toBeNull();
  });
});

describe('deleteAccount', () => {
  it('deletes the account and the file, unsynced rows included', async () => {
    const { auth, services } = await createSignedInDevice(api);
    const deleteDatabase = jest.spyOn(services.sqlStorage, 'deleteDatabase');
    await addWorkout(auth);

    await auth.deleteAccount();

    expect(api.hasAccount()).toBe(false);
    expect(deleteDatabase).toHaveBeenCalledTimes(1);
    expect(auth.store.getState()).toEqual({ status: 'signedOut', reason: null });
  });

  it("deletes the app's copy of the last export", async () => {
    const { auth, services } = await createSignedInDevice(api);
    const deleteCopy = jest.spyOn(services.fileSharer, 'deleteCopy');

    await auth.deleteAccount();

    expect(deleteCopy).toHaveBeenCalledTimes(1);
  });

  it('stays signed in when the API is unreachable', async () => {
    const { auth } = await createSignedInDevice(api);
    api.failRequests('network');

    await expect(auth.deleteAccount()).rejects.toMatchObject({ code: 'network' });
    expect(auth.store.getState().status).toBe('signedIn');
  });
});
