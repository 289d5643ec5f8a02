import { getCatalog } from '@/lib/api/generated/sdk.gen';
import type { SyncStatus } from '@/lib/api/generated/types.gen';
import { saveCatalog } from '@/lib/db/catalog-repository';
import { getSyncProgress, updateSyncProgress } from '@/lib/db/sync-progress-repository';

import type { SyncContext } from './sync-context';

/** An edit that commits after a later one leaves `catalogUpdatedAt` unchanged, so age counts too. */
const MAX_CATALOG_AGE_MS = 24 * 60 * 60 * 1000;

export async function pullCatalog(
  { client, database }: SyncContext,
  { catalogUpdatedAt, serverTime }: SyncStatus,
): Promise<void> {
  const progress = await database.read(getSyncProgress);
  const ageMs = Date.parse(serverTime) - Date.parse(progress.catalogFetchedAt ?? serverTime);
  if (progress.catalogUpdatedAt === catalogUpdatedAt && ageMs < MAX_CATALOG_AGE_MS) return;

  const query = { since: progress.catalogCursor ?? undefined };
  const { data } = await getCatalog({ client, query });
  await database.write(async (tx) => {
    await saveCatalog(tx, data);
    await updateSyncProgress(tx, {
      catalogCursor: data.nextCursor,
      catalogUpdatedAt,
      catalogFetchedAt: serverTime,
    });
  });
}
