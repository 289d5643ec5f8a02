import { getReminderId } from '@/lib/db/account/reminder-repository';
import { getUserData, type UserData } from '@/lib/db/account/user-data-repository';
import type { UserDatabase } from '@/lib/db/database';
import { saveRows } from '@/lib/db/synced-rows';
import * as tables from '@/lib/db/synced-tables';
import { previewImport } from '@/lib/import/import-preview';
import { storeImport } from '@/lib/import/store-import';

import * as builders from './row-builders';

export type TrainingData = Omit<UserData, 'account' | 'feedbackMessages'>;

/** One row of each table, referring to each other. `text` is every name and note. */
export function buildTrainingData(text = 'Winter'): TrainingData {
  const exercise = builders.buildCustomExercise({ name: text });
  const exerciseId = exercise.id;
  const workout = builders.buildWorkout({
    name: text,
    weekdays: [1, 4],
    exercises: [builders.buildWorkoutExercise({ exerciseId, note: text })],
  });
  const workoutId = workout.id;
  const program = builders.buildProgram({
    name: text,
    slots: [builders.buildProgramSlot({ workoutId })],
  });
  const enrollment = builders.buildEnrollment({ programId: program.id });
  const session = builders.buildSession({
    workoutId,
    enrollmentId: enrollment.id,
    note: text,
    plan: [builders.buildPlanEntry({ exerciseId })],
  });
  return {
    customExercises: [exercise],
    workouts: [workout],
    programs: [program],
    programEnrollments: [enrollment],
    sessions: [session],
    setLogs: [
      builders.buildSetLog({ sessionId: session.id, exerciseId, loadKg: 13.75, note: text }),
    ],
    reminders: [builders.buildReminder({ id: getReminderId(3), weekday: 3 })],
  };
}

export function saveTrainingData(database: UserDatabase, data: TrainingData): Promise<void> {
  return database.write(async (tx) => {
    await saveRows(tx, tables.customExerciseTable, data.customExercises);
    await saveRows(tx, tables.workoutTable, data.workouts);
    await saveRows(tx, tables.programTable, data.programs);
    await saveRows(tx, tables.enrollmentTable, data.programEnrollments);
    await saveRows(tx, tables.sessionTable, data.sessions);
    await saveRows(tx, tables.setLogTable, data.setLogs);
    await saveRows(tx, tables.reminderTable, data.reminders);
  });
}

/** Returns the stored rows without `updatedAt`, which every write renews. */
export async function readTrainingData(database: UserDatabase): Promise<TrainingData> {
  const { account, feedbackMessages, ...data } = await database.read(getUserData);
  return JSON.parse(
    JSON.stringify(data, (key, value) => (key === 'updatedAt' ? undefined : value)),
  );
}

export async function importText(database: UserDatabase, text: string) {
  return storeImport(database, await previewImport(database, text, { unit: 'kg' }));
}
