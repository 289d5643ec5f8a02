import { buildExercise } from '@/dev/testing/builders/row-builders';
import { createStrongCsv, type StrongRow } from '@/dev/testing/import-fixtures';
import type { TrackingType } from '@/lib/api/generated/types.gen';
import { parseLog } from './csv/parse-log';
import { buildLogRows } from './log-rows';
import { matchExercises } from './matching/exercise-matches';

const timedRow = { weight: '0', reps: '0', seconds: '40' };

/** Imports `rows`, which all match one catalog exercise of `trackingType`. */
async function buildSession(rows: StrongRow[], trackingType: TrackingType) {
  const exercise = buildExercise({ names: { en: 'Barbell Deadlift' }, trackingType });
  const knownExercises = { catalog: [exercise], custom: [] };
  const log = await parseLog(createStrongCsv(rows), { unit: 'kg' });
  const matches = await matchExercises(log, knownExercises);
  const { sessions } = await buildLogRows({ log, matches }, knownExercises, new Date());
  return sessions[0];
}

it.each<[string, StrongRow[], TrackingType, TrackingType]>([
  ['timed sets', [timedRow], 'weight_reps', 'duration'],
  ['a distance', [{ reps: '0', distance: '0.04' }], 'weight_reps', 'duration'],
  ['counted and timed sets', [{}, timedRow], 'weight_reps', 'weight_reps'],
  ['counted sets', [{}], 'duration', 'bodyweight_reps'],
  ['counted sets and an empty set', [{}, { reps: '0' }], 'duration', 'bodyweight_reps'],
  ['only an empty set', [{ weight: '0', reps: '0' }], 'duration', 'duration'],
  ['counted sets', [{}], 'assisted_reps', 'assisted_reps'],
])(
  'tracks an entry with %s (%j) of a %s exercise as %s',
  async (_sets, rows, type, expectedType) => {
    const imported = await buildSession(rows, type);

    expect(imported?.session.plan).toMatchObject([{ trackingType: expectedType }]);
  },
);

it("keeps the values that the exercise's tracking type does not use", async () => {
  const imported = await buildSession([{ seconds: '40', distance: '0.04' }], 'duration');

  expect(imported?.setLogs).toMatchObject([
    { loadKg: 100, actualReps: 5, actualSec: 40, distanceM: 40 },
  ]);
});
