import { isRefusalError } from '@/lib/api/api-request-error';
import { getAccount, updateAccount } from '@/lib/api/generated/sdk.gen';
import { accountSettingsSchema } from '@/lib/api/row-schemas';
import { applyRemoteUser, getUser, isPlaceholderUser } from '@/lib/db/account/user-repository';
import { listPendingIds, markFailed } from '@/lib/db/sync/unsynced-row-repository';

import type { SyncContext } from './sync-context';

async function pullAccount({ client, database }: SyncContext): Promise<void> {
  const { data } = await getAccount({ client });
  await database.write((tx) => applyRemoteUser(tx, data));
}

async function pushAccount({ client, database }: SyncContext): Promise<void> {
  const pendingIds = await database.read((db) => listPendingIds(db, 'account', 1));
  if (pendingIds.length === 0) return;
  const user = await database.read(getUser);
  try {
    const { data } = await updateAccount({ client, body: accountSettingsSchema.parse(user) });
    await database.write((tx) => applyRemoteUser(tx, data));
  } catch (error) {
    if (!isRefusalError(error)) throw error;
    await database.write((tx) => markFailed(tx, 'account', user, error.code));
  }
}

export async function syncAccount(context: SyncContext, remoteUpdatedAt: string): Promise<void> {
  const user = await context.database.read(getUser);
  if (isPlaceholderUser(user) || remoteUpdatedAt > user.updatedAt) await pullAccount(context);
  await pushAccount(context);
}
