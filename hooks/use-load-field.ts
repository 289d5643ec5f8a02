import { limits } from '@/lib/api/limits';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';
import type { NumberRange } from '@/lib/domain/number-input';
import { getLoadStep, toDisplayLoad, toLoadKg } from '@/lib/domain/units';

import { usePreference } from './use-preferences';

/** Returns the range, step and conversions of a stepper that edits a load in the lifter's unit. */
export function useLoadField(exercise: ExerciseInfo) {
  const unit = usePreference('weightUnit');
  const range: NumberRange = {
    min: limits.setLog.loadKg.min,
    max: Math.floor(toDisplayLoad(limits.setLog.loadKg.max, unit)),
    allowsFraction: true,
    isOptional: true,
  };

  const toFieldValue = (loadKg: number | null) =>
    loadKg === null ? null : toDisplayLoad(loadKg, unit);

  /** Returns `previousKg` unless the lifter changed the field, so no rounding is written back. */
  function toStoredLoad(fieldValue: number | null, previousKg: number | null): number | null {
    if (fieldValue === toFieldValue(previousKg)) return previousKg;
    return fieldValue === null ? null : toLoadKg(fieldValue, unit);
  }

  return { range, step: getLoadStep(unit, exercise.equipment), toFieldValue, toStoredLoad };
}
