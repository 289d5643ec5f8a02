import { getUserData } from '@/lib/db/account/user-data-repository';
import type { DatabaseReader } from '@/lib/db/database';
import { listExercises } from '@/lib/db/exercise/catalog-repository';

export const EXPORT_FORMAT = 'heftwell';
/** Increase it when an older app would restore a new file wrongly, and keep reading older files. */
export const EXPORT_FORMAT_VERSION = 1;

/** Returns everything that the user owns, with a name in their language beside each exercise id. */
export async function readExportDocument(db: DatabaseReader, exportedAt: Date) {
  const data = await getUserData(db);
  const { locale } = data.account;
  const namesById = new Map([
    ...(await listExercises(db)).map(({ id, names }) => [id, names[locale] ?? names.en] as const),
    ...data.customExercises.map(({ id, name }) => [id, name] as const),
  ]);
  const addName = <Row extends { exerciseId: string }>(row: Row) => ({
    ...row,
    exerciseName: namesById.get(row.exerciseId) ?? null,
  });

  return {
    format: EXPORT_FORMAT,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...data,
    workouts: data.workouts.map((row) => ({ ...row, exercises: row.exercises.map(addName) })),
    sessions: data.sessions.map((row) => ({ ...row, plan: row.plan.map(addName) })),
    setLogs: data.setLogs.map(addName),
  };
}

export type ExportDocument = Awaited<ReturnType<typeof readExportDocument>>;
