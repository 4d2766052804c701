// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Locale } from '@traction/core/locale';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(locale: Locale): i18n {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return translator;
}
