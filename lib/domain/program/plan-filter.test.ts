import { buildWeeklySlots } from '@/dev/testing/builders/program-fixtures';
import { buildCuratedProgram, buildProgramSlot } from '@/dev/testing/builders/row-builders';
import type { Equipment } from '@/lib/api/generated/types.gen';

import { EMPTY_PLAN_FILTER, filterPlans, getEquipmentSetup, type PlanFilter } from './plan-filter';
import { describePlan, getWeeklyFrequency } from './program-overview';

it.each<[Equipment[], string]>([
  [['bodyweight'], 'none'],
  [['dumbbell', 'bodyweight'], 'dumbbells'],
  [['barbell', 'bench', 'pull_up_bar'], 'barbell'],
  [['dumbbell', 'cable'], 'gym'],
])('classifies %j as %s', (equipment, expected) => {
  expect(getEquipmentSetup(equipment)).toBe(expected);
});

it.each<[Partial<PlanFilter>, string[]]>([
  [{}, ['Home', 'Strength']],
  [{ level: 'advanced' }, ['Strength']],
  [{ setup: 'none' }, ['Home']],
  [{ daysPerWeek: 2 }, ['Strength']],
  [{ level: 'advanced', setup: 'none' }, []],
])('filters plans by %j', (filter, expected) => {
  const plans = [
    buildCuratedProgram({ names: { en: 'Home' }, equipment: ['bodyweight'] }),
    buildCuratedProgram({
      names: { en: 'Strength' },
      level: 'advanced',
      slots: buildWeeklySlots([1]),
    }),
  ].map((plan) => describePlan(plan, 'en'));

  const matches = filterPlans(plans, { ...EMPTY_PLAN_FILTER, ...filter });

  expect(matches.map(({ name }) => name)).toEqual(expected);
});

it('leaves rest weeks out of the workouts a week', () => {
  const slots = [...buildWeeklySlots([1]), buildProgramSlot({ week: 3 })];

  expect(getWeeklyFrequency({ weeks: 3, slots })).toEqual({ min: 1, max: 2 });
});
