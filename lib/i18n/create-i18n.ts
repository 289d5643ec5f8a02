// Hermes has no Intl.PluralRules, without which i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from '@/lib/api/generated/types.gen';

import { isolateValue } from './bidi';
import { isRightToLeft } from './languages';
import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import ptBR from './locales/pt-BR.json';

// The translations are model-written. The type requires every locale to have every English key.
const resources: Record<Locale, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  de: { translation: de },
  'pt-BR': { translation: ptBR },
  ar: { translation: ar },
};

/** The options of `t` for a text that is stored, which must have no bidirectional isolates. */
export const STORED_TEXT_OPTIONS = { interpolation: { escapeValue: false } };

export function createI18n(locale: Locale): i18n {
  const instance = createInstance({
    lng: locale,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    // React needs no HTML escaping. The escape step isolates values in right-to-left sentences.
    interpolation: { escapeValue: isRightToLeft(locale), escape: isolateValue },
  });
  void instance.init();
  return instance;
}
