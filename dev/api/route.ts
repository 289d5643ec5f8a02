import type * as z from 'zod';

import type { ApiErrorCode } from '@/lib/api/generated/types.gen';

import type { Account, ApiState, AuthSession } from './api-state';

export interface RouteRequest {
  state: ApiState;
  token: string;
  query: Record<string, string>;
  body: unknown;
}

/** Handlers by "METHOD /path". A handler returns the response body, or undefined for a 204. */
export type Routes = Record<string, (request: RouteRequest) => unknown>;

export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiErrorCode,
  ) {
    super(`Request failed with ${code}`);
  }
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new RouteError(400, 'validation_failed');
  return result.data;
}

export function authenticate({ state, token }: RouteRequest): {
  account: Account;
  authSession: AuthSession;
} {
  const authSession = state.authSessionsByToken.get(token);
  const account = state.accounts.find(({ user }) => user.id === authSession?.userId);
  if (!authSession || authSession.isRevoked || !account) throw new RouteError(401, 'unauthorized');
  return { account, authSession };
}
