import type {
  CuratedProgram,
  Difficulty,
  Equipment,
  Locale,
  Program,
  ProgramSlot,
  Workout,
} from '@/lib/api/generated/types.gen';

import { getLocalized, type ExerciseInfo } from '../exercise/exercise-info';
import { listWeekNumbers } from './program-calendar';

export type WorkoutOutline = Pick<Workout, 'id' | 'name' | 'exercises'>;

/** A guided plan or one of the lifter's programs, as the cards and the detail screen show it. */
export interface ProgramOverview {
  id: string;
  name: string;
  description: string | null;
  level: Difficulty | null;
  weeks: number;
  slots: ProgramSlot[];
  workouts: WorkoutOutline[];
  equipment: Equipment[];
  coverExerciseId: string | null;
}

export function describePlan(plan: CuratedProgram, locale: Locale): ProgramOverview {
  return {
    ...plan,
    name: getLocalized(plan.names, locale),
    description: getLocalized(plan.description, locale),
    workouts: plan.workouts.map(({ names, ...workout }) => ({
      ...workout,
      name: getLocalized(names, locale),
    })),
  };
}

export interface ProgramLibrary {
  plans: readonly CuratedProgram[];
  workouts: readonly Workout[];
  getExercise: (exerciseId: string) => Pick<ExerciseInfo, 'equipment'>;
}

/** The picture is that of the source plan, or else the program's first exercise. */
export function describeProgram(program: Program, library: ProgramLibrary): ProgramOverview {
  const workoutIds = [...new Set(program.slots.map(({ workoutId }) => workoutId))];
  const workouts = workoutIds.flatMap((id) => library.workouts.filter((item) => item.id === id));
  const exerciseIds = workouts.flatMap(({ exercises }) => exercises.map((item) => item.exerciseId));
  const sourcePlan = library.plans.find(({ id }) => id === program.sourceProgramId);
  return {
    ...program,
    workouts,
    equipment: [...new Set(exerciseIds.flatMap((id) => library.getExercise(id).equipment))],
    coverExerciseId: sourcePlan?.coverExerciseId ?? exerciseIds[0] ?? null,
  };
}

/** Returns the fewest and the most workouts in a week. Rest weeks are left out. */
export function getWeeklyFrequency({ weeks, slots }: Pick<ProgramOverview, 'weeks' | 'slots'>) {
  const slotCounts = listWeekNumbers(weeks)
    .map((week) => slots.filter((slot) => slot.week === week).length)
    .filter((slotCount) => slotCount > 0);
  const max = Math.max(0, ...slotCounts);
  return { min: Math.min(max, ...slotCounts), max };
}
