import type { PreferenceStore } from '@/lib/services/preference-store';

export function createFakePreferenceStore(
  initialItems: Record<string, string> = {},
): PreferenceStore {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
