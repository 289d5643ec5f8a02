import { z } from 'zod';
import { weekdaySchema } from './primitives.ts';
import { syncedRowSchema } from './synced-row.ts';

export const reminderSchema = syncedRowSchema
  .extend({
    weekday: weekdaySchema,
    time: z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/, 'Expected HH:mm'),
    enabled: z.boolean(),
  })
  .meta({ id: 'Reminder' });
