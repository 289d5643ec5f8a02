import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ApiErrorCode } from '@/lib/api/generated/types.gen';

export interface ErrorResponse {
  status: number;
  code: ApiErrorCode;
  retryAfterSec?: number;
}

/** Returns "METHOD /path", without the query. */
export function getRouteName(config: InternalAxiosRequestConfig): string {
  return `${config.method?.toUpperCase()} ${new URL(config.url ?? '').pathname}`;
}

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function createResponseError(
  config: InternalAxiosRequestConfig,
  { status, code, retryAfterSec }: ErrorResponse,
): AxiosError {
  const message = `Request failed with status ${status}`;
  const headers = retryAfterSec === undefined ? {} : { 'retry-after': String(retryAfterSec) };
  const response = { status, statusText: '', headers, config, data: { code, message } };
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** An HTML error page from a proxy in front of the API. */
export function createProxyError(config: InternalAxiosRequestConfig, status: number): AxiosError {
  const response = { status, statusText: '', headers: {}, config, data: '<html>' };
  return new AxiosError('Proxy Error', AxiosError.ERR_BAD_RESPONSE, config, null, response);
}
