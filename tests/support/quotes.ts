import type { Optional, PriceList } from '../../src/domain/priceList';
import type { Quote } from '../../src/domain/quote';
import { createRecord, type TestUser } from './factories';

const BOW_THRUSTER = { code: 'TEC-01', label: 'Bow thruster', priceEur: 5_000 };
const MODEL = { shipyard: 'Levante', model: '28 Open', basePriceEur: 100_000 };

const PRICE_LIST_FIELDS = {
  ...MODEL,
  currency: 'EUR',
  optionals: [BOW_THRUSTER, { code: 'DEC-01', label: 'Teak cockpit', priceEur: 7_400 }],
};

/** Its contact and its price list do not exist. */
const QUOTE_FIELDS = {
  ...MODEL,
  status: 'draft',
  contactId: 'deleted-contact',
  contactName: 'Marco Rossi',
  priceListId: 'deleted-price-list',
  optionals: [BOW_THRUSTER],
  selectedOptionals: [BOW_THRUSTER.code],
  customLines: [],
  discountPct: 10,
  vatPct: 22,
  totalEur: 115_290,
  lang: 'en',
  issueDate: '2027-03-15',
} satisfies Partial<Quote>;

export function createPriceList(user: TestUser, overrides: Partial<PriceList> = {}) {
  return createRecord('priceLists', user, { ...PRICE_LIST_FIELDS, ...overrides });
}

export function createQuote(owner: TestUser, overrides: Partial<Quote> = {}) {
  return createRecord('quotes', owner, {
    ...QUOTE_FIELDS,
    ownerUserId: owner.id,
    createdAt: Date.now(),
    ...overrides,
  });
}

export function buildOptionals(optionalCount: number): Optional[] {
  return Array.from({ length: optionalCount }, (_, index) => ({
    code: `OPT-${index}`,
    label: `Extra ${index}`,
    priceEur: 100,
  }));
}
