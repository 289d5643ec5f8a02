import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';
import type { Services } from '@/lib/services/services';

type ExerciseMedia = Pick<ExerciseInfo, 'id' | 'animationPath' | 'thumbnailPath' | 'isListed'>;
type MediaServices = Pick<Services, 'mediaStore' | 'api'>;

/** Leaves the other connections to the API and to the pictures on screen. */
export const MAX_CONCURRENT_DOWNLOADS = 2;

function removeMissingPaths(paths: (string | null)[]): string[] {
  return paths.filter((path) => path !== null);
}

/** Returns the media of the exercises `workoutExerciseIds`, then the catalog's other thumbnails. */
export function listOfflinePaths(
  exercises: readonly ExerciseMedia[],
  workoutExerciseIds: readonly string[],
): string[] {
  const ids = new Set(workoutExerciseIds);
  const inWorkouts = exercises.filter(({ id }) => ids.has(id));
  const others = exercises.filter(({ id, isListed }) => isListed && !ids.has(id));
  return removeMissingPaths([
    ...inWorkouts.map((exercise) => exercise.thumbnailPath),
    ...inWorkouts.map((exercise) => exercise.animationPath),
    ...others.map((exercise) => exercise.thumbnailPath),
  ]);
}

/** Downloads `paths` in order until `signal` aborts. A failed path is left for the next call. */
export async function downloadMedia(
  { mediaStore, api }: MediaServices,
  paths: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  const queue = paths.filter((path) => mediaStore.getLocalUri(path) === null);

  async function drainQueue() {
    for (let path = queue.shift(); path !== undefined && !signal.aborted; path = queue.shift()) {
      await mediaStore.download(path, api.baseUrl + path).catch(() => undefined);
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_DOWNLOADS }, drainQueue));
}

/** Removes the files that no exercise names. Before the catalog has synced it removes nothing. */
export async function pruneMedia(
  { mediaStore }: MediaServices,
  exercises: readonly ExerciseMedia[],
): Promise<void> {
  const paths = removeMissingPaths(
    exercises.flatMap((exercise) => [exercise.animationPath, exercise.thumbnailPath]),
  );
  if (paths.length > 0) await mediaStore.removeAllExcept(paths);
}
