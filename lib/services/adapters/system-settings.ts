import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettings } from '../system-settings';

const ANDROID_12_API_LEVEL = 31;

export function createExpoSystemSettings(): SystemSettings {
  return {
    openAppSettings: () => openSettings(),
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${applicationId}`,
      });
    },
  };
}
