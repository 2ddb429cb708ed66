import { screen } from '@testing-library/react-native';
import {
  createAdmin,
  createBoat,
  createCard,
  createContact,
  createMember,
  fetchServerRecords,
} from '../support/factories';
import { pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

it("opens a conversation from Chat when the contact's email has an account", async () => {
  const [user, partner] = await Promise.all([
    createAdmin(),
    createAdmin({ name: 'Paolo Bianchi' }),
  ]);
  const contact = await createContact(user, { emails: [partner.email] });
  await renderApp(user, { name: 'ContactDetail', params: { contactId: contact.id } });

  await pressButton('Chat');

  expect(await screen.findByText('Paolo Bianchi')).toBeOnTheScreen();
});

it('offers SMS from Chat when the contact has no account', async () => {
  const user = await createAdmin();
  const contact = await createContact(user, {
    emails: ['nobody@example.com'],
    phones: ['+39 335 555 0110'],
  });
  const device = await renderApp(user, {
    name: 'ContactDetail',
    params: { contactId: contact.id },
  });

  await pressButton('Chat');
  await pressButton(/SMS/);

  await waitUntil(() => expect(device.openedUrls).toEqual(['sms:+393355550110']));
});

it("lets an admin reassign a member's contact", async () => {
  const admin = await createAdmin();
  const contact = await createContact(await createMember(admin));
  await renderApp(admin, { name: 'ContactDetail', params: { contactId: contact.id } });

  await pressButton('Reassign');
  await pressButton(/^Giulia Conti/);
  await screen.findByText('1 record reassigned');

  expect(await fetchServerRecords('contacts', admin)).toMatchObject([{ ownerUserId: admin.id }]);
});

it("shows nothing of another workgroup's contact or boat whose id is in a card", async () => {
  const [user, outsider] = await Promise.all([createAdmin(), createAdmin()]);
  const [contact, boat] = await Promise.all([createContact(outsider), createBoat(outsider)]);
  const card = await createCard(user, { contactId: contact.id, boatId: boat.id });
  await renderApp(user, { name: 'CardDetail', params: { cardId: card.id } });

  await screen.findByRole('heading', { name: 'Sea trial' });

  expect(screen.queryByText(/Marco Rossi|Prestige/)).toBeNull();
});
