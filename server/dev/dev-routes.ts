import { z } from 'zod';
import { ApiError } from '../src/api-error.ts';
import type { App } from '../src/app-context.ts';
import { emailSchema } from '../src/auth/auth-endpoints.ts';
import { identityProviderSchema } from '../src/schemas/enums.ts';
import type { FakeIdentityProviders } from './fake-identity-providers.ts';
import type { FakeMailer } from './fake-mailer.ts';

const identityTokenRequestSchema = z.object({
  provider: identityProviderSchema,
  email: emailSchema,
  nonce: z.string().nullish(),
});

export function registerDevRoutes(
  app: App,
  identities: FakeIdentityProviders,
  mailer: FakeMailer,
): void {
  app.post(
    '/dev/identity-token',
    { schema: { body: identityTokenRequestSchema } },
    async ({ body }) => ({
      idToken: await identities.signIdentityToken(
        body.provider,
        body.email,
        body.nonce ?? undefined,
      ),
    }),
  );

  app.get(
    '/dev/mail',
    { schema: { querystring: z.object({ to: emailSchema }) } },
    async ({ query }) => {
      const message = mailer.getLastMessage(query.to);
      if (!message) throw new ApiError('not_found', `No message was sent to ${query.to}`);
      return message;
    },
  );
}
