import { buildSessionExercise, SessionDriver } from '@/dev/testing/session-driver';

import { getEntryProgress, getPhase } from './session-selectors';
import { getUpdatedWorkoutExercises } from './workout-changes';

const targets = { sets: 1, reps: 10, targetSec: null, loadKg: 30, restSec: 60 };
const exercise = buildSessionExercise('lunge');

function startAfterOneSet() {
  const driver = new SessionDriver([{}, { exerciseId: 'row' }]);
  driver.completeSet();
  return driver;
}

function listProgress(driver: SessionDriver): string {
  return getEntryProgress(driver.state)
    .map((item) => `${item.entry.exerciseId} ${item.doneSetCount}/${item.plannedSetCount}`)
    .join(', ');
}

function getUpdatedExercises(driver: SessionDriver) {
  return getUpdatedWorkoutExercises(driver.state, driver.workout.exercises, () => 'new');
}

it.each([
  [{ type: 'add_set', position: 0 }, 'squat 1/4, row 0/3'],
  [{ type: 'remove_set', position: 0 }, 'squat 1/2, row 0/3'],
  [{ type: 'remove_exercise', position: 0 }, 'squat 1/1, row 0/3'],
  [{ type: 'remove_exercise', position: 1 }, 'squat 1/3'],
  [{ type: 'move_exercise', position: 1, toIndex: 0 }, 'row 0/3, squat 1/3'],
  [{ type: 'add_exercise', exercise, targets }, 'squat 1/3, row 0/3, lunge 0/1'],
  [{ type: 'swap_exercise', position: 0, exercise, targets }, 'squat 1/1, lunge 0/2, row 0/3'],
  [{ type: 'swap_exercise', position: 1, exercise, targets }, 'squat 1/3, lunge 0/3'],
])('applies plan change %#', (command, expected) => {
  const driver = startAfterOneSet();

  driver.dispatch(command);

  expect(listProgress(driver)).toBe(expected);
});

it('shows the replacement of the current exercise with the same rep target', () => {
  const driver = startAfterOneSet();

  driver.dispatch({ type: 'swap_exercise', position: 0, exercise, targets });

  expect(driver.currentSet?.values).toMatchObject({ loadKg: 30, actualReps: 5 });
});

it('skips the remaining warm-up sets', () => {
  const driver = new SessionDriver([{ warmupSetCount: 3 }]);
  driver.completeSet();

  driver.dispatch({ type: 'skip_warmup_sets', position: 0 });

  expect(driver.currentSet).toMatchObject({ isWarmup: false, number: 1, key: { setIndex: 1 } });
});

it('keeps a session that started empty open after its last planned set', () => {
  const driver = new SessionDriver([]);
  driver.dispatch({ type: 'add_exercise', exercise, targets });

  driver.completeSet();

  expect(getPhase(driver.state)).toBe('plan_done');
});

it('keeps the deadline of a running rest when the rest time changes', () => {
  const driver = startAfterOneSet();
  const { timer } = driver.state;

  driver.dispatch({ type: 'edit_rest', position: 0, restSec: 15 });

  expect(driver.state.timer).toEqual(timer);
});

it('stores a blank note as null', () => {
  const driver = new SessionDriver([{ note: 'Seat 2' }]);

  driver.dispatch({ type: 'edit_exercise_note', position: 0, note: '  ' });

  expect(driver.currentSet?.entry.note).toBeNull();
});

describe('getUpdatedWorkoutExercises', () => {
  it('finds no change in other loads, skipped warm-ups or an early finish', () => {
    const driver = new SessionDriver([{ warmupSetCount: 2 }]);

    driver.dispatch({ type: 'skip_warmup_sets', position: 0 });
    driver.completeSet({ loadKg: 100 });
    driver.dispatch({ type: 'finish' });

    expect(getUpdatedExercises(driver)).toBeNull();
  });

  it('keeps the ids of reordered duplicates of an exercise', () => {
    const driver = new SessionDriver([{ reps: 5 }, { reps: 12 }]);

    driver.dispatch({ type: 'move_exercise', position: 1, toIndex: 0 });

    expect(getUpdatedExercises(driver)).toMatchObject([
      { id: 'workout-exercise-1', position: 0, reps: 12 },
      { id: 'workout-exercise-0', position: 1, reps: 5 },
    ]);
  });

  it('takes a changed rest time', () => {
    const driver = new SessionDriver([{ restSec: 90 }]);

    driver.dispatch({ type: 'edit_rest', position: 0, restSec: 180 });

    expect(getUpdatedExercises(driver)).toMatchObject([{ restSec: 180 }]);
  });

  it('gives a new exercise the load that was lifted', () => {
    const driver = new SessionDriver([{}]);

    driver.dispatch({ type: 'swap_exercise', position: 0, exercise, targets });
    driver.completeSet({ loadKg: 35 });

    expect(getUpdatedExercises(driver)).toMatchObject([
      { id: 'new', exerciseId: 'lunge', position: 0, sets: 3, loadKg: 35 },
    ]);
  });
});
