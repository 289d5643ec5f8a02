import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import type { WorkoutExercise } from '@/lib/api/generated/types.gen';
import type { UpcomingTarget } from '@/lib/domain/session/upcoming-targets';
import { isInSuperset } from '@/lib/domain/workout/supersets';
import { estimateWorkout } from '@/lib/domain/workout/workout-estimate';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { ExerciseLine } from './exercise-line';
import { SuggestionTag } from './suggestion-tag';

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
  exercises: readonly WorkoutExercise[];
  /** In the order of `exercises`. An exercise without one shows no load. */
  upcomingTargets: readonly UpcomingTarget[];
}

export function WorkoutExerciseList({ exercises, upcomingTargets }: WorkoutExerciseListProps) {
  const { t } = useTranslation();
  const { formatTarget, formatSetScheme } = useFormatters();
  const entries = upcomingTargets.map(({ entry }) => entry);
  return (
    <View className="gap-2">
      {exercises.map((exercise, index) => {
        const { entry, suggestion } = upcomingTargets[index] ?? {};
        return (
          <ExerciseLine
            key={exercise.id}
            exerciseId={exercise.exerciseId}
            detail={joinDetails(
              entry ? formatTarget(entry, entry.trackingType) : formatSetScheme(exercise),
              entry && isInSuperset(entries, entry) && t('session.superset'),
            )}
            endAccessory={suggestion && <SuggestionTag suggestion={suggestion} />}
          />
        );
      })}
    </View>
  );
}
