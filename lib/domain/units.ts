import type { Equipment, WeightUnit } from '@/lib/api/generated/types.gen';

const POUNDS_PER_KG = 2.20462;

type LoadSteps = Record<WeightUnit, number>;

const DEFAULT_LOAD_STEPS: LoadSteps = { kg: 2.5, lb: 5 };
const LOAD_STEPS_BY_EQUIPMENT: Partial<Record<Equipment, LoadSteps>> = {
  dumbbell: { kg: 2, lb: 5 },
  kettlebell: { kg: 4, lb: 5 },
};

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Returns pounds rounded to 0.5, or kilograms rounded to two decimals. */
export function toDisplayLoad(loadKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? roundToDecimals(loadKg, 2) : Math.round(loadKg * POUNDS_PER_KG * 2) / 2;
}

/** Returns kilograms with four decimals, which is enough for any pound value to convert back. */
export function toLoadKg(displayLoad: number, unit: WeightUnit): number {
  return roundToDecimals(unit === 'kg' ? displayLoad : displayLoad / POUNDS_PER_KG, 4);
}

/** Returns the smallest usual load increment, in `unit`. The first `equipment` item decides. */
export function getLoadStep(unit: WeightUnit, equipment: readonly Equipment[]): number {
  const [mainEquipment = 'bodyweight'] = equipment;
  return (LOAD_STEPS_BY_EQUIPMENT[mainEquipment] ?? DEFAULT_LOAD_STEPS)[unit];
}
