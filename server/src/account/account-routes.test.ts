import { describe, expect, it } from 'vitest';
import { createApiClient, createEmail, signUpUser } from '../../test-support/api-client.ts';
import { setUpProviderServer } from '../../test-support/provider-server.ts';
import { createFeedback, createWorkout, rowFactories } from '../../test-support/rows.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';

const { identityProviders, createSignInBody } = await setUpProviderServer();
const { app, api, pool } = await setUpTestServer({ identityProviders });

const plateSet = { barLoad: 15, plates: [{ load: 1.25, pairCount: 2 }] };
const settings = {
  displayName: 'Lifter',
  locale: 'ar',
  weightUnit: 'lb',
  soundOn: false,
  remindersEnabled: false,
  plateSettings: { kg: plateSet, lb: plateSet },
  updatedAt: '2999-01-01T00:00:00.000Z',
};

describe('settings', () => {
  it('are replaced by a later version', async () => {
    const user = await signUpUser(app);

    await user.put('/v1/account', settings);

    expect((await user.get('/v1/account')).body).toMatchObject(settings);
  });

  it('stay against a version that is not later, and are returned', async () => {
    const user = await signUpUser(app);
    await user.put('/v1/account', settings);

    expect((await user.put('/v1/account', { ...settings, locale: 'de' })).body).toMatchObject(
      settings,
    );
  });

  it('report their time in the sync status', async () => {
    const user = await signUpUser(app);

    await user.put('/v1/account', settings);

    expect((await user.get('/v1/sync/status')).body.accountUpdatedAt).toBe(settings.updatedAt);
  });

  it('cannot change the email', async () => {
    const user = await signUpUser(app);

    expect((await user.put('/v1/account', { ...settings, email: createEmail() })).body.email).toBe(
      user.email,
    );
  });
});

async function listTables(): Promise<string[]> {
  const { rows } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  return rows.map(({ tablename }) => tablename);
}

async function listTablesContaining(...values: string[]): Promise<string[]> {
  const tables = [];
  for (const table of await listTables()) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${table} entry WHERE entry::text LIKE ANY ($1)`,
      [values.map((value) => `%${value}%`)],
    );
    if (rowCount) tables.push(table);
  }
  return tables;
}

async function createUserWithEveryKindOfRow() {
  const email = createEmail();
  const { token, user } = (
    await api.post('/v1/auth/social', await createSignInBody('apple', { email }))
  ).body;
  const client = createApiClient(app, token);
  for (const [table, createRow] of Object.entries(rowFactories))
    await client.push(table, [createRow()]);
  await client.post('/v1/feedback', createFeedback());
  await api.post('/v1/auth/password-reset', { email });
  return { ...client, id: user.id, email };
}

describe('deletion', () => {
  it('is tested with a row in every table of user data', async () => {
    const user = await createUserWithEveryKindOfRow();

    const userTables = (await listTables()).filter(
      (table) => !/^(catalog_|curated_|exercises$|attempt_counters$)/.test(table),
    );

    expect(await listTablesContaining(user.id)).toEqual(userTables);
  });

  it("leaves the user's id and email in no table", async () => {
    const user = await createUserWithEveryKindOfRow();

    await user.send('DELETE', '/v1/account');

    expect(await listTablesContaining(user.id, user.email)).toEqual([]);
  });

  it('revokes the token', async () => {
    const user = await signUpUser(app);

    await user.send('DELETE', '/v1/account');

    expect((await user.get('/v1/sync/status')).status).toBe(401);
  });

  it('leaves no row of pushes that run at the same time', async () => {
    const user = await signUpUser(app);
    const pushWorkout = () => user.put('/v1/sync/workouts', { rows: [createWorkout()] });

    const responses = await Promise.all([
      pushWorkout(),
      pushWorkout(),
      user.send('DELETE', '/v1/account'),
      pushWorkout(),
      pushWorkout(),
    ]);

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await listTablesContaining(user.id)).toEqual([]);
  });
});
