import { useExercisePicker } from '@/hooks/use-exercise-picker';
import { limits } from '@/lib/api/limits';
import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';
import type { SessionState } from '@/lib/domain/session/session-state';

import { useSessionRunner } from './use-session';

/** Returns functions that open the exercise picker and put the picked exercises in the plan. */
export function useExerciseChanges({ session }: SessionState) {
  const pickExercises = useExercisePicker();
  const runner = useSessionRunner();

  async function addExercises() {
    const maxCount = limits.session.planEntryCount.max - session.plan.length;
    for (const exerciseId of await pickExercises({ maxCount })) {
      await runner.insertExercise(exerciseId, { type: 'add_exercise' });
    }
  }

  async function swapExercise({ position, exerciseId }: SessionPlanEntry) {
    const [pickedId] = await pickExercises({ maxCount: 1, similarToId: exerciseId });
    if (pickedId) await runner.insertExercise(pickedId, { type: 'swap_exercise', position });
  }

  return { addExercises, swapExercise };
}
