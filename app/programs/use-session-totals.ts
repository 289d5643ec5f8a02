import { useDatabaseQuery } from '@/hooks/use-database';
import { useExercises } from '@/hooks/use-exercises';
import type { Session } from '@/lib/api/generated/types.gen';
import { addExerciseTotals } from '@/lib/db/history/history-repository';
import { sumSetCounts, sumVolumeKg } from '@/lib/domain/history/training-totals';

/** Returns the working sets and the volume of `sessions` together, or null while loading. */
export function useSessionTotals(sessions: readonly Session[]) {
  const { getExercise } = useExercises();
  const { data } = useDatabaseQuery({
    key: ['session-totals', sessions.map(({ id }) => id)],
    tables: ['set_logs'],
    read: (db) => addExerciseTotals(db, sessions),
  });
  if (!data) return null;
  const totals = data.flatMap(({ exerciseTotals }) => exerciseTotals);
  return { setCount: sumSetCounts(totals), volumeKg: sumVolumeKg(totals, getExercise) };
}
