import { z } from 'zod';
import { datetimeSchema, defaultToNull, idSchema } from './primitives.ts';

export const syncedRowSchema = z.object({
  id: idSchema,
  updatedAt: datetimeSchema,
  deletedAt: defaultToNull(datetimeSchema),
});
export type SyncedRow = z.infer<typeof syncedRowSchema>;

export const revisionSchema = z.int().min(0);
