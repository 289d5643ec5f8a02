import * as SecureStore from 'expo-secure-store';

import type { PreferenceStore } from '../preference-store';
import type { StoredCredentials, TokenStore } from '../token-store';

const CREDENTIALS_KEY = 'heftwell.credentials';
const INSTALLATION_MARKER_KEY = 'device.hasSavedCredentials';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createExpoTokenStore(preferenceStore: PreferenceStore): TokenStore {
  const clear = () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS);
  return {
    async load() {
      // The iOS keychain survives an uninstall and the marker does not, so a reinstall signs out.
      if ((await preferenceStore.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await clear();
        return null;
      }
      const json = await SecureStore.getItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS);
      return json === null ? null : (JSON.parse(json) as StoredCredentials);
    },
    async save(credentials) {
      const json = JSON.stringify(credentials);
      await SecureStore.setItemAsync(CREDENTIALS_KEY, json, KEYCHAIN_OPTIONS);
      await preferenceStore.setItem(INSTALLATION_MARKER_KEY, 'true');
    },
    clear,
  };
}
