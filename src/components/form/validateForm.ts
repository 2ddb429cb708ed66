import { setIn, type ValidationErrors } from 'final-form';
import type { i18n } from 'i18next';
import type { z } from 'zod';
import { resolveLocale } from '../../domain/locale';
import type { TranslationKey } from '../../i18n/createI18n';
import { getFormatters } from '../../i18n/formatters';

function isTranslationKey(instance: i18n, text: string): text is TranslationKey {
  return instance.exists(text);
}

function translateIssue(issue: z.core.$ZodIssue, instance: i18n): string {
  const { t } = instance;
  const { formatNumber } = getFormatters(resolveLocale(instance.language));
  // Four-digit limits are usually years, which take no group separator.
  const formatLimit = (limit: number | bigint) =>
    limit < 10_000 ? String(limit) : formatNumber(Number(limit));

  if (isTranslationKey(instance, issue.message)) return t(issue.message);
  if (issue.input === null || issue.input === undefined || issue.input === '')
    return t('validation.required');
  switch (issue.code) {
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'validation.integer' : 'validation.number');
    case 'too_small':
      if (issue.origin === 'array') return t('validation.required');
      return t(issue.inclusive ? 'validation.minimum' : 'validation.exclusiveMinimum', {
        limit: formatLimit(issue.minimum),
      });
    case 'too_big':
      return t(issue.origin === 'string' ? 'validation.maxLength' : 'validation.maximum', {
        limit: formatLimit(issue.maximum),
      });
    case 'invalid_format':
      return t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    default:
      return t('validation.invalid');
  }
}

function toFieldName(path: PropertyKey[]): string {
  return path
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .slice(1);
}

/**
 * Returns each field's first error in the user's language. A schema chooses its own wording by
 * giving a translation key as the error message.
 */
export function validateForm(schema: z.ZodType, values: unknown, instance: i18n): ValidationErrors {
  const issues = schema.safeParse(values, { reportInput: true }).error?.issues ?? [];
  let errors: ValidationErrors = {};
  // Later calls overwrite earlier ones, so a field's first issue and a list's own issue go last.
  for (const issue of [...issues].reverse().sort((a, b) => b.path.length - a.path.length)) {
    errors = setIn(errors ?? {}, toFieldName(issue.path), translateIssue(issue, instance));
  }
  return errors;
}
