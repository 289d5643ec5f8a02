import { randomUUID } from 'node:crypto';

import * as rows from '@/dev/testing/builders/row-builders';
import * as sdk from '@/lib/api/generated/sdk.gen';
import { zCatalog, zSyncStatus, zUser } from '@/lib/api/generated/zod.gen';

import {
  type Backend,
  createTestRequests,
  startInMemoryBackend,
  startServerBackend,
} from './contract-backends';
import { invalidRows, rowBuilders } from './contract-rows';

const LATER = '2099-01-01T00:00:00.000Z';

const buildError = (status: number, code: string) => ({ status, code });

describe.each([
  ['the in-memory API', startInMemoryBackend],
  ['the server', startServerBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend?.stop());

  const { connect, signIn, signUp } = createTestRequests(() => backend);

  describe('authentication', () => {
    it('creates a user with the requested locale and default settings', async () => {
      const { user, email } = await signUp();

      expect(zUser.parse(user)).toMatchObject({
        email,
        locale: 'de',
        weightUnit: 'kg',
        soundOn: true,
        remindersEnabled: true,
        plateSettings: null,
        displayName: null,
      });
    });

    it('refuses an email that is taken', async () => {
      const { email } = await signUp();

      await expect(signUp(email)).rejects.toMatchObject(buildError(409, 'email_taken'));
    });

    it('refuses a short password', async () => {
      await expect(signUp(undefined, 'short')).rejects.toMatchObject(
        buildError(400, 'validation_failed'),
      );
    });

    it('signs in whatever the case and padding of the email', async () => {
      const { email, user } = await signUp();

      expect((await signIn(` ${email.toUpperCase()} `)).data.user).toEqual(user);
    });

    it('refuses a wrong password', async () => {
      const { email } = await signUp();

      await expect(signIn(email, 'wrong')).rejects.toMatchObject(
        buildError(401, 'invalid_credentials'),
      );
    });

    it('signs in with an ID token', async () => {
      const body = { provider: 'google', idToken: await backend.createIdToken() } as const;
      const { data } = await sdk.signInWithProvider({ ...connect(), body });

      expect((await sdk.getAccount(connect(data.token))).data).toEqual(data.user);
    });

    it('refuses a request without a token', async () => {
      await expect(sdk.getSyncStatus(connect())).rejects.toMatchObject(
        buildError(401, 'unauthorized'),
      );
    });

    it('keeps the previous token valid after a refresh', async () => {
      const { client, user } = await signUp();

      await sdk.refreshToken({ client });

      expect((await sdk.getAccount({ client })).data).toEqual(user);
    });

    it('revokes a refreshed token on sign-out', async () => {
      const { client } = await signUp();
      const { data } = await sdk.refreshToken({ client });

      await sdk.signOut({ client });

      await expect(sdk.getAccount(connect(data.token))).rejects.toMatchObject({ status: 401 });
    });

    async function resetPassword(email: string, password: string): Promise<void> {
      await sdk.requestPasswordReset({ ...connect(), body: { email } });
      const body = { email, code: await backend.getResetCode(email), password };
      await sdk.confirmPasswordReset({ ...connect(), body });
    }

    it('revokes every token on a password reset', async () => {
      const { client, email } = await signUp();

      await resetPassword(email, 'new-password');

      await expect(sdk.getAccount({ client })).rejects.toMatchObject({ status: 401 });
    });

    it('accepts the new password after a reset', async () => {
      const { email } = await signUp();

      await resetPassword(email, 'new-password');

      await expect(signIn(email, 'new-password')).resolves.toMatchObject({ status: 200 });
    });

    it('refuses a reset code that was not sent', async () => {
      const { client, email } = await signUp();
      const body = { email, code: '000000', password: 'new-password' };

      await expect(sdk.confirmPasswordReset({ client, body })).rejects.toMatchObject(
        buildError(400, 'invalid_reset_code'),
      );
    });
  });

  describe('account', () => {
    it('stores later settings', async () => {
      const { client, user } = await signUp();
      const body = { ...user, soundOn: false, updatedAt: LATER };

      expect((await sdk.updateAccount({ client, body })).data).toEqual(body);
    });

    it('answers settings of equal age with the stored user', async () => {
      const { client, user } = await signUp();

      expect((await sdk.updateAccount({ client, body: { ...user, soundOn: false } })).data).toEqual(
        user,
      );
    });

    it('refuses the token of a deleted account', async () => {
      const { client } = await signUp();

      await sdk.deleteAccount({ client });

      await expect(sdk.getAccount({ client })).rejects.toMatchObject({ status: 401 });
    });

    it('accepts a feedback message twice', async () => {
      const { client } = await signUp();
      const body = {
        id: randomUUID(),
        category: 'idea',
        body: 'Hi',
        appVersion: '1',
        createdAt: LATER,
      } as const;
      await sdk.sendFeedback({ client, body });

      expect((await sdk.sendFeedback({ client, body })).status).toBe(204);
    });
  });

  describe('catalog', () => {
    it("has the status's catalogUpdatedAt as its cursor", async () => {
      const { client } = await signUp();

      const catalog = zCatalog.parse((await sdk.getCatalog({ client })).data);
      const status = zSyncStatus.parse((await sdk.getSyncStatus({ client })).data);

      expect(catalog.nextCursor).toBe(status.catalogUpdatedAt);
    });

    it('has no changes after its cursor', async () => {
      const { client } = await signUp();
      const { nextCursor } = (await sdk.getCatalog({ client })).data;

      const { data } = await sdk.getCatalog({ client, query: { since: nextCursor } });

      expect(data).toEqual({ exercises: [], programs: [], nextCursor });
    });
  });

  describe.each(rowBuilders)('%s', (table, buildRow) => {
    it('returns a pushed row unchanged, with its revision', async () => {
      const { push, pull } = await signUp();
      const row = buildRow();

      expect(await push(table, [row])).toEqual([{ id: row.id, status: 'applied', revision: 1 }]);
      expect(await pull(table)).toEqual({ rows: [{ ...row, revision: 1 }], hasMore: false });
    });

    it('answers an older version with the stored tombstone', async () => {
      const { push } = await signUp();
      const row = buildRow();
      const tombstone = { ...row, updatedAt: LATER, deletedAt: LATER };
      await push(table, [tombstone]);

      expect(await push(table, [row])).toEqual([
        { id: row.id, status: 'stale', row: { ...tombstone, revision: 1 } },
      ]);
    });
  });

  describe('sync', () => {
    it('keeps the stored row when updatedAt is equal', async () => {
      const { push } = await signUp();
      const row = rows.buildSetLog({ actualReps: 5 });
      await push('set-logs', [row]);

      const results = await push('set-logs', [rows.buildSetLog({ ...row, actualReps: 6 })]);

      expect(results).toMatchObject([{ status: 'stale', row }]);
    });

    it.each(invalidRows)('rejects a row of %s with %s', async (table, _description, row) => {
      const { push } = await signUp();

      expect(await push(table, [row])).toMatchObject([
        { id: row.id, status: 'rejected', code: 'validation_failed' },
      ]);
    });

    it('applies the valid rows of a batch that has an invalid one', async () => {
      const { push } = await signUp();

      const results = await push('set-logs', [
        rows.buildSetLog({ rpe: 11 }),
        rows.buildSetLog({ note: '🏋️' }),
      ]);

      expect(results).toMatchObject([{ status: 'rejected' }, { status: 'applied' }]);
    });

    it('stores a load with four decimals', async () => {
      const { push, pull } = await signUp();

      await push('set-logs', [rows.buildSetLog({ loadKg: 102.058409 })]);

      expect((await pull('set-logs')).rows).toMatchObject([{ loadKg: 102.0584 }]);
    });

    it("defaults a session's localDate to the UTC date of its start", async () => {
      const { push, pull } = await signUp();

      await push('sessions', [rows.buildSession({ startedAt: LATER, localDate: undefined })]);

      expect((await pull('sessions')).rows).toMatchObject([{ localDate: '2099-01-01' }]);
    });

    it('pages by revision', async () => {
      const { push, pull } = await signUp();
      await push(
        'set-logs',
        Array.from({ length: 4 }, () => rows.buildSetLog()),
      );

      const page = await pull('set-logs', { afterRevision: 1, limit: 2 });

      expect(page).toMatchObject({ rows: [{ revision: 2 }, { revision: 3 }], hasMore: true });
    });

    it('reports the latest revision of each table', async () => {
      const { client, push } = await signUp();
      await push('workouts', [rows.buildWorkout()]);
      await push('sessions', [rows.buildSession()]);

      const { revisions } = (await sdk.getSyncStatus({ client })).data;

      expect(revisions).toMatchObject({ workouts: 1, sessions: 2, 'set-logs': 0 });
    });

    it("hides another user's rows", async () => {
      const [owner, other] = [await signUp(), await signUp()];

      await owner.push('workouts', [rows.buildWorkout()]);

      expect((await other.pull('workouts')).rows).toEqual([]);
    });

    it.each([
      ['501 rows', 501, null, { status: 400, code: 'validation_failed' }],
      ['over 512 KB', 500, 'é'.repeat(500), { status: 413, code: 'payload_too_large' }],
    ])('refuses a batch of %s', async (_description, length, note, expectedError) => {
      const { push } = await signUp();
      const batch = Array.from({ length }, () => rows.buildSetLog({ note }));

      await expect(push('set-logs', batch)).rejects.toMatchObject(expectedError);
    });
  });
});
