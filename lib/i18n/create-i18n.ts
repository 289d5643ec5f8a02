// Hermes has no Intl.PluralRules, without which i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from '@/lib/api/generated/types.gen';

import ar from './locales/ar.json';
import de from './locales/de.json';
import { en } from './locales/en';

export function createI18n(locale: Locale): i18n {
  const instance = createInstance({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en }, de: { translation: de }, ar: { translation: ar } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
