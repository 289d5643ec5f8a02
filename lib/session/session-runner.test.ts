import { startRunnerHarness } from '@/dev/testing/runner-harness';
import { getSession, listSessions } from '@/lib/db/history/session-repository';
import { saveWorkout } from '@/lib/db/planning/workout-repository';
import { getCurrentSet } from '@/lib/domain/session/current-set';
import type { SessionCommand } from '@/lib/domain/session/session-action';

import { loadPreviousVolumeKg } from './previous-volume';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('logging a set', () => {
  it('starts the rest and keeps the reps after the load is edited', async () => {
    const { runner, completeSet, listStoredSets, getState } = await startRunnerHarness();

    await runner.dispatch({ type: 'edit_draft', values: { loadKg: 13.75 } });
    await completeSet();

    expect(await listStoredSets()).toMatchObject([{ loadKg: 13.75, actualReps: 10 }]);
    expect(getState().timer?.kind).toBe('rest');
  });

  it('stores one set for a double tap', async () => {
    const { completeSet, listStoredSets } = await startRunnerHarness();

    await Promise.all([completeSet(), completeSet()]);

    expect(await listStoredSets()).toHaveLength(1);
  });

  it('does not apply the values of a double tap to the next set', async () => {
    const { completeSet, getState } = await startRunnerHarness();

    await Promise.all([completeSet({ actualReps: 7 }), completeSet({ actualReps: 7 })]);

    expect(getCurrentSet(getState())?.values.actualReps).toBe(10);
  });
});

describe('a kill', () => {
  const commandsByPhase: Record<string, SessionCommand[]> = {
    set: [{ type: 'skip_rest' }, { type: 'edit_draft', values: { loadKg: 62.5 } }],
    rest: [],
    pause: [{ type: 'pause' }],
  };

  it.each(Object.entries(commandsByPhase))('during a %s loses nothing', async (_, commands) => {
    const harness = await startRunnerHarness();
    await harness.completeSet();
    for (const command of commands) await harness.runner.dispatch(command);
    const expectedState = harness.getState();
    const expectedAlerts = harness.device.notifier.getScheduled();

    await harness.advanceSeconds(20);
    await harness.restart();

    expect(harness.getState()).toEqual(expectedState);
    expect(harness.device.notifier.getScheduled()).toEqual(expectedAlerts);
  });

  it('on the summary does not reopen it', async () => {
    const harness = await startRunnerHarness({ sets: 1 });
    await harness.completeSet();

    await harness.restart();

    expect(harness.runner.store.getState()).toBeNull();
  });
});

describe('a failed write', () => {
  it('is reported', async () => {
    const { conditions, completeSet, storageErrors } = await startRunnerHarness();
    conditions.isDiskFull = true;

    expect(await completeSet()).toBe(false);
    expect(storageErrors).toHaveLength(1);
  });

  it('leaves the state, the rows and the alerts as they were', async () => {
    const harness = await startRunnerHarness();
    const expectedState = harness.getState();
    harness.conditions.isDiskFull = true;

    await harness.completeSet();

    expect(harness.getState()).toBe(expectedState);
    expect(await harness.listStoredSets()).toEqual([]);
    expect(harness.device.notifier.getScheduled()).toEqual([]);
  });

  it('of a draft does not change what the set logs', async () => {
    const { runner, conditions, completeSet, listStoredSets } = await startRunnerHarness();
    conditions.isDiskFull = true;
    await runner.dispatch({ type: 'edit_draft', values: { loadKg: 65 } });
    conditions.isDiskFull = false;

    await completeSet({ loadKg: 65 });

    expect(await listStoredSets()).toMatchObject([{ loadKg: 65 }]);
  });

  it('at the end of a rest is tried again', async () => {
    const { conditions, completeSet, advanceSeconds, getState } = await startRunnerHarness();
    await completeSet();
    conditions.isDiskFull = true;
    await advanceSeconds(90);
    conditions.isDiskFull = false;

    await advanceSeconds(3);

    expect(getState().timer).toBeNull();
  });
});

describe('starting and ending', () => {
  it('starts no second session while one is in progress', async () => {
    const { runner, database } = await startRunnerHarness();

    await runner.start({ isEmpty: true });

    expect(await database.read(listSessions)).toHaveLength(1);
  });

  it('stores a quit session as abandoned, and closes it', async () => {
    const { runner, database } = await startRunnerHarness();

    await runner.dispatch({ type: 'quit' });

    expect(await database.read(listSessions)).toMatchObject([{ status: 'abandoned' }]);
    expect(runner.store.getState()).toBeNull();
  });

  it('leaves no session after a discard', async () => {
    const { runner, database } = await startRunnerHarness();

    await runner.dispatch({ type: 'discard' });

    expect(await database.read(listSessions)).toEqual([]);
  });

  it('keeps the plan and the name of a session whose workout is edited', async () => {
    const { database, workout, completeSet, getState } = await startRunnerHarness({ sets: 1 });
    await completeSet();
    const exercises = workout.exercises.map((exercise) => ({ ...exercise, sets: 5 }));

    await database.write((tx) => saveWorkout(tx, { ...workout, name: 'Renamed', exercises }));

    const session = await database.read((db) => getSession(db, getState().session.id));
    expect(session).toMatchObject({ workoutName: 'Push', plan: [{ sets: 1 }] });
  });

  it('keeps the date of its start for a session that passes midnight', async () => {
    const { runner, device, workout, completeSet, getState } = await startRunnerHarness({
      sets: 1,
    });
    await runner.dispatch({ type: 'discard' });
    device.clock.setNow('2027-01-11T23:55:00');
    await runner.start({ workoutId: workout.id });

    device.clock.setNow('2027-01-12T00:55:00');
    await completeSet();

    expect(getState().session).toMatchObject({ localDate: '2027-01-11', totalSec: 3600 });
  });
});

describe('the next session', () => {
  async function startSecondSession() {
    const harness = await startRunnerHarness({ sets: 1 });
    await harness.completeSet();
    await harness.advanceSeconds(86_400);
    await harness.runner.start({ workoutId: harness.workout.id });
    return harness;
  }

  it('suggests more load from the stored history', async () => {
    const { getState } = await startSecondSession();

    expect(getCurrentSet(getState())?.values.loadKg).toBe(62.5);
  });

  it('is compared with the volume of the previous one', async () => {
    const { database, getState } = await startSecondSession();

    expect(await database.read((db) => loadPreviousVolumeKg(db, getState().session))).toBe(600);
  });
});
