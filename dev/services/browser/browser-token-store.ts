import type { StoredCredentials, TokenStore } from '@/lib/services/token-store';

const CREDENTIALS_KEY = 'heftwell.credentials';

export const browserTokenStore: TokenStore = {
  async load() {
    const json = localStorage.getItem(CREDENTIALS_KEY);
    return json === null ? null : (JSON.parse(json) as StoredCredentials);
  },
  save: async (credentials) => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
