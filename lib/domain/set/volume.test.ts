import { buildSet } from '@/dev/testing/builders/training-fixtures';

import { getVolumeKg } from './volume';

const sets = [
  buildSet(40, 8, { setType: 'warmup' }),
  buildSet(80, 5),
  buildSet(60, 8, { setType: 'drop' }),
  buildSet(null, 10),
];

it.each([
  ['weight_reps', 880],
  ['bodyweight_reps', 880],
  ['assisted_reps', 0],
  ['duration', 0],
] as const)('sums the working sets of a %s exercise to %d kg', (trackingType, expected) => {
  expect(getVolumeKg(sets, trackingType)).toBe(expected);
});
