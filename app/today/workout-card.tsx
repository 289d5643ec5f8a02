import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStartWorkout } from '@/app/programs/use-start-workout';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { getWorkoutColor } from '@/components/workout-color';
import { useWorkoutSummary, WorkoutExerciseList } from '@/components/workout-exercise-list';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useUpcomingTargets } from '@/hooks/use-upcoming-targets';
import type { PlannedWorkout } from '@/lib/domain/program/day-plan';
import type { ProgramProgress } from '@/lib/domain/program/program-progress';
import { joinDetails } from '@/lib/i18n/set-formatters';

const COLLAPSED_EXERCISE_COUNT = 4;
/** A longer name takes a smaller font, so that it fits in full above the button. */
const MAX_HEADING_LENGTH = 30;

interface WorkoutCardProps {
  planned: PlannedWorkout;
  progress: ProgramProgress | null;
  /** Today's workout has the primary button. */
  isDue: boolean;
}

function StartButton({ planned: { workout, slot }, progress, isDue }: WorkoutCardProps) {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  if (slot && slot.week !== progress?.currentWeek?.week) return null;
  return (
    <Button
      label={t('today.startWorkout')}
      icon="play"
      variant={isDue ? 'primary' : 'secondary'}
      onPress={() => startWorkout(workout.id, slot)}
    />
  );
}

export function WorkoutCard(props: WorkoutCardProps) {
  const { t } = useTranslation();
  const { workout, slot } = props.planned;
  const summary = useWorkoutSummary(workout.exercises);
  const upcomingTargets = useUpcomingTargets(workout.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const fontScale = useFontScale();
  // Where the exercises would push the button out of view, it comes before them.
  const isButtonFirst = useIsShortScreen() || fontScale > 1;
  const hiddenCount = workout.exercises.length - COLLAPSED_EXERCISE_COUNT;

  return (
    <Card className="gap-3 overflow-hidden">
      <View
        className="absolute end-0 start-0 top-0 h-1"
        style={{ backgroundColor: getWorkoutColor(workout.id) }}
      />
      <View className="gap-0.5">
        {slot && (
          <Text variant="label" color="muted">
            {joinDetails(
              props.progress?.program.name,
              t('today.programDay', { week: slot.week, day: slot.dayNumber }),
            )}
          </Text>
        )}
        <Text
          role="heading"
          variant={workout.name.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}
        >
          {workout.name}
        </Text>
        <Text variant="secondary" color="muted">
          {summary}
        </Text>
      </View>
      {isButtonFirst && <StartButton {...props} />}
      <WorkoutExerciseList
        exercises={
          isExpanded ? workout.exercises : workout.exercises.slice(0, COLLAPSED_EXERCISE_COUNT)
        }
        upcomingTargets={upcomingTargets}
      />
      {hiddenCount > 0 && (
        <Button
          label={isExpanded ? t('today.showFewer') : t('today.showMore', { count: hiddenCount })}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="text"
          size="small"
          className="-my-2.5"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {!isButtonFirst && <StartButton {...props} />}
    </Card>
  );
}
