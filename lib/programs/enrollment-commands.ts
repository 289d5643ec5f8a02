import type { ProgramEnrollment } from '@/lib/api/generated/types.gen';
import type { WriteTransaction } from '@/lib/db/database';
import { getLatestProgress } from '@/lib/db/planning/enrolled-program-repository';
import {
  getEnrollment,
  saveEnrollment,
  startEnrollment,
} from '@/lib/db/planning/enrollment-repository';
import { addLocalDays, DAYS_PER_WEEK, parseLocalDate, toLocalDate } from '@/lib/domain/local-date';
import { getRepeatableWeek } from '@/lib/domain/program/program-progress';

function getProgressNow(tx: WriteTransaction) {
  return getLatestProgress(tx, toLocalDate(new Date(tx.now)));
}

/** Stores the completion of an active enrollment whose last week has passed. */
export async function completeExpiredEnrollment(tx: WriteTransaction): Promise<void> {
  const progress = await getProgressNow(tx);
  if (progress?.status !== 'completed' || progress.enrollment.status !== 'active') return;
  const endedAt = parseLocalDate(addLocalDays(progress.lastDate, 1)).toISOString();
  await saveEnrollment(tx, { ...progress.enrollment, status: 'completed', endedAt });
}

/** Makes one of the lifter's programs the active one, from its first week. */
export async function startProgram(
  tx: WriteTransaction,
  start: Pick<ProgramEnrollment, 'programId' | 'startDate'>,
): Promise<ProgramEnrollment> {
  await completeExpiredEnrollment(tx);
  const progress = await getProgressNow(tx);
  // `startEnrollment` would stop an enrollment whose last week is done but has not passed.
  if (progress?.status === 'running' && progress.outcome !== null) {
    await saveEnrollment(tx, { ...progress.enrollment, status: 'completed', endedAt: tx.now });
  }
  return startEnrollment(tx, start);
}

export async function stopEnrollment(tx: WriteTransaction, enrollmentId: string): Promise<void> {
  const enrollment = await getEnrollment(tx, enrollmentId);
  if (enrollment?.status !== 'active') return;
  await saveEnrollment(tx, { ...enrollment, status: 'stopped', endedAt: tx.now });
}

/** Makes `week` current again. Does nothing unless it is the unfinished previous week. */
export async function repeatWeek(tx: WriteTransaction, week: number): Promise<void> {
  const progress = await getProgressNow(tx);
  if (!progress || getRepeatableWeek(progress)?.week !== week) return;
  const { enrollment } = progress;
  const startDate = addLocalDays(enrollment.startDate, DAYS_PER_WEEK);
  await saveEnrollment(tx, { ...enrollment, startDate, status: 'active', endedAt: null });
}
