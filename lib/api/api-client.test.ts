import { type AxiosAdapter, AxiosError } from 'axios';

import { createProxyError, createResponseError } from '@/dev/api/adapter-errors';

import { createApiClient } from './api-client';
import { ApiRequestError, isRefusalError } from './api-request-error';
import { getAccount } from './generated/sdk.gen';

function getRequestError(adapter: AxiosAdapter) {
  const client = createApiClient({ baseUrl: 'https://api.invalid', adapter }, { token: 'secret' });
  return getAccount({ client }).catch((error: unknown) => error);
}

it('sends the bearer token with a timeout of 10 s', async () => {
  const adapter = jest.fn().mockRejectedValue(new AxiosError());

  await getRequestError(adapter);

  expect(adapter.mock.calls[0][0]).toMatchObject({
    url: 'https://api.invalid/v1/account',
    timeout: 10_000,
    headers: { Authorization: 'Bearer secret' },
  });
});

it("rejects with the server's code and Retry-After", async () => {
  const error = await getRequestError(async (config) => {
    throw createResponseError(config, { status: 429, code: 'rate_limited', retryAfterSec: 30 });
  });

  expect(error).toBeInstanceOf(ApiRequestError);
  expect(error).toMatchObject({ code: 'rate_limited', status: 429, retryAfterMs: 30_000 });
});

it('reports a timeout as a network error', async () => {
  const error = await getRequestError(() => Promise.reject(new AxiosError('', 'ECONNABORTED')));

  expect(error).toMatchObject({ code: 'network', status: null });
});

it("reports a proxy's error page as a network error", async () => {
  const error = await getRequestError(async (config) => {
    throw createProxyError(config, 502);
  });

  expect(error).toMatchObject({ code: 'network', status: 502 });
});

it.each([
  [400, true],
  [413, true],
  [401, false],
  [408, false],
  [429, false],
  [500, false],
])('classifies status %i as a refusal: %s', async (status, expected) => {
  const error = await getRequestError(async (config) => {
    throw createResponseError(config, { status, code: 'internal_error' });
  });

  expect(isRefusalError(error)).toBe(expected);
});

it("classifies a proxy's size limit as a refusal", async () => {
  const error = await getRequestError(async (config) => {
    throw createProxyError(config, 413);
  });

  expect(isRefusalError(error)).toBe(true);
});
