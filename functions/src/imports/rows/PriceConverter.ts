import Big from 'big.js';
import { priceInput } from '../../../../src/domain/fields';
import type { ImportField } from '../../../../src/domain/importFields';
import { parseCurrency, parsePrice, UNKNOWN_CURRENCY } from '../values/parsePrice';
import type { RowReader } from './RowReader';

/** Reads the prices of one file as euros, and records which other currencies it has. */
export class PriceConverter {
  readonly foreignCurrencies = new Set<string>();

  constructor(private readonly exchangeRates: Record<string, number>) {}

  /** `currency` is that of the cell. `priceEur` is null when that currency has no rate. */
  readPrice(
    reader: RowReader,
    field: ImportField,
    defaultCurrency = 'EUR',
  ): { priceEur: number | null; currency: string } | null {
    const [cell] = reader.getValueCells(field);
    if (!cell) return null;
    const format = { ...cell.column.priceFormat };
    const currencyText = reader.getText('currency') || defaultCurrency;
    if (format.currency === 'EUR')
      format.currency = parseCurrency(currencyText) ?? UNKNOWN_CURRENCY;

    const price = reader.parseCell(cell, text => parsePrice(text, format), 'unreadableNumber');
    if (!price) return null;
    const { amount, currency } = price;
    const rate = this.findRate(currency);
    if (rate === undefined) return { currency, priceEur: reader.addWarning('missingRate', cell) };

    const priceEur = Big(amount).times(rate).round(2).toNumber();
    return {
      currency,
      priceEur: priceInput.safeParse(priceEur).data ?? reader.addWarning('outOfRange', cell),
    };
  }

  private findRate(currency: string): number | undefined {
    if (currency === 'EUR') return 1;
    if (currency === UNKNOWN_CURRENCY) return undefined;
    this.foreignCurrencies.add(currency);
    return this.exchangeRates[currency];
  }
}
