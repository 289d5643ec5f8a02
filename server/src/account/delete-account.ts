import type { AppContext } from '../app-context.ts';
import { listIdentities } from '../auth/identity-repository.ts';
import { deleteUser } from './user-repository.ts';

/** A provider's failure does not keep the account alive. */
export async function deleteAccount(
  { database, identityProviders, log }: AppContext,
  userId: string,
): Promise<void> {
  const identities = await listIdentities(database, userId);
  await deleteUser(database, userId);
  // Restoring a backup brings the account back, and only this line tells which to delete again.
  log.info({ userId }, 'Account deleted');

  for (const { provider, refreshToken } of identities) {
    if (!refreshToken) continue;
    await identityProviders[provider]?.tokenClient
      ?.revokeToken(refreshToken)
      .catch((err: unknown) => log.error({ err, provider }, 'Revoking the refresh token failed'));
  }
}
