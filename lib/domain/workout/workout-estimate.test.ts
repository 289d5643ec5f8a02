import { buildTarget } from '@/dev/testing/builders/training-fixtures';

import { estimateWorkout } from './workout-estimate';

it.each([
  ['no exercises', [], 0, 0],
  ['straight sets', [{}], 3, 90 + 3 * 40 + 2 * 90],
  ['warm-up sets', [{ warmupSetCount: 2 }], 3, 90 + 2 * 90 + 3 * 40 + 2 * 90],
  ['timed sets', [{ reps: null, targetSec: 45 }], 3, 90 + 3 * 65 + 2 * 90],
  ['a superset', [{ supersetGroup: 0 }, { supersetGroup: 0 }], 6, 2 * 90 + 6 * 40 + 2 * 90],
])('estimates a workout with %s', (_name, targets, setCount, estimatedSec) => {
  expect(estimateWorkout(targets.map(buildTarget))).toEqual({ setCount, estimatedSec });
});
