import type { TFunction } from 'i18next';
import type { Quote } from '../domain/quote';
import { calculateQuoteTotals, type QuoteAmounts } from '../domain/quoteTotals';
import type { Formatters } from './formatters';

/** The base price, the optionals and the custom lines. Only an optional has a `code`. */
export function listQuoteLines(
  quote: Quote,
  t: TFunction,
): { code?: string; label: string; priceEur: number }[] {
  const baseLine = { label: t('quotes.basePrice'), priceEur: quote.basePriceEur };
  return [baseLine, ...quote.optionals, ...quote.customLines];
}

/** The rows between a quote's lines and its total. */
export function formatQuoteBreakdown(
  amounts: QuoteAmounts,
  t: TFunction,
  { formatExactPrice, formatEditableNumber }: Formatters,
): { label: string; amount: string }[] {
  const { subtotalEur, discountEur, netEur, vatEur } = calculateQuoteTotals(amounts);
  const discountRows = [
    { label: t('quotes.subtotal'), amount: formatExactPrice(subtotalEur) },
    {
      label: t('quotes.discountRate', { percent: formatEditableNumber(amounts.discountPct) }),
      amount: `−${formatExactPrice(discountEur)}`,
    },
  ];
  return [
    ...(amounts.discountPct > 0 ? discountRows : []),
    { label: t('quotes.net'), amount: formatExactPrice(netEur) },
    {
      label: t('quotes.vatRate', { percent: formatEditableNumber(amounts.vatPct) }),
      amount: formatExactPrice(vatEur),
    },
  ];
}
