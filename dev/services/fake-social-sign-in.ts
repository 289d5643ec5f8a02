import type { SocialCredential, SocialProvider, SocialSignIn } from '@/lib/services/social-sign-in';

/** Null is a cancellation, and an Error is a failure of the provider. */
type SignInResult = SocialCredential | null | Error;

export interface FakeSocialSignIn extends SocialSignIn {
  setResult(result: SignInResult): void;
  getRequestedProviders(): SocialProvider[];
}

export function createFakeSocialSignIn(
  providers: SocialProvider[] = ['apple', 'google'],
): FakeSocialSignIn {
  const requestedProviders: SocialProvider[] = [];
  let signInResult: SignInResult = { idToken: 'fake-id-token' };
  return {
    getProviders: () => providers,
    async signIn(provider) {
      requestedProviders.push(provider);
      if (signInResult instanceof Error) throw signInResult;
      return signInResult;
    },
    setResult(result) {
      signInResult = result;
    },
    getRequestedProviders: () => [...requestedProviders],
  };
}
