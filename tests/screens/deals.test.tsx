import { screen, within } from '@testing-library/react-native';
import { createDefaultBoard } from '../../src/domain/defaultBoard';
import {
  createBoat,
  createAdmin,
  createCard,
  createContact,
  createMember,
  createRecord,
  fetchServerDocument,
  fetchServerRecords,
  getDefaultBoardId,
} from '../support/factories';
import type { MemoryStorage } from '../support/MemoryStorage';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

async function findInColumn(columnId: string, text: string) {
  return within(await screen.findByTestId(`column-${columnId}`)).findByText(text);
}

/** Delays every write to `storage` until the returned function is called. */
function suspendWrites(storage: MemoryStorage): () => void {
  let resumeWrites = () => {};
  const resumption = new Promise<void>(resolve => (resumeWrites = resolve));
  const setMany = storage.setMany.bind(storage);
  storage.setMany = entries => resumption.then(() => setMany(entries));
  return resumeWrites;
}

describe('cards', () => {
  it('creates a card with a contact, a boat, a priority and a colleague as owner', async () => {
    const user = await createAdmin();
    const [colleague, contact, boat] = await Promise.all([
      createMember(user),
      createContact(user),
      createBoat(user),
    ]);
    await renderApp(user, 'Deals');

    await pressButton('New deal');
    await fillField('Title', 'Sea trial');
    await pressButton('Contact');
    await pressButton(/^Marco Rossi/);
    await pressButton('Boat');
    await pressButton(/^Prestige 420/);
    await fillField('Value', '248,000');
    await pressButton('High');
    await pressButton(/^Owner/);
    await pressButton(/^Luca Ferri/);
    await pressButton('Save');

    await waitUntil(async () =>
      expect(await fetchServerRecords('cards', user)).toMatchObject([
        {
          title: 'Sea trial',
          columnId: 'enquiry',
          contactId: contact.id,
          boatId: boat.id,
          valueEur: 248_000,
          priority: 'high',
          ownerUserId: colleague.id,
        },
      ]),
    );
  });

  it('lets the first contact be added from the contact picker', async () => {
    await renderApp(await createAdmin(), { name: 'CardEditor', params: {} });
    await pressButton('Contact');

    await pressButton('Add contact');
    await fillField('Name', 'Marco Rossi');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Marco Rossi' });
    await pressButton('Back');
    await pressButton('Marco Rossi');

    expect(await screen.findByRole('button', { name: 'Contact, Marco Rossi' })).toBeOnTheScreen();
  });

  it('shows an error beside an empty title', async () => {
    await renderApp(await createAdmin(), { name: 'CardEditor', params: {} });

    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderApp(await createAdmin(), { name: 'CardEditor', params: {} });
    await fillField('Title', 'Sea trial');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Sea trial');
  });

  it('shows the total value of a column', async () => {
    const user = await createAdmin();
    await createCard(user, { valueEur: 100_000 });
    await createCard(user, { valueEur: 25_000 });

    await renderApp(user, 'Deals');

    expect(await findInColumn('offer', '€125,000')).toBeOnTheScreen();
  });

  it('deletes a card after confirmation', async () => {
    const user = await createAdmin();
    const card = await createCard(user);
    await renderApp(user, { name: 'CardDetail', params: { cardId: card.id } });

    await pressButton('Delete deal');
    await pressButton('Delete');

    await waitUntil(async () => expect(await fetchServerRecords('cards', user)).toEqual([]));
  });

  it('closes a card before its deletion is stored', async () => {
    const user = await createAdmin();
    const card = await createCard(user);
    const device = await renderApp(user, { name: 'CardDetail', params: { cardId: card.id } });
    await pressButton('Delete deal');
    const resumeWrites = suspendWrites(device.storage);

    await pressButton('Delete');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    resumeWrites();
  });

  it("offers no edit on a colleague's card", async () => {
    const owner = await createAdmin();
    const card = await createCard(owner);

    await renderApp(await createMember(owner), { name: 'CardDetail', params: { cardId: card.id } });

    expect(await screen.findByRole('button', { name: 'Move to…' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('names an offline edit that the server refuses', async () => {
    const user = await createAdmin();
    const card = await createCard(user);
    const device = await renderApp(user, { name: 'CardEditor', params: { cardId: card.id } });
    device.isOnline.setValue(false);
    await fillField('Title', 'Survey');
    await pressButton('Save');
    await createCard(await createMember(user), { id: card.id });

    device.isOnline.setValue(true);

    expect(await screen.findByText(/Your change to “Sea trial” was refused/)).toBeOnTheScreen();
  });
});

describe('a move to a won column', () => {
  async function moveCardToWon() {
    const user = await createAdmin();
    const boat = await createBoat(user);
    await createCard(user, { boatId: boat.id });
    await renderApp(user, 'Deals');
    await pressButton('Move Sea trial');
    await pressButton('Won');
    return { user, boatPath: `boats/${boat.id}` };
  }

  it('marks the boat sold when the user confirms', async () => {
    const { boatPath } = await moveCardToWon();

    await pressButton('Mark as sold');

    await waitUntil(async () =>
      expect(await fetchServerDocument(boatPath)).toMatchObject({ status: 'sold' }),
    );
  });

  it('moves the card and keeps the boat available when the user declines', async () => {
    const { user, boatPath } = await moveCardToWon();

    await pressButton('Not now');

    await waitUntil(async () =>
      expect(await fetchServerRecords('cards', user)).toMatchObject([{ columnId: 'won' }]),
    );
    expect(await fetchServerDocument(boatPath)).toMatchObject({ status: 'available' });
  });
});

describe('boards', () => {
  it('opens a board that an admin creates', async () => {
    await renderApp(await createAdmin(), 'Deals');

    await pressButton('Boards, Sales');
    await pressButton('New board');
    await fillField('Board name', 'Charter');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Boards, Charter' })).toBeOnTheScreen();
  });

  it('saves renamed and reordered columns', async () => {
    const user = await createAdmin();
    const boardId = getDefaultBoardId(user);
    await renderApp(user, { name: 'BoardEditor', params: { boardId } });

    await fillField('Stage 2', 'Sea trial');
    await pressButton('Move Sea trial up');
    await pressButton('Save');

    await waitUntil(async () =>
      expect(await fetchServerDocument(`boards/${boardId}`)).toHaveProperty('columns.0', {
        id: 'viewing',
        name: 'Sea trial',
        order: 0,
        terminal: 'none',
      }),
    );
  });

  it('shows the cards of a removed column in the first column', async () => {
    const user = await createAdmin();
    await createCard(user, { columnId: 'offer' });
    await renderApp(user, 'Deals');

    await pressButton('Boards, Sales');
    await pressButton('Edit board');
    await pressButton('Delete Offer');
    await pressButton('Delete');
    await pressButton('Save');

    expect(await findInColumn('enquiry', 'Sea trial')).toBeOnTheScreen();
  });

  it('deletes an edited board without asking to discard the edit', async () => {
    const user = await createAdmin();
    const board = await createRecord('boards', user, createDefaultBoard('en'));
    await renderApp(user, { name: 'BoardEditor', params: { boardId: board.id } });
    await fillField('Board name', 'Charter');

    await pressButton('Delete board');
    await pressButton('Delete');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('offers no board editing to a member', async () => {
    await renderApp(await createMember(await createAdmin()), 'Deals');

    await pressButton('Boards, Sales');

    expect(await screen.findByRole('button', { name: /^Sales, / })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit board' })).toBeNull();
  });
});
