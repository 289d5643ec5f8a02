import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStartWorkout } from '@/app/programs/use-start-workout';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { WorkoutDot } from '@/components/workout-dot';
import { useIsLargeText } from '@/hooks/use-font-scale';
import type { Workout } from '@/lib/api/generated/types.gen';

function WorkoutRow({ workout: { id, name, exercises } }: { workout: Workout }) {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={name}
      subtitle={t('common.exerciseCount', { count: exercises.length })}
      startAccessory={!isLargeText && <WorkoutDot workoutId={id} />}
      endAccessory={
        <Button
          label={t('programs.start')}
          accessibilityLabel={t('programs.startNamed', { name })}
          size="small"
          onPress={() => startWorkout(id)}
        />
      }
    />
  );
}

/** Today for a lifter who has workouts and schedules none of them. */
export function OwnWorkoutList({ workouts }: { workouts: readonly Workout[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {t('today.noWorkoutToday')}
        </Text>
        <Text color="secondary">{t('today.unscheduledMessage')}</Text>
      </View>
      <ListGroup>
        {workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} />
        ))}
      </ListGroup>
      <Button
        label={t('today.createWorkout')}
        icon="plus"
        variant="secondary"
        onPress={() => navigation.navigate('WorkoutEditor')}
      />
    </>
  );
}
