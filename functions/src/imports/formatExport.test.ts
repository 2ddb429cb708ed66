import fc from 'fast-check';
import Papa from 'papaparse';
import { boatSchema, type BoatInput } from '../../../src/domain/boat';
import { contactSchema, EMPTY_CONTACT_INPUT, type ContactInput } from '../../../src/domain/contact';
import { planCsv } from '../../../tests/support/planCsv';
import { formatBoats, formatContacts } from './formatExport';

const IDS = { id: 'record', workgroupId: 'workgroup' };
const anyName = fc
  .string({ unit: fc.constantFrom(...'=+-@\'",;|aé1Я'), minLength: 1 })
  .map(name => ({ ...EMPTY_CONTACT_INPUT, name }));

function exportContact(input: ContactInput): string {
  return formatContacts([contactSchema.parse({ ...input, ...IDS })], [], {
    locale: 'de',
    emailsByUserId: new Map(),
  });
}

it('imports an exported contact back to the same values', () => {
  const input: ContactInput = {
    name: 'Фёдор "Teo" Weiß',
    company: '=HYPERLINK("x")',
    phones: ['+49 151 2345678', '089 / 1234567'],
    emails: ['teo@example.com', 'jürgen@müller.example'],
    tags: ['Cannes, 2026'],
    lang: 'ru',
    habits: {
      boatTypes: ['sail', 'rib'],
      lengthMinM: 9.125,
      lengthMaxM: 14,
      budgetMax: 250_000.5,
      homePort: 'Kiel',
    },
  };
  expect(planCsv('contacts', exportContact(input)).inputs).toEqual([input]);
});

it('imports an exported boat back to the same values', () => {
  const input: BoatInput = {
    make: 'Bénéteau',
    model: '40.1',
    name: '@Sea',
    type: 'sail',
    condition: 'used',
    year: 2021,
    lengthM: 12.875,
    beamM: 4.18,
    draftM: 0,
    displacementKg: 7985,
    fuelL: 195.125,
    waterL: 235,
    engines: '1 × 45 hp',
    fuel: 'none',
    berths: 0,
    priceEur: 249_000.5,
    isPriceOnRequest: true,
    vatStatus: 'not_paid',
    status: 'under_offer',
    location: { town: 'Walvis Bay', country: 'NA' },
    description: { en: '- One owner\n- New sails', it: 'Unico proprietario', de: 'Erste Hand' },
    specs: { 'Sails: main': '2024; "Dacron"', Cabins: '3', Heating: '' },
    ownerContactId: null,
  };
  expect(
    planCsv(
      'boats',
      formatBoats([boatSchema.parse({ ...input, ...IDS })], {
        locale: 'en',
        emailsByUserId: new Map(),
      }),
    ).inputs,
  ).toEqual([input]);
});

it('restores any name that needed escaping', () => {
  const property = fc.property(anyName, input => {
    expect(planCsv('contacts', exportContact(input)).inputs).toEqual([input]);
  });
  fc.assert(property, { seed: 1 });
});

it('starts no cell with a formula character', () => {
  const property = fc.property(anyName, input => {
    const cells = Papa.parse<string[]>(exportContact(input), { delimiter: ';' }).data.flat();
    expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

it('starts no cell with a formula character in a spreadsheet that expects another delimiter', () => {
  const csv = exportContact({ ...EMPTY_CONTACT_INPUT, name: 'Anna', company: 'x,=1+1;\n@y' });
  expect(csv).toContain("x,'=1+1;\n'@y");
});
