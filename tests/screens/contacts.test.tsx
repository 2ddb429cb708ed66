import { screen } from '@testing-library/react-native';
import { EMPTY_HABITS } from '../../src/domain/contact';
import {
  createActivity,
  createAdmin,
  createContact,
  fetchServerDocument,
  fetchServerRecords,
  type TestUser,
} from '../support/factories';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const SEARCH_LABEL = 'Name, phone, note or boat';
const NEW_CONTACT_ROUTE = { name: 'ContactEditor', params: {} } as const;

function waitForContacts(user: TestUser, expectedContacts: object[]) {
  return waitUntil(async () =>
    expect(await fetchServerRecords('contacts', user)).toMatchObject(expectedContacts),
  );
}

describe('the editor', () => {
  it('creates a contact with several phones, tags and habits from the empty list', async () => {
    const user = await createAdmin();
    await renderApp(user, 'Contacts');

    await pressButton('Add contact');
    await fillField('Name', ' Marco Rossi ');
    await fillField('Phone', '335 555 0110');
    await pressButton('Add phone');
    await fillField('Phone 2', '010 555 0000');
    await pressButton('Motor');
    await fillField('New tags', 'VIP, Buyer,');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Marco Rossi' })).toBeOnTheScreen();
    await waitForContacts(user, [
      {
        name: 'Marco Rossi',
        phones: ['335 555 0110', '010 555 0000'],
        emails: [],
        tags: ['VIP', 'Buyer'],
        habits: { boatTypes: ['motor'] },
      },
    ]);
  });

  it('reads an Italian price and lengths with a comma or a point', async () => {
    const user = await createAdmin({ locale: 'it' });
    await renderApp(user, NEW_CONTACT_ROUTE);

    await fillField('Nome', 'Marco Rossi');
    await fillField('Budget', '1.400,50');
    await fillField('Lunghezza da', '12,5');
    await fillField('Lunghezza a', '12.5');
    await pressButton('Salva');

    await waitForContacts(user, [
      { habits: { budgetMax: 1400.5, lengthMinM: 12.5, lengthMaxM: 12.5 } },
    ]);
  });

  it('shows an error beside an invalid email', async () => {
    await renderApp(await createAdmin(), NEW_CONTACT_ROUTE);

    await pressButton('Add email');
    await fillField('Email 2', 'marco@');
    await pressButton('Save');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  it('removes one of several phones', async () => {
    const user = await createAdmin();
    const { id } = await createContact(user, { phones: ['111 111', '222 222'] });
    await renderApp(user, { name: 'ContactEditor', params: { contactId: id } });

    await pressButton('Remove: Phone');
    await pressButton('Save');

    await waitForContacts(user, [{ phones: ['222 222'] }]);
  });

  it('shows an offline phone edit as pending, and syncs it on reconnect', async () => {
    const user = await createAdmin();
    const { id } = await createContact(user, { phones: ['335 555 0110'] });
    const device = await renderApp(user, { name: 'ContactDetail', params: { contactId: id } });
    device.isOnline.setValue(false);

    await pressButton('Edit');
    await fillField('Phone', '335 555 0199');
    await pressButton('Save');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('335 555 0199')).toBeOnTheScreen();
    expect(await fetchServerDocument(`contacts/${id}`)).toMatchObject({ phones: ['335 555 0110'] });
    device.isOnline.setValue(true);

    await waitForContacts(user, [{ phones: ['335 555 0199'] }]);
    await waitUntil(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  });
});

describe('a duplicate', () => {
  async function submitDuplicate() {
    const user = await createAdmin();
    await createContact(user, { emails: ['marco@example.com'] });
    await renderApp(user, NEW_CONTACT_ROUTE);
    await fillField('Name', 'M. Rossi');
    await fillField('Email', 'Marco@Example.com');
    await pressButton('Save');
    return user;
  }

  it('leads to the existing contact when the warning is declined', async () => {
    const user = await submitDuplicate();

    await pressButton('Keep editing');
    await pressButton('Open');

    expect(await screen.findByRole('heading', { name: 'Marco Rossi' })).toBeOnTheScreen();
    expect(await fetchServerRecords('contacts', user)).toHaveLength(1);
  });

  it('is saved when the warning is confirmed', async () => {
    const user = await submitDuplicate();

    await pressButton('Save anyway');

    await waitUntil(async () => expect(await fetchServerRecords('contacts', user)).toHaveLength(2));
  });
});

describe('the list', () => {
  async function renderList() {
    const user = await createAdmin();
    const habits = { ...EMPTY_HABITS, homePort: 'Lavagna' };
    await createContact(user, { habits });
    const { id } = await createContact(user, { name: 'Silvia Fontana', habits, tags: ['VIP'] });
    await createActivity(user, { contactId: id, text: 'A dentist' });
    const device = await renderApp(user, 'Contacts');
    await screen.findByText('Marco Rossi');
    return device;
  }

  it('searches notes and habits offline, and shows the text that matched', async () => {
    const device = await renderList();
    device.isOnline.setValue(false);

    await fillField(SEARCH_LABEL, 'dentist lavagna');

    expect(
      await screen.findByRole('button', { name: 'Silvia Fontana, A dentist · Lavagna' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Marco Rossi')).not.toBeOnTheScreen();
  });

  it('filters by tag', async () => {
    await renderList();

    await pressButton('VIP');

    await waitUntil(() => expect(screen.queryByText('Marco Rossi')).not.toBeOnTheScreen());
    expect(screen.getByText('Silvia Fontana')).toBeOnTheScreen();
  });
});
