import { upsertRows } from '../bulk';
import type { DatabaseReader, WriteTransaction } from '../database';
import { syncProgress } from '../schema/sync';

export type SyncProgress = typeof syncProgress.$inferSelect;

const INITIAL_PROGRESS: SyncProgress = {
  id: 1,
  revisions: {},
  serverOffsetMs: 0,
  catalogCursor: null,
  hasLoadedAccount: false,
  lastSyncedAt: null,
};

export async function getSyncProgress(db: DatabaseReader): Promise<SyncProgress> {
  return (await db.select().from(syncProgress).get()) ?? INITIAL_PROGRESS;
}

export async function updateSyncProgress(
  tx: WriteTransaction,
  changes: Partial<Omit<SyncProgress, 'id'>>,
): Promise<void> {
  await upsertRows(tx, syncProgress, [{ ...(await getSyncProgress(tx)), ...changes }]);
}

/** Returns the device's time corrected by the last known server offset, as an ISO datetime. */
export async function getCorrectedTime(tx: WriteTransaction): Promise<string> {
  const { serverOffsetMs } = await getSyncProgress(tx);
  return new Date(Date.parse(tx.now) + serverOffsetMs).toISOString();
}

/** Returns the later of `now` and `previous` plus 1 ms. */
export function getNextTimestamp(now: string, previous: string | undefined): string {
  if (previous === undefined || now > previous) return now;
  return new Date(Date.parse(previous) + 1).toISOString();
}
