import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation } from '@/hooks/use-database';
import { useExercises } from '@/hooks/use-exercises';
import type { Session } from '@/lib/api/generated/types.gen';
import { deleteSession } from '@/lib/db/history/session-repository';
import { saveWorkout } from '@/lib/db/planning/workout-repository';
import type { SessionEntry } from '@/lib/domain/history/session-entries';
import { getTrainedEntries, toWorkoutExercises } from '@/lib/domain/history/session-to-workout';

export function useSessionActions(session: Session, entries: readonly SessionEntry[]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getExercise } = useExercises();
  const trainedCount = getTrainedEntries(entries).length;
  const deletion = useDatabaseMutation((tx) => deleteSession(tx, session.id));
  const workoutCreation = useDatabaseMutation((tx) =>
    saveWorkout(tx, {
      id: tx.createId(),
      name: session.workoutName ?? t('common.freeWorkout'),
      weekdays: [],
      programId: null,
      createdAt: tx.now,
      exercises: toWorkoutExercises(entries, getExercise, tx.createId),
    }),
  );

  function saveAsWorkout() {
    workoutCreation.mutate(undefined, {
      onSuccess: ({ exercises: { length: count } }) =>
        showToast(
          count < trainedCount
            ? t('history.detail.savedAsShorterWorkout', { max: count })
            : t('history.detail.savedAsWorkout'),
        ),
    });
  }

  async function confirmAndDelete() {
    const isConfirmed = await askConfirmation({
      title: t('history.detail.deleteTitle'),
      message: t('history.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onSuccess: () => {
        navigation.goBack();
        showToast(t('history.detail.deleted'));
      },
    });
  }

  return { canSaveAsWorkout: trainedCount > 0, saveAsWorkout, confirmAndDelete };
}
