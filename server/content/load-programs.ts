import type { CuratedProgram } from '../src/schemas/catalog.ts';
import {
  listContentKeys,
  readContentFile,
  readLocalizedFile,
  selectLocalized,
} from './content-files.ts';
import { deriveExerciseId, derivePlanId } from './content-ids.ts';
import {
  planFileSchema,
  planTextFileSchema,
  type PlanFile,
  type PlanWorkout,
} from './content-schemas.ts';

function buildWorkoutExercises(planKey: string, workoutKey: string, workout: PlanWorkout) {
  return workout.exercises.map(({ exercise, ...targets }, position) => ({
    ...targets,
    id: derivePlanId(planKey, 'workouts', workoutKey, position),
    exerciseId: deriveExerciseId(exercise),
    position,
    progressionEnabled: workout.progressionEnabled,
    // The app sets the load from the lifter's history when it copies the plan.
    loadKg: null,
    loadEditedAt: null,
    note: null,
  }));
}

function expandSchedule(planKey: string, schedule: PlanFile['schedule']) {
  const slots = [];
  for (const { firstWeek, lastWeek, weekdays } of schedule) {
    for (let week = firstWeek; week <= lastWeek; week++) {
      for (const [weekday, workoutKey] of Object.entries(weekdays)) {
        slots.push({
          id: derivePlanId(planKey, 'slots', week, weekday),
          week,
          weekday: Number(weekday),
          workoutId: derivePlanId(planKey, 'workouts', workoutKey),
        });
      }
    }
  }
  return slots;
}

export function loadPrograms(): Omit<CuratedProgram, 'updatedAt'>[] {
  const texts = readLocalizedFile('plans.json', planTextFileSchema);

  const programs = listContentKeys('plans').map((planKey) => {
    const plan = readContentFile(`plans/${planKey}.json`, planFileSchema);
    return {
      id: derivePlanId(planKey),
      nameKey: planKey,
      names: selectLocalized(texts, planKey, (file) => file[planKey]?.name),
      description: selectLocalized(texts, planKey, (file) => file[planKey]?.description),
      level: plan.level,
      weeks: plan.weeks,
      equipment: plan.equipment,
      coverExerciseId: deriveExerciseId(plan.coverExercise),
      sortOrder: plan.sortOrder,
      active: true,
      workouts: Object.entries(plan.workouts).map(([workoutKey, workout]) => ({
        id: derivePlanId(planKey, 'workouts', workoutKey),
        names: selectLocalized(
          texts,
          `${planKey}/${workoutKey}`,
          (file) => file[planKey]?.workouts[workoutKey],
        ),
        exercises: buildWorkoutExercises(planKey, workoutKey, workout),
      })),
      slots: expandSchedule(planKey, plan.schedule),
    };
  });
  return programs.sort((left, right) => left.sortOrder - right.sortOrder);
}
