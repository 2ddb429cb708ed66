import type { Page } from 'playwright-core';
import { startLongPress } from '../../dev/touch';
import { openPreview } from '../support/browser';
import {
  createAdmin,
  createCard,
  createContact,
  createMember,
  fetchServerRecords,
  type TestUser,
} from '../support/factories';
import { waitUntil } from '../support/waitUntil';

function locateCard(page: Page, columnId: string, title: string) {
  return page.getByTestId(`column-${columnId}`).getByRole('button', { name: title, exact: true });
}

async function fetchTitlesInOrder(user: TestUser): Promise<unknown[]> {
  const cards = await fetchServerRecords('cards', user);
  return cards.sort((a, b) => Number(a.order) - Number(b.order)).map(card => card.title);
}

async function createEnquiryCards(user: TestUser, cardCount: number): Promise<void> {
  await Promise.all(
    Array.from({ length: cardCount }, (_, order) =>
      createCard(user, { columnId: 'enquiry', title: `Deal ${order}`, order }),
    ),
  );
}

it('shows a card dragged from Offer to Contract on a second device, and logs the stage change', async () => {
  const user = await createAdmin();
  const contact = await createContact(user);
  await createCard(user, { contactId: contact.id });
  const [page, colleaguePage] = await Promise.all([
    openPreview(user, 'Deals'),
    openPreview(await createMember(user), 'Deals'),
  ]);
  await locateCard(colleaguePage, 'offer', 'Sea trial').waitFor();
  await page.getByRole('button', { name: 'Offer 1' }).click();
  await waitUntil(async () =>
    expect(await page.getByTestId('column-offer').boundingBox()).toMatchObject({ x: 16 }),
  );

  const touch = await startLongPress(page, locateCard(page, 'offer', 'Sea trial'));
  await touch.moveTo({ x: 375 });
  await touch.release();

  await locateCard(colleaguePage, 'contract', 'Sea trial').waitFor();
  expect(await fetchServerRecords('activities', user)).toMatchObject([
    {
      type: 'stage_change',
      contactId: contact.id,
      fromColumnName: 'Offer',
      toColumnName: 'Contract',
    },
  ]);
});

it('keeps a card last when it is dropped last in its column', async () => {
  const user = await createAdmin();
  await createEnquiryCards(user, 3);
  const page = await openPreview(user, 'Deals');

  const touch = await startLongPress(page, locateCard(page, 'enquiry', 'Deal 0'));
  await touch.moveTo({ y: 650 });
  await touch.release();

  await waitUntil(async () =>
    expect(await fetchTitlesInOrder(user)).toEqual(['Deal 1', 'Deal 2', 'Deal 0']),
  );
});

it('scrolls to the last column while a card is held at the side edge', async () => {
  const user = await createAdmin();
  await createEnquiryCards(user, 1);
  const page = await openPreview(user, 'Deals');

  const touch = await startLongPress(page, locateCard(page, 'enquiry', 'Deal 0'));
  await touch.moveTo({ x: 375 });
  await page.getByTestId('column-lost').getByText('Deal 0').waitFor();
  await touch.release();

  await waitUntil(async () =>
    expect(await fetchServerRecords('cards', user)).toMatchObject([{ columnId: 'lost' }]),
  );
});

it('scrolls a long column while a card is held at its bottom edge', async () => {
  const user = await createAdmin();
  await createEnquiryCards(user, 30);
  const page = await openPreview(user, 'Deals');

  const touch = await startLongPress(page, locateCard(page, 'enquiry', 'Deal 0'));
  await touch.moveTo({ y: 755 });

  await waitUntil(async () =>
    expect((await locateCard(page, 'enquiry', 'Deal 29').boundingBox())?.y).toBeLessThan(755),
  );
});

it('opens a card that is held and released in position', async () => {
  const user = await createAdmin();
  await createEnquiryCards(user, 1);
  const page = await openPreview(user, 'Deals');

  const touch = await startLongPress(page, locateCard(page, 'enquiry', 'Deal 0'));
  await touch.release();

  await waitUntil(async () =>
    expect(await page.getByRole('heading', { name: 'Deal 0' }).isVisible()).toBe(true),
  );
});

it.each(['Europe/Rome', 'America/New_York'])(
  'reads the deadline 2027-03-15 as 15 March in %s',
  async timezoneId => {
    const user = await createAdmin();
    const card = await createCard(user, { deadline: '2027-03-15' });

    const page = await openPreview(
      user,
      { name: 'CardDetail', params: { cardId: card.id } },
      { timezoneId },
    );

    expect(await page.getByText(/March 2027/).textContent()).toBe('15 March 2027');
  },
);
