import { DrizzleQueryError } from 'drizzle-orm';

// Socket errors, and the SQLSTATE classes of connection loss, an unknown database,
// exhausted resources and shutdown.
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|3D|53|57P)/;
// pg gives these errors no code.
const UNAVAILABLE_MESSAGE_PATTERN = /Connection terminated|timeout exceeded|is not queryable/;
const FOREIGN_KEY_VIOLATION_CODE = '23503';

/** Drizzle's wrapper repeats the query's parameters in its message, so it is never logged. */
export function unwrapQueryError(error: Error): Error & { code?: string } {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

export function isDatabaseUnavailable(error: Error): boolean {
  const { code = '', message } = unwrapQueryError(error);
  return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message);
}

/** Every foreign key that a request can violate refers to `users`. */
export function isAccountMissing(error: Error): boolean {
  return unwrapQueryError(error).code === FOREIGN_KEY_VIOLATION_CODE;
}

/** One line that says which part of DATABASE_URL, or which other setting, to correct. */
export function describeStartupError(error: Error): string {
  const { code, message } = unwrapQueryError(error);
  if (code === 'EADDRINUSE') return `The port is in use. Set PORT to another one (${message})`;
  if (code === '28P01' || message.startsWith('SASL')) {
    return `PostgreSQL refused the password. Put the role's password in DATABASE_URL (${message})`;
  }
  if (code === '28000' || code === '42501') {
    return `PostgreSQL refused the role. Check the role in DATABASE_URL and its privileges (${message})`;
  }
  if (code === '3D000') return `The database in DATABASE_URL does not exist (${message})`;
  if (isDatabaseUnavailable(error)) {
    return `PostgreSQL does not answer. Start it, or set DATABASE_URL to its address (${code ?? message})`;
  }
  return message;
}
