import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  Difficulty,
  EnrollmentStatus,
  Equipment,
  Muscle,
  SessionPlanEntry,
  SessionStatus,
  SetType,
  TrackingType,
} from '@/lib/api/generated/types.gen';

// Synced tables. A row can arrive before the row that it refers to, so there are no foreign keys.

const syncedColumns = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
  deletedAt: text('deleted_at'),
};

// SQLite uses a partial or expression index only for a query that repeats its terms literally.
export const isWorkingSet = sql`set_type <> 'warmup'`;
export const hasReps = sql`actual_reps > 0`;
export const hasHold = sql`actual_sec > 0`;
export const isPerformed = sql`(actual_reps > 0 or actual_sec > 0)`;
export const hasEstimate = sql`load_kg > 0 and actual_reps between 1 and 12`;
/** Epley's one-rep maximum times 30. One rep is the load itself. */
export const estimateRank = sql`load_kg * (case actual_reps when 1 then 30 else 30 + actual_reps end)`;
const isLive = sql`deleted_at is null`;

export const workouts = sqliteTable('workouts', {
  ...syncedColumns,
  name: text('name').notNull(),
  weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
  createdAt: text('created_at').notNull(),
  programId: text('program_id'),
});

export const workoutExercises = sqliteTable(
  'workout_exercises',
  {
    workoutId: text('workout_id').notNull(),
    id: text('id').notNull(),
    exerciseId: text('exercise_id').notNull(),
    position: integer('position').notNull(),
    sets: integer('sets').notNull(),
    reps: integer('reps'),
    loadKg: real('load_kg'),
    restSec: integer('rest_sec').notNull(),
    targetSec: integer('target_sec'),
    repsMax: integer('reps_max'),
    warmupSetCount: integer('warmup_set_count').notNull(),
    supersetGroup: integer('superset_group'),
    note: text('note'),
    progressionEnabled: integer('progression_enabled', { mode: 'boolean' }).notNull(),
    loadEditedAt: text('load_edited_at'),
  },
  (table) => [primaryKey({ columns: [table.workoutId, table.id] })],
);

export const programs = sqliteTable('programs', {
  ...syncedColumns,
  name: text('name').notNull(),
  description: text('description'),
  weeks: integer('weeks').notNull(),
  sourceProgramId: text('source_program_id'),
  createdAt: text('created_at').notNull(),
  level: text('level').$type<Difficulty>(),
});

export const programSlots = sqliteTable(
  'program_slots',
  {
    programId: text('program_id').notNull(),
    id: text('id').notNull(),
    week: integer('week').notNull(),
    weekday: integer('weekday').notNull(),
    workoutId: text('workout_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.programId, table.id] })],
);

export const programEnrollments = sqliteTable(
  'program_enrollments',
  {
    ...syncedColumns,
    programId: text('program_id').notNull(),
    startDate: text('start_date').notNull(),
    status: text('status').$type<EnrollmentStatus>().notNull(),
    endedAt: text('ended_at'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('program_enrollments_by_creation').on(table.createdAt, table.id)],
);

export const sessions = sqliteTable(
  'sessions',
  {
    ...syncedColumns,
    workoutId: text('workout_id'),
    enrollmentId: text('enrollment_id'),
    programWeek: integer('program_week'),
    startedAt: text('started_at').notNull(),
    endedAt: text('ended_at'),
    totalSec: integer('total_sec').notNull(),
    status: text('status').$type<SessionStatus>().notNull(),
    programWeekday: integer('program_weekday'),
    workoutName: text('workout_name'),
    localDate: text('local_date').notNull(),
    note: text('note'),
    plan: text('plan', { mode: 'json' }).$type<SessionPlanEntry[]>().notNull(),
  },
  (table) => [
    index('sessions_by_start').on(table.startedAt, table.id).where(isLive),
    index('sessions_by_local_date').on(table.localDate, table.startedAt, table.id).where(isLive),
    index('sessions_by_workout').on(table.workoutId, table.startedAt, table.id).where(isLive),
    index('sessions_by_enrollment').on(table.enrollmentId, table.startedAt, table.id).where(isLive),
  ],
);

export const setLogs = sqliteTable(
  'set_logs',
  {
    ...syncedColumns,
    sessionId: text('session_id').notNull(),
    exerciseId: text('exercise_id').notNull(),
    setIndex: integer('set_index').notNull(),
    targetReps: integer('target_reps'),
    actualReps: integer('actual_reps'),
    loadKg: real('load_kg'),
    completedAt: text('completed_at').notNull(),
    exercisePosition: integer('exercise_position').notNull(),
    setType: text('set_type').$type<SetType>().notNull(),
    targetSec: integer('target_sec'),
    actualSec: integer('actual_sec'),
    rpe: real('rpe'),
    distanceM: real('distance_m'),
    note: text('note'),
  },
  (table) => [
    index('set_logs_by_session')
      .on(table.sessionId, table.exercisePosition, table.setIndex)
      .where(isLive),
    index('set_logs_by_exercise').on(table.exerciseId, table.completedAt).where(isLive),
    index('set_logs_by_load')
      .on(table.exerciseId, table.loadKg, table.actualReps)
      .where(sql`${isLive} and ${isWorkingSet} and ${isPerformed}`),
    index('set_logs_by_estimate')
      .on(table.exerciseId, estimateRank)
      .where(sql`${isLive} and ${isWorkingSet} and ${hasEstimate}`),
    index('set_logs_by_reps')
      .on(table.exerciseId, table.actualReps, table.loadKg)
      .where(sql`${isLive} and ${isWorkingSet} and ${hasReps}`),
    index('set_logs_by_hold')
      .on(table.exerciseId, table.actualSec)
      .where(sql`${isLive} and ${isWorkingSet} and ${hasHold}`),
  ],
);

export const reminders = sqliteTable('reminders', {
  ...syncedColumns,
  weekday: integer('weekday').notNull(),
  time: text('time').notNull(),
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
});

export const customExercises = sqliteTable('custom_exercises', {
  ...syncedColumns,
  name: text('name').notNull(),
  primaryMuscle: text('primary_muscle').$type<Muscle>(),
  equipment: text('equipment', { mode: 'json' }).$type<Equipment[]>().notNull(),
  trackingType: text('tracking_type').$type<TrackingType>().notNull(),
  archivedAt: text('archived_at'),
  createdAt: text('created_at').notNull(),
});
