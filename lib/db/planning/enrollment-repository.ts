import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import type { ProgramEnrollment } from '@/lib/api/generated/types.gen';

import type { DatabaseReader, WriteTransaction } from '../database';
import { programEnrollments, programs } from '../schema/training';
import { getCorrectedTime, getNextTimestamp } from '../sync/sync-progress-repository';
import { type Draft, saveRow } from '../synced-rows';
import { enrollmentTable } from '../synced-tables';

const newestFirst = [desc(programEnrollments.createdAt), desc(programEnrollments.id)];

/** Tombstones count, so that deleting the newest enrollment reactivates no older one. */
function getNewestRow(db: DatabaseReader): Promise<ProgramEnrollment | undefined> {
  return db
    .select()
    .from(programEnrollments)
    .orderBy(...newestFirst)
    .limit(1)
    .get();
}

/** An active enrollment reads as stopped when a newer one exists or its program is deleted. */
async function queryEnrollments(db: DatabaseReader, condition?: SQL): Promise<ProgramEnrollment[]> {
  const newestRow = await getNewestRow(db);
  const rows = await db
    .select({ enrollment: programEnrollments, programDeletedAt: programs.deletedAt })
    .from(programEnrollments)
    .leftJoin(programs, eq(programs.id, programEnrollments.programId))
    .where(and(isNull(programEnrollments.deletedAt), condition))
    .orderBy(...newestFirst);
  return rows.map(({ enrollment, programDeletedAt }) => {
    const canBeActive = enrollment.id === newestRow?.id && programDeletedAt === null;
    const isSuperseded = enrollment.status === 'active' && !canBeActive;
    return isSuperseded ? { ...enrollment, status: 'stopped' } : enrollment;
  });
}

/** Returns the newest first. */
export function listEnrollments(db: DatabaseReader): Promise<ProgramEnrollment[]> {
  return queryEnrollments(db);
}

export async function getEnrollment(
  db: DatabaseReader,
  id: string,
): Promise<ProgramEnrollment | null> {
  const [enrollment] = await queryEnrollments(db, eq(programEnrollments.id, id));
  return enrollment ?? null;
}

export async function getActiveEnrollment(db: DatabaseReader): Promise<ProgramEnrollment | null> {
  const newestRow = await getNewestRow(db);
  const enrollment = newestRow && (await getEnrollment(db, newestRow.id));
  return enrollment?.status === 'active' ? enrollment : null;
}

/** Stops the active enrollment, and adds one that is the newest whatever the device's clock says. */
export async function startEnrollment(
  tx: WriteTransaction,
  { programId, startDate }: Pick<ProgramEnrollment, 'programId' | 'startDate'>,
): Promise<ProgramEnrollment> {
  const active = await getActiveEnrollment(tx);
  if (active) await saveEnrollment(tx, { ...active, status: 'stopped', endedAt: tx.now });
  const newestRow = await getNewestRow(tx);
  return saveEnrollment(tx, {
    id: tx.createId(),
    programId,
    startDate,
    status: 'active',
    endedAt: null,
    createdAt: getNextTimestamp(await getCorrectedTime(tx), newestRow?.createdAt),
  });
}

export function saveEnrollment(
  tx: WriteTransaction,
  enrollment: Draft<ProgramEnrollment>,
): Promise<ProgramEnrollment> {
  return saveRow(tx, enrollmentTable, enrollment);
}
