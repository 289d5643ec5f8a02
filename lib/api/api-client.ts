import axios, { isAxiosError } from 'axios';

import type { Services } from '@/lib/services/services';

import { ApiRequestError } from './api-request-error';
import { type Client, createClient } from './generated/client';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client;

interface ApiClientOptions {
  token?: string;
  signal?: AbortSignal;
}

/** Returns a client for the functions of generated/sdk.gen.ts, which reject with ApiRequestError. */
export function createApiClient(
  { baseUrl, adapter }: Services['api'],
  { token, signal }: ApiClientOptions = {},
): ApiClient {
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS, adapter, signal });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? new ApiRequestError(error) : error;
  });
  return createClient({ axios: instance, baseURL: baseUrl, auth: token, throwOnError: true });
}
