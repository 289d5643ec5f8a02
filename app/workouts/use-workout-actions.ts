import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation } from '@/hooks/use-database';
import { useFormatters } from '@/hooks/use-formatters';
import type { Program, Workout } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import { deleteWorkout, saveWorkout } from '@/lib/db/planning/workout-repository';
import { truncateText } from '@/lib/domain/truncate-text';
import { findProgramsUsingWorkout } from '@/lib/domain/workout/workout-groups';
import { STORED_TEXT_OPTIONS } from '@/lib/i18n/create-i18n';

export function useWorkoutActions(programs: readonly Program[]) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const deletion = useDatabaseMutation(deleteWorkout);
  const duplication = useDatabaseMutation((tx, workout: Workout) =>
    saveWorkout(tx, {
      id: tx.createId(),
      name: truncateText(
        t('workouts.copyName', { name: workout.name, ...STORED_TEXT_OPTIONS }),
        limits.workout.nameLength.max,
      ),
      weekdays: [],
      programId: null,
      createdAt: tx.now,
      exercises: workout.exercises.map((exercise) => ({ ...exercise, id: tx.createId() })),
    }),
  );

  async function confirmAndDelete(workout: Workout) {
    const programNames = findProgramsUsingWorkout(programs, workout.id).map(({ name }) => name);
    const isConfirmed = await askConfirmation({
      title: t('workouts.deleteTitle', { name: workout.name }),
      message:
        programNames.length > 0
          ? t('workouts.deleteFromProgramsMessage', { programNames: formatList(programNames) })
          : t('workouts.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(workout.id, { onSuccess: () => showToast(t('workouts.deleted')) });
  }

  return { confirmAndDelete, duplicateWorkout: (workout: Workout) => duplication.mutate(workout) };
}
