export type SocialProvider = 'apple' | 'google';

export interface SocialCredential {
  idToken: string;
  /** The value whose SHA-256 is the ID token's `nonce` claim, where the provider supports one. */
  nonce?: string;
  /** Apple only. The server exchanges it for the token that it revokes on account deletion. */
  authorizationCode?: string;
  /** Apple sends it on the first authorization only. */
  displayName?: string;
}

export interface SocialSignIn {
  /** Returns the providers that this build is configured for, in display order. */
  getProviders(): SocialProvider[];
  /** Resolves to null when the provider's dialog is cancelled. */
  signIn(provider: SocialProvider): Promise<SocialCredential | null>;
}
