import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/use-database';
import { ExercisesContext, type ExerciseDirectory } from '@/hooks/use-exercises';
import { usePreference } from '@/hooks/use-preferences';
import { listExercises } from '@/lib/db/exercise/catalog-repository';
import { listCustomExercises } from '@/lib/db/exercise/custom-exercise-repository';
import {
  describeCatalogExercise,
  describeCustomExercise,
  describeUnknownExercise,
} from '@/lib/domain/exercise/exercise-info';

import { FailureScreen } from './failure-screen';

/** Keeps every exercise in memory, so that any row can name and picture one without a query. */
export function ExercisesProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const locale = usePreference('locale');
  const { data, errorUpdateCount, refetch } = useDatabaseQuery({
    key: ['exercises'],
    tables: ['exercises', 'custom_exercises'],
    read: async (db) => ({
      catalog: await listExercises(db),
      custom: await listCustomExercises(db),
    }),
  });

  const directory = useMemo((): ExerciseDirectory | null => {
    if (!data) return null;
    const exercises = [
      ...data.catalog.map((exercise) => describeCatalogExercise(exercise, locale)),
      ...data.custom.map(describeCustomExercise),
    ];
    const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
    const getExercise = (id: string) =>
      exercisesById.get(id) ?? describeUnknownExercise(id, t('common.unknownExercise'));
    return { exercises, getExercise };
  }, [data, locale, t]);

  if (directory) return <ExercisesContext value={directory}>{children}</ExercisesContext>;
  // `isError` is false again during each repeated read.
  return errorUpdateCount > 0 && <FailureScreen cause="readFailed" onRetry={() => refetch()} />;
}
