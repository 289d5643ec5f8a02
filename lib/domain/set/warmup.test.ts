import { KG_BARBELL, LB_BARBELL } from '@/dev/testing/builders/training-fixtures';

import { toDisplayLoad, toLoadKg } from '../units';
import { getWarmupSet } from './warmup';

it.each([
  [100, KG_BARBELL, ['60 × 5']],
  [100, KG_BARBELL, ['40 × 8', '60 × 5', '80 × 3']],
  [82.5, KG_BARBELL, ['40 × 8', '62.5 × 3']],
  [30, KG_BARBELL, ['20 × 8', '20 × 5', '25 × 3']],
  [15, KG_BARBELL, ['15 × 5']],
  [225, LB_BARBELL, ['90 × 8', '135 × 5', '180 × 3']],
  [315, LB_BARBELL, ['95 × 8', '140 × 8', '190 × 5', '235 × 3', '285 × 2']],
  [22, { ...KG_BARBELL, equipment: ['dumbbell'] }, ['10 × 8', '16 × 3']],
])('ramps up to %d (case %#)', (load, context, expected) => {
  const unit = context.weightUnit;
  const workingSet = { loadKg: toLoadKg(load, unit), actualReps: 5, actualSec: null };
  const input = {
    workingSet,
    trackingType: 'weight_reps',
    warmupSetCount: expected.length,
    context,
  };

  const sets = expected.map((_, index) => getWarmupSet(input, index));

  expect(sets.map((set) => `${toDisplayLoad(set.loadKg, unit)} × ${set.actualReps}`)).toEqual(
    expected,
  );
});

it.each([
  ['bodyweight_reps', [10, 7, null], [null, 4, null]],
  ['assisted_reps', [25, 8, null], [35, 4, null]],
  ['duration', [null, null, 45], [null, null, 23]],
])('makes an easier set of a %s exercise', (trackingType, working, expected) => {
  const toAmounts = ([loadKg, actualReps, actualSec]) => ({ loadKg, actualReps, actualSec });
  const context = { ...KG_BARBELL, equipment: ['machine'] };
  const input = { workingSet: toAmounts(working), trackingType, warmupSetCount: 1, context };

  expect(getWarmupSet(input, 0)).toEqual(toAmounts(expected));
});
