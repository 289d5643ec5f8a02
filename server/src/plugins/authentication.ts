import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';
import type { AppContext } from '../app-context.ts';
import { prepareAuthSessionQuery } from '../auth/auth-session-repository.ts';
import type { AuthSession } from '../auth/token-service.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on public routes. */
    authSession: AuthSession | null;
  }
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

export function getAuthSession({ authSession, method, url }: FastifyRequest): AuthSession {
  if (!authSession) throw new Error(`${method} ${url} does not declare bearerSecurity`);
  return authSession;
}

/** Authenticates every route whose schema declares `security`, before its body is read. */
export function registerAuthentication(
  app: FastifyInstance,
  { database, tokens }: AppContext,
): void {
  const authSessionQuery = prepareAuthSessionQuery(database);

  async function authenticate(request: FastifyRequest): Promise<void> {
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    const authSession = token ? await tokens.verifyToken(token) : null;
    const storedRows = authSession ? await authSessionQuery.execute(authSession) : [];
    if (storedRows.length === 0) {
      throw new ApiError(
        'unauthorized',
        'The bearer token is missing, invalid, expired or revoked',
      );
    }
    request.authSession = authSession;
  }

  app.decorateRequest('authSession', null);
  app.addHook('onRoute', (route) => {
    if (route.schema?.security) route.onRequest = [authenticate, route.onRequest ?? []].flat();
  });
}
