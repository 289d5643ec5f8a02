import {
  buildPerformance,
  buildSet,
  buildSets,
  buildTarget,
} from '@/dev/testing/builders/training-fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';
import type { SetLog } from '@/lib/api/generated/types.gen';

import { getSetAdvice } from './set-advice';

const RANGE_TARGET = { sets: 3, reps: 8, repsMax: 12 };

function startProgramSession(lastSets: SetLog[]) {
  const performances = [buildPerformance(lastSets, buildTarget(RANGE_TARGET))];
  const driver = new SessionDriver([RANGE_TARGET], { performances, bestSets: [] });
  driver.state.session.enrollmentId = 'enrollment';
  return driver;
}

function getAdvice({ state, currentSet }: SessionDriver) {
  return currentSet && getSetAdvice(state, currentSet);
}

it('explains how to pick a load without history', () => {
  expect(getAdvice(startProgramSession([]))).toEqual({ type: 'first_attempt' });
});

it('names the top of the rep range after a result inside it', () => {
  const driver = startProgramSession(buildSets(60, [8, 8, 8]));

  expect(getAdvice(driver)).toEqual({ type: 'rep_range', repsMax: 12 });
});

it('asks for no extra rep after a miss', () => {
  expect(getAdvice(startProgramSession(buildSets(60, [6, 6, 5])))).toBeNull();
});

it('gives no advice after the first set', () => {
  const driver = startProgramSession(buildSets(60, [8, 8, 8]));

  driver.completeSet();

  expect(getAdvice(driver)).toBeNull();
});

it.each([
  ['straight sets', [60, 60, 60], false],
  ['a rising ramp', [50, 55, 60], true],
  ['a top set with lighter sets after it', [60, 50, 50], false],
])('isForLaterSet of a suggestion after %s', (_name, loads, isForLaterSet) => {
  const driver = startProgramSession(loads.map((load) => buildSet(load, 12)));

  expect(getAdvice(driver)).toMatchObject({ suggestion: { value: 62.5 }, isForLaterSet });
});
