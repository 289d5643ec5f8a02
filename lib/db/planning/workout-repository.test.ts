import {
  buildProgram,
  buildProgramSlot,
  buildSession,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/builders/row-builders';
import { createMemorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import { getIds } from '@/lib/collections';

import { getSession, saveSession } from '../history/session-repository';
import { getProgram, saveProgram } from './program-repository';
import { deleteWorkout, getWorkout, listWorkouts, saveWorkout } from './workout-repository';

it('keeps the order of reordered exercises after a restart', async () => {
  const sqlStorage = createMemorySqlStorage();
  const database = await createTestDatabase({ sqlStorage });
  const workout = buildWorkout({
    exercises: Array.from({ length: 20 }, () => buildWorkoutExercise()),
  });
  const exercises = [...workout.exercises].reverse();
  await database.write((tx) => saveWorkout(tx, workout));
  await database.write((tx) => saveWorkout(tx, { ...workout, exercises }));
  await database.close();

  const reopened = await createTestDatabase({ sqlStorage });

  const stored = await reopened.read((db) => getWorkout(db, workout.id));
  expect(getIds(stored!.exercises)).toEqual(getIds(exercises));
});

it('replaces the exercises whole', async () => {
  const database = await createTestDatabase();
  const workout = await database.write((tx) => saveWorkout(tx, buildWorkout()));
  const exercises = [buildWorkoutExercise()];

  await database.write((tx) => saveWorkout(tx, { ...workout, exercises }));

  expect(await database.read(listWorkouts)).toMatchObject([{ exercises }]);
});

it('lists the oldest workout first', async () => {
  const database = await createTestDatabase();
  for (const createdAt of ['2027-01-02T00:00:00.000Z', '2027-01-01T00:00:00.000Z']) {
    await database.write((tx) =>
      saveWorkout(tx, buildWorkout({ name: createdAt.slice(0, 10), createdAt })),
    );
  }

  expect(await database.read(listWorkouts)).toMatchObject([
    { name: '2027-01-01' },
    { name: '2027-01-02' },
  ]);
});

describe('a workout with a session and a program slot', () => {
  async function createHistory() {
    const database = await createTestDatabase();
    const workout = buildWorkout();
    const slots = [buildProgramSlot({ workoutId: workout.id })];
    return database.write(async (tx) => ({
      database,
      workout: await saveWorkout(tx, workout),
      session: await saveSession(tx, buildSession({ workoutId: workout.id })),
      program: await saveProgram(tx, buildProgram({ slots })),
    }));
  }

  it('leaves the session unchanged when edited', async () => {
    const { database, workout, session } = await createHistory();

    await database.write((tx) => saveWorkout(tx, { ...workout, name: 'Renamed' }));

    expect(await database.read((db) => getSession(db, session.id))).toEqual(session);
  });

  it('gives the session a null workoutId when deleted, without rewriting it', async () => {
    const { database, workout, session } = await createHistory();

    await database.write((tx) => deleteWorkout(tx, workout.id));

    expect(await database.read((db) => getSession(db, session.id))).toEqual({
      ...session,
      workoutId: null,
    });
  });

  it('hides the slot when deleted, without rewriting the program', async () => {
    const { database, workout, program } = await createHistory();

    await database.write((tx) => deleteWorkout(tx, workout.id));

    expect(await database.read((db) => getProgram(db, program.id))).toEqual({
      ...program,
      slots: [],
    });
  });
});
