import { useTranslation } from 'react-i18next';
import { resolveLocale } from '../domain/locale';
import { getFormatters, type Formatters } from '../i18n/formatters';

export function useFormat(): Formatters {
  return getFormatters(resolveLocale(useTranslation().i18n.language));
}
