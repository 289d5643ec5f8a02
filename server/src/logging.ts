import type { LogLevel } from 'fastify';
import { unwrapQueryError } from './db/database-errors.ts';

export interface LogSettings {
  level: LogLevel;
  /** Standard output by default. */
  stream?: { write(line: string): void };
}

/** Lists the logged fields, because an error's other fields can hold row values or credentials. */
function serializeError(error: Error) {
  const { name, message, code, stack = '' } = unwrapQueryError(error);
  return { type: name, message, code, stack };
}

export function createLoggerOptions(settings: LogSettings) {
  return { ...settings, serializers: { err: serializeError } };
}
