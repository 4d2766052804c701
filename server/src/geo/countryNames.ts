import type { Locale } from '@traction/core/locale';

const COUNTRY_NAMES: Record<Locale, Intl.DisplayNames> = {
  en: new Intl.DisplayNames('en', { type: 'region' }),
  fr: new Intl.DisplayNames('fr', { type: 'region' }),
};

const localNames = new Map<string, string>();

export function getCountryName(country: string, locale: Locale): string {
  return COUNTRY_NAMES[locale].of(country) ?? country;
}

/** The name in the country's main language, or in English when that is not in Latin script. */
export function getLocalCountryName(country: string): string {
  let name = localNames.get(country);
  if (name === undefined) {
    const { language, script } = new Intl.Locale(`und-${country}`).maximize();
    const languages = script === 'Latn' ? [language, 'en'] : ['en'];
    name = new Intl.DisplayNames(languages, { type: 'region' }).of(country) ?? country;
    localNames.set(country, name);
  }
  return name;
}
