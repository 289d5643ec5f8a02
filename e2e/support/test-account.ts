import { randomUUID } from 'node:crypto';

import type * as Api from '@/lib/api/generated/types.gen';
import { splitIntoBatches } from '@/lib/collections';

import { API_URL } from './environment';

interface RowsByTable {
  workouts: Api.Workout;
  programs: Api.Program;
  'program-enrollments': Api.ProgramEnrollment;
  sessions: Api.Session;
  'set-logs': Api.SetLog;
  reminders: Api.Reminder;
  'custom-exercises': Api.CustomExercise;
}
type Table = keyof RowsByTable;

const PASSWORD = 'correct horse battery';
const SAMPLE_LOGIN = { email: 'lifter@heftwell.test', password: 'heftwell-dev' };
const PAGE_SIZE = 500;

async function requestApi<Body>(method: string, path: string, token?: string, body?: unknown) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
  return (await response.json()) as Body;
}

/** Returns the server's rows of `table` that are not deleted. */
async function pullRows<Name extends Table>(token: string, table: Name) {
  const rows: (RowsByTable[Name] & { revision: number })[] = [];
  for (let hasMore = true; hasMore;) {
    const path = `/v1/sync/${table}?afterRevision=${rows.at(-1)?.revision ?? 0}&limit=${PAGE_SIZE}`;
    const page = await requestApi<{ rows: typeof rows; hasMore: boolean }>('GET', path, token);
    rows.push(...page.rows);
    hasMore = page.hasMore;
  }
  return rows.filter((row) => row.deletedAt === null);
}

async function pushRows<Name extends Table>(token: string, table: Name, rows: RowsByTable[Name][]) {
  for (const batch of splitIntoBatches(rows, PAGE_SIZE)) {
    const body = { rows: batch };
    const { results } = await requestApi<{ results: { status: string }[] }>(
      'PUT',
      `/v1/sync/${table}`,
      token,
      body,
    );
    const failure = results.find((result) => result.status !== 'applied');
    if (failure) throw new Error(`A row of ${table} was not applied: ${JSON.stringify(failure)}`);
  }
}

/** Signs up a new account, with functions that set up and inspect its rows on the real server. */
export async function createTestAccount(locale: Api.Locale) {
  const credentials = {
    email: `lifter-${randomUUID().slice(0, 8)}@example.com`,
    password: PASSWORD,
  };
  const signUpBody = { ...credentials, locale, weightUnit: 'kg' };
  const { token, user } = await requestApi<Api.AuthResult>(
    'POST',
    '/v1/auth/sign-up',
    undefined,
    signUpBody,
  );

  async function copySampleHistory() {
    const sample = await requestApi<Api.AuthResult>(
      'POST',
      '/v1/auth/sign-in',
      undefined,
      SAMPLE_LOGIN,
    );
    for (const table of ['workouts', 'sessions', 'set-logs'] as const) {
      await pushRows(token, table, await pullRows(sample.token, table));
    }
  }

  return {
    ...credentials,
    token,
    userId: user.id,
    /** Gives this account the sample login's four workouts and half a year of sessions. */
    copySampleHistory,
    pullRows: <Name extends Table>(table: Name) => pullRows(token, table),
    pushRows: <Name extends Table>(table: Name, rows: RowsByTable[Name][]) =>
      pushRows(token, table, rows),
    request: <Body>(method: string, path: string, body?: unknown) =>
      requestApi<Body>(method, path, token, body),
  };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;
