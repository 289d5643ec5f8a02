import { zGetCatalogQuery } from '@/lib/api/generated/zod.gen';
import { accountSettingsSchema, feedbackMessageSchema } from '@/lib/api/row-schemas';

import { authenticate, parseInput, type Routes } from './route';

export const accountRoutes: Routes = {
  'GET /v1/account': (request) => authenticate(request).account.user,

  'PUT /v1/account'(request) {
    const { account } = authenticate(request);
    const settings = parseInput(accountSettingsSchema, request.body);
    if (settings.updatedAt > account.user.updatedAt)
      account.user = { ...account.user, ...settings };
    return account.user;
  },

  'DELETE /v1/account'(request) {
    const { account } = authenticate(request);
    request.state.accounts = request.state.accounts.filter((other) => other !== account);
  },

  'GET /v1/catalog'(request) {
    authenticate(request);
    const { since = '' } = parseInput(zGetCatalogQuery, request.query);
    const { exercises, programs, nextCursor } = request.state.catalog;
    return {
      exercises: exercises.filter(({ updatedAt }) => updatedAt > since),
      programs: programs.filter(({ updatedAt }) => updatedAt > since),
      nextCursor,
    };
  },

  'POST /v1/feedback'(request) {
    const { feedback } = authenticate(request).account;
    const message = parseInput(feedbackMessageSchema, request.body);
    if (!feedback.some(({ id }) => id === message.id)) feedback.push(message);
  },
};
