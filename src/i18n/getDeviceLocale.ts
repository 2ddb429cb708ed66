import { resolveLocale, type Locale } from '../domain/locale';

export function getDeviceLocale(): Locale {
  return resolveLocale(new Intl.DateTimeFormat().resolvedOptions().locale);
}
