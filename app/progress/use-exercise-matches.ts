import { useMemo } from 'react';

import { useExercises } from '@/hooks/use-exercises';
import { createSearchIndex, searchExercises } from '@/lib/domain/exercise/exercise-search';
import { getSearchWords } from '@/lib/domain/search-words';

/** Returns the ids of the exercises whose names match `text`, or null while it is blank. */
export function useExerciseMatches(text: string): string[] | null {
  const { exercises } = useExercises();
  const isBlank = text.trim() === '';
  const index = useMemo(() => createSearchIndex(isBlank ? [] : exercises), [exercises, isBlank]);
  if (isBlank) return null;
  return getSearchWords(text).length > 0 ? searchExercises(index, text).map(({ id }) => id) : [];
}
