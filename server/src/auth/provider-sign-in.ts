import { requireAccount } from '../account/require-account.ts';
import {
  insertUser,
  lockUserByEmail,
  markEmailVerified,
  type UserRow,
} from '../account/user-repository.ts';
import { ApiError } from '../api-error.ts';
import type { AppContext } from '../app-context.ts';
import { runTransaction, type Connection } from '../db/database.ts';
import type { ProviderSignIn } from './auth-endpoints.ts';
import { deleteAllAuthSessions } from './auth-session-repository.ts';
import { lockAndFindLinkedUser, saveIdentity } from './identity-repository.ts';
import { verifyIdentityToken } from './providers/identity-provider.ts';
import { startAuthSession, type AuthResult } from './start-auth-session.ts';

/** Sign-up does not verify an email, so whoever set the password may not be its owner. */
async function claimAccount(transaction: Connection, email: string): Promise<UserRow> {
  const user = requireAccount(await lockUserByEmail(transaction, email));
  if (!user.emailVerified) {
    await markEmailVerified(transaction, user.id, null);
    await deleteAllAuthSessions(transaction, user.id);
  }
  return user;
}

/** An email that the provider does not vouch for is not stored, so it links no account. */
async function createOrClaimAccount(
  transaction: Connection,
  email: string | null,
  { displayName, locale, weightUnit }: ProviderSignIn,
): Promise<UserRow> {
  const profile = { email, emailVerified: email !== null, displayName, locale, weightUnit };
  const newUser = await insertUser(transaction, profile);
  return !newUser && email ? claimAccount(transaction, email) : requireAccount(newUser);
}

/** The refresh token only serves revocation, so a failed exchange does not block the sign-in. */
async function getRefreshToken(
  { identityProviders, log }: AppContext,
  { provider, authorizationCode }: ProviderSignIn,
): Promise<string | null> {
  const tokenClient = identityProviders[provider]?.tokenClient;
  if (!tokenClient || !authorizationCode) return null;
  try {
    return await tokenClient.exchangeCode(authorizationCode);
  } catch (err) {
    log.error({ err, provider }, 'Exchanging the authorization code failed');
    return null;
  }
}

export async function signInWithProvider(
  context: AppContext,
  request: ProviderSignIn,
): Promise<AuthResult> {
  const { provider, idToken, nonce } = request;
  const settings = context.identityProviders[provider];
  if (!settings)
    throw new ApiError('provider_unavailable', `Provider ${provider} is not configured`);

  const { subject, trustedEmail } = await verifyIdentityToken(
    settings,
    idToken,
    nonce ?? undefined,
  );
  const refreshToken = await getRefreshToken(context, request);

  return runTransaction(context.database, async (transaction) => {
    const user =
      (await lockAndFindLinkedUser(transaction, provider, subject)) ??
      (await createOrClaimAccount(transaction, trustedEmail, request));
    await saveIdentity(transaction, { provider, subject, userId: user.id, refreshToken });
    return startAuthSession(transaction, context.tokens, user);
  });
}
