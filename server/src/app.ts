import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './account/account-routes.ts';
import type { App, AppContext } from './app-context.ts';
import { registerAuthRoutes } from './auth/auth-routes.ts';
import { createTokenService } from './auth/token-service.ts';
import { registerCatalogRoutes } from './catalog/catalog-routes.ts';
import { registerFeedbackRoutes } from './feedback/feedback-routes.ts';
import { registerHealthRoutes } from './health/health-routes.ts';
import { MAX_BODY_BYTES } from './limits.ts';
import { createLoggerOptions, type LogSettings } from './logging.ts';
import { registerMediaRoutes } from './media/media-routes.ts';
import { registerAuthentication } from './plugins/authentication.ts';
import { registerCacheControl } from './plugins/cache-control.ts';
import { registerConnectionDraining } from './plugins/connection-draining.ts';
import { registerEmptyBodyHandling } from './plugins/empty-body.ts';
import { registerErrorHandlers, sendError } from './plugins/error-handlers.ts';
import { registerExpiredRowCleanup } from './plugins/expired-row-cleanup.ts';
import { registerOpenApi } from './plugins/openapi.ts';
import { registerRateLimit } from './plugins/rate-limit.ts';
import { registerSyncRoutes } from './sync/sync-routes.ts';

const REQUEST_TIMEOUT_MS = 60_000;
const COMPRESSION_THRESHOLD_BYTES = 4096;

export interface AppDependencies extends Omit<AppContext, 'tokens' | 'log'> {
  tokenSecret: string;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  logSettings: LogSettings;
}

export async function buildApp(dependencies: AppDependencies): Promise<App> {
  const { tokenSecret, trustedProxies, logSettings, ...services } = dependencies;
  const app = Fastify({
    logger: createLoggerOptions(logSettings),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // Requests on open connections are served during shutdown, with Connection: close.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  const context = { ...services, tokens: await createTokenService(tokenSecret), log: app.log };

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(app);
  registerCacheControl(app);
  registerConnectionDraining(app);
  registerEmptyBodyHandling(app);
  registerExpiredRowCleanup(app, context);
  await registerOpenApi(app);
  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  // The rate limit counts by user, so authentication comes first.
  registerAuthentication(app, context);
  await registerRateLimit(app, context.limits);

  registerAuthRoutes(app, context);
  registerAccountRoutes(app, context);
  registerCatalogRoutes(app, context);
  registerSyncRoutes(app, context);
  registerFeedbackRoutes(app, context);
  registerHealthRoutes(app, context);
  await registerMediaRoutes(app);
  return app;
}
