import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation, useDatabaseQuery } from '@/hooks/use-database';
import type { Workout } from '@/lib/api/generated/types.gen';
import { getWorkout, saveWorkout } from '@/lib/db/planning/workout-repository';
import { applyExerciseSettings, type ExerciseSettings } from '@/lib/domain/workout/workout-editing';

import { ExerciseSettingsSheet } from './settings/exercise-settings-sheet';
import { useNewExerciseReader } from './use-new-exercise-reader';
import { WorkoutChoices } from './workout-choices';

interface AddToWorkoutSheetProps {
  exerciseId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Asks for a workout, and then for the exercise's settings in it. */
export function AddToWorkoutSheet({ exerciseId, isOpen, onClose }: AddToWorkoutSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readNewExercise = useNewExerciseReader();
  const [target, setTarget] = useState<Workout | 'new' | null>(null);
  // The workouts table is listed so that each addition gets a new id.
  const { data: newExercise = null } = useDatabaseQuery({
    key: ['new-workout-exercise', exerciseId],
    tables: ['workouts', 'set_logs', 'users'],
    read: (db) => readNewExercise(db, exerciseId),
  });

  const addition = useDatabaseMutation(
    async (tx, { chosen, settings }: { chosen: Workout; settings: ExerciseSettings }) => {
      const workout = (await getWorkout(tx, chosen.id)) ?? chosen;
      const exercises = applyExerciseSettings(workout.exercises, settings);
      return saveWorkout(tx, { ...workout, exercises });
    },
  );

  function addExercise(settings: ExerciseSettings) {
    if (target === null) return;
    if (target === 'new') {
      setTarget(null);
      navigation.navigate('WorkoutEditor', { initialExercise: settings.exercise });
      return;
    }
    const onSuccess = ({ name }: Workout) => {
      setTarget(null);
      showToast(t('workouts.addTo.added', { name }));
    };
    addition.mutate({ chosen: target, settings }, { onSuccess });
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('workouts.addTo.title')}>
        <WorkoutChoices
          onChoose={(choice) => {
            onClose();
            setTarget(choice);
          }}
        />
      </Sheet>
      <ExerciseSettingsSheet
        exercises={target === null || target === 'new' ? [] : target.exercises}
        workoutExercise={target && newExercise}
        onSave={addExercise}
        onClose={() => setTarget(null)}
      />
    </>
  );
}
