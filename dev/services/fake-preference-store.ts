import type { PreferenceStore } from '@/lib/services/preference-store';

export function createFakePreferenceStore(): PreferenceStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
