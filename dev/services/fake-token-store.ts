import type { StoredCredentials, TokenStore } from '@/lib/services/token-store';

export function createFakeTokenStore(initial: StoredCredentials | null = null): TokenStore {
  let stored = initial;
  return {
    load: async () => stored,
    async save(credentials) {
      stored = credentials;
    },
    async clear() {
      stored = null;
    },
  };
}
