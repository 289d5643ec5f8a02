import { z } from 'zod';
import { syncedRowSchema, type SyncedRow } from '../schemas/synced-row.ts';

// Listing a row's issues costs far more than finding that it has one, and blocks the event loop.
const MAX_EXPLAINED_ROW_COUNT = 10;

type ParsedRow = { row: SyncedRow } | { row?: undefined; id: string | null; message: string };

const rowIdSchema = syncedRowSchema.pick({ id: true });

function describeInvalidRow(input: unknown, message: string): ParsedRow {
  return { id: rowIdSchema.safeParse(input).data?.id ?? null, message };
}

function formatFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** Validates each input by itself. Only the first invalid rows get a message that names a field. */
export function parseRows(schema: z.ZodType<SyncedRow>, inputs: unknown[]): ParsedRow[] {
  let explainedRowCount = 0;
  return inputs.map((input) => {
    if (explainedRowCount >= MAX_EXPLAINED_ROW_COUNT && !z.validate(schema, input)) {
      return describeInvalidRow(input, 'The row does not match its schema');
    }
    const { data, error } = schema.safeParse(input);
    if (data) return { row: data };
    explainedRowCount++;
    return describeInvalidRow(input, formatFirstIssue(error));
  });
}
