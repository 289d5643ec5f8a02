import { getSyncStatus } from '@/lib/api/generated/sdk.gen';
import { updateSyncProgress } from '@/lib/db/sync/sync-progress-repository';
import { historyTables, planningTables, syncedTables } from '@/lib/db/synced-tables';

import { pullCatalog } from './pull-catalog';
import { pullTable } from './pull-table';
import { pushFeedback } from './push-feedback';
import { pushTable } from './push-table';
import { syncAccount } from './sync-account';
import type { SyncContext } from './sync-context';

/** Runs one complete sync. It may fail at any point: the next run continues from there. */
export async function runSync(context: SyncContext): Promise<void> {
  const { client, database, clock } = context;
  for (const table of syncedTables) await pushTable(context, table);

  const { data: status } = await getSyncStatus({ client });
  const serverOffsetMs = Date.parse(status.serverTime) - clock.getNow().getTime();
  await database.write((tx) => updateSyncProgress(tx, { serverOffsetMs }));

  await syncAccount(context, status.accountUpdatedAt);
  await pullCatalog(context, status.catalogUpdatedAt);
  for (const table of planningTables) await pullTable(context, table, status.revisions[table.name]);
  await database.write((tx) => updateSyncProgress(tx, { hasLoadedAccount: true }));

  for (const table of historyTables) await pullTable(context, table, status.revisions[table.name]);
  await pushFeedback(context);
  await database.write((tx) => updateSyncProgress(tx, { lastSyncedAt: tx.now }));
}
