import type {
  CuratedProgram,
  Locale,
  Program,
  Workout,
  WorkoutExercise,
} from '@/lib/api/generated/types.gen';

import { getLocalized } from '../exercise/exercise-info';
import { getDefaultLoadKg, type LoadSettings } from '../load/load-rounding';
import type { SessionExercise } from '../session/session-state';
import { getLastPerformance, getMainSets } from '../set/exercise-history';
import { getHardestLoadKg } from '../set/progression';
import { getDeloadKg, getWorkingPerformance, isDeloadWorkout } from './deload';

type Unsaved<Row> = Omit<Row, 'updatedAt' | 'deletedAt'>;

/** A program with the workouts that belong to it. */
export interface ProgramBundle {
  program: Unsaved<Program>;
  workouts: Unsaved<Workout>[];
}

interface PlanExercise extends SessionExercise {
  defaultLoadKg: number | null;
}

export interface Lifter {
  locale: Locale;
  settings: LoadSettings;
  exercises: readonly PlanExercise[];
}

function getCopiedLoadKg(target: WorkoutExercise, isDeload: boolean, lifter: Lifter) {
  const { settings } = lifter;
  const exercise = lifter.exercises.find(({ id }) => id === target.exerciseId);
  if (!exercise) return target.loadKg;
  const { trackingType, history } = exercise;
  const defaultKg = target.loadKg ?? getDefaultLoadKg(exercise, settings);
  if (isDeload) {
    const working = getWorkingPerformance(exercise);
    return getDeloadKg(working ? getHardestLoadKg(working) : defaultKg, exercise, settings);
  }
  const last = getLastPerformance({ ...target, trackingType }, history.performances);
  const [firstSet] = getMainSets(last?.sets ?? []);
  return firstSet ? firstSet.loadKg : defaultKg;
}

/** Returns the plan in the lifter's language and with their loads, still under the plan's ids. */
export function personalizePlan(plan: CuratedProgram, lifter: Lifter): ProgramBundle {
  const { id: programId, weeks, level, slots, updatedAt: createdAt } = plan;
  const workouts = plan.workouts.map(({ id, names, exercises }) => {
    const isDeload = isDeloadWorkout({ programId, exercises });
    return {
      id,
      name: getLocalized(names, lifter.locale),
      weekdays: [],
      programId,
      createdAt,
      exercises: exercises.map((target) => ({
        ...target,
        loadKg: getCopiedLoadKg(target, isDeload, lifter),
      })),
    };
  });
  const name = getLocalized(plan.names, lifter.locale);
  const description = getLocalized(plan.description, lifter.locale);
  const fields = { name, description, weeks, level, slots, createdAt };
  return { program: { ...fields, id: programId, sourceProgramId: programId }, workouts };
}

/** Returns `bundle` under new ids. A slot whose workout is not in `bundle` keeps that workout. */
export function copyBundle(
  bundle: ProgramBundle,
  { createId, now }: { createId: () => string; now: string },
): ProgramBundle {
  const programId = createId();
  const workouts = bundle.workouts.map((workout, index) => ({
    ...workout,
    id: createId(),
    programId,
    weekdays: [],
    // Lists sort by creation, so distinct times keep the workouts in order.
    createdAt: new Date(Date.parse(now) + index).toISOString(),
    exercises: workout.exercises.map((exercise) => ({ ...exercise, id: createId() })),
  }));
  const slots = bundle.program.slots.map((slot) => {
    const copy = workouts[bundle.workouts.findIndex(({ id }) => id === slot.workoutId)];
    return { ...slot, id: createId(), workoutId: copy?.id ?? slot.workoutId };
  });
  return { program: { ...bundle.program, id: programId, createdAt: now, slots }, workouts };
}

/** Returns the workouts copied for a program that have no weekdays and no slot in another. */
export function listExclusiveWorkouts(
  programId: string,
  workouts: readonly Workout[],
  programs: readonly Program[],
): Workout[] {
  const otherSlots = programs.filter(({ id }) => id !== programId).flatMap(({ slots }) => slots);
  return workouts
    .filter((workout) => workout.programId === programId && workout.weekdays.length === 0)
    .filter(({ id }) => !otherSlots.some(({ workoutId }) => workoutId === id));
}
