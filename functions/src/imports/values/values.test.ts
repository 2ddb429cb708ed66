import fc from 'fast-check';
import { LOCALES } from '../../../../src/domain/locale';
import { parseBoatType, parseFuel, parseLanguage } from './choices';
import { joinList, splitEmails, splitList, splitPhones } from './lists';
import { parseDate } from './parseDate';
import { findHeaderPriceFormat, parsePrice } from './parsePrice';
import { findHeaderUnit, parseQuantity } from './parseQuantity';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const anyLocale = fc.constantFrom(...LOCALES);

describe('parseQuantity', () => {
  it.each([
    ['12,5', 'Length', 12.5],
    ['12m50', 'Longueur', 12.5],
    ['mt. 9,90', 'Lunghezza', 9.9],
    ['11,2 м', 'Длина', 11.2],
    ['40', 'LOA (ft)', 12.19],
    ['40', 'Length in feet', 12.19],
    ['102', 'Beam (in)', 2.59],
    ['1.250', 'Länge (cm)', 12.5],
    ['12 m', 'LOA (ft)', 12],
    ['41\' 3"', 'Length', 12.57],
    ['41’3”', 'Length', 12.57],
    ['41 ft 3 in', 'Length', 12.57],
    ['10-12', 'Length', null],
    ['12 kg', 'Length', null],
  ])('reads %s under "%s" as %p metres', (text, header, expected) => {
    expect(parseQuantity(text, 'length', findHeaderUnit(header))).toBe(expected);
  });

  it.each([
    ['8.500', 'mass', 8500],
    ['8.500 t', 'mass', 8500],
    ['10,000 lbs', 'mass', 4535.92],
    ['100 gal', 'volume', 378.54],
  ] as const)('reads %s as a %s of %d', (text, dimension, expected) => {
    expect(parseQuantity(text, dimension)).toBe(expected);
  });

  it('reads back any length in metres as each language formats it', () => {
    const property = fc.property(fc.nat(20_000), anyLocale, (centimeters, locale) => {
      const text = (centimeters / 100).toLocaleString(locale, { style: 'unit', unit: 'meter' });
      expect(parseQuantity(text, 'length', 'ft')).toBe(centimeters / 100);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads feet and inches as the same length as their total in inches', () => {
    const property = fc.property(fc.nat(300), fc.nat(11), (feet, inches) => {
      expect(parseQuantity(`${feet}' ${inches}"`, 'length')).toBe(
        Math.round(((feet * 12 + inches) * 254) / 100) / 100,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parsePrice', () => {
  it.each([
    ['EUR 120.000,-', 'Preis', 120_000, 'EUR'],
    ['95.000 € VB', 'Preis', 95_000, 'EUR'],
    ['250k', 'Budget', 250_000, 'EUR'],
    ['1,250 Mio. €', 'Preis', 1_250_000, 'EUR'],
    ['250', 'Prezzo (k€)', 250_000, 'EUR'],
    ["Fr. 98'500.–", 'Preis', 98_500, 'CHF'],
    ['5 000 000 руб.', 'Цена', 5_000_000, 'RUB'],
    ['64,000', 'Price (£)', 64_000, 'GBP'],
    ['64000', 'priceUsd', 64_000, 'USD'],
    ['$64,000', 'Price AUD', 64_000, 'AUD'],
    ['€64,000', 'Price USD', 64_000, 'EUR'],
    ['640 000 kr', 'Price', 640_000, 'XXX'],
  ])('reads %s under "%s" as %d %s', (text, header, amount, currency) => {
    expect(parsePrice(text, findHeaderPriceFormat(header))).toEqual({ amount, currency });
  });

  it.each(['100-150k', '90.000 + IVA', 'was 90000', '1E+05', '€'])('rejects "%s"', text => {
    expect(parsePrice(text)).toBeNull();
  });

  it('reads back any amount and currency as each language formats them', () => {
    const anyCurrency = fc.constantFrom('EUR', 'USD', 'GBP', 'CHF', 'RUB', 'SEK', 'AUD', 'CAD');
    const property = fc.property(fc.nat(), anyCurrency, anyLocale, (cents, currency, locale) => {
      const text = (cents / 100).toLocaleString(locale, { style: 'currency', currency });
      expect(parsePrice(text)).toEqual({ amount: cents / 100, currency });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('returns a finite number or null for any text', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'0123456789.,\'" -€$mkft'), maxLength: 12 });
  const property = fc.property(anyText, text => {
    expect(Number.isFinite(parseQuantity(text, 'length') ?? 0)).toBe(true);
    expect(Number.isFinite(parsePrice(text)?.amount ?? 0)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('reads back any date as each language writes it', () => {
  const anyStyle = fc.constantFrom('short', 'medium', 'long');
  const property = fc.property(
    fc.nat(10_000),
    anyLocale,
    anyStyle,
    (dayCount, locale, dateStyle) => {
      const date = new Date(Date.UTC(2010, 0, 1 + dayCount));
      const text = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
      expect(parseDate(text, locale === 'en' ? 'monthFirst' : 'dayFirst')).toBe(
        date.toISOString().slice(0, 10),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it("reads a spreadsheet's serial date", () => {
  expect(parseDate('46419', 'dayFirst')).toBe('2027-02-01');
});

describe('lists', () => {
  it.each([
    ['089 / 1234567', ['089 / 1234567']],
    ['335 1234567 / 0185 555123', ['335 1234567', '0185 555123']],
  ])('splits the phones of "%s"', (text, expected) => {
    expect(splitPhones(text)).toEqual(expected);
  });

  it('extracts the addresses of a recipient list', () => {
    expect(splitEmails('Berg, Anna <anna@example.com>, mailto:b@example.com')).toEqual([
      'anna@example.com',
      'b@example.com',
    ]);
  });

  it('splits any joined list into its items', () => {
    const anyItem = fc
      .string({ unit: fc.constantFrom(...'ab,;|/:'), minLength: 1 })
      .filter(item => !item.includes(':::'));
    const property = fc.property(fc.array(anyItem), items => {
      expect(splitList(joinList(items))).toEqual(items);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it.each(['Sailing yacht', 'VELA', 'voilier', 'Segelyacht', 'Velero', 'Парусная', 'zeilboot'])(
  'reads "%s" as the type sail',
  text => {
    expect(parseBoatType(text)).toBe('sail');
  },
);

it.each(['Gasoline', 'benzina', 'Essence', 'Benzin', 'gasolina', 'Бензин', 'Benzine'])(
  'reads "%s" as the fuel petrol',
  text => {
    expect(parseFuel(text)).toBe('petrol');
  },
);

it.each(['de-CH', 'Deutsch', 'tedesco', 'German'])('reads "%s" as the language de', text => {
  expect(parseLanguage(text)).toBe('de');
});
