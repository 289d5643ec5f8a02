import type * as z from 'zod';

import { isStorableText } from '@/lib/domain/storable-text';
import { roundToDecimals } from '@/lib/domain/units';

import {
  zAccountSettings,
  zCustomExercise,
  zFeedbackMessage,
  zProgram,
  zProgramEnrollment,
  zReminder,
  zSession,
  zSetLog,
  zWorkout,
} from './generated/zod.gen';

// The generated schemas, plus the server's rules that OpenAPI cannot express.

const LOAD_DECIMAL_COUNT = 4;
const MIN_DATE = '1900-01-01';
const DATE_FIELD_PATTERN = /(At|Date)$/;

function isStorableValue(value: unknown, fieldName = ''): boolean {
  if (typeof value === 'string') {
    return DATE_FIELD_PATTERN.test(fieldName) ? value >= MIN_DATE : isStorableText(value);
  }
  if (typeof value !== 'object' || value === null) return true;
  return Object.entries(value).every(([key, child]) => isStorableValue(child, key));
}

function requireStorableValues<Schema extends z.ZodType>(schema: Schema): Schema {
  return schema.refine(
    (row) => isStorableValue(row),
    `Expected dates from ${MIN_DATE}, and text without NUL characters or unpaired surrogates`,
  );
}

function hasUniqueValues(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

/** The server stores loads with four decimals, and every device must hold the same value. */
function roundLoad<Row extends { loadKg: number | null }>(row: Row): Row {
  if (row.loadKg === null) return row;
  return { ...row, loadKg: roundToDecimals(row.loadKg, LOAD_DECIMAL_COUNT) };
}

export const workoutSchema = requireStorableValues(zWorkout)
  .overwrite((workout) => ({ ...workout, exercises: workout.exercises.map(roundLoad) }))
  .refine(({ weekdays }) => hasUniqueValues(weekdays), 'Expected unique weekdays')
  .refine(({ exercises }) => hasUniqueValues(exercises.map(({ id }) => id)), 'Expected unique ids')
  .refine(({ exercises }) => {
    const positions = exercises.map(({ position }) => position);
    return hasUniqueValues(positions) && Math.max(...positions) < exercises.length;
  }, 'Expected positions 0 to n-1');

export const programSchema = requireStorableValues(zProgram)
  .refine(({ slots }) => hasUniqueValues(slots.map(({ id }) => id)), 'Expected unique ids')
  .refine(
    ({ slots }) => hasUniqueValues(slots.map(({ week, weekday }) => `${week}:${weekday}`)),
    'Expected one slot per week and weekday',
  );

export const enrollmentSchema = requireStorableValues(zProgramEnrollment);
export const sessionSchema = requireStorableValues(zSession);
export const setLogSchema = requireStorableValues(zSetLog).overwrite(roundLoad);
export const reminderSchema = requireStorableValues(zReminder);
export const customExerciseSchema = requireStorableValues(zCustomExercise);
export const accountSettingsSchema = requireStorableValues(zAccountSettings);
export const feedbackMessageSchema = requireStorableValues(zFeedbackMessage);
