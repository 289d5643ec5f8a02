import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createExpoSystemSettings } from './system-settings';

jest.mock('expo-application', () => ({ applicationId: 'com.heftwell.app' }));
jest.mock('expo-intent-launcher');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test("opens the app's page in the system settings", async () => {
  await createExpoSystemSettings().openAppSettings();
  expect(openSettings).toHaveBeenCalledWith();
});

test("opens the app's own exact alarm page", async () => {
  await createExpoSystemSettings().openExactAlarmSettings();
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:com.heftwell.app',
  });
});

test.each([
  ['android', 31, true],
  ['android', 30, false],
  ['ios', '31', false],
] as const)('hasExactAlarmSetting on %s %s is %s', (os, version, expectedValue) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect(createExpoSystemSettings().hasExactAlarmSetting).toBe(expectedValue);
});
