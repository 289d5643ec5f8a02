import { getSearchWords } from '../search-words';
import type { ExerciseInfo } from './exercise-info';

/** Returns the size of the intersection over the size of the union, from 0 to 1. */
function getOverlap(first: readonly string[], second: readonly string[]): number {
  const sharedCount = first.filter((item) => second.includes(item)).length;
  return sharedCount === 0 ? 0 : sharedCount / (first.length + second.length - sharedCount);
}

/**
 * Shared secondary muscles and a shared word in the name ("squat") indicate the same movement.
 * The English names are compared, since German compounds share no words.
 */
function getSimilarity(first: ExerciseInfo, second: ExerciseInfo): number {
  const isIsolationPair = first.secondaryMuscles.length + second.secondaryMuscles.length === 0;
  return (
    (isIsolationPair ? 1 : getOverlap(first.secondaryMuscles, second.secondaryMuscles)) +
    getOverlap(getSearchWords(first.englishName), getSearchWords(second.englishName))
  );
}

/** Returns the listed `candidates` with the primary muscle of `exercise`, the most similar first. */
export function findSimilarExercises(
  exercise: ExerciseInfo,
  candidates: readonly ExerciseInfo[],
): ExerciseInfo[] {
  if (exercise.primaryMuscle === null) return [];
  return candidates
    .filter(
      ({ id, isListed, primaryMuscle }) =>
        isListed && id !== exercise.id && primaryMuscle === exercise.primaryMuscle,
    )
    .map((candidate) => ({ candidate, similarity: getSimilarity(exercise, candidate) }))
    .sort(
      (first, second) =>
        second.similarity - first.similarity ||
        first.candidate.popularityRank - second.candidate.popularityRank,
    )
    .map(({ candidate }) => candidate);
}
