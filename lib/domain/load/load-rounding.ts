import type { Equipment, PlateSettings, WeightUnit } from '@/lib/api/generated/types.gen';

import type { ExerciseInfo } from '../exercise/exercise-info';
import { getLoadStep, toDisplayLoad, toLoadKg } from '../units';
import { calculatePlates, getPlateSet } from './plates';

/** The lifter's settings that decide which loads can be made. */
export interface LoadSettings {
  weightUnit: WeightUnit;
  plateSettings: PlateSettings | null;
}

export interface LoadContext extends LoadSettings {
  equipment: readonly Equipment[];
}

/** Returns the load of the empty bar in `context.weightUnit`, or null unless it is a barbell lift. */
export function getBarLoad({ equipment, plateSettings, weightUnit }: LoadContext): number | null {
  return equipment[0] === 'barbell' ? getPlateSet(plateSettings, weightUnit).barLoad : null;
}

/** Returns the nearest load that can be made, the lighter in a tie, in `context.weightUnit`. */
export function roundLoad(load: number, context: LoadContext): number {
  const barLoad = getBarLoad(context);
  // A load below the bar's is lifted with a lighter bar, whose plates are unknown.
  if (barLoad !== null && load >= barLoad) {
    return calculatePlates(load, getPlateSet(context.plateSettings, context.weightUnit)).totalLoad;
  }
  const step = getLoadStep(context.weightUnit, context.equipment);
  return Math.max(0, Math.ceil(load / step - 0.5) * step);
}

/** Returns the exercise's light default as a load that can be made in the lifter's unit. */
export function getDefaultLoadKg(
  { defaultLoadKg, equipment }: Pick<ExerciseInfo, 'defaultLoadKg' | 'equipment'>,
  { weightUnit, plateSettings }: LoadSettings,
): number | null {
  // Defaults are metric, and 20 kg is not a load that a gym in pounds has.
  if (defaultLoadKg === null || weightUnit === 'kg') return defaultLoadKg;
  const context = { weightUnit, plateSettings, equipment };
  const load = roundLoad(toDisplayLoad(defaultLoadKg, weightUnit), context);
  return toLoadKg(Math.max(load, getLoadStep(weightUnit, equipment)), weightUnit);
}
