import { fireEvent, screen } from '@testing-library/react-native';
import type { PriceList } from '../../src/domain/priceList';
import type { Quote } from '../../src/domain/quote';
import { createBoatWithPhotos } from '../support/boatPhotos';
import { createGroup, fetchMessages } from '../support/chat';
import {
  createAdmin,
  createBoat,
  createContact,
  createMember,
  fetchServerRecords,
  type TestUser,
} from '../support/factories';
import { createPriceList, createQuote } from '../support/quotes';
import { readPdfPages } from '../support/readPdfPages';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import type { TestDevice } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';

function waitForRecords(collection: string, user: TestUser, expected: object[]) {
  return waitUntil(async () =>
    expect(await fetchServerRecords(collection, user)).toMatchObject(expected),
  );
}

async function readSharedPdf({ sharedFiles, fileStore }: TestDevice): Promise<string> {
  await waitUntil(() => expect(sharedFiles).toMatchObject([{ contentType: 'application/pdf' }]));
  const [pdfBase64 = ''] = await Promise.all(sharedFiles.map(file => fileStore.readBase64(file)));
  return (await readPdfPages(pdfBase64)).join(' ');
}

async function toggleOptional(name: RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function openNewQuote(priceListFields: Partial<PriceList> = {}) {
  const user = await createAdmin();
  const [contact, priceList] = await Promise.all([
    createContact(user),
    createPriceList(user, priceListFields),
  ]);
  const params = { contactId: contact.id, priceListId: priceList.id };
  return { user, device: await renderApp(user, { name: 'QuoteEditor', params }) };
}

async function openQuote(fields: Partial<Quote> = {}, priceListFields: Partial<PriceList> = {}) {
  const user = await createAdmin();
  const [contact, priceList] = await Promise.all([
    createContact(user),
    createPriceList(user, priceListFields),
  ]);
  const quote = await createQuote(user, {
    contactId: contact.id,
    priceListId: priceList.id,
    ...fields,
  });
  const device = await renderApp(user, { name: 'QuoteDetail', params: { quoteId: quote.id } });
  return { user, quote, device };
}

async function openTermsStep() {
  await pressButton('Continue');
  await pressButton('Continue');
}

describe('builder', () => {
  it('totals 115,290.00 for base 100,000, a 5,000 optional, 10% discount and 22% VAT', async () => {
    const user = await createAdmin();
    await Promise.all([createContact(user, { lang: 'de' }), createPriceList(user)]);
    await renderApp(user, { name: 'QuoteEditor', params: {} });

    await pressButton('Client');
    await pressButton(/^Marco Rossi/);
    await pressButton('Shipyard and model');
    await pressButton('Levante 28 Open');
    await pressButton('Continue');
    await toggleOptional(/^Bow thruster/);
    await pressButton('Continue');
    await fillField('Discount', '10');
    await fillField('VAT', '22');

    expect(await screen.findByText('€115,290.00')).toBeOnTheScreen();
    await pressButton('Save');
    await waitForRecords('quotes', user, [
      { totalEur: 115_290, selectedOptionals: ['TEC-01'], lang: 'de', status: 'draft' },
    ]);
  });

  it('requires a client and a model before the next step', async () => {
    const user = await createAdmin();
    await createPriceList(user);
    await renderApp(user, { name: 'QuoteEditor', params: {} });

    await pressButton('Continue');

    expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  });

  it('keeps an optional selected while the search hides it', async () => {
    await openNewQuote();
    await pressButton('Continue');
    await toggleOptional(/^Bow thruster/);

    await fillField('Search extras', 'teak');
    await toggleOptional(/^Teak cockpit/);

    expect(screen.queryByText('Bow thruster')).toBeNull();
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('explains the limits of the discount and VAT', async () => {
    await openNewQuote();
    await openTermsStep();

    await fillField('Discount', '51');
    await fillField('VAT', '30,5');
    await pressButton('Save');

    expect(await screen.findByText('The discount can’t be more than 50%.')).toBeOnTheScreen();
    expect(screen.getByText('VAT can’t be more than 30%.')).toBeOnTheScreen();
  });

  it('warns of an expired price list and still uses it', async () => {
    await openNewQuote({ validUntil: '2020-12-31' });

    expect(await screen.findByText(/was valid until 31 December 2020/)).toBeOnTheScreen();
    await pressButton('Continue');
    expect(await screen.findByText('Bow thruster')).toBeOnTheScreen();
  });

  it('adds a custom line to a draft whose contact and price list were deleted', async () => {
    const { user } = await openQuote({ contactId: 'deleted', priceListId: 'deleted' });
    await pressButton('Edit quote');
    await openTermsStep();

    await pressButton('Add custom line');
    await fillField('Line 1', 'Delivery');
    await fillField('Price of line 1', '1.000');
    await pressButton('Save');

    await waitForRecords('quotes', user, [
      { customLines: [{ label: 'Delivery', priceEur: 1_000 }], totalEur: 116_388 },
    ]);
  });

  it('asks before discarding a change made in another step', async () => {
    await openNewQuote();
    await pressButton('Continue');
    await toggleOptional(/^Bow thruster/);

    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps a draft’s prices through an edit after its price list changed', async () => {
    const optionals = [{ code: 'TEC-01', label: 'Bow thruster', priceEur: 9_000 }];
    const { user } = await openQuote({}, { basePriceEur: 200_000, optionals });
    await pressButton('Edit quote');
    await openTermsStep();

    await fillField('VAT', '0');
    await pressButton('Save');

    await waitForRecords('quotes', user, [{ totalEur: 94_500 }]);
  });

  it('takes the price list’s current prices on request', async () => {
    await openQuote({}, { basePriceEur: 195_000 });
    await pressButton('Edit quote');

    await pressButton('Update prices');

    expect(await screen.findByText('€219,600.00')).toBeOnTheScreen();
  });

  it('saves offline, and disables the PDF with the reason until it reconnects', async () => {
    const { device } = await openNewQuote();
    await openTermsStep();
    device.isOnline.setValue(false);
    await fillField('VAT', '22');
    await pressButton('Save');

    expect(
      await screen.findByText('You’re offline. Creating a PDF needs a connection.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
    device.isOnline.setValue(true);
    await pressButton('Create PDF');
    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });
});

describe('saved quotes', () => {
  it('filters the list by status', async () => {
    const user = await createAdmin();
    await Promise.all([createQuote(user), createQuote(user, { status: 'sent', model: '44 Fly' })]);
    await renderApp(user, { name: 'QuoteList' });

    await pressButton('Rejected');
    await pressButton('Sent');

    expect(await screen.findByText('Levante 44 Fly')).toBeOnTheScreen();
    expect(screen.queryByText('Levante 28 Open')).toBeNull();
  });

  it('lists a quote on its contact', async () => {
    await openQuote();

    await pressButton('Marco Rossi, Client');

    expect(
      await screen.findByRole('button', { name: /^Levante 28 Open, 15 Mar/ }),
    ).toBeOnTheScreen();
  });

  it('marks a sent quote as accepted', async () => {
    const { user } = await openQuote({ status: 'sent' });

    await pressButton('More actions');
    await pressButton('Mark as accepted');

    await waitForRecords('quotes', user, [{ status: 'accepted' }]);
  });

  it('duplicates a colleague’s rejected quote as the user’s own draft', async () => {
    const { user } = await openQuote({ status: 'rejected', ownerUserId: 'colleague' });

    await pressButton('More actions');
    await pressButton('Duplicate');
    await openTermsStep();
    await pressButton('Save');

    await waitUntil(async () =>
      expect(await fetchServerRecords('quotes', user)).toContainEqual(
        expect.objectContaining({ status: 'draft', ownerUserId: user.id, totalEur: 115_290 }),
      ),
    );
  });

  it('hands a quote to a colleague after confirmation', async () => {
    const { user } = await openQuote();
    const colleague = await createMember(user);

    await pressButton('More actions');
    await pressButton('Hand to a colleague');
    await pressButton(/^Luca Ferri/);
    await pressButton('Hand over');

    await waitForRecords('quotes', user, [{ ownerUserId: colleague.id }]);
  });

  it('deletes a quote for every phone', async () => {
    const { user, quote } = await openQuote();

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete');

    await waitForRecords('tombstones', user, [{ collection: 'quotes', recordId: quote.id }]);
  });
});

describe('sending', () => {
  it('hands a PDF with German labels to the share sheet', async () => {
    const { device } = await openQuote({ lang: 'de' });

    await pressButton('Create PDF');
    await pressButton('Share');

    expect(await readSharedPdf(device)).toMatch(
      /^ANGEBOT.*Grundpreis.*Rabatt 10 %.*MwSt\. 22 %.*GESAMTBETRAG 115\.290,00 €/,
    );
  });

  it('marks a shared quote as sent and logs it on the contact', async () => {
    const { user, quote } = await openQuote();

    await pressButton('Create PDF');
    await pressButton('Share');

    await waitForRecords('quotes', user, [{ status: 'sent' }]);
    await waitForRecords('activities', user, [
      { type: 'quote_sent', quoteId: quote.id, contactId: quote.contactId },
    ]);
  });

  it('records nothing for a cancelled share', async () => {
    const { user, device } = await openQuote();
    device.shareResult = 'cancelled';

    await pressButton('Create PDF');
    await pressButton('Share');
    await screen.findByRole('button', { name: 'Share', busy: false });

    expect(screen.getByText('Draft')).toBeOnTheScreen();
    expect(await fetchServerRecords('activities', user)).toEqual([]);
  });

  it('sends a quote in chat and marks it as sent', async () => {
    const { user } = await openQuote();
    const conversationId = await createGroup(user, await createMember(user));

    await pressButton('Create PDF');
    await pressButton('Send in chat');
    await pressButton('Azimut sale');

    await waitForRecords('quotes', user, [{ status: 'sent' }]);
    expect(await fetchMessages(conversationId)).toMatchObject([{ attachment: { type: 'pdf' } }]);
  });

  it('previews a colleague’s draft without offering to send it', async () => {
    await openQuote({ ownerUserId: 'colleague' });

    await pressButton('Create PDF');

    expect(await screen.findByText(/^Only the colleague who manages/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('shares a boat’s spec sheet in the chosen language', async () => {
    const user = await createAdmin();
    const { id: boatId } = await createBoat(user);
    const device = await renderApp(user, { name: 'BoatDetail', params: { boatId } });

    await pressButton('Send brochure');
    await pressButton(/^Spec sheet/);
    await pressButton('Français');
    await pressButton('Create PDF');
    await pressButton('Share');

    expect(await readSharedPdf(device)).toContain('Prestige 420 250 000 € 12 m LONGUEUR');
  });

  it('reports a photo that a brochure omits', async () => {
    const user = await createAdmin();
    const { id: boatId } = await createBoatWithPhotos(user, ['not an image']);

    await renderApp(user, {
      name: 'BoatPdf',
      params: { boatId, documentType: 'brochure', lang: 'en' },
    });

    expect(
      await screen.findByText('1 picture couldn’t be loaded and was left out.'),
    ).toBeOnTheScreen();
  });
});

describe('price lists', () => {
  async function openPriceList(user: TestUser) {
    const { id: priceListId } = await createPriceList(user);
    await renderApp(user, { name: 'PriceListDetail', params: { priceListId } });
  }

  it('creates a list with an optional', async () => {
    const user = await createAdmin();
    await renderApp(user, { name: 'PriceLists' });

    await pressButton('New price list');
    await fillField('Shipyard', 'Levante');
    await fillField('Model', '44 Fly');
    await fillField('Base price', '612 000');
    await pressButton('Save');
    await pressButton('Add');
    await fillField('Description', 'Autopilot');
    await fillField('Code', 'NAV-02');
    await fillField('Price', '4350');
    await pressButton('Save');

    await waitForRecords('priceLists', user, [
      { basePriceEur: 612_000, optionals: [{ code: 'NAV-02', priceEur: 4_350 }] },
    ]);
  });

  it('changes the price of one optional', async () => {
    const user = await createAdmin();
    await openPriceList(user);

    await pressButton(/^Bow thruster/);
    await fillField('Price', '5500');
    await pressButton('Save');

    await waitForRecords('priceLists', user, [
      { optionals: [{ priceEur: 5_500 }, { priceEur: 7_400 }] },
    ]);
  });

  it('refuses a code that another optional has', async () => {
    await openPriceList(await createAdmin());

    await pressButton(/^Bow thruster/);
    await fillField('Code', 'dec-01');
    await pressButton('Save');

    expect(await screen.findByText('Another extra has this code.')).toBeOnTheScreen();
  });

  it('closes an edited optional on deletion without asking to discard the edit', async () => {
    await openPriceList(await createAdmin());
    await pressButton(/^Bow thruster/);
    await fillField('Price', '5500');

    await pressButton('Delete extra');
    await pressButton('Delete');

    await waitUntil(() => expect(screen.queryByText('Edit extra')).toBeNull());
  });

  it('deletes a list for every phone', async () => {
    const user = await createAdmin();
    await openPriceList(user);

    await pressButton('Delete price list');
    await pressButton('Delete');

    await waitForRecords('tombstones', user, [{ collection: 'priceLists' }]);
  });

  it('offers a member no way to change a list', async () => {
    await openPriceList(await createMember(await createAdmin()));

    expect(await screen.findByText('Bow thruster')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /price list|^Add$|^Bow thruster/ })).toBeNull();
  });
});
