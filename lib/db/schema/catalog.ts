import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  CuratedWorkout,
  Difficulty,
  Equipment,
  LocalizedList,
  LocalizedText,
  Muscle,
  ProgramSlot,
  TrackingType,
} from '@/lib/api/generated/types.gen';

const catalogColumns = {
  id: text('id').primaryKey(),
  nameKey: text('name_key').notNull(),
  names: text('names', { mode: 'json' }).$type<LocalizedText>().notNull(),
  description: text('description', { mode: 'json' }).$type<LocalizedText>().notNull(),
  equipment: text('equipment', { mode: 'json' }).$type<Equipment[]>().notNull(),
  active: integer('active', { mode: 'boolean' }).notNull(),
  updatedAt: text('updated_at').notNull(),
};

export const exercises = sqliteTable('exercises', {
  ...catalogColumns,
  formCues: text('form_cues', { mode: 'json' }).$type<LocalizedList>().notNull(),
  aliases: text('aliases', { mode: 'json' }).$type<LocalizedList>().notNull(),
  primaryMuscle: text('primary_muscle').$type<Muscle>().notNull(),
  muscleGroups: text('muscle_groups', { mode: 'json' }).$type<Muscle[]>().notNull(),
  difficulty: text('difficulty').$type<Difficulty>().notNull(),
  trackingType: text('tracking_type').$type<TrackingType>().notNull(),
  defaultSets: integer('default_sets').notNull(),
  defaultReps: integer('default_reps'),
  defaultSec: integer('default_sec'),
  defaultRestSec: integer('default_rest_sec').notNull(),
  defaultLoadKg: real('default_load_kg'),
  popularityRank: integer('popularity_rank').notNull(),
  animationPath: text('animation_path'),
  thumbnailPath: text('thumbnail_path'),
});

export const curatedPrograms = sqliteTable('curated_programs', {
  ...catalogColumns,
  level: text('level').$type<Difficulty>().notNull(),
  weeks: integer('weeks').notNull(),
  coverExerciseId: text('cover_exercise_id').notNull(),
  sortOrder: integer('sort_order').notNull(),
  workouts: text('workouts', { mode: 'json' }).$type<CuratedWorkout[]>().notNull(),
  slots: text('slots', { mode: 'json' }).$type<ProgramSlot[]>().notNull(),
});
