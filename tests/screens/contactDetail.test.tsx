import { screen } from '@testing-library/react-native';
import { adminFirestore } from '../../dev/adminFirestore';
import type { ActivityType } from '../../src/domain/activity';
import { EMPTY_HABITS, type Contact } from '../../src/domain/contact';
import { createDevice } from '../support/devices';
import {
  createActivity,
  createAdmin,
  createBoat,
  createCard,
  createContact,
  createMember,
  fetchServerRecords,
} from '../support/factories';
import { fillField, launchApp, pressButton, renderApp } from '../support/renderApp';
import { silenceWarnings } from '../support/silenceWarnings';
import { waitUntil } from '../support/waitUntil';

async function createFixture(fields: Partial<Contact> = {}) {
  const user = await createAdmin();
  const { id: contactId } = await createContact(user, fields);
  return {
    user,
    contactId,
    openContact: (viewer = user) =>
      renderApp(viewer, { name: 'ContactDetail', params: { contactId } }),
    waitForRecords: (collection: string, expectedRecords: object[]) =>
      waitUntil(async () =>
        expect(await fetchServerRecords(collection, user)).toMatchObject(expectedRecords),
      ),
  };
}

describe('actions', () => {
  it('dials the chosen number and logs the call with its outcome', async () => {
    const { openContact, waitForRecords } = await createFixture({
      phones: ['335 555 0110', '+49 151 23456789'],
    });
    const device = await openContact();

    await pressButton('Call');
    await pressButton('+49 151 23456789');
    await pressButton('Add outcome');
    await fillField('Outcome of the call', 'Viewing on Friday');
    await pressButton('Save');

    expect(device.openedUrls).toEqual(['tel:+4915123456789']);
    await waitForRecords('activities', [{ type: 'call', text: 'Viewing on Friday' }]);
  });

  it('opens the mail app with an encoded address and logs the email', async () => {
    const { openContact, waitForRecords } = await createFixture({
      emails: ['marco?cc=x@example.com'],
    });
    const device = await openContact();

    await pressButton('Email');

    await waitForRecords('activities', [{ type: 'email' }]);
    expect(device.openedUrls).toEqual(['mailto:marco%3Fcc%3Dx@example.com']);
  });

  it("names the owner of a colleague's contact and offers no edit", async () => {
    const { user, openContact } = await createFixture();

    await openContact(await createMember(user));

    expect(await screen.findByText('Giulia Conti')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  });

  it('hands the contact to a colleague', async () => {
    const { user, openContact, waitForRecords } = await createFixture();
    const colleague = await createMember(user);
    await openContact();

    await pressButton('More actions');
    await pressButton('Hand to a colleague');
    await pressButton(/^Luca Ferri/);
    await pressButton('Hand over');

    await waitForRecords('contacts', [{ ownerUserId: colleague.id }]);
  });

  it('removes the marketing consent', async () => {
    const { openContact, waitForRecords } = await createFixture({ marketingConsentAt: Date.now() });
    await openContact();

    await pressButton('More actions');
    await pressButton('Remove marketing consent');
    await pressButton('Continue');

    await waitForRecords('contacts', [{ marketingConsentAt: null }]);
  });

  it('deletes the contact with its activities, and keeps its card without the link', async () => {
    const { user, contactId, openContact, waitForRecords } = await createFixture();
    await Promise.all([createCard(user, { contactId }), createActivity(user, { contactId })]);
    await openContact();

    await pressButton('More actions');
    await pressButton('Delete contact');
    await pressButton('Delete');

    await waitForRecords('cards', [{ title: 'Sea trial', contactId: null }]);
    await waitForRecords('activities', []);
  });
});

describe('boats', () => {
  it('lists only the boats that match the habits', async () => {
    const { user, openContact } = await createFixture({
      habits: { ...EMPTY_HABITS, budgetMax: 250_000 },
    });
    await Promise.all([createBoat(user), createBoat(user, { model: '520', priceEur: 250_001 })]);

    await openContact();

    expect(await screen.findByText('Prestige 420')).toBeOnTheScreen();
    expect(screen.queryByText('Prestige 520')).not.toBeOnTheScreen();
  });

  it('does not report that no boat fits before the boats have loaded', async () => {
    const { user, contactId } = await createFixture({
      habits: { ...EMPTY_HABITS, budgetMax: 250_000 },
    });
    const device = createDevice();
    await device.signIn(user);
    await device.sessionManager.dispose();
    await device.storage.removeMany(
      [...device.storage.entries.keys()].filter(key => key.includes('/boats/')),
    );
    device.isOnline.setValue(false);

    launchApp(device, { name: 'ContactDetail', params: { contactId } });

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.queryByText(/^No available boat fits/)).not.toBeOnTheScreen();
  });

  it('links and unlinks a boat', async () => {
    const { user, contactId, openContact, waitForRecords } = await createFixture();
    const boat = await createBoat(user, { status: 'draft' });
    await openContact();

    await pressButton('Link a boat');
    await pressButton(/^Prestige 420/);
    await pressButton('Owns this boat');
    await waitForRecords('contactBoatLinks', [{ contactId, boatId: boat.id, kind: 'owns' }]);
    await pressButton('Remove: Prestige 420');
    await pressButton('Remove link');

    await waitForRecords('contactBoatLinks', []);
  });
});

