import type { App, AppContext } from '../app-context.ts';
import { getAuthSession } from '../plugins/authentication.ts';
import {
  deleteAccountEndpoint,
  getAccountEndpoint,
  updateAccountEndpoint,
} from './account-endpoints.ts';
import { deleteAccount } from './delete-account.ts';
import { requireAccount } from './require-account.ts';
import { findUserById, updateSettingsIfNewer } from './user-repository.ts';

export function registerAccountRoutes(app: App, context: AppContext): void {
  const { database } = context;

  app.route({
    ...getAccountEndpoint,
    async handler(request) {
      return requireAccount(await findUserById(database, getAuthSession(request).userId));
    },
  });

  app.route({
    ...updateAccountEndpoint,
    async handler(request) {
      const { userId } = getAuthSession(request);
      await updateSettingsIfNewer(database, userId, request.body);
      return requireAccount(await findUserById(database, userId));
    },
  });

  app.route({
    ...deleteAccountEndpoint,
    async handler(request, reply) {
      await deleteAccount(context, getAuthSession(request).userId);
      return reply.code(204).send();
    },
  });
}
