import { randomUUID } from 'node:crypto';

import axios from 'axios';

import * as rows from '@/dev/testing/builders/row-builders';
import { createApiClient } from '@/lib/api/api-client';
import * as sdk from '@/lib/api/generated/sdk.gen';
import type { SyncedTableName } from '@/lib/db/schema/sync';
import type { SyncedRow } from '@/lib/db/synced-tables';
import type { Services } from '@/lib/services/services';
import { tableEndpoints } from '@/lib/sync/table-endpoints';

import { RESET_CODE } from './auth-routes';
import { createInMemoryApi } from './in-memory-api';
import { startServerProcess } from './server-process';

export interface Backend {
  api: Services['api'];
  getResetCode(email: string): Promise<string>;
  createIdToken(): Promise<string>;
  stop(): Promise<void>;
}

const PASSWORD = 'contract-password';

export async function startInMemoryBackend(): Promise<Backend> {
  const catalog = { exercises: [rows.buildExercise()], programs: [rows.buildCuratedProgram()] };
  return {
    api: createInMemoryApi({ catalog }),
    getResetCode: async () => RESET_CODE,
    createIdToken: async () => 'id-token',
    stop: async () => undefined,
  };
}

export async function startServerBackend(): Promise<Backend> {
  const { baseUrl, stop } = await startServerProcess();
  return {
    api: { baseUrl },
    async getResetCode(to) {
      const { data } = await axios.get(`${baseUrl}/dev/mail`, { params: { to } });
      return data.text.match(/\d{6}/)[0];
    },
    async createIdToken() {
      const identity = { provider: 'google', email: 'social@example.com' };
      return (await axios.post(`${baseUrl}/dev/identity-token`, identity)).data.idToken;
    },
    stop,
  };
}

export function createTestRequests(getBackend: () => Backend) {
  const connect = (token?: string) => ({ client: createApiClient(getBackend().api, { token }) });
  const signIn = (email: string, password = PASSWORD) =>
    sdk.signIn({ ...connect(), body: { email, password } });

  async function signUp(email = `${randomUUID()}@example.com`, password = PASSWORD) {
    const body = { email, password, locale: 'de' } as const;
    const { token, user } = (await sdk.signUp({ ...connect(), body })).data;
    const { client } = connect(token);
    const push = async (table: SyncedTableName, pushedRows: SyncedRow[]) =>
      (await tableEndpoints[table].push({ client, body: { rows: pushedRows } })).data.results;
    const pull = async (table: SyncedTableName, query = { afterRevision: 0, limit: 500 }) =>
      (await tableEndpoints[table].pull({ client, query })).data;
    return { client, email, user, push, pull };
  }

  return { connect, signIn, signUp };
}
