import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useExercises } from '@/hooks/use-exercises';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';
import { findSimilarExercises } from '@/lib/domain/exercise/similar-exercises';

import type { ExerciseSearch } from '../search/use-exercise-search';

type PickerItem = ExerciseInfo | { id: string; heading: string };

/** Returns the rows and headings. Until text is typed, the alternatives to `similarToId` lead. */
export function usePickerItems({ results, text }: ExerciseSearch, similarToId?: string) {
  const { t } = useTranslation();
  const { getExercise } = useExercises();

  return useMemo((): PickerItem[] => {
    if (similarToId === undefined || text.trim() !== '') return results;
    const original = getExercise(similarToId);
    const alternatives = findSimilarExercises(original, results);
    if (alternatives.length === 0) return results;

    const others = results.filter(({ primaryMuscle }) => primaryMuscle !== original.primaryMuscle);
    const othersHeading = { id: 'others', heading: t('catalog.picker.otherExercises') };
    return [
      { id: 'alternatives', heading: t('catalog.picker.alternatives', { name: original.name }) },
      ...alternatives,
      ...(others.length > 0 ? [othersHeading, ...others] : []),
    ];
  }, [results, text, similarToId, getExercise, t]);
}
