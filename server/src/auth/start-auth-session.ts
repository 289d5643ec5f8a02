import type { UserRow } from '../account/user-repository.ts';
import type { Connection } from '../db/database.ts';
import { insertAuthSession } from './auth-session-repository.ts';
import type { TokenService } from './token-service.ts';

export interface AuthResult {
  token: string;
  user: UserRow;
}

export async function startAuthSession(
  transaction: Connection,
  tokens: TokenService,
  user: UserRow,
): Promise<AuthResult> {
  const authSession = await insertAuthSession(transaction, user.id);
  return { token: await tokens.signToken(authSession), user };
}
