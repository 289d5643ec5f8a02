import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToWorkoutSheet } from '@/app/workouts/add-to-workout-sheet';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation } from '@/hooks/use-database';
import { setCustomExerciseArchived } from '@/lib/db/exercise/custom-exercise-edits';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';

/** Adds a listed exercise to a workout or restores an archived one. A deactivated one has no action. */
export function ExerciseDetailFooter({ exercise }: { exercise: ExerciseInfo }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const archiving = useDatabaseMutation(setCustomExerciseArchived);

  const restoreExercise = () =>
    archiving.mutate(
      { id: exercise.id, isArchived: false },
      { onSuccess: () => showToast(t('catalog.detail.restored')) },
    );

  if (!exercise.isListed && !exercise.isCustom) return null;
  return (
    <ScreenFooter>
      {exercise.isListed ? (
        <Button
          icon="plus"
          label={t('catalog.detail.addToWorkout')}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Button icon="restore" label={t('catalog.detail.restore')} onPress={restoreExercise} />
      )}
      <AddToWorkoutSheet
        exerciseId={exercise.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </ScreenFooter>
  );
}
