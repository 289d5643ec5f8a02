import { SessionDriver } from '@/dev/testing/session-driver';

import { getPhase } from './session-selectors';

/** Completes every set and returns each one's exercise and the rest after it. */
function listSteps(driver: SessionDriver): string[] {
  const steps = [];
  while (driver.currentSet) {
    const { exerciseId } = driver.currentSet.entry;
    driver.completeSet();
    steps.push(`${exerciseId} ${driver.state.timer?.durationSec ?? 0}`);
  }
  return steps;
}

const row = { exerciseId: 'row', sets: 2, restSec: 120, supersetGroup: 0 };
const press = { exerciseId: 'press', sets: 2, restSec: 45, supersetGroup: 0 };

it.each([
  ['straight sets', [{ sets: 2 }], ['squat 90', 'squat 0']],
  ['a superset', [row, press], ['row 0', 'press 120', 'row 0', 'press 0']],
  [
    'an uneven superset',
    [{ ...row, sets: 1 }, press, { sets: 1 }],
    ['row 0', 'press 120', 'press 45', 'squat 0'],
  ],
  [
    'a superset with warm-up sets',
    [
      { ...row, sets: 1, warmupSetCount: 1 },
      { ...press, sets: 1, warmupSetCount: 1 },
    ],
    ['row 60', 'press 45', 'row 0', 'press 0'],
  ],
])('orders the sets and rests of %s', (_name, targets, expected) => {
  expect(listSteps(new SessionDriver(targets))).toEqual(expected);
});

it('returns to a skipped exercise before the end', () => {
  const driver = new SessionDriver([{ sets: 1 }, row]);

  driver.dispatch({ type: 'go_to_next' });

  expect(listSteps(driver)).toEqual(['row 120', 'row 120', 'squat 0']);
});

it('keeps a draft while another exercise is on screen', () => {
  const driver = new SessionDriver([{}, row]);
  driver.dispatch({ type: 'edit_draft', values: { loadKg: 70 } });

  driver.dispatch({ type: 'go_to_next' });
  driver.dispatch({ type: 'go_to_previous' });

  expect(driver.currentSet?.values.loadKg).toBe(70);
});

it('can show a finished exercise', () => {
  const driver = new SessionDriver([{ sets: 1, restSec: 0 }, row]);
  driver.completeSet();

  driver.dispatch({ type: 'go_to_exercise', position: 0 });

  expect(getPhase(driver.state)).toBe('exercise_done');
});
