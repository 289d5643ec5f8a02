import { bearerSecurity, errorResponses, noContentSchema } from '../schemas/responses.ts';
import { accountSettingsSchema, userSchema } from '../schemas/user.ts';

export const getAccountEndpoint = {
  method: 'GET',
  url: '/v1/account',
  schema: {
    operationId: 'getAccount',
    summary: 'Get the signed-in user',
    security: bearerSecurity,
    response: { 200: userSchema, ...errorResponses },
  },
};

export const updateAccountEndpoint = {
  method: 'PUT',
  url: '/v1/account',
  schema: {
    operationId: 'updateAccount',
    summary: 'Replace the settings if updatedAt is later; returns the stored user either way',
    security: bearerSecurity,
    body: accountSettingsSchema,
    response: { 200: userSchema, ...errorResponses },
  },
};

export const deleteAccountEndpoint = {
  method: 'DELETE',
  url: '/v1/account',
  schema: {
    operationId: 'deleteAccount',
    summary: 'Delete the user and every row that they own',
    security: bearerSecurity,
    response: { 204: noContentSchema, ...errorResponses },
  },
};
