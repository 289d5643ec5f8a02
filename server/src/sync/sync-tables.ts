import type { PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import * as tables from '../db/tables/synced.ts';
import { customExerciseSchema } from '../schemas/custom-exercise.ts';
import {
  programEnrollmentSchema,
  programSchema,
  pushedProgramEnrollmentSchema,
} from '../schemas/program.ts';
import { reminderSchema } from '../schemas/reminder.ts';
import { pushedSessionSchema, sessionSchema, setLogSchema } from '../schemas/session.ts';
import type { SyncedRow } from '../schemas/synced-row.ts';
import { workoutSchema } from '../schemas/workout.ts';

/** Rows that travel inside their parent and are replaced with it. */
export interface ChildTable {
  /** The parent's array field. */
  field: string;
  table: PgTable;
  parentIdField: string;
  orderByFields: string[];
}

export interface SyncTable {
  /** The path segment after /v1/sync/. */
  name: string;
  /** Names the OpenAPI components and operations. */
  typeName: string;
  table: PgTable;
  rowSchema: z.ZodObject;
  /** Differs from `rowSchema` where a default depends on another field. */
  pushedRowSchema: z.ZodType<SyncedRow>;
  children?: ChildTable;
}

export const syncTables: SyncTable[] = [
  {
    name: 'workouts',
    typeName: 'Workout',
    table: tables.workouts,
    rowSchema: workoutSchema,
    pushedRowSchema: workoutSchema,
    children: {
      field: 'exercises',
      table: tables.workoutExercises,
      parentIdField: 'workoutId',
      orderByFields: ['position'],
    },
  },
  {
    name: 'programs',
    typeName: 'Program',
    table: tables.programs,
    rowSchema: programSchema,
    pushedRowSchema: programSchema,
    children: {
      field: 'slots',
      table: tables.programSlots,
      parentIdField: 'programId',
      orderByFields: ['week', 'weekday'],
    },
  },
  {
    name: 'program-enrollments',
    typeName: 'ProgramEnrollment',
    table: tables.programEnrollments,
    rowSchema: programEnrollmentSchema,
    pushedRowSchema: pushedProgramEnrollmentSchema,
  },
  {
    name: 'sessions',
    typeName: 'Session',
    table: tables.sessions,
    rowSchema: sessionSchema,
    pushedRowSchema: pushedSessionSchema,
  },
  {
    name: 'set-logs',
    typeName: 'SetLog',
    table: tables.setLogs,
    rowSchema: setLogSchema,
    pushedRowSchema: setLogSchema,
  },
  {
    name: 'reminders',
    typeName: 'Reminder',
    table: tables.reminders,
    rowSchema: reminderSchema,
    pushedRowSchema: reminderSchema,
  },
  {
    name: 'custom-exercises',
    typeName: 'CustomExercise',
    table: tables.customExercises,
    rowSchema: customExerciseSchema,
    pushedRowSchema: customExerciseSchema,
  },
];
