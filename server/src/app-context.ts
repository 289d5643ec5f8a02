import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IdentityProviders } from './auth/providers/identity-provider.ts';
import type { TokenService } from './auth/token-service.ts';
import type { Database } from './db/database.ts';
import type { Limits } from './limits.ts';
import type { Mailer } from './mail/mailer.ts';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The services that routes use. */
export interface AppContext {
  database: Database;
  tokens: TokenService;
  /** Null disables password reset. */
  mailer: Mailer | null;
  identityProviders: IdentityProviders;
  limits: Limits;
  log: FastifyBaseLogger;
}
