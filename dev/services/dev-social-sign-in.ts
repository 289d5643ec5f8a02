import axios from 'axios';

import type { SocialSignIn } from '@/lib/services/social-sign-in';

const REQUEST_TIMEOUT_MS = 10_000;

/** Gets an ID token from the development server's stand-in identity providers. */
export function createDevSocialSignIn(apiUrl: string, createNonce: () => string): SocialSignIn {
  return {
    getProviders: () => ['apple', 'google'],
    async signIn(provider) {
      // As on a phone, only Apple's token carries a nonce.
      const nonce = provider === 'apple' ? createNonce() : undefined;
      const response = await axios.post<{ idToken: string }>(
        `${apiUrl}/dev/identity-token`,
        { provider, email: `${provider}-user@example.com`, nonce },
        { timeout: REQUEST_TIMEOUT_MS },
      );
      return { idToken: response.data.idToken, nonce };
    },
  };
}
