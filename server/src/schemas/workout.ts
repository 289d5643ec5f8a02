import { z } from 'zod';
import {
  createIntegerSchema,
  createTextSchema,
  datetimeSchema,
  defaultToNull,
  hasUniqueValues,
  idSchema,
  loadKgSchema,
  weekdaySchema,
} from './primitives.ts';
import { syncedRowSchema } from './synced-row.ts';

export const workoutExerciseSchema = z
  .object({
    id: idSchema,
    exerciseId: idSchema,
    position: createIntegerSchema(0, 49),
    sets: createIntegerSchema(1, 20),
    reps: defaultToNull(createIntegerSchema(1, 100)),
    loadKg: defaultToNull(loadKgSchema),
    restSec: createIntegerSchema(0, 600),
    targetSec: defaultToNull(createIntegerSchema(1, 3600)),
    repsMax: defaultToNull(createIntegerSchema(1, 100)),
    warmupSetCount: createIntegerSchema(0, 5).default(0),
    supersetGroup: defaultToNull(createIntegerSchema(0, 99)),
    note: defaultToNull(createTextSchema(500)),
    progressionEnabled: z.boolean().default(true),
    loadEditedAt: defaultToNull(datetimeSchema),
  })
  .meta({ id: 'WorkoutExercise' });

function hasConsecutivePositions(exercises: { position: number }[]): boolean {
  const positions = exercises.map(({ position }) => position);
  return hasUniqueValues(positions) && positions.every((position) => position < exercises.length);
}

export const workoutSchema = syncedRowSchema
  .extend({
    name: createTextSchema(60),
    weekdays: z
      .array(weekdaySchema)
      .max(7)
      .refine(hasUniqueValues, 'Expected unique weekdays')
      .meta({ uniqueItems: true }),
    createdAt: datetimeSchema,
    programId: defaultToNull(idSchema),
    exercises: z
      .array(workoutExerciseSchema)
      .min(1)
      .max(50)
      .refine((exercises) => hasUniqueValues(exercises.map(({ id }) => id)), 'Expected unique ids')
      .refine(hasConsecutivePositions, 'Expected positions 0 to n-1'),
  })
  .meta({ id: 'Workout' });
