import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '@/components/ui/section-label';
import { useExercises } from '@/hooks/use-exercises';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';
import { findSimilarExercises } from '@/lib/domain/exercise/similar-exercises';

import { ExerciseRow } from '../exercise-row';

const MAX_ROW_COUNT = 4;

interface SimilarExercisesProps {
  exercise: ExerciseInfo;
  onOpen: (exerciseId: string) => void;
}

export function SimilarExercises({ exercise, onOpen }: SimilarExercisesProps) {
  const { t } = useTranslation();
  const { exercises } = useExercises();
  const similarExercises = useMemo(
    () => findSimilarExercises(exercise, exercises).slice(0, MAX_ROW_COUNT),
    [exercise, exercises],
  );
  if (similarExercises.length === 0) return null;
  return (
    <View>
      <SectionLabel title={t('catalog.detail.similar')} />
      {similarExercises.map((similar) => (
        <ExerciseRow key={similar.id} exercise={similar} onOpen={onOpen} />
      ))}
    </View>
  );
}
