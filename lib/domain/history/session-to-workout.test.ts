import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';
import { buildExercise, createTestId } from '@/dev/testing/builders/row-builders';
import type { SetLog, TrackingType } from '@/lib/api/generated/types.gen';

import { describeCatalogExercise } from '../exercise/exercise-info';
import { listSessionEntries } from './session-entries';
import { toWorkoutExercises } from './session-to-workout';

function convertSets(sets: Record<string, Partial<SetLog>[]>, trackingType?: TrackingType) {
  const entries = listSessionEntries(buildLoggedSession('2027-01-04', sets, { plan: [] }));
  const getExercise = (id: string) =>
    describeCatalogExercise(buildExercise({ id, trackingType }), 'en');
  return toWorkoutExercises(entries, getExercise, createTestId);
}

it('takes the load and reps of the first working set', () => {
  const squat = [{ setType: 'warmup' as const }, { loadKg: 100, actualReps: 5 }, { loadKg: 90 }];

  expect(convertSets({ squat })).toMatchObject([
    { exerciseId: 'squat', sets: 2, warmupSetCount: 1, reps: 5, loadKg: 100 },
  ]);
});

it('leaves out an exercise without a working set', () => {
  expect(convertSets({ squat: [{ setType: 'warmup' }] })).toEqual([]);
});

it('cuts sets and reps to the limits of a workout', () => {
  const squat = Array.from({ length: 30 }, () => ({ actualReps: 500 }));

  expect(convertSets({ squat })).toMatchObject([{ sets: 20, reps: 100 }]);
});

it('cuts a hold to the limit of a workout', () => {
  const plank = [{ actualReps: null, actualSec: 7200 }];

  expect(convertSets({ plank }, 'duration')).toMatchObject([{ reps: null, targetSec: 3600 }]);
});

it('keeps the first 50 exercises', () => {
  const sets = Object.fromEntries(Array.from({ length: 60 }, () => [createTestId(), [{}]]));

  expect(convertSets(sets)).toHaveLength(50);
});
