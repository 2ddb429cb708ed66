import { LOCALES } from '../../../src/domain/locale';
import { createI18n } from '../../../src/i18n/createI18n';
import { formatPriceListTemplate } from '../../../src/i18n/formatPriceListTemplate';
import { planCsv } from '../../../tests/support/planCsv';

describe('contacts', () => {
  it('collects phones from several columns and cells', () => {
    const { inputs } = planCsv(
      'contacts',
      'Name,Phone 1 - Value,Mobile\nAnna,010 111222 ::: 010 333444,335 555666',
    );
    expect(inputs).toMatchObject([{ phones: ['010 111222', '010 333444', '335 555666'] }]);
  });

  it.each(['* myContacts ::: Buyer ::: VIP', 'Buyer;VIP', '"Buyer, VIP, vip"'])(
    'reads two tags from %s',
    cell => {
      expect(planCsv('contacts', `Name,Labels\nAnna,${cell}`).inputs).toMatchObject([
        { tags: ['Buyer', 'VIP'] },
      ]);
    },
  );

  it.each([
    ['Phone', '3,93351E+11', 'damagedPhone'],
    ['Phone', 'ask Luca', 'invalidPhone'],
    ['Email', 'anna@example', 'invalidEmail'],
    ['Budget', '$200,000', 'missingRate'],
    ['Budget', '-5', 'outOfRange'],
    ['Owner', 'Nobody', 'unknownOwner'],
  ])('keeps the row and warns about the %s "%s"', (column, value, cause) => {
    expect(planCsv('contacts', `Name;${column}\nAnna;${value}`)).toMatchObject({
      inputs: [{ phones: [], emails: [], habits: { budgetMax: null } }],
      issues: [{ severity: 'warning', rowNumber: 2, column, value, cause }],
    });
  });

  it.each([
    ['2026-09-18T11:30:00+02:00', Date.parse('2026-09-18T09:30:00Z')],
    ['2026-09-18 09:30:00.000Z', Date.parse('2026-09-18T09:30:00Z')],
    ['2026-09-18T11:30:00+0200', Date.parse('2026-09-18T09:30:00Z')],
    ['18/09/2026', Date.parse('2026-09-18T12:00:00Z')],
    ['01/02/2026', null],
  ])('reads the marketing consent %s as %p', (value, marketingConsentAt) => {
    expect(planCsv('contacts', `Name,Marketing consent\nAnna,${value}`).records).toMatchObject([
      { marketingConsentAt },
    ]);
  });

  it('splits a note that is too long for one activity', () => {
    expect(planCsv('contacts', `Name,Notes\nAnna,${'a'.repeat(10_000)}end`).records).toMatchObject([
      { notes: ['a'.repeat(10_000), 'end'] },
    ]);
  });

  it('skips a row with the email of an earlier row in another case', () => {
    expect(
      planCsv('contacts', 'Name,Email\nAnna,anna@example.com\nA. Berg,ANNA@example.com').issues,
    ).toMatchObject([{ rowNumber: 3, cause: 'duplicateContact' }]);
  });

  it('skips the name and phone of a stored contact, but not its phone alone', () => {
    const records = [
      { id: 'stored', importId: null, name: 'Anna Berg', phones: ['+39 0185 555123'], emails: [] },
    ];
    expect(
      planCsv('contacts', 'Name,Phone\nBERG Anna,0185555123\nBen Berg,0185555123', {}, { records })
        .inputs,
    ).toMatchObject([{ name: 'Ben Berg' }]);
  });

  it('assigns owners by email or by unambiguous name', () => {
    const activeMembers = [
      { id: 'luca', name: 'Luca Ferri', email: 'luca@example.com' },
      { id: 'sara1', name: 'Sara Neri', email: 'sara1@example.com' },
      { id: 'sara2', name: 'Sara Neri', email: 'sara2@example.com' },
    ];
    const { records } = planCsv(
      'contacts',
      'Name,Contact owner\nA,FERRI Luca\nB,Sara2@example.com\nC,Sara Neri',
      {},
      { activeMembers },
    );
    expect(records).toMatchObject([
      { ownerUserId: 'luca' },
      { ownerUserId: 'sara2' },
      { ownerUserId: 'importer' },
    ]);
  });

  it('names the column of a missing name when no row has one', () => {
    expect(planCsv('contacts', 'Name,Company\n,Berg AB').issues).toMatchObject([
      { column: 'Name', cause: 'missingName' },
    ]);
  });

  it('lists failed rows with their cause, and with formulas escaped', () => {
    expect(planCsv('contacts', 'Name,Company\nAnna,\n,=1+1').failedRowsCsv).toBe(
      '\uFEFF"Name","Company","Import problem"\r\n"","\'=1+1","Name: The contact has no name."',
    );
  });
});

