import {
  buildCustomExercise,
  buildPlanEntry,
  buildSession,
  buildSetLog,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';

import type { UserDatabase, WriteTransaction } from '../database';
import { saveActiveSession } from '../history/active-session-repository';
import { saveSession } from '../history/session-repository';
import { saveSetLogs } from '../history/set-log-repository';
import { deleteWorkout, saveWorkout } from '../planning/workout-repository';
import {
  applyCustomExerciseEdit,
  setCustomExerciseArchived,
  type CustomExerciseEdit,
} from './custom-exercise-edits';
import { getCustomExercise, saveCustomExercise } from './custom-exercise-repository';

const exercise = buildCustomExercise();
const { id: exerciseId, name, primaryMuscle, equipment, trackingType } = exercise;
const workout = buildWorkout({ exercises: [buildWorkoutExercise({ exerciseId })] });
let database: UserDatabase;

function applyEdit(changes: Partial<CustomExerciseEdit>) {
  const edit = { id: exerciseId, name, primaryMuscle, equipment, trackingType, ...changes };
  return database.write((tx) => applyCustomExerciseEdit(tx, edit));
}

const setArchived = (isArchived: boolean) =>
  database.write((tx) => setCustomExerciseArchived(tx, { id: exerciseId, isArchived }));

async function startSession(tx: WriteTransaction) {
  const plan = [buildPlanEntry({ exerciseId })];
  const session = buildSession({ status: 'in_progress', endedAt: null, plan });
  await saveSession(tx, session);
  await saveActiveSession(tx, { sessionId: session.id, state: {} });
}

beforeEach(async () => {
  database = await createTestDatabase();
  await database.write((tx) => saveCustomExercise(tx, exercise));
});

afterEach(() => database.close());

it('changes the tracking type of an unused exercise', async () => {
  expect(await applyEdit({ trackingType: 'duration' })).toMatchObject({ trackingType: 'duration' });
});

it.each<[string, (tx: WriteTransaction) => Promise<unknown>]>([
  ['a workout', (tx) => saveWorkout(tx, workout)],
  ['a set log', (tx) => saveSetLogs(tx, [buildSetLog({ exerciseId })])],
  ['the running session', startSession],
])('refuses to change the tracking type of an exercise in %s', async (_usage, saveUsage) => {
  await database.write(saveUsage);
  await expect(applyEdit({ trackingType: 'duration' })).rejects.toThrow('in use');
});

it('changes the tracking type after the only workout with the exercise is deleted', async () => {
  await database.write((tx) => saveWorkout(tx, workout));
  await database.write((tx) => deleteWorkout(tx, workout.id));
  expect(await applyEdit({ trackingType: 'duration' })).toMatchObject({ trackingType: 'duration' });
});

it('renames an exercise that is in use', async () => {
  await database.write((tx) => saveWorkout(tx, workout));
  expect(await applyEdit({ name: 'Prowler' })).toMatchObject({ name: 'Prowler' });
});

it('keeps createdAt and archivedAt through an edit', async () => {
  await setArchived(true);
  expect(await applyEdit({ name: 'Prowler' })).toMatchObject({
    createdAt: exercise.createdAt,
    archivedAt: expect.any(String),
  });
});

it('restores an archived exercise', async () => {
  await setArchived(true);
  await setArchived(false);
  const stored = await database.read((db) => getCustomExercise(db, exerciseId));
  expect(stored?.archivedAt).toBeNull();
});
