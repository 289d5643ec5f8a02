import type { AxiosError } from 'axios';

import type { ApiErrorCode } from './generated/types.gen';
import { zApiErrorCode } from './generated/zod.gen';

const UNAUTHORIZED_STATUS = 401;
const PAYLOAD_TOO_LARGE_STATUS = 413;
const RETRYABLE_CLIENT_STATUSES = [UNAUTHORIZED_STATUS, 408, 429];

/** 'network' means that no answer of the API arrived: offline, a timeout or a proxy's error page. */
export type ApiRequestErrorCode = ApiErrorCode | 'network';

export class ApiRequestError extends Error {
  override readonly name = 'ApiRequestError';
  readonly code: ApiRequestErrorCode;
  /** The HTTP status, or null without a response. */
  readonly status: number | null;
  readonly retryAfterMs: number | null;

  constructor(cause: AxiosError<{ code?: unknown; message?: string } | null>) {
    const { response } = cause;
    super(response?.data?.message ?? cause.message);
    const retryAfterSec = Number(response?.headers['retry-after']);
    this.code = zApiErrorCode.safeParse(response?.data?.code).data ?? 'network';
    this.status = response?.status ?? null;
    this.retryAfterMs = retryAfterSec > 0 ? retryAfterSec * 1000 : null;
  }
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiRequestError && error.status === UNAUTHORIZED_STATUS;
}

/** Returns whether the API is unreachable or failing, whatever the request. */
export function isOutageError(error: unknown): boolean {
  if (!(error instanceof ApiRequestError)) return false;
  return error.code === 'network' || (error.status ?? 0) >= 500;
}

/** Returns whether the server refused the request's content, so that a retry would fail too. */
export function isRefusalError(error: unknown): error is ApiRequestError {
  if (!(error instanceof ApiRequestError) || error.status === null) return false;
  // A proxy's 403 or 404 says nothing about the content, but its size limit does.
  if (error.code === 'network') return error.status === PAYLOAD_TOO_LARGE_STATUS;
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
