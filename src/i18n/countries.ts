import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import ru from 'i18n-iso-countries/langs/ru.json';
// The package's main entry for Node registers every language.
import {
  getName,
  getNames,
  getSimpleAlpha2Code,
  isValid,
  registerLocale,
  toAlpha2,
} from 'i18n-iso-countries/index';
import { LOCALES, type Locale } from '../domain/locale';

[en, it, fr, de, es, ru, nl].forEach(registerLocale);

/** `code` is ISO 3166-1 alpha-2. An empty or unknown code is returned as it is. */
export function getCountryName(code: string, locale: Locale): string {
  return getName(code, locale) ?? code;
}

/** Reads an ISO code, or a name in any of the app's languages, as an alpha-2 code. */
export function findCountryCode(text: string): string | null {
  const name = text.trim();
  if (isValid(name)) return toAlpha2(name) ?? null;
  return LOCALES.map(locale => getSimpleAlpha2Code(name, locale)).find(Boolean) ?? null;
}

/** Returns every country, in the alphabetical order of `locale`. */
export function listCountries(locale: Locale): { code: string; name: string }[] {
  const collator = new Intl.Collator(locale);
  return Object.entries(getNames(locale))
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => collator.compare(a.name, b.name));
}
