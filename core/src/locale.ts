export const LOCALES = ['fr', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export type LocalizedText = Record<Locale, string>;

/** Maps a BCP 47 tag or an Accept-Language value to a supported locale. */
export function matchLocale(languageTag: string | undefined): Locale {
  return languageTag?.toLowerCase().startsWith('fr') ? 'fr' : 'en';
}
