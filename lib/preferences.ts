import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { zLocale, zWeightUnit } from '@/lib/api/generated/zod.gen';
import { matchLocale } from '@/lib/i18n/languages';
import type { Services } from '@/lib/services/services';

const STORAGE_KEY = 'preferences';
const POUND_REGIONS = ['US', 'CA', 'LR', 'MM', 'PR'];

const preferencesSchema = z.object({
  locale: zLocale,
  weightUnit: zWeightUnit,
  soundOn: z.boolean(),
  theme: z.enum(['dark', 'light', 'system']),
});

/** `theme` belongs to the device. The rest is a start-up copy of the user's row. */
export type Preferences = z.infer<typeof preferencesSchema>;
export type PreferencesStore = StoreApi<Preferences>;

type PreferenceServices = Pick<Services, 'preferenceStore' | 'deviceLocale' | 'crashReporter'>;

/** Returns the settings that a new account starts with, guessed from the device. */
export function getDeviceDefaults({
  deviceLocale,
}: PreferenceServices): Omit<Preferences, 'theme'> {
  return {
    locale: matchLocale(deviceLocale.getLanguageTags()),
    weightUnit: POUND_REGIONS.includes(deviceLocale.getRegionCode() ?? '') ? 'lb' : 'kg',
    soundOn: true,
  };
}

export function savePreferences(services: PreferenceServices, preferences: Preferences) {
  return services.preferenceStore.setItem(STORAGE_KEY, JSON.stringify(preferences));
}

async function readPreferences(services: PreferenceServices): Promise<Preferences> {
  const defaults: Preferences = { ...getDeviceDefaults(services), theme: 'dark' };
  try {
    const json = await services.preferenceStore.getItem(STORAGE_KEY);
    return json === null ? defaults : preferencesSchema.parse(JSON.parse(json));
  } catch (error) {
    services.crashReporter.captureError(error);
    return defaults;
  }
}

export async function loadPreferencesStore(services: PreferenceServices) {
  const preferences = await readPreferences(services);
  return createStore<Preferences>(() => preferences);
}
