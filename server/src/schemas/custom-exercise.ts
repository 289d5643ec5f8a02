import { z } from 'zod';
import { equipmentSchema, muscleSchema, trackingTypeSchema } from './enums.ts';
import { createTextSchema, datetimeSchema, defaultToNull } from './primitives.ts';
import { syncedRowSchema } from './synced-row.ts';

export const customExerciseSchema = syncedRowSchema
  .extend({
    name: createTextSchema(80),
    primaryMuscle: defaultToNull(muscleSchema),
    equipment: z.array(equipmentSchema).max(equipmentSchema.options.length),
    trackingType: trackingTypeSchema,
    archivedAt: defaultToNull(datetimeSchema),
    createdAt: datetimeSchema,
  })
  .meta({ id: 'CustomExercise' });
