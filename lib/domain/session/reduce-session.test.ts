import fc from 'fast-check';

import { createTestId } from '@/dev/testing/builders/row-builders';
import { buildSessionExercise, SessionDriver } from '@/dev/testing/session-driver';

import { getEntryProgress, getPhase } from './session-selectors';
import { getElapsedSec, getRemainingSec } from './session-time';

const positions = fc.nat(4);
const exerciseIds = fc.constantFrom('squat', 'row', 'plank');
const targets = { sets: 2, reps: 8, targetSec: null, loadKg: 40, restSec: 60 };
const values = fc.record(
  {
    loadKg: fc.option(fc.double()),
    actualReps: fc.integer({ min: -5, max: 2000 }),
    actualSec: fc.nat(90),
    setType: fc.constantFrom('normal', 'warmup', 'drop', 'failure'),
  },
  { requiredKeys: [] },
);
const workouts = fc.array(
  fc.record({
    exerciseId: exerciseIds,
    sets: fc.integer({ min: 1, max: 3 }),
    warmupSetCount: fc.nat(2),
    restSec: fc.constantFrom(0, 30, 90),
    supersetGroup: fc.constantFrom(null, 0),
  }),
  { maxLength: 4 },
);

function createCommands(types: string, fields = {}) {
  return fc.record({ type: fc.constantFrom(...types.split(' ')), ...fields });
}

const commands = fc.oneof(
  { weight: 12, arbitrary: createCommands('complete_set complete_set start_timed_set') },
  { weight: 6, arbitrary: createCommands('tick enter_background enter_foreground pause resume') },
  { weight: 3, arbitrary: createCommands('extend_rest skip_rest cancel_timed_set resume_stale') },
  { weight: 2, arbitrary: createCommands('go_to_next go_to_previous') },
  { weight: 1, arbitrary: createCommands('finish quit discard finish_stale') },
  {
    weight: 6,
    arbitrary: createCommands('edit_draft edit_set undo_set', { values, logIndex: fc.nat(4) }),
  },
  {
    weight: 8,
    arbitrary: createCommands(
      'go_to_exercise add_exercise swap_exercise remove_exercise move_exercise ' +
        'add_set remove_set add_warmup_set skip_warmup_sets dismiss_suggestion edit_rest',
      {
        restSec: fc.constantFrom(-5, 0, 45, 9000),
        position: positions,
        toIndex: positions,
        exercise: exerciseIds.map((id) => buildSessionExercise(id)),
        targets: fc.constant(targets),
      },
    ),
  },
);
/** A negative delay sets the device's clock back. */
const delays = fc.constantFrom(0, 0.4, 5, 45, 200, 20_000, -600);
const steps = fc.array(fc.tuple(delays, commands), { maxLength: 40, size: 'max' });

/** Calls `check` after each action of random sessions. */
function checkEveryStep(check) {
  const property = fc.property(workouts, steps, (workout, stepList) => {
    const driver = new SessionDriver(workout);
    for (const [delaySec, fields] of stepList) {
      const previousState = driver.state;
      const command = {
        ...fields,
        set: driver.currentSet?.key ?? { position: 0, setIndex: 0 },
        setLogId: previousState.setLogs[fields.logIndex]?.id ?? createTestId(),
      };
      driver.advanceClock(delaySec);
      driver.dispatch(command);
      check(driver, previousState, command);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
}

it('loses no logged set except the one that is undone', () => {
  checkEveryStep(({ state }, previousState, command) => {
    const undoneId = command.type === 'undo_set' ? command.setLogId : null;
    const slots = getEntryProgress(state).flatMap((progress) => progress.slots);
    const visibleIds = slots.map(({ log }) => log?.id);
    const lostLogs = [...previousState.setLogs, ...state.setLogs].filter(
      ({ id }) => id !== undoneId && !visibleIds.includes(id),
    );

    expect(lostLogs).toEqual([]);
  });
});

it('stores exactly the set logs of its state', () => {
  checkEveryStep(({ state, effects }) => {
    const storedLogs = new Map();
    for (const effect of effects) {
      if (effect.type === 'save_set_log') storedLogs.set(effect.setLog.id, effect.setLog);
      if (effect.type === 'delete_set_log') storedLogs.delete(effect.setLogId);
    }

    expect([...storedLogs.values()]).toEqual(state.setLogs);
  });
});

it('leaves no alert scheduled after the end, in a pause or without a countdown', () => {
  checkEveryStep(({ state, alert }) => {
    const isCounting = ['rest', 'timed_set'].includes(getPhase(state)) && state.pausedAtMs === null;

    expect(isCounting ? null : alert).toBeNull();
  });
});

it('gives no negative time', () => {
  checkEveryStep(({ state, nowMs }) => {
    const heldSeconds = state.setLogs.map(({ actualSec }) => actualSec ?? 0);
    const seconds = [getElapsedSec(state, nowMs), getRemainingSec(state, nowMs), ...heldSeconds];

    expect(Math.min(...seconds)).toBeGreaterThanOrEqual(0);
  });
});

it('keeps the planned counts equal to the slots of each kind', () => {
  checkEveryStep(({ state }) => {
    const progress = getEntryProgress(state);
    const slotCounts = progress.map(({ slots }) => slots.filter((slot) => !slot.isWarmup).length);

    expect(slotCounts).toEqual(progress.map(({ entry }) => entry.sets));
  });
});

it('always shows an entry of a plan that has one', () => {
  checkEveryStep(({ state }) => {
    const currentEntries = getEntryProgress(state).filter(({ isCurrent }) => isCurrent);

    expect(currentEntries).toHaveLength(Math.min(1, state.session.plan.length));
  });
});

it('survives a JSON round trip', () => {
  checkEveryStep(({ state }) => {
    expect(JSON.parse(JSON.stringify(state))).toEqual(state);
  });
});
