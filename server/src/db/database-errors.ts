import { DrizzleQueryError } from 'drizzle-orm';

// Socket errors, and the SQLSTATE classes of connection loss, exhausted resources and shutdown.
const UNAVAILABLE_CODE_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|53|57P)/;
// pg gives these errors no code.
const UNAVAILABLE_MESSAGE_PATTERN = /Connection terminated|timeout exceeded|is not queryable/;

/** Drizzle's wrapper repeats the query's parameters in its message, so it is never logged. */
export function unwrapQueryError(error: Error): Error & { code?: string } {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

export function isDatabaseUnavailable(error: Error): boolean {
  const { code = '', message } = unwrapQueryError(error);
  return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message);
}
