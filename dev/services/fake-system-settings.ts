import type { SystemSettings } from '@/lib/services/system-settings';

type SettingsPage = 'app' | 'exactAlarms';

export interface FakeSystemSettings extends SystemSettings {
  getOpenedPages(): SettingsPage[];
}

export function createFakeSystemSettings({
  hasExactAlarmSetting = false,
} = {}): FakeSystemSettings {
  const openedPages: SettingsPage[] = [];
  return {
    hasExactAlarmSetting,
    openAppSettings: async () => void openedPages.push('app'),
    openExactAlarmSettings: async () => void openedPages.push('exactAlarms'),
    getOpenedPages: () => [...openedPages],
  };
}
