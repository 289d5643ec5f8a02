import type { AccountSettings, User } from '@/lib/api/generated/types.gen';
import { accountSettingsSchema } from '@/lib/api/row-schemas';

import { upsertRows } from '../bulk';
import type { DatabaseReader, WriteTransaction } from '../database';
import { users } from '../schema/account';
import { getCorrectedTime, getNextTimestamp } from '../sync/sync-progress-repository';
import { markPending, markSynced } from '../sync/unsynced-row-repository';
import { parseRow } from '../validation';

export type UserChanges = Partial<Omit<AccountSettings, 'updatedAt'>>;

const EPOCH = new Date(0).toISOString();
const PLACEHOLDER_SETTINGS: Required<UserChanges> = {
  displayName: null,
  locale: 'en',
  weightUnit: 'kg',
  soundOn: true,
  remindersEnabled: true,
  plateSettings: null,
};

export async function getUser(db: DatabaseReader): Promise<User> {
  const user = await db.select().from(users).get();
  if (!user) throw new Error('The database has no user row');
  return user;
}

export async function updateUser(tx: WriteTransaction, changes: UserChanges): Promise<User> {
  const user = await getUser(tx);
  const updatedAt = getNextTimestamp(await getCorrectedTime(tx), user.updatedAt);
  // An undefined value would otherwise reset its setting to the schema's default.
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  const settings = { ...user, ...Object.fromEntries(definedChanges), updatedAt };
  const updatedUser = { ...user, ...parseRow('account', accountSettingsSchema, settings) };
  await upsertRows(tx, users, [updatedUser]);
  await markPending(tx, 'account', [updatedUser]);
  return updatedUser;
}

/** A token can outlive its database file. The placeholder serves until the account is pulled. */
export async function ensureUserExists(tx: WriteTransaction, userId: string): Promise<void> {
  if ((await tx.$count(users)) > 0) return;
  const identity = { id: userId, email: null, createdAt: EPOCH, updatedAt: EPOCH };
  await upsertRows(tx, users, [{ ...identity, ...PLACEHOLDER_SETTINGS }]);
}

export function isPlaceholderUser(user: User): boolean {
  return user.createdAt === EPOCH;
}

/** Stores the server's user, unless the local settings are newer. */
export async function applyRemoteUser(tx: WriteTransaction, remoteUser: User): Promise<void> {
  const user = await getUser(tx);
  if (!isPlaceholderUser(user) && user.updatedAt > remoteUser.updatedAt) return;
  await upsertRows(tx, users, [remoteUser]);
  await markSynced(tx, 'account', [remoteUser.id]);
  if (!isPlaceholderUser(user)) return;

  // The placeholder's defaults must not overwrite the account; the lifter's edits to it do.
  const edits = (Object.keys(PLACEHOLDER_SETTINGS) as (keyof UserChanges)[])
    .filter((key) => user[key] !== PLACEHOLDER_SETTINGS[key])
    .map((key) => [key, user[key]]);
  if (edits.length > 0) await updateUser(tx, Object.fromEntries(edits));
}
