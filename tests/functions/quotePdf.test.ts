import { generateQuotePdfContract } from '../../src/domain/pdfContracts';
import type { Quote } from '../../src/domain/quote';
import { callAs } from '../support/devices';
import { createAdmin, createContact, createMember, type TestUser } from '../support/factories';
import { buildOptionals, createQuote } from '../support/quotes';
import { MISSING_GLYPH, readPdfPages } from '../support/readPdfPages';

let user: TestUser;

beforeAll(async () => {
  user = await createAdmin();
});

async function printQuote(overrides: Partial<Quote> = {}): Promise<string[]> {
  const { id: quoteId } = await createQuote(user, overrides);
  return readPdfPages((await callAs(user, generateQuotePdfContract, { quoteId })).pdfBase64);
}

it.each([
  [
    103_695,
    5,
    'Subtotal €103,695.00 Discount 5% −€5,184.75 Net price €98,510.25 VAT 22% €21,672.26 TOTAL €120,182.51',
  ],
  [
    100_015,
    7.5,
    'Subtotal €100,015.00 Discount 7.5% −€7,501.12 Net price €92,513.88 VAT 22% €20,353.05 TOTAL €112,866.93',
  ],
])(
  'recomputes base %d with %d%% discount into lines that add up',
  async (basePriceEur, discountPct, expected) => {
    const [page] = await printQuote({ basePriceEur, discountPct, optionals: [], totalEur: 1 });

    expect(page).toContain(expected);
  },
);

it.each([
  ['it', '15 marzo 2027', 'TOTALE 115.290,00 €'],
  ['fr', '15 mars 2027', 'TOTAL TTC 115 290,00 €'],
  ['de', '15. März 2027', 'GESAMTBETRAG 115.290,00 €'],
  ['es', '15 de marzo de 2027', 'TOTAL 115.290,00 €'],
  ['ru', '15 марта 2027 г.', 'ИТОГО 115 290,00 €'],
  ['nl', '15 maart 2027', 'TOTAAL € 115.290,00'],
] as const)(
  'prints the date and the total in %s with no missing glyph',
  async (lang, date, total) => {
    const [page] = await printQuote({ lang });

    expect(page).toContain(date);
    expect(page).toContain(total);
    expect(page).not.toContain(MISSING_GLYPH);
  },
);

it('transliterates and reports a name that the font lacks', async () => {
  const { id: quoteId } = await createQuote(user, { contactName: '王伟' });

  const pdf = await callAs(user, generateQuotePdfContract, { quoteId });

  expect(pdf.hasTransliteratedText).toBe(true);
  expect(await readPdfPages(pdf.pdfBase64)).toEqual([
    expect.stringContaining('PREPARED FOR WangWei'),
  ]);
});

it('prints a Cyrillic client name in an English quote', async () => {
  const contact = await createContact(user, { name: 'Пётр Соколов' });

  const [page] = await printQuote({ contactId: contact.id });

  expect(page).toContain('PREPARED FOR Пётр Соколов');
});

it('prints the copied name, not that of another workgroup’s contact', async () => {
  const contact = await createContact(await createAdmin(), { name: 'Henri Lefèvre' });

  const [page] = await printQuote({ contactId: contact.id });

  expect(page).toContain('PREPARED FOR Marco Rossi');
});

it('names the quote’s owner as the broker when a colleague prints it', async () => {
  const owner = await createMember(user);

  const [page] = await printQuote({ ownerUserId: owner.id });

  expect(page).toContain(`Luca Ferri · ${owner.email} · +39 0185 555 000`);
});

it('breaks 80 optionals across numbered pages that repeat the header', async () => {
  const pages = await printQuote({ optionals: buildOptionals(80) });

  expect(pages.join().match(/OPT-\d+/g)).toHaveLength(80);
  expect(pages.length).toBeGreaterThan(2);
  pages
    .filter(page => page.includes('OPT-'))
    .forEach((page, index) => {
      expect(page).toContain('DESCRIPTION CODE PRICE');
      expect(page).toContain('TEST YACHTS Via del Porto 1');
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    });
});

it('names the file with no path separator', async () => {
  const { id: quoteId } = await createQuote(user, { model: '28/30 Coupé' });

  const { fileName } = await callAs(user, generateQuotePdfContract, { quoteId });

  expect(fileName).toMatch(/^Quote-\d{4}-\w{6}-Levante-28-30-Coupe\.pdf$/);
});
