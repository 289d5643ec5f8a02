import { useDatabaseQuery } from '@/hooks/use-database';
import { useToday } from '@/hooks/use-today';
import { listCuratedPrograms } from '@/lib/db/catalog-repository';
import type { DatabaseReader } from '@/lib/db/database';
import { getLatestProgress, PROGRAM_PROGRESS_TABLES } from '@/lib/db/enrolled-program-repository';
import { listPrograms } from '@/lib/db/program-repository';
import { listWorkouts } from '@/lib/db/workout-repository';
import { isProgramActive } from '@/lib/domain/program/program-progress';

async function readLibrary(db: DatabaseReader, today: string, programId?: string) {
  const latestProgress = await getLatestProgress(db, today);
  return {
    today,
    plans: await listCuratedPrograms(db),
    programs: await listPrograms(db),
    workouts: await listWorkouts(db),
    activeProgress: isProgramActive(latestProgress) ? latestProgress : null,
    /** That of the newest enrollment in the program `programId`. */
    ownProgress: programId ? await getLatestProgress(db, today, programId) : null,
  };
}

export type Library = Awaited<ReturnType<typeof readLibrary>>;

export function useProgramLibrary(programId?: string) {
  const today = useToday();
  return useDatabaseQuery({
    key: ['program-library', today, programId],
    tables: [...PROGRAM_PROGRESS_TABLES, 'curated_programs'],
    keepsPreviousData: true,
    read: (db) => readLibrary(db, today, programId),
  });
}
