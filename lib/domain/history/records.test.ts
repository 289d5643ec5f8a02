import { buildSet } from '@/dev/testing/builders/training-fixtures';

import { toDisplayLoad, toLoadKg } from '../units';
import { estimateOneRepMax, getBests, getBrokenRecords, getNewRecords } from './records';

it.each([
  [100, 1, 100],
  [90, 5, 105],
  [60, 12, 84],
  [60, 13, null],
  [60, 0, null],
])('estimates the one-rep maximum of %d kg × %d as %s', (loadKg, reps, expected) => {
  expect(estimateOneRepMax(loadKg, reps)).toBe(expected);
});

it('estimates the one-rep maximum of 225 lb × 10 as 300 lb', () => {
  expect(toDisplayLoad(estimateOneRepMax(toLoadKg(225, 'lb'), 10), 'lb')).toBe(300);
});

it('takes each best from a different set', () => {
  const bests = getBests([buildSet(100, 1), buildSet(90, 5), buildSet(50, 20)], 'weight_reps');

  expect(bests).toMatchObject([
    { type: 'heaviest_load', value: 100 },
    { type: 'one_rep_max', value: 105 },
    { type: 'most_reps', value: 20 },
  ]);
});

it.each([
  ['more load', 'weight_reps', buildSet(82.5, 5), ['heaviest_load', 'one_rep_max']],
  ['more reps', 'weight_reps', buildSet(80, 6), ['one_rep_max', 'most_reps']],
  ['a heavy single', 'weight_reps', buildSet(85, 1), ['heaviest_load']],
  ['a tie', 'weight_reps', buildSet(80, 5), []],
  ['zero reps', 'weight_reps', buildSet(100, 0), []],
  ['a warm-up set', 'weight_reps', buildSet(100, 8, { setType: 'warmup' }), []],
  ['more added load', 'bodyweight_reps', buildSet(85, 5), ['heaviest_load']],
  ['less assistance', 'assisted_reps', buildSet(70, 5), ['least_assistance']],
  ['more assistance', 'assisted_reps', buildSet(90, 5), []],
] as const)('compares %s (%s) with 80 kg × 5', (_name, trackingType, set, expectedTypes) => {
  const records = getBrokenRecords(set, getBests([buildSet(80, 5)], trackingType));

  expect(records.map(({ type }) => type)).toEqual(expectedTypes);
});

it('counts a longer hold as a record', () => {
  const [previous, current] = [45, 50].map((actualSec) => buildSet(null, null, { actualSec }));

  expect(getNewRecords([current], [previous], 'duration')).toMatchObject([
    { type: 'longest_hold', value: 50, previousValue: 45 },
  ]);
});

it('finds no record in the first session of an exercise', () => {
  expect(getNewRecords([buildSet(60, 5), buildSet(70, 5)], [], 'weight_reps')).toEqual([]);
});
