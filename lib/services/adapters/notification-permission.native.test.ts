import * as Notifications from 'expo-notifications';

import { createFakePreferenceStore } from '@/dev/services/fake-preference-store';

import {
  getNotificationPermission,
  requestNotificationPermission,
} from './notification-permission';

// The library logs a warning on import if it detects Expo Go, which jest-expo imitates.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const ANDROID_PROMPTABLE_RESPONSE = { status: 'denied', granted: false, canAskAgain: true };

function setNativeResponse(response: object) {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue(response as Notifications.NotificationPermissionsStatus);
}

test.each([
  ['a grant', { status: 'granted', granted: true }, 'granted'],
  ['iOS before the prompt', { status: 'undetermined', ios: { status: 0 } }, 'undetermined'],
  ['a provisional iOS grant', { status: 'undetermined', ios: { status: 3 } }, 'granted'],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['Android 13 before the prompt', ANDROID_PROMPTABLE_RESPONSE, 'undetermined'],
  ['a granted but disabled app', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps %s', async (_name, response, expectedPermission) => {
  setNativeResponse(response);
  expect(await getNotificationPermission(createFakePreferenceStore())).toBe(expectedPermission);
});

test('remembers a first refusal on Android 13', async () => {
  const preferenceStore = createFakePreferenceStore();
  setNativeResponse(ANDROID_PROMPTABLE_RESPONSE);
  expect(await requestNotificationPermission(preferenceStore)).toBe('denied');
  expect(await getNotificationPermission(preferenceStore)).toBe('denied');
});

test('requests alerts and sound, and no badge', async () => {
  setNativeResponse({ status: 'granted' });
  await requestNotificationPermission(createFakePreferenceStore());
  expect(Notifications.requestPermissionsAsync).toHaveBeenLastCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});
