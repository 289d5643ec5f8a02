import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercise-thumbnail';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useExercises } from '@/hooks/use-exercises';
import { useIsLargeText } from '@/hooks/use-font-scale';
import type { ExerciseMatch } from '@/lib/import/matching/exercise-matches';

export function MatchRow({ match, onPress }: { match: ExerciseMatch; onPress: () => void }) {
  const { t } = useTranslation();
  const { getExercise } = useExercises();
  const isLargeText = useIsLargeText();
  const exercise = match.exerciseId === null ? null : getExercise(match.exerciseId);
  const targetName = exercise?.name ?? t('transfer.preview.newExercise');
  const setCount = t('common.setCount', { count: match.setCount });
  const color = exercise ? 'accent' : 'warning';
  return (
    <Pressable
      role="button"
      aria-label={[match.name, targetName, setCount].join(', ')}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      {!isLargeText && exercise && <ExerciseThumbnail exercise={exercise} />}
      {!isLargeText && !exercise && (
        <View className="h-12 w-12 items-center justify-center rounded-field border border-dashed border-warning/edge bg-warning-fill/tint">
          <Icon name="plus" color="warning" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="row">{match.name}</Text>
        <View className="flex-row items-center gap-1">
          <Icon name="arrow-right" size={14} color={color} />
          <Text variant="secondary" color={color} className="shrink">
            {targetName}
          </Text>
        </View>
      </View>
      <Text variant="secondary" color="muted" className="max-w-[25%]">
        {setCount}
      </Text>
    </Pressable>
  );
}
