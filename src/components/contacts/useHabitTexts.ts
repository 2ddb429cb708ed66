import { useTranslation } from 'react-i18next';
import type { Habits } from '../../domain/contact';
import { useFormat } from '../../hooks/useFormat';

/** Returns a function that formats each habit. A habit that is not set is an empty string. */
export function useHabitTexts() {
  const { t } = useTranslation();
  const { formatLength, formatNumber, formatPrice } = useFormat();

  function formatLengthRange({ lengthMinM, lengthMaxM }: Habits): string {
    if (lengthMaxM === null)
      return lengthMinM === null ? '' : t('contacts.atLeast', { value: formatLength(lengthMinM) });
    if (lengthMinM === null) return t('contacts.atMost', { value: formatLength(lengthMaxM) });
    return `${formatNumber(lengthMinM)}–${formatLength(lengthMaxM)}`;
  }

  return (habits: Habits) => ({
    boatTypes: habits.boatTypes.map(type => t(`boats.type.${type}`)).join(', '),
    length: formatLengthRange(habits),
    budget: habits.budgetMax === null ? '' : formatPrice(habits.budgetMax),
    homePort: habits.homePort,
  });
}
