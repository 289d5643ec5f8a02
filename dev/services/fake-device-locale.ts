import type { DeviceLocale } from '@/lib/services/device-locale';

/** A phone in the United Kingdom, whose defaults are English, kilograms and a 24-hour clock. */
const DEFAULT_SETTINGS = {
  languageTags: ['en-GB'],
  regionCode: 'GB',
  uses24HourClock: true,
};

type LocaleSettings = typeof DEFAULT_SETTINGS;

export interface FakeDeviceLocale extends DeviceLocale {
  update(changes: Partial<LocaleSettings>): void;
}

export function createFakeDeviceLocale(): FakeDeviceLocale {
  const settings = { ...DEFAULT_SETTINGS };
  return {
    getLanguageTags: () => settings.languageTags,
    getRegionCode: () => settings.regionCode,
    uses24HourClock: () => settings.uses24HourClock,
    update: (changes) => void Object.assign(settings, changes),
  };
}
