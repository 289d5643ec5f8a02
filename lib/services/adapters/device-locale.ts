import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../device-locale';

// Android changes these without restarting the app, so every call reads them again.
export const expoDeviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getRegionCode: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
