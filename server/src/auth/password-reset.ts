import { randomInt } from 'node:crypto';
import { findUserByEmail, lockUserByEmail, markEmailVerified } from '../account/user-repository.ts';
import { ApiError } from '../api-error.ts';
import type { AppContext } from '../app-context.ts';
import { runTransaction } from '../db/database.ts';
import { createResetEmail } from '../mail/reset-email.ts';
import { countAttempt } from './attempt-counters.ts';
import type { ResetConfirmation } from './auth-endpoints.ts';
import { deleteAllAuthSessions } from './auth-session-repository.ts';
import { hashPassword } from './passwords.ts';
import {
  redeemResetCode,
  RESET_CODE_LIFETIME_MINUTES,
  saveResetCode,
} from './reset-code-repository.ts';
import { startAuthSession, type AuthResult } from './start-auth-session.ts';

const CODE_LENGTH = 6;

export async function requestPasswordReset(context: AppContext, email: string): Promise<void> {
  const { database, tokens, mailer, log } = context;
  if (!mailer)
    throw new ApiError('service_unavailable', 'Password reset needs the SMTP_URL setting');
  await countAttempt(context, 'resetRequestPerEmail', email);

  const user = await findUserByEmail(database, email);
  if (!user) return;

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await saveResetCode(database, user.id, tokens.createDigest(email, code));
  // Not awaited: SMTP latency or failure would distinguish a known address from an unknown one.
  mailer
    .sendMail({ to: email, ...createResetEmail(user.locale, code, RESET_CODE_LIFETIME_MINUTES) })
    .catch((err: unknown) => log.error({ err }, 'Sending the reset email failed'));
}

export async function confirmPasswordReset(
  context: AppContext,
  { email, code, password }: ResetConfirmation,
): Promise<AuthResult> {
  const { database, tokens } = context;
  await countAttempt(context, 'resetConfirmPerEmail', email);
  const passwordHash = await hashPassword(password);

  // A wrong code returns null, because throwing would roll its attempt count back.
  const result = await runTransaction(database, async (transaction) => {
    const user = await lockUserByEmail(transaction, email);
    if (!user || !(await redeemResetCode(transaction, user.id, tokens.createDigest(email, code))))
      return null;
    await markEmailVerified(transaction, user.id, passwordHash);
    await deleteAllAuthSessions(transaction, user.id);
    return startAuthSession(transaction, tokens, user);
  });
  if (!result) throw new ApiError('invalid_reset_code', 'The code is wrong, expired or used');
  return result;
}
