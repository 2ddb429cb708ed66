import { screen } from '@testing-library/react-native';
import { getDateInDays, getTimeDaysAgo } from '../../dev/seed/relativeTime';
import type { Contact } from '../../src/domain/contact';
import {
  createActivity,
  createAdmin,
  createCard,
  createContact,
  createMember,
  fetchServerDocument,
} from '../support/factories';
import { launchApp, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

async function renderSuggestion(fields: Partial<Contact> = {}) {
  const user = await createAdmin();
  const { id } = await createContact(user, fields);
  await waitUntil(async () => expect(await fetchServerDocument(`matches/${id}`)).toBeDefined());
  const device = await renderApp(user);
  await screen.findByText('Marco Rossi');
  return device;
}

describe('call suggestions', () => {
  it('shows the score and reason, and opens the contact', async () => {
    await renderSuggestion({ lastContactAt: getTimeDaysAgo(41) });

    await pressButton('Marco Rossi, score 30, No contact for 41 days');

    expect(await screen.findByRole('heading', { name: 'Marco Rossi' })).toBeOnTheScreen();
  });

  it('dials, logs and removes the contact with one tap, offline too', async () => {
    const device = await renderSuggestion({ phones: ['335 555 0110'] });
    device.isOnline.setValue(false);

    await pressButton('Call Marco Rossi');

    expect(await screen.findByText('Call to Marco Rossi logged.')).toBeOnTheScreen();
    expect(device.openedUrls).toEqual(['tel:+393355550110']);
    expect(screen.queryByText('Marco Rossi')).not.toBeOnTheScreen();
  });

  it('offers email for a contact with no phone', async () => {
    const device = await renderSuggestion({ emails: ['marco@example.com'] });

    await pressButton('Email Marco Rossi');

    expect(await screen.findByText('Email to Marco Rossi logged.')).toBeOnTheScreen();
    expect(device.openedUrls).toEqual(['mailto:marco@example.com']);
  });

  it('shows the last result after an offline restart', async () => {
    const device = await renderSuggestion();
    await screen.unmountAsync();
    device.isOnline.setValue(false);

    launchApp(device);

    expect(await screen.findByText('Not contacted yet')).toBeOnTheScreen();
  });
});

it('lists own open cards that are overdue or due within 7 days, earliest first', async () => {
  const user = await createAdmin();
  await Promise.all([
    ...[7, 8, -2].map(dayCount =>
      createCard(user, { title: `Card ${dayCount}`, deadline: getDateInDays(dayCount) }),
    ),
    createCard(user, { title: 'Card won', columnId: 'won', deadline: getDateInDays(1) }),
    createCard(user, {
      title: 'Card of a colleague',
      ownerUserId: 'colleague',
      deadline: getDateInDays(1),
    }),
  ]);

  await renderApp(user);

  const titles = await screen.findAllByText(/^Card /);
  expect(titles.map(title => title.children)).toEqual([['Card -2'], ['Card 7']]);
});

describe('enquiries', () => {
  async function renderColleagueEnquiries() {
    const owner = await createAdmin();
    const { id: contactId } = await createContact(owner);
    await Promise.all(
      [6, 8].map(dayCount =>
        createActivity(owner, {
          contactId,
          type: 'enquiry',
          text: `${dayCount} days old`,
          at: getTimeDaysAgo(dayCount),
        }),
      ),
    );
    await renderApp(await createMember(owner));
    await screen.findByText('6 days old');
    return { owner, contactId };
  }

  it("shows those of a colleague's client for 7 days", async () => {
    await renderColleagueEnquiries();

    expect(screen.queryByText('8 days old')).not.toBeOnTheScreen();
  });

  it('removes one when anyone contacts the client', async () => {
    const { owner, contactId } = await renderColleagueEnquiries();

    await createActivity(owner, { contactId, type: 'call' });

    expect(await screen.findByText(/^No website enquiry/)).toBeOnTheScreen();
  });
});
