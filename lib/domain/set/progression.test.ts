import {
  buildPerformance,
  buildSet,
  buildSets,
  buildTarget,
  KG_BARBELL,
  LB_BARBELL,
} from '@/dev/testing/builders/training-fixtures';

import { toLoadKg } from '../units';
import { getSuggestion } from './progression';

const KG_MACHINE = { ...KG_BARBELL, equipment: ['machine'] };
const KG_DUMBBELL = { ...KG_BARBELL, equipment: ['dumbbell'] };
const NO_SMALL_PLATES = { barLoad: 20, plates: [{ load: 5, pairCount: 10 }] };
const HOME_GYM = { ...KG_BARBELL, plateSettings: { kg: NO_SMALL_PLATES, lb: NO_SMALL_PLATES } };

function suggestAfter(sessions, targetOverrides = {}, context = KG_BARBELL) {
  const target = buildTarget(targetOverrides);
  const performances = sessions.map((sets, index) => ({
    ...buildPerformance(sets, target),
    startedAt: new Date(Date.UTC(2027, 0, 9 - index)).toISOString(),
  }));
  return getSuggestion(target, performances, context);
}

it.each([
  [80, 82.5, KG_BARBELL],
  [81, 82.5, KG_BARBELL],
  [225, 230, LB_BARBELL],
  [12, 14, KG_DUMBBELL],
  [5, 6, KG_DUMBBELL],
  [60, 70, HOME_GYM],
])('raises %d to %d when every set reached the target', (load, expected, context) => {
  const sets = buildSets(toLoadKg(load, context.weightUnit), [5, 5, 5]);

  expect(suggestAfter([sets], {}, context)).toMatchObject({
    reason: 'target_reached',
    field: 'loadKg',
    value: toLoadKg(expected, context.weightUnit),
  });
});

it.each([
  [100, 90, KG_BARBELL],
  [82.5, 75, KG_BARBELL],
  [225, 200, LB_BARBELL],
  [8, 6, KG_DUMBBELL],
])('lowers %d to %d after three misses', (load, expected, context) => {
  const miss = buildSets(toLoadKg(load, context.weightUnit), [5, 4, 3]);

  expect(suggestAfter([miss, miss, miss], {}, context)).toMatchObject({
    reason: 'repeated_misses',
    value: toLoadKg(expected, context.weightUnit),
  });
});

const miss = buildSets(80, [5, 5, 4]);

it.each([
  ['no history', [], {}],
  ['two misses', [miss, miss], {}],
  ['three misses at different loads', [miss, miss, buildSets(85, [3, 3, 3])], {}],
  ['three misses with the empty bar', Array(3).fill(buildSets(20, [4, 4, 4])), {}],
  ['a set left out', [buildSets(80, [5, 5])], {}],
  ['three sessions inside the rep range', Array(3).fill(buildSets(80, [8, 7, 6])), { repsMax: 8 }],
  ['progression off', [buildSets(80, [5, 5, 5])], { progressionEnabled: false }],
  ['the maximum load', [buildSets(1000, [5, 5, 5])], {}],
])('suggests nothing with %s', (_name, sessions, target) => {
  expect(suggestAfter(sessions, target)).toBeNull();
});

it('raises the load at the top of a rep range', () => {
  expect(suggestAfter([buildSets(80, [8, 8, 8])], { repsMax: 8 })?.value).toBe(82.5);
});

it('ignores the reps of warm-up and drop sets', () => {
  const warmup = buildSet(40, 2, { setType: 'warmup' });
  const drop = buildSet(60, 3, { setType: 'drop' });

  expect(suggestAfter([[warmup, ...buildSets(80, [5, 5, 5]), drop]])?.value).toBe(82.5);
});

it.each([
  ['a deload', { progressionEnabled: false }],
  ['another rep target', { reps: 12 }],
])('looks past %s', (_name, overrides) => {
  const performances = [
    {
      ...buildPerformance(buildSets(50, [12, 12, 12]), buildTarget(overrides)),
      startedAt: '2027-01-06T18:00:00.000Z',
    },
    buildPerformance(buildSets(80, [5, 5, 5])),
  ];

  expect(getSuggestion(buildTarget(), performances, KG_BARBELL)?.value).toBe(82.5);
});

it.each([
  ['lowers', [buildSets(30, [5, 5, 5])], 27.5],
  ['removes', [buildSets(2.5, [5, 5, 5])], 0],
  ['raises', Array(3).fill(buildSets(30, [4, 3, 3])), 32.5],
])('%s the assistance', (_name, sessions, expected) => {
  const suggestion = suggestAfter(sessions, { trackingType: 'assisted_reps' }, KG_MACHINE);

  expect(suggestion?.value).toBe(expected);
});

it('follows its own entry when a session holds the exercise twice', () => {
  const backOff = buildTarget({ position: 1 });
  const performances = [
    buildPerformance(buildSets(100, [5, 5, 5])),
    buildPerformance(buildSets(80, [5, 5, 5]), backOff),
  ];

  expect(getSuggestion(backOff, performances, KG_BARBELL)?.value).toBe(82.5);
});

it('adds a rep to the weakest set of a bodyweight exercise', () => {
  const suggestion = suggestAfter([buildSets(null, [8, 7, 6])], {
    trackingType: 'bodyweight_reps',
  });

  expect(suggestion).toMatchObject({ field: 'actualReps', previousValue: 6, value: 7 });
});

it('adds five seconds to a hold', () => {
  const target = { trackingType: 'duration', sets: 1, reps: null, targetSec: 30 };

  const suggestion = suggestAfter([[buildSet(null, null, { actualSec: 30 })]], target);

  expect(suggestion).toMatchObject({ field: 'actualSec', value: 35 });
});

describe('a first session with another rep target than 5', () => {
  function suggestForReps(reps, load, context) {
    const sets = buildSets(toLoadKg(load, context.weightUnit), [5, 5, 5]);
    return getSuggestion(buildTarget({ reps }), [buildPerformance(sets)], context);
  }

  it.each([
    [10, 100, 87.5, KG_BARBELL],
    [12, 120, 100, KG_BARBELL],
    [10, 225, 195, LB_BARBELL],
  ])('for %d reps lowers %d to %d', (reps, load, expected, context) => {
    expect(suggestForReps(reps, load, context)).toMatchObject({
      reason: 'higher_rep_target',
      value: toLoadKg(expected, context.weightUnit),
    });
  });

  it.each([
    ['fewer reps', 3, 100],
    ['two more reps', 7, 100],
    ['the empty bar', 12, 20],
  ])('suggests nothing for %s', (_name, reps, load) => {
    expect(suggestForReps(reps, load, KG_BARBELL)).toBeNull();
  });
});
