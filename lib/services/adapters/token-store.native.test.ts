import * as SecureStore from 'expo-secure-store';

import { createFakePreferenceStore } from '@/dev/services/fake-preference-store';

import { createExpoTokenStore } from './token-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };
const CREDENTIALS = { userId: 'user-1', token: 'token-1', refreshedAt: '2027-01-11T12:00:00.000Z' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(JSON.stringify(CREDENTIALS));
});

test('saves to this device only, readable after the first unlock', async () => {
  await createExpoTokenStore(createFakePreferenceStore()).save(CREDENTIALS);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'heftwell.credentials',
    JSON.stringify(CREDENTIALS),
    OPTIONS,
  );
});

test('loads credentials that this installation saved', async () => {
  const preferenceStore = createFakePreferenceStore();
  await createExpoTokenStore(preferenceStore).save(CREDENTIALS);
  expect(await createExpoTokenStore(preferenceStore).load()).toEqual(CREDENTIALS);
});

test('discards credentials that an earlier installation left in the keychain', async () => {
  expect(await createExpoTokenStore(createFakePreferenceStore()).load()).toBeNull();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('heftwell.credentials', OPTIONS);
});
