import { useTranslation } from 'react-i18next';

import { ExerciseLine } from '@/components/exercise-line';
import { Sheet } from '@/components/ui/sheet';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useExercise, useExercises } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import type { WorkoutExercise } from '@/lib/api/generated/types.gen';
import { listLastWorkingSets } from '@/lib/db/history/last-sets-repository';

import { ExerciseSettingsForm, type ExerciseSettingsFormProps } from './exercise-settings-form';

function SettingsHeader({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation();
  const { formatSets } = useFormatters();
  const { trackingType } = useExercise(exerciseId);
  const { data: lastSets = [] } = useDatabaseQuery({
    key: ['last-working-sets', exerciseId],
    tables: ['sessions', 'set_logs'],
    read: (db) => listLastWorkingSets(db, exerciseId),
  });
  const detail =
    lastSets.length > 0
      ? t('workouts.settings.lastTime', { sets: formatSets(lastSets, trackingType) })
      : undefined;
  return <ExerciseLine exerciseId={exerciseId} detail={detail} isHeading />;
}

interface ExerciseSettingsSheetProps extends Omit<ExerciseSettingsFormProps, 'workoutExercise'> {
  /** `null` closes the sheet. */
  workoutExercise: WorkoutExercise | null;
  onClose: () => void;
}

export function ExerciseSettingsSheet({
  workoutExercise,
  onClose,
  ...formProps
}: ExerciseSettingsSheetProps) {
  const { getExercise } = useExercises();
  return (
    <Sheet
      isOpen={workoutExercise !== null}
      onClose={onClose}
      title={workoutExercise ? getExercise(workoutExercise.exerciseId).name : ''}
      header={workoutExercise && <SettingsHeader exerciseId={workoutExercise.exerciseId} />}
    >
      {workoutExercise && <ExerciseSettingsForm workoutExercise={workoutExercise} {...formProps} />}
    </Sheet>
  );
}
