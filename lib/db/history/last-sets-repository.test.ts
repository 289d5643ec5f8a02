import { buildExerciseInfo } from '@/dev/testing/builders/exercise-fixtures';
import {
  buildPlanEntry,
  buildSession,
  buildSetLog,
  buildUser,
} from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import { toDisplayLoad } from '@/lib/domain/units';

import { getStartingTargets } from './last-sets-repository';
import { saveSession } from './session-repository';
import { saveSetLogs } from './set-log-repository';

const exercise = buildExerciseInfo({ equipment: ['barbell'], defaultLoadKg: 20 });

it('starts from the default load without history', async () => {
  const database = await createTestDatabase();

  expect(await database.read((db) => getStartingTargets(db, exercise))).toMatchObject({
    loadKg: 20,
    reps: exercise.defaultReps,
  });
});

it('rounds the default load to the 45 lb bar for a lifter in pounds', async () => {
  const database = await createTestDatabase({ user: buildUser({ weightUnit: 'lb' }) });

  const { loadKg } = await database.read((db) => getStartingTargets(db, exercise));

  expect(toDisplayLoad(loadKg, 'lb')).toBe(45);
});

it('starts from the first working set of the last session', async () => {
  const database = await createTestDatabase();
  const session = buildSession();
  const ids = { sessionId: session.id, exerciseId: exercise.id };
  await database.write(async (tx) => {
    await saveSession(tx, session);
    await saveSetLogs(tx, [
      buildSetLog({ ...ids, setIndex: 0, setType: 'warmup', loadKg: 40 }),
      buildSetLog({ ...ids, setIndex: 1, loadKg: 80 }),
    ]);
  });

  expect(await database.read((db) => getStartingTargets(db, exercise))).toMatchObject({
    loadKg: 80,
  });
});

it("pairs last time's load with last time's rep range", async () => {
  const database = await createTestDatabase();
  const plan = [buildPlanEntry({ exerciseId: exercise.id, reps: 3, repsMax: 5 })];
  const session = buildSession({ plan });
  await database.write(async (tx) => {
    await saveSession(tx, session);
    await saveSetLogs(tx, [
      buildSetLog({ sessionId: session.id, exerciseId: exercise.id, loadKg: 140, actualReps: 4 }),
    ]);
  });

  const targets = await database.read((db) => getStartingTargets(db, exercise));

  expect(targets).toEqual({ loadKg: 140, reps: 3, repsMax: 5, targetSec: null });
});
