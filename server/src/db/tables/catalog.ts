import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { LocalizedList, LocalizedText } from '../../schemas/catalog.ts';
import {
  checkLocalizedList,
  checkLocalizedText,
  checkMediaPath,
  checkNameKey,
  checkNonEmptyList,
  checkRange,
  checkUuid,
} from '../checks.ts';
import {
  createLoadColumn,
  createProgramSlotColumns,
  createWorkoutExerciseColumns,
  datetime,
} from '../columns.ts';
import { difficultyEnum, equipmentEnum, muscleEnum, trackingTypeEnum } from './enums.ts';

/** One row with the time of the last catalog change. Triggers lock and advance it. */
export const catalogClock = pgTable('catalog_clock', { updatedAt: datetime().notNull() });

/** The bundled content as last seeded. A stored value that differs from it is an editor's. */
export const catalogSeeds = pgTable('catalog_seeds', {
  id: uuid().primaryKey(),
  content: jsonb().$type<Record<string, unknown>>().notNull(),
});

function createCatalogColumns() {
  return {
    id: uuid().primaryKey().defaultRandom(),
    nameKey: text().notNull(),
    names: jsonb().$type<LocalizedText>().notNull(),
    description: jsonb().$type<LocalizedText>().notNull(),
    equipment: equipmentEnum().array().notNull(),
    active: boolean().notNull().default(true),
    updatedAt: datetime()
      .notNull()
      .default(sql`now()`),
  };
}

export const exercises = pgTable(
  'exercises',
  {
    ...createCatalogColumns(),
    formCues: jsonb().$type<LocalizedList>().notNull(),
    aliases: jsonb().$type<LocalizedList>().notNull().default({ en: [] }),
    primaryMuscle: muscleEnum().notNull(),
    muscleGroups: muscleEnum().array().notNull(),
    difficulty: difficultyEnum().notNull(),
    trackingType: trackingTypeEnum().notNull(),
    defaultSets: smallint().notNull(),
    defaultReps: smallint(),
    defaultSec: smallint(),
    defaultRestSec: smallint().notNull(),
    defaultLoadKg: createLoadColumn(),
    popularityRank: integer().notNull(),
    animationPath: text(),
    thumbnailPath: text(),
  },
  (table) => [
    checkUuid(table.id),
    checkNameKey(table.nameKey),
    checkLocalizedText(table.names, 120),
    checkLocalizedText(table.description, 2000),
    checkLocalizedList(table.formCues),
    checkLocalizedList(table.aliases),
    checkNonEmptyList(table.equipment),
    checkNonEmptyList(table.muscleGroups),
    checkRange(table.defaultSets, 1, 20),
    checkRange(table.defaultReps, 1, 100),
    checkRange(table.defaultSec, 1, 3600),
    checkRange(table.defaultRestSec, 0, 600),
    checkRange(table.defaultLoadKg, 0, 1000),
    checkRange(table.popularityRank, 1, 100_000),
    checkMediaPath(table.animationPath),
    checkMediaPath(table.thumbnailPath),
    check('muscle_groups_starts_with_primary_muscle', sql`muscle_groups[1] = primary_muscle`),
    check(
      'defaults_match_tracking_type',
      sql`CASE WHEN tracking_type = 'duration' THEN default_sec ELSE default_reps END IS NOT NULL`,
    ),
  ],
);

export const curatedPrograms = pgTable(
  'curated_programs',
  {
    ...createCatalogColumns(),
    level: difficultyEnum().notNull(),
    weeks: smallint().notNull(),
    coverExerciseId: uuid()
      .notNull()
      .references(() => exercises.id),
    sortOrder: integer().notNull(),
  },
  (table) => [
    checkUuid(table.id),
    checkNameKey(table.nameKey),
    checkLocalizedText(table.names, 60),
    checkLocalizedText(table.description, 1000),
    checkNonEmptyList(table.equipment),
    checkRange(table.weeks, 1, 12),
  ],
);

export const curatedWorkouts = pgTable(
  'curated_workouts',
  {
    programId: uuid()
      .notNull()
      .references(() => curatedPrograms.id),
    id: uuid().notNull().defaultRandom(),
    position: smallint().notNull(),
    names: jsonb().$type<LocalizedText>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.programId, table.id] }),
    checkUuid(table.id),
    checkLocalizedText(table.names, 60),
  ],
);

export const curatedWorkoutExercises = pgTable(
  'curated_workout_exercises',
  { programId: uuid().notNull(), ...createWorkoutExerciseColumns() },
  (table) => [
    primaryKey({ columns: [table.programId, table.workoutId, table.id] }),
    foreignKey({
      name: 'workout_exists',
      columns: [table.programId, table.workoutId],
      foreignColumns: [curatedWorkouts.programId, curatedWorkouts.id],
    }).onDelete('cascade'),
    foreignKey({
      name: 'exercise_exists',
      columns: [table.exerciseId],
      foreignColumns: [exercises.id],
    }),
    checkUuid(table.id),
    checkRange(table.position, 0, 49),
    checkRange(table.sets, 1, 20),
    checkRange(table.reps, 1, 100),
    checkRange(table.repsMax, 1, 100),
    checkRange(table.loadKg, 0, 1000),
    checkRange(table.restSec, 0, 600),
    checkRange(table.targetSec, 1, 3600),
    checkRange(table.warmupSetCount, 0, 5),
    checkRange(table.supersetGroup, 0, 99),
    check('note_length_is_1_to_500', sql`length(note) BETWEEN 1 AND 500`),
    check('has_reps_or_target_sec', sql`coalesce(reps, target_sec) IS NOT NULL`),
  ],
);

export const curatedProgramSlots = pgTable(
  'curated_program_slots',
  createProgramSlotColumns(),
  (table) => [
    primaryKey({ columns: [table.programId, table.id] }),
    unique('one_slot_per_week_and_weekday').on(table.programId, table.week, table.weekday),
    foreignKey({
      name: 'workout_exists',
      columns: [table.programId, table.workoutId],
      foreignColumns: [curatedWorkouts.programId, curatedWorkouts.id],
    }).onDelete('cascade'),
    checkUuid(table.id),
    checkRange(table.week, 1, 12),
    checkRange(table.weekday, 1, 7),
  ],
);
