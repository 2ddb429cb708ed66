import type { Locale } from '../domain/locale';

type PluralMessage = Record<Exclude<Locale, 'ru'>, { one: string; other: string }> & {
  ru: { one: string; few: string; other: string };
};

/**
 * Messages by key, each in every language, so a missing translation is a type error.
 * In a plural message, `other` also serves the CLDR category `many`.
 */
export type Catalog = Record<string, Record<Locale, string> | PluralMessage>;
