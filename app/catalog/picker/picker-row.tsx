import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ExerciseLine } from '@/components/exercise-line';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';

import { formatExerciseSummary } from '../exercise-labels';

function SelectionMark({ selectionIndex }: { selectionIndex: number }) {
  const { formatNumber } = useFormatters();
  if (selectionIndex === -1) return <View className="h-7 w-7 rounded-full border-2 border-muted" />;
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-accent">
      <Text variant="caption" weight="bold" color="onAccent">
        {formatNumber(selectionIndex + 1)}
      </Text>
    </View>
  );
}

interface PickerRowProps {
  exercise: ExerciseInfo;
  isMultiSelect: boolean;
  /** The exercise's index in the order of selection, or -1. */
  selectionIndex: number;
  onPress: () => void;
  onShowDetail: () => void;
}

export function PickerRow({
  exercise,
  isMultiSelect,
  selectionIndex,
  onPress,
  onShowDetail,
}: PickerRowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-b border-border">
      <Pressable
        role={isMultiSelect ? 'checkbox' : 'radio'}
        aria-label={exercise.name}
        aria-checked={selectionIndex !== -1}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 py-2.5 active:opacity-60"
      >
        {isMultiSelect && <SelectionMark selectionIndex={selectionIndex} />}
        <View className="flex-1">
          <ExerciseLine
            exerciseId={exercise.id}
            detail={formatExerciseSummary(t, exercise)}
            thumbnailSize={56}
          />
        </View>
      </Pressable>
      <IconButton
        icon="information-outline"
        label={t('catalog.picker.showDetail', { name: exercise.name })}
        color="muted"
        className="-me-2 bg-transparent"
        onPress={onShowDetail}
      />
    </View>
  );
}
