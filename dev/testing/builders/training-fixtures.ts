import type { SessionPlanEntry, SetLog, WorkoutExercise } from '@/lib/api/generated/types.gen';
import type { LoadContext } from '@/lib/domain/load/load-rounding';
import type { Performance } from '@/lib/domain/set/exercise-history';

import { buildPlanEntry, buildSetLog, buildWorkoutExercise } from './row-builders';

export const KG_BARBELL: LoadContext = {
  weightUnit: 'kg',
  plateSettings: null,
  equipment: ['barbell'],
};
export const LB_BARBELL: LoadContext = { ...KG_BARBELL, weightUnit: 'lb' };

const PERFORMED_AT = '2027-01-04T18:00:00.000Z';

/** Three sets of five squats at 80 kg, with 90 s of rest. */
export function buildTarget(overrides: Partial<SessionPlanEntry & WorkoutExercise> = {}) {
  const targets = { exerciseId: 'squat', reps: 5, loadKg: 80 };
  return { ...buildPlanEntry(), ...buildWorkoutExercise(targets), ...overrides };
}

export function buildSet(
  loadKg: number | null,
  actualReps: number | null,
  overrides: Partial<SetLog> = {},
): SetLog {
  return buildSetLog({ exerciseId: 'squat', loadKg, actualReps, ...overrides });
}

/** One set at `loadKg` for each item of `repCounts`. */
export function buildSets(loadKg: number | null, repCounts: number[]): SetLog[] {
  return repCounts.map((reps, setIndex) => buildSet(loadKg, reps, { setIndex }));
}

export function buildPerformance(sets: SetLog[], entry = buildTarget()): Performance {
  return { startedAt: PERFORMED_AT, entry, sets };
}
