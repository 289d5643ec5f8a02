import { getCatalog } from '@/lib/api/generated/sdk.gen';
import { saveCatalog } from '@/lib/db/exercise/catalog-repository';
import { getSyncProgress, updateSyncProgress } from '@/lib/db/sync/sync-progress-repository';

import type { SyncContext } from './sync-context';

/** Pulls the catalog's changes. Sends no request if the cursor has reached `catalogUpdatedAt`. */
export async function pullCatalog(
  { client, database }: SyncContext,
  catalogUpdatedAt: string,
): Promise<void> {
  const { catalogCursor } = await database.read(getSyncProgress);
  if (catalogCursor !== null && catalogCursor >= catalogUpdatedAt) return;
  const { data } = await getCatalog({ client, query: { since: catalogCursor ?? undefined } });
  await database.write(async (tx) => {
    await saveCatalog(tx, data);
    await updateSyncProgress(tx, { catalogCursor: data.nextCursor });
  });
}
