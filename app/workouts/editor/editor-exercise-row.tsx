import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ExerciseLine } from '@/components/exercise-line';
import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { DragHandle } from '@/components/ui/drag-handle';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import type { WorkoutExercise } from '@/lib/api/generated/types.gen';
import { joinDetails } from '@/lib/i18n/set-formatters';

function SupersetLink() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5 pb-2 ps-6">
      <Icon name="link-variant" size={16} color="accent" />
      <Text variant="label" color="accent">
        {t('workouts.editor.superset')}
      </Text>
    </View>
  );
}

interface EditorExerciseRowProps {
  workoutExercise: WorkoutExercise;
  joinsPrevious: boolean;
  isDragging: boolean;
  onPress: () => void;
  onDragStart: () => void;
  onMove: (offset: -1 | 1) => void;
}

export function EditorExerciseRow({ workoutExercise, ...props }: EditorExerciseRowProps) {
  const { t } = useTranslation();
  const { formatTarget, formatClock } = useFormatters();
  const { id: exerciseId, name, trackingType } = useExercise(workoutExercise.exerciseId);
  const detail = joinDetails(
    formatTarget(workoutExercise, trackingType),
    t('workouts.editor.rest', { duration: formatClock(workoutExercise.restSec) }),
  );
  return (
    <View className="px-4 pb-2">
      {props.joinsPrevious && <SupersetLink />}
      <Card
        className={mergeClassNames('flex-row p-0', props.isDragging && 'border-accent bg-raised')}
      >
        <Pressable
          role="button"
          aria-label={name}
          accessibilityHint={detail}
          onPress={props.onPress}
          className="flex-1 py-2.5 ps-2.5 active:opacity-70"
        >
          <ExerciseLine exerciseId={exerciseId} detail={detail} />
        </Pressable>
        <DragHandle
          itemName={name}
          isDragging={props.isDragging}
          onDragStart={props.onDragStart}
          onMove={props.onMove}
        />
      </Card>
    </View>
  );
}
