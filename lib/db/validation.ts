import * as z from 'zod';

/** A row that the server would reject. Its transaction stores nothing. */
export class InvalidRowError extends Error {
  override readonly name = 'InvalidRowError';

  constructor(resource: string, cause: z.ZodError) {
    super(`Invalid row for ${resource}: ${z.prettifyError(cause)}`);
  }
}

/** Returns `row` without unknown fields, or throws InvalidRowError. */
export function parseRow<Row>(resource: string, schema: z.ZodType<Row>, row: unknown): Row {
  const result = schema.safeParse(row);
  if (!result.success) throw new InvalidRowError(resource, result.error);
  return result.data;
}
