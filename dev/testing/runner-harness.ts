import { createFakeDevice } from '@/dev/services/fake-device';
import type { WorkoutExercise } from '@/lib/api/generated/types.gen';
import { listSetLogs } from '@/lib/db/history/set-log-repository';
import { saveWorkout } from '@/lib/db/planning/workout-repository';
import { getCurrentSet } from '@/lib/domain/session/current-set';
import type { SessionState } from '@/lib/domain/session/session-state';
import type { SetValues } from '@/lib/domain/set/set-values';
import type { SqlStorage } from '@/lib/services/sql-storage';
import { createSessionRunner } from '@/lib/session/session-runner';

import { buildExerciseInfo } from './builders/exercise-fixtures';
import { buildWorkout, buildWorkoutExercise } from './builders/row-builders';
import { interceptStatements } from './database/intercept-statements';
import { createMemorySqlStorage } from './database/node-sql-storage';
import { createTestDatabase } from './database/test-database';

/** Returns SQLite storage whose commits fail while `isFull()` holds, as on a full disk. */
function createFallibleStorage(isFull: () => boolean): SqlStorage {
  return interceptStatements(createMemorySqlStorage(), (sql) => {
    if (sql === 'commit' && isFull()) throw new Error('database or disk is full');
  });
}

/**
 * Starts a session of one exercise (by default 3 × 10 at 60 kg, 90 s of rest) on real SQLite and
 * a stand-in device. Call `jest.useFakeTimers()` first.
 */
export async function startRunnerHarness(targets: Partial<WorkoutExercise> = {}) {
  const device = createFakeDevice();
  const conditions = { isDiskFull: false, isSoundOn: true };
  const storageErrors: unknown[] = [];
  const sqlStorage = createFallibleStorage(() => conditions.isDiskFull);
  const database = await createTestDatabase({ clock: device.clock, sqlStorage });
  const exercise = buildExerciseInfo();
  const exercises = [buildWorkoutExercise({ exerciseId: exercise.id, ...targets })];
  const workout = await database.write((tx) => saveWorkout(tx, buildWorkout({ exercises })));
  device.notifier.setPermission('granted');

  const createRunner = () =>
    createSessionRunner({
      services: device,
      database,
      getExercise: () => exercise,
      isSoundOn: () => conditions.isSoundOn,
      describeAlert: ({ kind }) => ({ title: kind, body: '' }),
      onStorageError: (error) => storageErrors.push(error),
    });

  const harness = {
    device,
    database,
    workout,
    conditions,
    storageErrors,
    runner: createRunner(),

    getState(): SessionState {
      const state = harness.runner.store.getState();
      if (!state) throw new Error('The runner has no session');
      return state;
    },
    listStoredSets: () => database.read((db) => listSetLogs(db, harness.getState().session.id)),
    completeSet(values?: Partial<SetValues>) {
      const set = getCurrentSet(harness.getState())?.key;
      if (!set) throw new Error('The session has no pending set');
      return harness.runner.dispatch({
        type: 'complete_set',
        set,
        setLogId: device.createId(),
        values,
      });
    },
    /** Moves the clock and the timers, and waits for the steps that they start. */
    async advanceSeconds(seconds: number) {
      await jest.advanceTimersByTimeAsync(0);
      device.clock.advanceBy(seconds * 1000);
      await jest.advanceTimersByTimeAsync(seconds * 1000);
    },
    /** Replaces the runner with one that knows only the database, as after a kill. */
    async restart() {
      harness.runner.dispose();
      harness.runner = createRunner();
      await harness.runner.restore();
    },
  };
  await harness.runner.start({ workoutId: workout.id });
  return harness;
}
