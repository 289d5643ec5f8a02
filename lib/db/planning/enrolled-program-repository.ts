import type { ProgramEnrollment } from '@/lib/api/generated/types.gen';
import { getProgramProgress, type ProgramProgress } from '@/lib/domain/program/program-progress';

import type { DatabaseReader, TableName } from '../database';
import { listSessions } from '../history/session-repository';
import { listEnrollments } from './enrollment-repository';
import { getProgram } from './program-repository';

/** The tables that a `ProgramProgress` is read from. */
export const PROGRAM_PROGRESS_TABLES: readonly TableName[] = [
  'programs',
  'program_enrollments',
  'workouts',
  'sessions',
];

/** Returns null when the enrollment's program is deleted or has not synced yet. */
async function getEnrollmentProgress(
  db: DatabaseReader,
  enrollment: ProgramEnrollment,
  today: string,
): Promise<ProgramProgress | null> {
  const program = await getProgram(db, enrollment.programId);
  if (!program) return null;
  const sessions = await listSessions(db, { enrollmentId: enrollment.id });
  return getProgramProgress({ program, enrollment, sessions }, today);
}

/** Returns the progress of the newest enrollment, or of the newest in the program `programId`. */
export async function getLatestProgress(
  db: DatabaseReader,
  today: string,
  programId?: string,
): Promise<ProgramProgress | null> {
  const enrollments = await listEnrollments(db);
  const latest = enrollments.find(
    (enrollment) => programId === undefined || enrollment.programId === programId,
  );
  return latest ? getEnrollmentProgress(db, latest, today) : null;
}
