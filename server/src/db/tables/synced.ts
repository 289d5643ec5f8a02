import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import type { SessionPlanEntry } from '../../schemas/session.ts';
import {
  createLoadColumn,
  createProgramSlotColumns,
  createWorkoutExerciseColumns,
  datetime,
} from '../columns.ts';
import { createUserIdColumn } from './accounts.ts';
import {
  difficultyEnum,
  enrollmentStatusEnum,
  equipmentEnum,
  muscleEnum,
  sessionStatusEnum,
  setTypeEnum,
  trackingTypeEnum,
} from './enums.ts';

// A row can arrive before the row that it refers to, so synced rows have no foreign keys
// to each other.
function createSyncColumns() {
  return {
    userId: createUserIdColumn(),
    id: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    updatedAt: datetime().notNull(),
    deletedAt: datetime(),
  };
}

function createSyncIndexes(table: Record<'userId' | 'id' | 'revision', ExtraConfigColumn>) {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
  ];
}

export const workouts = pgTable(
  'workouts',
  {
    ...createSyncColumns(),
    name: text().notNull(),
    weekdays: smallint().array().notNull(),
    createdAt: datetime().notNull(),
    programId: uuid(),
  },
  createSyncIndexes,
);

export const workoutExercises = pgTable(
  'workout_exercises',
  { userId: createUserIdColumn(), ...createWorkoutExerciseColumns(), loadEditedAt: datetime() },
  (table) => [primaryKey({ columns: [table.userId, table.workoutId, table.id] })],
);

export const programs = pgTable(
  'programs',
  {
    ...createSyncColumns(),
    name: text().notNull(),
    description: text(),
    weeks: smallint().notNull(),
    sourceProgramId: uuid(),
    createdAt: datetime().notNull(),
    level: difficultyEnum(),
  },
  createSyncIndexes,
);

export const programSlots = pgTable(
  'program_slots',
  { userId: createUserIdColumn(), ...createProgramSlotColumns() },
  (table) => [primaryKey({ columns: [table.userId, table.programId, table.id] })],
);

export const programEnrollments = pgTable(
  'program_enrollments',
  {
    ...createSyncColumns(),
    programId: uuid().notNull(),
    startDate: date().notNull(),
    status: enrollmentStatusEnum().notNull(),
    endedAt: datetime(),
    createdAt: datetime().notNull(),
  },
  createSyncIndexes,
);

export const sessions = pgTable(
  'sessions',
  {
    ...createSyncColumns(),
    workoutId: uuid(),
    enrollmentId: uuid(),
    programWeek: smallint(),
    programWeekday: smallint(),
    startedAt: datetime().notNull(),
    endedAt: datetime(),
    totalSec: integer().notNull(),
    status: sessionStatusEnum().notNull(),
    workoutName: text(),
    localDate: date().notNull(),
    note: text(),
    plan: jsonb().$type<SessionPlanEntry[]>().notNull(),
  },
  createSyncIndexes,
);

export const setLogs = pgTable(
  'set_logs',
  {
    ...createSyncColumns(),
    sessionId: uuid().notNull(),
    exerciseId: uuid().notNull(),
    exercisePosition: smallint().notNull(),
    setIndex: smallint().notNull(),
    setType: setTypeEnum().notNull(),
    targetReps: smallint(),
    actualReps: smallint(),
    loadKg: createLoadColumn(),
    targetSec: integer(),
    actualSec: integer(),
    rpe: doublePrecision(),
    distanceM: doublePrecision(),
    note: text(),
    completedAt: datetime().notNull(),
  },
  createSyncIndexes,
);

export const reminders = pgTable(
  'reminders',
  {
    ...createSyncColumns(),
    weekday: smallint().notNull(),
    time: text().notNull(),
    enabled: boolean().notNull(),
  },
  createSyncIndexes,
);

export const customExercises = pgTable(
  'custom_exercises',
  {
    ...createSyncColumns(),
    name: text().notNull(),
    primaryMuscle: muscleEnum(),
    equipment: equipmentEnum().array().notNull(),
    trackingType: trackingTypeEnum().notNull(),
    archivedAt: datetime(),
    createdAt: datetime().notNull(),
  },
  createSyncIndexes,
);
