import * as rows from '@/dev/testing/builders/row-builders';
import type { SyncedTableName } from '@/lib/db/schema/sync';
import type { SyncedRow } from '@/lib/db/synced-tables';

export const rowBuilders: [SyncedTableName, () => SyncedRow][] = [
  ['workouts', rows.buildWorkout],
  ['programs', () => rows.buildProgram({ slots: [rows.buildProgramSlot()] })],
  ['program-enrollments', rows.buildEnrollment],
  ['sessions', () => rows.buildSession({ plan: [rows.buildPlanEntry()] })],
  ['set-logs', rows.buildSetLog],
  ['reminders', rows.buildReminder],
  ['custom-exercises', rows.buildCustomExercise],
];

/** A table, what is wrong with the row, and the row. */
export const invalidRows: [SyncedTableName, string, SyncedRow][] = [
  ['set-logs', 'a load over the limit', rows.buildSetLog({ loadKg: 1001 })],
  ['set-logs', 'a NUL character', rows.buildSetLog({ note: 'a\0' })],
  ['set-logs', 'an unpaired surrogate', rows.buildSetLog({ note: 'a\ud83d' })],
  ['sessions', 'a date before 1900', rows.buildSession({ localDate: '1899-12-31' })],
  ['workouts', 'a repeated weekday', rows.buildWorkout({ weekdays: [1, 1] })],
  [
    'workouts',
    'a gap in its positions',
    rows.buildWorkout({ exercises: [rows.buildWorkoutExercise({ position: 1 })] }),
  ],
  [
    'programs',
    'two slots on one day',
    rows.buildProgram({ slots: [rows.buildProgramSlot(), rows.buildProgramSlot()] }),
  ],
];
