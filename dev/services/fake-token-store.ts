import type { StoredCredentials, TokenStore } from '@/lib/services/token-store';

export function createFakeTokenStore(): TokenStore {
  let stored: StoredCredentials | null = null;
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
