import { useStore } from 'zustand';

import { isRightToLeft } from '@/lib/i18n/languages';
import type { Preferences, PreferencesStore } from '@/lib/preferences';

import { createRequiredContext } from './create-required-context';

export const [PreferencesContext, usePreferencesStore] =
  createRequiredContext<PreferencesStore>('PreferencesContext');

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(usePreferencesStore(), (preferences) => preferences[name]);
}

export function useIsRightToLeft(): boolean {
  return isRightToLeft(usePreference('locale'));
}
