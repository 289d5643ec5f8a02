import type { SkipReason } from '../imported-log';

/** Skips one row. The rest of the file is still imported. */
export class RowError extends Error {
  constructor(
    readonly reason: SkipReason,
    readonly value: string,
  ) {
    super(`${reason}: "${value}"`);
    this.name = 'RowError';
  }
}
