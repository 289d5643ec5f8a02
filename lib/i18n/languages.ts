import type { Locale } from '@/lib/api/generated/types.gen';

/** Each language under its own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  'pt-BR': 'Português (Brasil)',
  ar: 'العربية',
};

export const LOCALES = Object.keys(LANGUAGE_NAMES) as Locale[];

function isSameLanguage(firstTag: string, secondTag: string): boolean {
  return firstTag.split('-')[0] === secondTag.split('-')[0];
}

/** Returns the first of the device's languages that the app has, or English. */
export function matchLocale(deviceTags: readonly string[]): Locale {
  const matches = deviceTags.flatMap((tag) =>
    LOCALES.filter((locale) => isSameLanguage(locale, tag)),
  );
  return matches[0] ?? 'en';
}

/** Returns the tag for dates and numbers: the device's regional variant of `locale`, if any. */
export function getFormattingTag(locale: Locale, deviceTags: readonly string[]): string {
  // Plates carry Western digits and programs use Gregorian weeks in every Arabic region.
  if (locale === 'ar') return 'ar-u-ca-gregory-nu-latn';
  return deviceTags.find((tag) => isSameLanguage(tag, locale)) ?? locale;
}

export function isRightToLeft(locale: Locale): boolean {
  return locale === 'ar';
}
