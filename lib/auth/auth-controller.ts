import type { StoreApi } from 'zustand/vanilla';

import { createApiClient } from '@/lib/api/api-client';
import * as sdk from '@/lib/api/generated/sdk.gen';
import type {
  ConfirmPasswordResetData,
  SignInData,
  SignInWithProviderData,
  SignUpData,
} from '@/lib/api/generated/types.gen';

import { createAccountManager } from './account-manager';
import type { AuthServices } from './account-session';
import type { AuthState } from './auth-state';

/** A failed request rejects with ApiRequestError. */
export interface AuthController {
  store: StoreApi<AuthState>;
  /** Opens the stored account without waiting for the network. Never rejects. */
  restore(): Promise<void>;
  signIn(body: SignInData['body']): Promise<void>;
  signUp(body: SignUpData['body']): Promise<void>;
  signInWithProvider(body: SignInWithProviderData['body']): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Sets the new password and signs in. */
  confirmPasswordReset(body: ConfirmPasswordResetData['body']): Promise<void>;
  /** Tries to send pending rows, and deletes the user's file only if none is pending or failed. */
  signOut(): Promise<{ hasKeptUnsyncedRows: boolean }>;
  deleteAccount(): Promise<void>;
  /** Stops sync and closes the database, keeping the token. `restore` opens them again. */
  close(): Promise<void>;
}

export function createAuthController(services: AuthServices): AuthController {
  const { completeSignIn, ...accountOperations } = createAccountManager(services);
  const client = createApiClient(services.api);

  return {
    ...accountOperations,
    signIn: async (body) => completeSignIn((await sdk.signIn({ client, body })).data),
    signUp: async (body) => completeSignIn((await sdk.signUp({ client, body })).data),
    signInWithProvider: async (body) =>
      completeSignIn((await sdk.signInWithProvider({ client, body })).data),
    confirmPasswordReset: async (body) =>
      completeSignIn((await sdk.confirmPasswordReset({ client, body })).data),
    async requestPasswordReset(email) {
      await sdk.requestPasswordReset({ client, body: { email } });
    },
  };
}
