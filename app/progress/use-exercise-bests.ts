import { useDatabaseQuery } from '@/hooks/use-database';
import { useExercises } from '@/hooks/use-exercises';
import { getRecordCandidates } from '@/lib/db/history/record-repository';
import { listExerciseBests } from '@/lib/domain/history/current-records';

import { HISTORY_TABLES } from './history-tables';

/** Returns the all-time bests of `exerciseIds`, or of every trained exercise. */
export function useExerciseBests(exerciseIds?: readonly string[]) {
  const { getExercise } = useExercises();
  const query = useDatabaseQuery({
    key: ['record-candidates', exerciseIds],
    tables: HISTORY_TABLES,
    read: (db) => getRecordCandidates(db, exerciseIds),
  });
  const exerciseBests = query.data
    ? listExerciseBests(query.data, (id) => getExercise(id).trackingType)
    : [];
  return { query, exerciseBests };
}
