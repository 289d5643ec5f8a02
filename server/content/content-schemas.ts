import { z } from 'zod';

export const localeSchema = z.enum(['en', 'es', 'fr', 'de', 'pt-BR', 'ar']);
const difficultySchema = z.enum(['beginner', 'intermediate', 'advanced']);
const muscleSchema = z.enum([
  'chest',
  'shoulders',
  'triceps',
  'biceps',
  'forearms',
  'lats',
  'upper_back',
  'traps',
  'lower_back',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'calves',
]);
const equipmentSchema = z.enum([
  'barbell',
  'dumbbell',
  'kettlebell',
  'ez_bar',
  'trap_bar',
  'plate',
  'cable',
  'machine',
  'smith_machine',
  'band',
  'bench',
  'box',
  'pull_up_bar',
  'dip_bars',
  'ab_wheel',
  'bodyweight',
]);
const trackingTypeSchema = z.enum(['weight_reps', 'bodyweight_reps', 'assisted_reps', 'duration']);

const keySchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const setCountSchema = z.int().min(1).max(20);
const repCountSchema = z.int().min(1).max(100);
const targetSecSchema = z.int().min(1).max(3600);
const restSecSchema = z.int().min(0).max(600);
const weekSchema = z.int().min(1).max(12);

const exerciseFactsSchema = z.strictObject({
  nameKey: keySchema,
  primaryMuscle: muscleSchema,
  secondaryMuscles: z.array(muscleSchema),
  difficulty: difficultySchema,
  /** Everything that the exercise requires, the main item first. */
  equipment: z.array(equipmentSchema).min(1),
  trackingType: trackingTypeSchema,
  defaultSets: setCountSchema,
  /** Per side for a unilateral exercise. */
  defaultReps: repCountSchema.nullable(),
  defaultSec: targetSecSchema.nullable(),
  defaultRestSec: restSecSchema,
  /** Includes the bar; per dumbbell; the assistance for assisted_reps; null for bodyweight. */
  defaultLoadKg: z.number().positive().max(1000).nullable(),
  popularityRank: z.int().min(1),
});

/** exercises/<group>.json */
export const exerciseFactsFileSchema = z.array(exerciseFactsSchema);

/** locales/<locale>/exercises/<group>.json, keyed by nameKey. */
export const exerciseTextFileSchema = z.record(
  keySchema,
  z.strictObject({
    name: z.string().min(1).max(80),
    description: z.string(),
    formCues: z.array(z.string().min(1)),
    /** The importer matches on these, so each one must identify exactly one exercise. */
    aliases: z.array(z.string().min(1)),
  }),
);

const planExerciseSchema = z.strictObject({
  exercise: keySchema,
  sets: setCountSchema,
  reps: repCountSchema.optional(),
  repsMax: repCountSchema.optional(),
  targetSec: targetSecSchema.optional(),
  restSec: restSecSchema,
  warmupSetCount: z.int().min(0).max(5).default(0),
  supersetGroup: z.int().min(0).max(99).optional(),
});

const planWorkoutSchema = z.strictObject({
  progressionEnabled: z.boolean().default(true),
  exercises: z.array(planExerciseSchema).min(1).max(50),
});

const scheduleBlockSchema = z.strictObject({
  firstWeek: weekSchema,
  lastWeek: weekSchema,
  /** ISO weekday (1 is Monday) to workout key. */
  weekdays: z.record(z.string().regex(/^[1-7]$/), keySchema),
});

/** plans/<key>.json */
export const planFileSchema = z.strictObject({
  level: difficultySchema,
  weeks: weekSchema,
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
    name: z.string().min(1).max(60),
    description: z.string().min(1).max(1000),
    workouts: z.record(keySchema, z.string().min(1).max(60)),
  }),
);

/** ../media/manifest.json, keyed by nameKey. */
export const mediaManifestSchema = z.record(
  keySchema,
  z.object({ animationPath: z.string(), thumbnailPath: z.string() }),
);

export type PlanFile = z.infer<typeof planFileSchema>;
export type PlanWorkout = z.infer<typeof planWorkoutSchema>;
