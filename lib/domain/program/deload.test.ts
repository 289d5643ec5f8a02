import { buildWorkout } from '@/dev/testing/builders/row-builders';
import { buildPerformance, buildSets, buildTarget } from '@/dev/testing/builders/training-fixtures';
import { buildSessionExercise, START_MS } from '@/dev/testing/session-driver';
import type { WeightUnit, Workout } from '@/lib/api/generated/types.gen';

import { getUpcomingTargets } from '../session/upcoming-targets';
import type { Performance } from '../set/exercise-history';
import { toDisplayLoad, toLoadKg } from '../units';

const deloadTarget = buildTarget({ loadKg: 20, reps: 3, progressionEnabled: false });
const deload = buildWorkout({ programId: 'program', exercises: [deloadTarget] });
const buildWorkingPerformance = (loadKg: number) => buildPerformance(buildSets(loadKg, [5, 5, 5]));

/** Returns the first set's load in `weightUnit`. `performances` are newest first. */
function getFirstLoad(
  workout: Workout,
  performances: Performance[],
  weightUnit: WeightUnit = 'kg',
) {
  const [target] = getUpcomingTargets({
    nowMs: START_MS,
    source: { type: 'workout', workout },
    exercises: [buildSessionExercise('squat', { performances, bestSets: [] })],
    settings: { weightUnit, plateSettings: null },
  });
  return toDisplayLoad(target.entry.loadKg ?? 0, weightUnit);
}

it.each([
  [100, 80],
  [102.5, 82.5],
  [22.5, 20],
])('starts a deload after %d kg at %d kg', (workingKg, expected) => {
  expect(getFirstLoad(deload, [buildWorkingPerformance(workingKg)])).toBe(expected);
});

it('rounds a deload to pound plates', () => {
  expect(getFirstLoad(deload, [buildWorkingPerformance(toLoadKg(235, 'lb'))], 'lb')).toBe(190);
});

it('follows the working load rather than an earlier deload', () => {
  const earlierDeload = buildPerformance(buildSets(60, [3, 3]), deloadTarget);

  expect(getFirstLoad(deload, [earlierDeload, buildWorkingPerformance(100)])).toBe(80);
});

it('keeps a load that the lifter edited after the last working session', () => {
  const edited = { ...deloadTarget, loadKg: 70, loadEditedAt: '2027-01-10T00:00:00.000Z' };

  expect(getFirstLoad({ ...deload, exercises: [edited] }, [buildWorkingPerformance(100)])).toBe(70);
});

it('keeps the target of an exercise without history', () => {
  expect(getFirstLoad(deload, [])).toBe(20);
});

it("does not lighten the lifter's own workout for having progression off", () => {
  expect(getFirstLoad({ ...deload, programId: null }, [buildWorkingPerformance(100)])).toBe(100);
});
