import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useExercises } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import type { Workout, WorkoutExercise } from '@/lib/api/generated/types.gen';
import { estimateWorkout } from '@/lib/domain/workout-estimate';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { ExerciseLine } from './exercise-line';

/** Returns "4 exercises · 13 sets · about 45 min". */
export function useWorkoutSummary(exercises: readonly WorkoutExercise[]): string {
  const { t } = useTranslation();
  const { formatEstimate } = useFormatters();
  return joinDetails(
    t('common.exerciseCount', { count: exercises.length }),
    formatEstimate(estimateWorkout(exercises)),
  );
}

interface WorkoutExerciseListProps {
  workout: Workout;
  maxCount?: number;
}

export function WorkoutExerciseList({ workout, maxCount }: WorkoutExerciseListProps) {
  const { getExercise } = useExercises();
  const { formatTarget } = useFormatters();
  return (
    <View className="gap-2">
      {workout.exercises.slice(0, maxCount).map((exercise) => (
        <ExerciseLine
          key={exercise.id}
          exerciseId={exercise.exerciseId}
          detail={formatTarget(exercise, getExercise(exercise.exerciseId).trackingType)}
        />
      ))}
    </View>
  );
}
