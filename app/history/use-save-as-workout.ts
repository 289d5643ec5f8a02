import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation } from '@/hooks/use-database';
import { useExercises } from '@/hooks/use-exercises';
import type { Session } from '@/lib/api/generated/types.gen';
import { listSetLogs } from '@/lib/db/history/set-log-repository';
import { saveWorkout } from '@/lib/db/planning/workout-repository';
import { listSessionEntries } from '@/lib/domain/history/session-entries';
import { getTrainedEntries, toWorkoutExercises } from '@/lib/domain/history/session-to-workout';

/** Saves what was trained in `session` as a new workout on `weekdays`. */
export function useSaveAsWorkout(session: Session, weekdays: number[] = []) {
  const { t } = useTranslation();
  const { getExercise } = useExercises();
  const { mutate, isPending, isSuccess } = useDatabaseMutation(async (tx) => {
    const entries = listSessionEntries({ session, sets: await listSetLogs(tx, session.id) });
    const { exercises } = await saveWorkout(tx, {
      id: tx.createId(),
      name: session.workoutName ?? t('common.freeWorkout'),
      weekdays,
      programId: null,
      createdAt: tx.now,
      exercises: toWorkoutExercises(entries, getExercise, tx.createId),
    });
    return { savedCount: exercises.length, trainedCount: getTrainedEntries(entries).length };
  });

  function saveAsWorkout() {
    mutate(undefined, {
      onSuccess: ({ savedCount, trainedCount }) =>
        showToast(
          savedCount < trainedCount
            ? t('history.detail.savedAsShorterWorkout', { max: savedCount })
            : t('history.detail.savedAsWorkout'),
        ),
    });
  }

  return { saveAsWorkout, isSaving: isPending, hasSaved: isSuccess };
}
