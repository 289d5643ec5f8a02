import type { User } from '@/lib/api/generated/types.gen';
import { applyRemoteUser, ensureUserExists, getUser } from '@/lib/db/account/user-repository';
import {
  type DatabaseServices,
  openUserDatabase,
  type UserDatabase,
  type WriteTransaction,
} from '@/lib/db/database';
import { restartReplication } from '@/lib/db/sync/replication-repository';
import { markPending } from '@/lib/db/sync/unsynced-row-repository';

async function recordSignIn(tx: WriteTransaction, remoteUser: User): Promise<void> {
  await restartReplication(tx);
  await applyRemoteUser(tx, remoteUser);
  const user = await getUser(tx);
  if (user.updatedAt > remoteUser.updatedAt) await markPending(tx, 'account', [user]);
}

/** Opens a user's file with its user row. `signedInUser` is given after a sign-in only. */
export async function openAccountDatabase(
  services: DatabaseServices,
  userId: string,
  signedInUser?: User,
): Promise<UserDatabase> {
  const database = await openUserDatabase(services, userId);
  try {
    await database.write(async (tx) => {
      await ensureUserExists(tx, userId);
      if (signedInUser) await recordSignIn(tx, signedInUser);
    });
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
