import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';
import {
  buildWorkout,
  buildWorkoutExercise,
  createTestId,
} from '@/dev/testing/builders/row-builders';
import { createHistoryDatabase } from '@/dev/testing/database/history-database';
import type { Session } from '@/lib/api/generated/types.gen';
import { addLocalDays } from '@/lib/domain/local-date';

import { saveWorkout } from '../planning/workout-repository';
import {
  getLoggedSession,
  hasHistory,
  HISTORY_PAGE_SIZE,
  listCalendarSessions,
  listHistoryPage,
  type HistoryFilter,
} from './history-repository';
import { deleteSession } from './session-repository';

const squat = createTestId();
const IN_PROGRESS = { status: 'in_progress', endedAt: null } as const;

async function countMatches(fields: Partial<Session>, filter: HistoryFilter) {
  const database = await createHistoryDatabase(
    buildLoggedSession('2027-01-04', { [squat]: [{}] }, fields),
  );
  return (await database.read((db) => listHistoryPage(db, filter))).length;
}

it('lists every session once across pages, newest first', async () => {
  const loggedSessions = Array.from({ length: HISTORY_PAGE_SIZE + 5 }, (_, index) =>
    buildLoggedSession(addLocalDays('2026-12-01', Math.floor(index / 3)), {}),
  );
  const database = await createHistoryDatabase(...loggedSessions);

  const firstPage = await database.read((db) => listHistoryPage(db));
  const secondPage = await database.read((db) => listHistoryPage(db, {}, firstPage.at(-1)));

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(
    loggedSessions.map(({ session }) => session.id).reverse(),
  );
});

it('totals the working sets of a session', async () => {
  const sets = { [squat]: [{ setType: 'warmup' as const }, { loadKg: 100, actualReps: 5 }, {}] };
  const database = await createHistoryDatabase(buildLoggedSession('2027-01-04', sets));

  expect(await database.read((db) => listHistoryPage(db))).toMatchObject([
    { exerciseTotals: [{ exerciseId: squat, setCount: 2, loadRepsKg: 1100 }] },
  ]);
});

it('lists a session in progress once it has a set', async () => {
  const withSet = buildLoggedSession('2027-01-04', { [squat]: [{}] }, IN_PROGRESS);
  const withoutSet = buildLoggedSession('2027-01-05', {}, IN_PROGRESS);
  const database = await createHistoryDatabase(withSet, withoutSet);

  expect(await database.read((db) => listHistoryPage(db))).toMatchObject([
    { id: withSet.session.id },
  ]);
});

it('has no history once its only session is deleted', async () => {
  const logged = buildLoggedSession('2027-01-04', { [squat]: [{}] });
  const database = await createHistoryDatabase(logged);

  await database.write((tx) => deleteSession(tx, logged.session.id));

  expect(await database.read(hasHistory)).toBe(false);
});

it('keeps a session trained at 00:55 in Tokyo on its local date in the calendar', async () => {
  const fields = { startedAt: '2026-12-31T15:55:00.000Z', localDate: '2027-01-01' };
  const database = await createHistoryDatabase(buildLoggedSession('2027-01-01', {}, fields));

  expect(await database.read((db) => listCalendarSessions(db, '2026-12-01'))).toEqual([]);
  expect(await database.read((db) => listCalendarSessions(db, '2027-01-01'))).toHaveLength(1);
});

it('leaves a session unchanged when its workout is edited', async () => {
  const workout = buildWorkout({ exercises: [buildWorkoutExercise({ exerciseId: squat })] });
  const logged = buildLoggedSession('2027-01-04', { [squat]: [{}] }, { workoutId: workout.id });
  const database = await createHistoryDatabase(logged);
  await database.write((tx) => saveWorkout(tx, workout));
  const expected = await database.read((db) => getLoggedSession(db, logged.session.id));

  const exercises = [buildWorkoutExercise({ sets: 5 })];
  await database.write((tx) => saveWorkout(tx, { ...workout, name: 'Renamed', exercises }));

  expect(await database.read((db) => getLoggedSession(db, logged.session.id))).toEqual(expected);
});

it.each([
  [{ date: '2027-01-04' }, 1],
  [{ date: '2027-01-05' }, 0],
  [{ lastDate: '2027-01-04' }, 1],
  [{ lastDate: '2027-01-03' }, 0],
])('filters by %j', async (filter, expectedCount) => {
  expect(await countMatches({}, filter)).toBe(expectedCount);
});

it.each([
  ['PUSH', { workoutName: 'Push day' }, 1],
  ['ubung', { workoutName: 'ÜBUNG' }, 1],
  ['épaule', { workoutName: 'Epaules' }, 1],
  ['ноги', { workoutName: 'Ноги' }, 1],
  ['اكتاف', { workoutName: 'أكتاف' }, 1],
  ['knee push', { workoutName: 'Push', note: 'Sore knee' }, 1],
  ['knee', { workoutName: null, note: 'Sore knee' }, 1],
  ['[a]*', { note: 'Plan [A]*' }, 1],
  ['knee pull', { workoutName: 'Push', note: 'Sore knee' }, 0],
  ['*', { workoutName: 'Push' }, 0],
  ["%'", { workoutName: 'Push' }, 0],
])('searches for %s in %j', async (text, fields, expectedCount) => {
  expect(await countMatches(fields, { search: { text, exerciseIds: [] } })).toBe(expectedCount);
});

it('finds a session by one of its exercises', async () => {
  expect(await countMatches({}, { search: { text: 'squat', exerciseIds: [squat] } })).toBe(1);
});
