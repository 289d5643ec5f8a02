import { z } from 'zod';
import {
  difficultySchema,
  equipmentSchema,
  muscleSchema,
  trackingTypeSchema,
} from '../src/schemas/enums.ts';
import { createTextSchema, loadKgSchema } from '../src/schemas/primitives.ts';
import { programWeekSchema } from '../src/schemas/program.ts';
import { workoutExerciseSchema } from '../src/schemas/workout.ts';

const keySchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const workoutExerciseFields = workoutExerciseSchema.shape;

const exerciseFactsSchema = z.strictObject({
  nameKey: keySchema,
  primaryMuscle: muscleSchema,
  secondaryMuscles: z.array(muscleSchema),
  difficulty: difficultySchema,
  /** Everything that the exercise requires, the main item first. */
  equipment: z.array(equipmentSchema).min(1),
  trackingType: trackingTypeSchema,
  defaultSets: workoutExerciseFields.sets,
  /** Per side for a unilateral exercise. */
  defaultReps: workoutExerciseFields.reps,
  defaultSec: workoutExerciseFields.targetSec,
  defaultRestSec: workoutExerciseFields.restSec,
  /** Includes the bar; per dumbbell; the assistance for assisted_reps; null for bodyweight. */
  defaultLoadKg: loadKgSchema.nullable(),
  popularityRank: z.int().min(1),
});

/** exercises/<group>.json */
export const exerciseFactsFileSchema = z.array(exerciseFactsSchema);

/** locales/<locale>/exercises/<group>.json, keyed by nameKey. */
export const exerciseTextFileSchema = z.record(
  keySchema,
  z.strictObject({
    name: createTextSchema(80),
    description: z.string().min(1),
    formCues: z.array(z.string().min(1)).min(3).max(4),
    /** The importer matches on these, so each one must identify exactly one exercise. */
    aliases: z.array(z.string().min(1)),
  }),
);

const planExerciseSchema = workoutExerciseSchema
  .pick({
    sets: true,
    reps: true,
    repsMax: true,
    targetSec: true,
    restSec: true,
    warmupSetCount: true,
    supersetGroup: true,
  })
  .extend({ exercise: keySchema })
  .strict();

const planWorkoutSchema = z.strictObject({
  progressionEnabled: z.boolean().default(true),
  exercises: z.array(planExerciseSchema).min(1).max(50),
});

const scheduleBlockSchema = z.strictObject({
  firstWeek: programWeekSchema,
  lastWeek: programWeekSchema,
  /** ISO weekday (1 is Monday) to workout key. */
  weekdays: z.record(z.string().regex(/^[1-7]$/), keySchema),
});

/** plans/<key>.json */
export const planFileSchema = z.strictObject({
  level: difficultySchema,
  weeks: programWeekSchema,
  equipment: z.array(equipmentSchema).min(1),
  coverExercise: keySchema,
  sortOrder: z.int().min(1),
  schedule: z.array(scheduleBlockSchema).min(1),
  workouts: z.record(keySchema, planWorkoutSchema),
});

/** locales/<locale>/plans.json, keyed by plan key. */
export const planTextFileSchema = z.record(
  keySchema,
  z.strictObject({
    name: createTextSchema(60),
    description: createTextSchema(1000),
    workouts: z.record(keySchema, createTextSchema(60)),
  }),
);

/** ../media/manifest.json, keyed by nameKey. */
export const mediaManifestSchema = z.record(
  keySchema,
  z.object({ animationPath: z.string(), thumbnailPath: z.string() }),
);

export type PlanFile = z.infer<typeof planFileSchema>;
export type PlanWorkout = z.infer<typeof planWorkoutSchema>;
