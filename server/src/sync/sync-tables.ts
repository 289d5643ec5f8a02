import { customExerciseSchema } from '../schemas/custom-exercise.ts';
import {
  programEnrollmentSchema,
  programSchema,
  pushedProgramEnrollmentSchema,
} from '../schemas/program.ts';
import { reminderSchema } from '../schemas/reminder.ts';
import { pushedSessionSchema, sessionSchema, setLogSchema } from '../schemas/session.ts';
import { workoutSchema } from '../schemas/workout.ts';
import type { z } from 'zod';

export interface SyncTable {
  name: string;
  typeName: string;
  rowSchema: z.ZodObject;
  pushedRowSchema: z.ZodType;
}

export const syncTables: SyncTable[] = [
  {
    name: 'workouts',
    typeName: 'Workout',
    rowSchema: workoutSchema,
    pushedRowSchema: workoutSchema,
  },
  {
    name: 'programs',
    typeName: 'Program',
    rowSchema: programSchema,
    pushedRowSchema: programSchema,
  },
  {
    name: 'program-enrollments',
    typeName: 'ProgramEnrollment',
    rowSchema: programEnrollmentSchema,
    pushedRowSchema: pushedProgramEnrollmentSchema,
  },
  {
    name: 'sessions',
    typeName: 'Session',
    rowSchema: sessionSchema,
    pushedRowSchema: pushedSessionSchema,
  },
  { name: 'set-logs', typeName: 'SetLog', rowSchema: setLogSchema, pushedRowSchema: setLogSchema },
  {
    name: 'reminders',
    typeName: 'Reminder',
    rowSchema: reminderSchema,
    pushedRowSchema: reminderSchema,
  },
  {
    name: 'custom-exercises',
    typeName: 'CustomExercise',
    rowSchema: customExerciseSchema,
    pushedRowSchema: customExerciseSchema,
  },
];
