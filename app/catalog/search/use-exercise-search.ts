import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExercises } from '@/hooks/use-exercises';
import { filterExercises, NO_FILTERS } from '@/lib/domain/exercise/exercise-filters';
import { createSearchIndex, searchExercises } from '@/lib/domain/exercise/exercise-search';

import { getExerciseLabels } from '../exercise-labels';

interface ExerciseSearchOptions {
  initialText?: string;
  /** Lists archived custom exercises last while the "My exercises" filter is on. */
  includesArchived?: boolean;
}

export function useExerciseSearch({ initialText = '', includesArchived }: ExerciseSearchOptions) {
  const { t } = useTranslation();
  const { exercises } = useExercises();
  const [text, setText] = useState(initialText);
  const [filters, setFilters] = useState(NO_FILTERS);

  const index = useMemo(
    () => createSearchIndex(exercises, (exercise) => getExerciseLabels(t, exercise)),
    [exercises, t],
  );

  const results = useMemo(() => {
    const matches = filterExercises(searchExercises(index, text), filters);
    const listed = matches.filter((exercise) => exercise.isListed);
    if (!includesArchived || !filters.isCustomOnly) return listed;
    return [...listed, ...matches.filter((exercise) => !exercise.isListed)];
  }, [index, text, filters, includesArchived]);

  function clearAll() {
    setText('');
    setFilters(NO_FILTERS);
  }

  return {
    text,
    setText,
    filters,
    setFilters,
    clearAll,
    results,
    listedCount: exercises.filter((exercise) => exercise.isListed).length,
    hasCatalog: exercises.some((exercise) => !exercise.isCustom),
    hasCustomExercises: exercises.some((exercise) => exercise.isCustom),
  };
}

export type ExerciseSearch = ReturnType<typeof useExerciseSearch>;
