import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercise-thumbnail';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getWorkoutColor } from '@/components/workout-color';
import { useExercises } from '@/hooks/use-exercises';
import { useFontScale } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import type { Workout } from '@/lib/api/generated/types.gen';
import { joinDetails } from '@/lib/i18n/set-formatters';

const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_SIZE = 44;

function ThumbnailStrip({ workout }: { workout: Workout }) {
  const { getExercise } = useExercises();
  // An enlarged Start button would cover the last thumbnail on a narrow screen.
  const maxCount = useFontScale() > 1 ? MAX_THUMBNAIL_COUNT - 1 : MAX_THUMBNAIL_COUNT;
  const hasOverflow = workout.exercises.length > maxCount;
  const shown = workout.exercises.slice(0, maxCount - (hasOverflow ? 1 : 0));
  return (
    <View aria-hidden className="flex-row gap-1.5 overflow-hidden">
      {shown.map(({ id, exerciseId }) => (
        <ExerciseThumbnail key={id} exercise={getExercise(exerciseId)} size={THUMBNAIL_SIZE} />
      ))}
      {hasOverflow && (
        <View className="h-11 w-11 items-center justify-center rounded-field bg-raised">
          <Text variant="control" color="secondary">
            {`+${workout.exercises.length - shown.length}`}
          </Text>
        </View>
      )}
    </View>
  );
}

interface WorkoutCardProps {
  workout: Workout;
  onStart: () => void;
  onShowOptions: () => void;
  onDelete: () => void;
}

export function WorkoutCard({ workout, onStart, onShowOptions, onDelete }: WorkoutCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday, formatList } = useFormatters();
  const { id: workoutId, name, weekdays } = workout;
  const weekdayNames = formatList(weekdays.map((weekday) => formatWeekday(weekday, 'short')));
  const details = joinDetails(
    weekdayNames || (workout.programId === null && t('workouts.unscheduled')),
    t('common.exerciseCount', { count: workout.exercises.length }),
  );

  return (
    <Card className="p-0">
      <Pressable
        role="button"
        aria-label={t('workouts.editNamed', { name })}
        accessibilityHint={details}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
        onPress={() => navigation.navigate('WorkoutEditor', { workoutId })}
        className="gap-3 p-4 active:opacity-70"
      >
        <View className="flex-row gap-3 pe-9">
          <View
            className="w-1 rounded-full"
            style={{ backgroundColor: getWorkoutColor(workoutId) }}
          />
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="secondary" color="muted">
              {details}
            </Text>
          </View>
        </View>
        <ThumbnailStrip workout={workout} />
      </Pressable>
      <IconButton
        icon="dots-horizontal"
        label={t('workouts.optionsNamed', { name })}
        className="absolute end-2 top-2 bg-transparent"
        onPress={onShowOptions}
      />
      <Button
        label={t('workouts.start')}
        accessibilityLabel={t('workouts.startNamed', { name })}
        size="small"
        className="absolute bottom-4 end-4"
        onPress={onStart}
      />
    </Card>
  );
}