describe('the timeline', () => {
  it('draws every activity type', async () => {
    const { user, contactId, openContact } = await createFixture();
    const titles: [ActivityType, string][] = [
      ['call', 'Phone call'],
      ['note', 'Note'],
      ['email', 'Email written'],
      ['web_visit', 'Website visit'],
      ['enquiry', 'Website enquiry'],
      ['show_visit', 'Boat show visit'],
      ['quote_sent', 'Quote sent'],
      ['stage_change', 'Deal moved'],
    ];
    await Promise.all(
      titles.map(([type]) => createActivity(user, { contactId, type, text: `Text of ${type}` })),
    );

    await openContact();

    for (const [type, title] of titles) {
      expect(await screen.findByText(`Text of ${type}`)).toBeOnTheScreen();
      expect(screen.getAllByText(title)).not.toHaveLength(0);
    }
  });

  it('offers earlier activity until the last page has loaded', async () => {
    const { user, contactId, openContact } = await createFixture();
    await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        createActivity(user, { contactId, type: index < 5 ? 'note' : 'web_visit' }),
      ),
    );
    await openContact();

    await pressButton('Show earlier activity');

    await waitUntil(() =>
      expect(screen.queryByText('Show earlier activity')).not.toBeOnTheScreen(),
    );
  });

  it("shows a note added offline to a colleague's contact", async () => {
    const { user, openContact } = await createFixture();
    const device = await openContact(await createMember(user));
    device.isOnline.setValue(false);

    await pressButton('Note');
    await screen.findByRole('button', { name: 'Save' });
    await fillField('Note', 'Prefers teak');
    await pressButton('Save');

    expect(await screen.findByText('Prefers teak')).toBeOnTheScreen();
  });

  it('deletes an own note', async () => {
    const { user, contactId, openContact, waitForRecords } = await createFixture();
    await createActivity(user, { contactId });
    await openContact();

    await pressButton('Actions: Note');
    await pressButton('Delete entry');
    await pressButton('Delete');

    await waitForRecords('activities', []);
  });

  it('translates a note', async () => {
    const { user, contactId, openContact } = await createFixture();
    await createActivity(user, { contactId, text: 'Vuole tre cabine e consegna entro maggio.' });
    await openContact();

    await pressButton('Translate');

    expect(await screen.findByText('Wants three cabins and delivery by May.')).toBeOnTheScreen();
  });

  it('keeps the original and shows a toast when translation fails', async () => {
    silenceWarnings();
    const { user, contactId, openContact } = await createFixture();
    const { id } = await createActivity(user, { contactId });
    await openContact();
    // The function now refuses the note, which stays in the phone's cache.
    await adminFirestore.doc(`activities/${id}`).update({ workgroupId: 'other' });

    await pressButton('Translate');

    expect(await screen.findByText(/^The translation failed/)).toBeOnTheScreen();
    expect(screen.getByText('Wants three cabins')).toBeOnTheScreen();
  });

  it('clears the translations of an edited note', async () => {
    const { user, contactId, openContact, waitForRecords } = await createFixture();
    await createActivity(user, { contactId, translations: { de: 'Drei Kabinen' } });
    await openContact();

    await pressButton('Actions: Note');
    await pressButton('Edit text');
    await screen.findByRole('button', { name: 'Save' });
    await fillField('Note', 'Wants two cabins');
    await pressButton('Save');

    await waitForRecords('activities', [{ text: 'Wants two cabins' }]);
    expect((await fetchServerRecords('activities', user))[0]?.translations).toEqual({});
  });
});
