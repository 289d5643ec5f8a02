import type { Difficulty, Equipment } from '@/lib/api/generated/types.gen';

import { getWeeklyFrequency, type ProgramOverview } from './program-overview';

export const EQUIPMENT_SETUPS = ['none', 'dumbbells', 'barbell', 'gym'] as const;
export type EquipmentSetup = (typeof EQUIPMENT_SETUPS)[number];

const HOME_SETUPS: [EquipmentSetup, Equipment[]][] = [
  ['none', ['bodyweight']],
  ['dumbbells', ['bodyweight', 'dumbbell', 'bench']],
  ['barbell', ['bodyweight', 'barbell', 'plate', 'bench', 'pull_up_bar']],
];

/** A null value matches every plan. */
export interface PlanFilter {
  level: Difficulty | null;
  setup: EquipmentSetup | null;
  daysPerWeek: number | null;
}

export const EMPTY_PLAN_FILTER: PlanFilter = { level: null, setup: null, daysPerWeek: null };

/** Returns the smallest setup that has all of `equipment`. */
export function getEquipmentSetup(equipment: readonly Equipment[]): EquipmentSetup {
  const match = HOME_SETUPS.find(([, items]) => equipment.every((item) => items.includes(item)));
  return match?.[0] ?? 'gym';
}

export function filterPlans(plans: readonly ProgramOverview[], filter: PlanFilter) {
  return plans
    .filter(({ level }) => filter.level === null || level === filter.level)
    .filter(
      ({ equipment }) => filter.setup === null || getEquipmentSetup(equipment) === filter.setup,
    )
    .filter(
      (plan) => filter.daysPerWeek === null || getWeeklyFrequency(plan).max === filter.daysPerWeek,
    );
}
