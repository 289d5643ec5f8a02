import type { App, AppContext } from '../app-context.ts';
import { getAuthSession } from '../plugins/authentication.ts';
import { getClientAddress } from '../plugins/rate-limit.ts';
import * as endpoints from './auth-endpoints.ts';
import { deleteAuthSession, extendAuthSession } from './auth-session-repository.ts';
import { confirmPasswordReset, requestPasswordReset } from './password-reset.ts';
import { signIn, signUp } from './password-sign-in.ts';
import { signInWithProvider } from './provider-sign-in.ts';

export function registerAuthRoutes(app: App, context: AppContext): void {
  app.route({ ...endpoints.signUpEndpoint, handler: ({ body }) => signUp(context, body) });

  app.route({
    ...endpoints.signInEndpoint,
    handler: (request) => signIn(context, request.body, getClientAddress(request)),
  });

  app.route({
    ...endpoints.signInWithProviderEndpoint,
    handler: ({ body }) => signInWithProvider(context, body),
  });

  app.route({
    ...endpoints.refreshTokenEndpoint,
    async handler(request) {
      const authSession = getAuthSession(request);
      await extendAuthSession(context.database, authSession);
      return { token: await context.tokens.signToken(authSession) };
    },
  });

  app.route({
    ...endpoints.signOutEndpoint,
    async handler(request, reply) {
      await deleteAuthSession(context.database, getAuthSession(request));
      return reply.code(204).send();
    },
  });

  app.route({
    ...endpoints.requestPasswordResetEndpoint,
    async handler(request, reply) {
      await requestPasswordReset(context, request.body.email);
      return reply.code(204).send();
    },
  });

  app.route({
    ...endpoints.confirmPasswordResetEndpoint,
    handler: ({ body }) => confirmPasswordReset(context, body),
  });
}
