import type { ZodObject } from 'zod';
import {
  zCustomExercise,
  zFeedbackMessage,
  zProgram,
  zProgramEnrollment,
  zProgramSlot,
  zReminder,
  zSession,
  zSessionPlanEntry,
  zSetLog,
  zUser,
  zWorkout,
  zWorkoutExercise,
} from '@/lib/api/generated/zod.gen';
import { toDisplayLoad } from '@/lib/domain/units';
import type { ExportDocument } from './export-document';

export interface CsvTable {
  name: string;
  columns: string[];
  rows: Record<string, unknown>[];
}

/** Children have tables of their own, and an export holds no deleted rows. */
const OMITTED_FIELDS = ['exercises', 'slots', 'plan', 'deletedAt'];

function listColumns(schema: ZodObject): string[] {
  return Object.keys(schema.shape)
    .filter((field) => !OMITTED_FIELDS.includes(field))
    .flatMap((field) => (field === 'exerciseId' ? [field, 'exerciseName'] : [field]));
}

function createTable(name: string, schema: ZodObject, rows: CsvTable['rows']): CsvTable {
  return { name, columns: listColumns(schema), rows };
}

function addParentColumn(column: string, table: CsvTable): CsvTable {
  return { ...table, columns: [column, ...table.columns] };
}

/** Adds the load in pounds, since 225 lb is hard to recognise as 102.0584 kg. */
function createSetLogTable(setLogs: ExportDocument['setLogs']): CsvTable {
  const rows = setLogs.map((set) => ({
    ...set,
    loadLb: set.loadKg && toDisplayLoad(set.loadKg, 'lb'),
  }));
  return { name: 'set_logs', columns: [...listColumns(zSetLog), 'loadLb'], rows };
}

export function listCsvTables(document: ExportDocument): CsvTable[] {
  const { workouts, programs, sessions } = document;
  const workoutExercises = workouts.flatMap(({ id, exercises }) =>
    exercises.map((exercise) => ({ ...exercise, workoutId: id })),
  );
  const slots = programs.flatMap(({ id, slots }) =>
    slots.map((slot) => ({ ...slot, programId: id })),
  );
  const planEntries = sessions.flatMap(({ id, plan }) =>
    plan.map((entry) => ({ ...entry, sessionId: id })),
  );

  return [
    createTable('account', zUser, [document.account]),
    createTable('custom_exercises', zCustomExercise, document.customExercises),
    createTable('workouts', zWorkout, workouts),
    addParentColumn(
      'workoutId',
      createTable('workout_exercises', zWorkoutExercise, workoutExercises),
    ),
    createTable('programs', zProgram, programs),
    addParentColumn('programId', createTable('program_slots', zProgramSlot, slots)),
    createTable('program_enrollments', zProgramEnrollment, document.programEnrollments),
    createTable('sessions', zSession, sessions),
    addParentColumn('sessionId', createTable('session_exercises', zSessionPlanEntry, planEntries)),
    createSetLogTable(document.setLogs),
    createTable('reminders', zReminder, document.reminders),
    createTable('feedback_messages', zFeedbackMessage, document.feedbackMessages),
  ];
}
