import { findUserByEmail, insertUser, lockUserByEmail } from '../account/user-repository.ts';
import { ApiError } from '../api-error.ts';
import type { AppContext } from '../app-context.ts';
import { runTransaction } from '../db/database.ts';
import { clearAttempts, countAttempt } from './attempt-counters.ts';
import type { SignUp } from './auth-endpoints.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { startAuthSession, type AuthResult } from './start-auth-session.ts';

export async function signUp(
  { database, tokens }: AppContext,
  { password, ...profile }: SignUp,
): Promise<AuthResult> {
  const passwordHash = await hashPassword(password);
  return runTransaction(database, async (transaction) => {
    const user = await insertUser(transaction, { ...profile, passwordHash });
    if (!user) throw new ApiError('email_taken', 'An account with this email exists');
    return startAuthSession(transaction, tokens, user);
  });
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The email or password is wrong');
}

export async function signIn(
  context: AppContext,
  { email, password }: { email: string; password: string },
  clientAddress: string,
): Promise<AuthResult> {
  const { database, tokens } = context;
  const emailAndAddress = `${email} ${clientAddress}`;
  // In this order, one address cannot exhaust the email's limit and lock its owner out.
  await countAttempt(context, 'signInPerEmailAndAddress', emailAndAddress);
  await countAttempt(context, 'signInPerEmail', email);

  const passwordHash = (await findUserByEmail(database, email))?.passwordHash ?? null;
  if (!(await verifyPassword(passwordHash, password))) throw createCredentialsError();
  await clearAttempts(context, 'signInPerEmailAndAddress', emailAndAddress);
  await clearAttempts(context, 'signInPerEmail', email);

  return runTransaction(database, async (transaction) => {
    // The password can be replaced or removed while it is being verified.
    const user = await lockUserByEmail(transaction, email);
    if (!user || user.passwordHash !== passwordHash) throw createCredentialsError();
    return startAuthSession(transaction, tokens, user);
  });
}
