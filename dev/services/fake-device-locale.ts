import type { DeviceLocale } from '@/lib/services/device-locale';

/** A phone in the United Kingdom, whose defaults are English, kilograms and a 24-hour clock. */
const DEFAULT_SETTINGS = {
  languageTags: ['en-GB'],
  regionCode: 'GB',
  uses24HourClock: true,
  timeZone: 'Europe/London',
};

type LocaleSettings = typeof DEFAULT_SETTINGS;

export interface FakeDeviceLocale extends DeviceLocale {
  update(changes: Partial<LocaleSettings>): void;
}

export function createFakeDeviceLocale(overrides: Partial<LocaleSettings> = {}): FakeDeviceLocale {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  return {
    getLanguageTags: () => settings.languageTags,
    getRegionCode: () => settings.regionCode,
    uses24HourClock: () => settings.uses24HourClock,
    getTimeZone: () => settings.timeZone,
    update: (changes) => void Object.assign(settings, changes),
  };
}
