import { z } from 'zod';

export const LOCALES = ['en', 'it', 'fr', 'de', 'es', 'ru', 'nl'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** Each language's name in that language. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  it: 'Italiano',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  ru: 'Русский',
  nl: 'Nederlands',
};

/** Maps a BCP 47 tag such as `de-CH` to a supported locale, or to English. */
export function resolveLocale(languageTag: string): Locale {
  return localeSchema.catch('en').parse(languageTag.split(/[-_]/)[0]?.toLowerCase());
}
