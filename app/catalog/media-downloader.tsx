import { useEffect } from 'react';

import { useSyncStatus } from '@/hooks/use-account';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useExercises } from '@/hooks/use-exercises';
import { useServices } from '@/hooks/use-services';
import { listWorkoutExerciseIds } from '@/lib/db/exercise/exercise-usage-repository';
import { downloadMedia, listOfflinePaths, pruneMedia } from '@/lib/media/offline-media';

/** Keeps the media that the lifter needs offline on the device. It draws nothing. */
export function MediaDownloader() {
  const services = useServices();
  const { exercises } = useExercises();
  const isOffline = useSyncStatus('isOffline');
  const lastSyncedAt = useSyncStatus('lastSyncedAt');
  const { data: workoutExerciseIds } = useDatabaseQuery({
    key: ['workout-exercise-ids'],
    tables: ['workouts', 'workout_exercises'],
    read: listWorkoutExerciseIds,
  });

  // Runs after each completed sync, so it retries failed downloads and never delays the first sync.
  useEffect(() => {
    if (isOffline || lastSyncedAt === null || !workoutExerciseIds) return;
    const abortController = new AbortController();
    const paths = listOfflinePaths(exercises, workoutExerciseIds);
    void downloadMedia(services, paths, abortController.signal);
    return () => abortController.abort();
  }, [services, exercises, workoutExerciseIds, isOffline, lastSyncedAt]);

  useEffect(() => {
    pruneMedia(services, exercises).catch((error) => services.crashReporter.captureError(error));
  }, [services, exercises]);

  return null;
}
