import { z } from 'zod';
import type { Contact } from './contact';
import { priceInput } from './fields';
import type { Locale } from './locale';
import type { Optional, PriceList } from './priceList';
import { discountInput, sortQuotes, vatInput, type Quote, type QuoteInput } from './quote';
import type { QuoteAmounts } from './quoteTotals';
import type { User } from './user';

/** Null is an empty field, and a string is text that is not a number. */
type TypedNumber = number | string | null;

export interface QuoteFormValues extends Omit<
  QuoteInput,
  'customLines' | 'discountPct' | 'vatPct'
> {
  customLines: { label: string; priceEur: TypedNumber }[];
  discountPct: TypedNumber;
  vatPct: TypedNumber;
}

/** The VAT rate starts as that of the user's latest quote. */
export function createEmptyQuoteValues(user: User, quotes: readonly Quote[]): QuoteFormValues {
  const latestQuote = sortQuotes(quotes).find(quote => quote.ownerUserId === user.id);
  return {
    contactId: '',
    contactName: '',
    priceListId: '',
    shipyard: '',
    model: '',
    basePriceEur: 0,
    optionals: [],
    customLines: [],
    discountPct: null,
    vatPct: latestQuote?.vatPct ?? null,
    lang: user.locale,
  };
}

export function copyContactValues(contact: Contact, defaultLocale: Locale) {
  return { contactId: contact.id, contactName: contact.name, lang: contact.lang ?? defaultLocale };
}

/** Copies the list's current prices, and keeps those of `selectedOptionals` that it still offers. */
export function copyPriceListValues(priceList: PriceList, selectedOptionals: Optional[] = []) {
  const { id, shipyard, model, basePriceEur } = priceList;
  const selectedCodes = new Set(selectedOptionals.map(({ code }) => code));
  const optionals = priceList.optionals.filter(({ code }) => selectedCodes.has(code));
  return { priceListId: id, shipyard, model, basePriceEur, optionals };
}

export function hasOutdatedPrices(values: QuoteFormValues, priceList: PriceList): boolean {
  const pricesByCode = new Map(priceList.optionals.map(({ code, priceEur }) => [code, priceEur]));
  return (
    values.basePriceEur !== priceList.basePriceEur ||
    values.optionals.some(({ code, priceEur }) => pricesByCode.get(code) !== priceEur)
  );
}

/** The list's optionals in order. A copied one replaces its original, or follows if that is gone. */
export function mergeOptionals(listed: Optional[], copied: Optional[]): Optional[] {
  return [...new Map([...listed, ...copied].map(optional => [optional.code, optional])).values()];
}

const linePricesSchema = z.array(z.object({ priceEur: priceInput.catch(0) }));
const liveAmountsSchema = z.object({
  basePriceEur: priceInput.catch(0),
  optionals: linePricesSchema,
  customLines: linePricesSchema,
  discountPct: discountInput.catch(0),
  vatPct: vatInput.catch(0),
});

/** For the live total, an empty or invalid number counts as 0. */
export function parseLiveAmounts(values: QuoteFormValues): QuoteAmounts {
  return liveAmountsSchema.parse(values);
}
