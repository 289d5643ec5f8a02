import { z } from 'zod';
import { identityProviderSchema, localeSchema, weightUnitSchema } from '../schemas/enums.ts';
import { createTextSchema } from '../schemas/primitives.ts';
import { bearerSecurity, errorResponses, noContentSchema } from '../schemas/responses.ts';
import { displayNameSchema, userSchema } from '../schemas/user.ts';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
const newPasswordSchema = createTextSchema(128, 8);
const initialSettingsShape = {
  locale: localeSchema.optional(),
  weightUnit: weightUnitSchema.optional(),
};

const authResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'AuthResult' });

const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  ...initialSettingsShape,
});
export type SignUp = z.infer<typeof signUpSchema>;

const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: z.string().regex(/^[0-9]{6}$/, 'Expected 6 digits'),
  password: newPasswordSchema,
});
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;

const providerSignInSchema = z.object({
  provider: identityProviderSchema,
  idToken: createTextSchema(8192),
  nonce: createTextSchema(256)
    .nullish()
    .describe('The value whose SHA-256, in lower-case hex, was given to the provider'),
  authorizationCode: createTextSchema(2048).nullish(),
  displayName: displayNameSchema.nullish(),
  ...initialSettingsShape,
});
export type ProviderSignIn = z.infer<typeof providerSignInSchema>;

export const signUpEndpoint = {
  method: 'POST',
  url: '/v1/auth/sign-up',
  schema: {
    operationId: 'signUp',
    summary: 'Create an account with a password',
    body: signUpSchema,
    response: { 200: authResultSchema, ...errorResponses },
  },
};

export const signInEndpoint = {
  method: 'POST',
  url: '/v1/auth/sign-in',
  schema: {
    operationId: 'signIn',
    summary: 'Sign in with a password',
    body: z.object({ email: emailSchema, password: createTextSchema(128) }),
    response: { 200: authResultSchema, ...errorResponses },
  },
};

export const signInWithProviderEndpoint = {
  method: 'POST',
  url: '/v1/auth/social',
  schema: {
    operationId: 'signInWithProvider',
    summary: 'Sign in or create an account with an Apple or Google ID token',
    body: providerSignInSchema,
    response: { 200: authResultSchema, ...errorResponses },
  },
};

export const refreshTokenEndpoint = {
  method: 'POST',
  url: '/v1/auth/refresh',
  schema: {
    operationId: 'refreshToken',
    summary: 'Issue a new token; the previous one stays valid',
    security: bearerSecurity,
    response: { 200: z.object({ token: z.string() }), ...errorResponses },
  },
};

export const signOutEndpoint = {
  method: 'POST',
  url: '/v1/auth/sign-out',
  schema: {
    operationId: 'signOut',
    summary: 'Revoke every token of this sign-in',
    security: bearerSecurity,
    response: { 204: noContentSchema, ...errorResponses },
  },
};

export const requestPasswordResetEndpoint = {
  method: 'POST',
  url: '/v1/auth/password-reset',
  schema: {
    operationId: 'requestPasswordReset',
    summary: 'Email a reset code; an unknown address gets the same response',
    body: z.object({ email: emailSchema }),
    response: { 204: noContentSchema, ...errorResponses },
  },
};

export const confirmPasswordResetEndpoint = {
  method: 'POST',
  url: '/v1/auth/password-reset/confirm',
  schema: {
    operationId: 'confirmPasswordReset',
    summary: 'Set a new password, revoke every token and sign in',
    body: resetConfirmationSchema,
    response: { 200: authResultSchema, ...errorResponses },
  },
};
