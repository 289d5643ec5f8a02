import { z } from 'zod';
import {
  difficultySchema,
  equipmentSchema,
  localeSchema,
  muscleSchema,
  trackingTypeSchema,
} from './enums.ts';
import { createIntegerSchema, datetimeSchema, idSchema, loadKgSchema } from './primitives.ts';
import { programSlotSchema, programWeekSchema } from './program.ts';
import { workoutExerciseSchema } from './workout.ts';

/** English is required; every other locale is optional. */
function createLocalizedSchema<Schema extends z.ZodType>(schema: Schema) {
  const optionalSchema = schema.optional();
  return z.object({
    en: schema,
    es: optionalSchema,
    fr: optionalSchema,
    de: optionalSchema,
    'pt-BR': optionalSchema,
    ar: optionalSchema,
  } satisfies Record<z.infer<typeof localeSchema>, z.ZodType>);
}

const localizedTextSchema = createLocalizedSchema(z.string()).meta({ id: 'LocalizedText' });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

const localizedListSchema = createLocalizedSchema(z.array(z.string())).meta({
  id: 'LocalizedList',
});
export type LocalizedList = z.infer<typeof localizedListSchema>;

export const exerciseSchema = z
  .object({
    id: idSchema,
    nameKey: z.string(),
    names: localizedTextSchema,
    description: localizedTextSchema,
    formCues: localizedListSchema,
    aliases: localizedListSchema,
    primaryMuscle: muscleSchema,
    muscleGroups: z.array(muscleSchema),
    difficulty: difficultySchema,
    equipment: z.array(equipmentSchema),
    trackingType: trackingTypeSchema,
    defaultSets: createIntegerSchema(1, 20),
    defaultReps: createIntegerSchema(1, 100).nullable(),
    defaultSec: createIntegerSchema(1, 3600).nullable(),
    defaultRestSec: createIntegerSchema(0, 600),
    defaultLoadKg: loadKgSchema.nullable(),
    popularityRank: z.int().min(1),
    animationPath: z.string().nullable(),
    thumbnailPath: z.string().nullable(),
    active: z.boolean(),
    updatedAt: datetimeSchema,
  })
  .meta({ id: 'Exercise' });
export type Exercise = z.infer<typeof exerciseSchema>;

const curatedWorkoutSchema = z
  .object({ id: idSchema, names: localizedTextSchema, exercises: z.array(workoutExerciseSchema) })
  .meta({ id: 'CuratedWorkout' });

export const curatedProgramSchema = z
  .object({
    id: idSchema,
    nameKey: z.string(),
    names: localizedTextSchema,
    description: localizedTextSchema,
    level: difficultySchema,
    weeks: programWeekSchema,
    equipment: z.array(equipmentSchema),
    coverExerciseId: idSchema,
    sortOrder: z.int(),
    active: z.boolean(),
    updatedAt: datetimeSchema,
    workouts: z.array(curatedWorkoutSchema),
    slots: z.array(programSlotSchema),
  })
  .meta({ id: 'CuratedProgram' });
export type CuratedProgram = z.infer<typeof curatedProgramSchema>;

export const catalogSchema = z
  .object({
    exercises: z.array(exerciseSchema),
    programs: z.array(curatedProgramSchema),
    nextCursor: datetimeSchema.describe('The `since` of the next request'),
  })
  .meta({ id: 'Catalog' });
export type Catalog = z.infer<typeof catalogSchema>;
