import type { ErrorCode } from './schemas/responses.ts';

const statusCodes: Record<ErrorCode, number> = {
  validation_failed: 400,
  invalid_reset_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_identity_token: 401,
  not_found: 404,
  email_taken: 409,
  row_limit_exceeded: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  provider_unavailable: 503,
  service_unavailable: 503,
};

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSec?: number;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = statusCodes[code];
    this.retryAfterSec = options.retryAfterSec;
  }
}
