import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useWriteErrorHandler } from '@/hooks/use-database';
import { useExercisePicker } from '@/hooks/use-exercise-picker';
import type { WorkoutExercise } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';

import { useNewExerciseReader } from '../use-new-exercise-reader';

interface AddExerciseButtonProps {
  exerciseCount: number;
  onAdd: (exercises: WorkoutExercise[]) => void;
}

const MUTATION_KEY = ['addWorkoutExercises'];

/** The picker closes before the chosen exercises are read, so a save in between would omit them. */
export function useIsAddingExercises(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

export function AddExerciseButton({ exerciseCount, onAdd }: AddExerciseButtonProps) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const pickExercises = useExercisePicker();
  const readNewExercise = useNewExerciseReader();
  const handleError = useWriteErrorHandler();
  const { max } = limits.workout.exerciseCount;

  async function addExercises() {
    const exerciseIds = await pickExercises({ maxCount: max - exerciseCount });
    onAdd(
      await database.read((db) => Promise.all(exerciseIds.map((id) => readNewExercise(db, id)))),
    );
  }

  const addition = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: addExercises,
    onError: handleError,
  });

  if (exerciseCount >= max) {
    return (
      <Text variant="secondary" color="muted" className="text-center">
        {t('workouts.editor.exerciseLimit', { max })}
      </Text>
    );
  }
  return (
    <Button
      label={t('workouts.editor.addExercise')}
      variant="dashed"
      icon="plus"
      onPress={() => addition.mutate()}
    />
  );
}
