import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { DifficultyBars } from '@/components/difficulty-bars';
import { ExerciseLine } from '@/components/exercise-line';
import { Tag } from '@/components/ui/tag';
import { useFormatters } from '@/hooks/use-formatters';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';

import { formatExerciseSummary, getExerciseLabels } from './exercise-labels';

interface ExerciseRowProps {
  exercise: ExerciseInfo;
  onOpen: (exerciseId: string) => void;
}

export const ExerciseRow = memo(function ExerciseRow({ exercise, onOpen }: ExerciseRowProps) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { difficulty, isListed } = exercise;
  const status = difficulty
    ? t(`common.difficulties.${difficulty}`)
    : t(isListed ? 'catalog.customTag' : 'catalog.archivedTag');
  return (
    <Pressable
      role="button"
      aria-label={formatList([exercise.name, ...getExerciseLabels(t, exercise), status])}
      onPress={() => onOpen(exercise.id)}
      className="border-b border-border py-2.5 active:opacity-60"
    >
      <ExerciseLine
        exerciseId={exercise.id}
        detail={formatExerciseSummary(t, exercise)}
        thumbnailSize={64}
        endAccessory={
          difficulty ? (
            <DifficultyBars difficulty={difficulty} />
          ) : (
            <Tag label={status} tone={isListed ? 'accent' : 'neutral'} />
          )
        }
      />
    </Pressable>
  );
});
