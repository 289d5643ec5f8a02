import { useDatabaseQuery } from '@/hooks/use-database';
import { useToday } from '@/hooks/use-today';
import type { DatabaseReader } from '@/lib/db/database';
import { listCuratedPrograms } from '@/lib/db/exercise/catalog-repository';
import {
  getLatestProgress,
  PROGRAM_PROGRESS_TABLES,
} from '@/lib/db/planning/enrolled-program-repository';
import { listPrograms } from '@/lib/db/planning/program-repository';
import { listWorkouts } from '@/lib/db/planning/workout-repository';
import { isProgramActive } from '@/lib/domain/program/program-progress';

async function readLibrary(db: DatabaseReader, today: string, programId?: string) {
  const latestProgress = await getLatestProgress(db, today);
  return {
    today,
    plans: await listCuratedPrograms(db),
    programs: await listPrograms(db),
    workouts: await listWorkouts(db),
    latestProgress,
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
