import { createStrongCsv, type StrongRow } from '@/dev/testing/import-fixtures';
import { parseLog } from '../csv/parse-log';
import { matchExercises, type KnownExercises } from './exercise-matches';

async function matchRow(row: StrongRow, known: Partial<KnownExercises> = {}) {
  const log = await parseLog(createStrongCsv([row]), { unit: 'kg' });
  const [match] = await matchExercises(log, { catalog: [], custom: [], ...known });
  return match;
}

it.each([
  [{ exercise: 'Zercher Squat' }, 'weight_reps'],
  [{ exercise: 'Muscle Up', weight: '0' }, 'bodyweight_reps'],
  [{ exercise: 'Ring Dip (Weighted)' }, 'bodyweight_reps'],
  [{ exercise: 'Ring Dip (Assisted)' }, 'assisted_reps'],
  [{ exercise: 'L-Sit', weight: '0', reps: '0', seconds: '20' }, 'duration'],
])('tracks the unknown exercise %j as %s', async (row, loggedTrackingType) => {
  expect(await matchRow(row)).toMatchObject({ exerciseId: null, loggedTrackingType });
});

it("matches the lifter's own exercise of the same name", async () => {
  const custom = [{ id: 'own', name: 'zercher squat', trackingType: 'weight_reps' as const }];

  const match = await matchRow({ exercise: 'Zercher Squat' }, { custom });

  expect(match?.exerciseId).toBe('own');
});
