import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import type { App } from '../src/app-context.ts';

export const PASSWORD = 'correct horse battery';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createEmail(domain = 'example.test'): string {
  return `${randomUUID()}@${domain}`;
}

export function createApiClient(app: App, token?: string) {
  async function send(method: InjectOptions['method'], url: string, options: InjectOptions = {}) {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...options.headers };
    const response = await app.inject({ ...options, method, url, headers });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : undefined,
    };
  }

  return {
    send,
    get: (url: string) => send('GET', url),
    post: (url: string, payload?: object) => send('POST', url, { payload }),
    put: (url: string, payload: object) => send('PUT', url, { payload }),
    push: async (table: string, rows: unknown[]) =>
      (await send('PUT', `/v1/sync/${table}`, { payload: { rows } })).body.results,
    pull: async (table: string, afterRevision = 0) =>
      (await send('GET', `/v1/sync/${table}?afterRevision=${afterRevision}`)).body.rows,
  };
}

/** Returns a client that is signed in to a new account. */
export async function signUpUser(app: App, fields: { email?: string; locale?: string } = {}) {
  const payload = { email: createEmail(), password: PASSWORD, ...fields };
  const { body } = await createApiClient(app).post('/v1/auth/sign-up', payload);
  const { token, user }: { token: string; user: { id: string; email: string } } = body;
  return { ...createApiClient(app, token), token, id: user.id, email: user.email };
}
