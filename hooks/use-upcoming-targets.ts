import { useIsFocused } from '@react-navigation/native';

import { getUpcomingTargets, type UpcomingTarget } from '@/lib/domain/session/upcoming-targets';
import { loadStartInput } from '@/lib/session/session-sources';

import { useDatabaseQuery } from './use-database';
import { useExercises } from './use-exercises';
import { useServices } from './use-services';

/** Returns the loads and suggestions that the workout would start with, or none while loading. */
export function useUpcomingTargets(workoutId: string | null): UpcomingTarget[] {
  const { getExercise, exercises } = useExercises();
  const { clock } = useServices();
  const { data } = useDatabaseQuery({
    key: ['upcoming-targets', workoutId, exercises.length],
    tables: ['workouts', 'sessions', 'set_logs', 'users'],
    // A covered screen would otherwise read its history again after every set of a session.
    isEnabled: useIsFocused(),
    read: async (db) => {
      const input = workoutId && (await loadStartInput(db, { workoutId }, getExercise));
      return input ? getUpcomingTargets({ ...input, nowMs: clock.getNow().getTime() }) : [];
    },
  });
  return data ?? [];
}