describe('boats', () => {
  const DOLLAR_CSV = 'Make,Price (USD)\nTiara,"100,001"';

  it('keeps a foreign price in specs when there is no rate', () => {
    expect(planCsv('boats', DOLLAR_CSV)).toMatchObject({
      currencies: ['USD'],
      inputs: [{ priceEur: null, specs: { 'Original price': '100,001 USD' } }],
      issues: [{ cause: 'missingRate' }],
    });
  });

  it('converts a foreign price at the given rate, rounding half up', () => {
    expect(planCsv('boats', DOLLAR_CSV, { exchangeRates: { USD: 0.925 } }).inputs).toMatchObject([
      { priceEur: 92_500.93 },
    ]);
  });

  it('takes the currency of each row from a currency column', () => {
    const { inputs } = planCsv('boats', 'Make,Price,Currency\nA,100,€\nB,100,gbp\nC,100,doubloons');
    expect(inputs).toMatchObject([{ priceEur: 100 }, { priceEur: null }, { priceEur: null }]);
  });

  it.each(['POA', 'Trattativa riservata', 'Preis auf Anfrage', 'по запросу'])(
    'reads "%s" as price on request',
    text => {
      expect(planCsv('boats', `Make,Price\nPardo,${text}`).inputs).toMatchObject([
        { priceEur: null, isPriceOnRequest: true },
      ]);
    },
  );

  it('treats year 0 and placeholders as unknown, with no warning', () => {
    expect(planCsv('boats', 'Make,Year,Length\nPardo,0,n/a')).toMatchObject({
      inputs: [{ year: null, lengthM: null }],
      issues: [],
    });
  });

  it('leaves out a beam above the length', () => {
    expect(planCsv('boats', 'make,length_ft,beam_ft\nMako,20,96')).toMatchObject({
      inputs: [{ lengthM: 6.1, beamM: null }],
      issues: [{ cause: 'beamAboveLength', value: '96' }],
    });
  });

  it('rejects a row with neither make nor model', () => {
    expect(planCsv('boats', 'Make,Model,Year\n,38,2020\n,,2020')).toMatchObject({
      createdCount: 1,
      errorCount: 1,
    });
  });

  it("applies the user's status only to rows that name none", () => {
    const { inputs } = planCsv('boats', 'Make,Status\nA,\nB,Venduta\nC,withdrawn', {
      boatStatus: 'available',
    });
    expect(inputs).toMatchObject([
      { status: 'available' },
      { status: 'sold' },
      { status: 'draft' },
    ]);
  });
});

describe('price lists', () => {
  it.each(LOCALES)('reads the %s template', locale => {
    expect(planCsv('priceLists', formatPriceListTemplate(createI18n(locale), 2027))).toMatchObject({
      columnMapping: [
        'shipyard',
        'model',
        'basePrice',
        'currency',
        'validFrom',
        'validUntil',
        'optionCode',
        'optionLabel',
        'optionPrice',
      ],
      inputs: [
        {
          basePriceEur: 100_000,
          validUntil: '2027-12-31',
          optionals: [{ code: 'BT1', priceEur: 5_000 }],
        },
      ],
    });
  });

  it('reads one price column, with options below their model', () => {
    expect(
      planCsv(
        'priceLists',
        'Shipyard;Model;Option;Price\nPonente;34;;248.000\n;;Teak;7.400\n;;Bimini;di serie\n;40;;390.000',
      ).inputs,
    ).toMatchObject([
      {
        model: '34',
        basePriceEur: 248_000,
        optionals: [
          { label: 'Teak', priceEur: 7_400 },
          { label: 'Bimini', priceEur: 0 },
        ],
      },
      { shipyard: 'Ponente', model: '40', basePriceEur: 390_000, optionals: [] },
    ]);
  });

  it("converts options from their model's currency", () => {
    const { records } = planCsv(
      'priceLists',
      'Shipyard,Model,Currency,Option,Price\nTiara,34,USD,,1000\n,,,Teak,100',
      { exchangeRates: { USD: 0.9 } },
    );
    expect(records).toMatchObject([
      { currency: 'USD', input: { basePriceEur: 900, optionals: [{ priceEur: 90 }] } },
    ]);
  });

  it('rejects every row of a list with no base price', () => {
    expect(
      planCsv('priceLists', 'Shipyard,Model,Option,Price\nPonente,34,Teak,7400\n,,Bimini,900'),
    ).toMatchObject({ createdCount: 0, errorCount: 2 });
  });

  it('keeps the first of two options with one code', () => {
    expect(
      planCsv('priceLists', 'Shipyard,Model,Code,Price\nPonente,34,,9\n,,TK,1\n,,TK,2'),
    ).toMatchObject({
      inputs: [{ optionals: [{ priceEur: 1 }] }],
      issues: [{ rowNumber: 4, cause: 'conflictingValue' }],
    });
  });

  it.each([
    ['31/12/2027', '2027-02-01'],
    ['12/31/2027', '2027-01-02'],
    ['', null],
  ])('reads 01/02/2027 beside "%s" as %p', (validUntil, validFrom) => {
    expect(
      planCsv(
        'priceLists',
        `Shipyard,Model,Base price,Valid from,Valid until\nPonente,34,9,01/02/2027,${validUntil}`,
      ).inputs,
    ).toMatchObject([{ validFrom }]);
  });
});
