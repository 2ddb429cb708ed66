import { disableNetwork } from 'firebase/firestore';
import { adminFirestore } from '../../dev/adminFirestore';
import type { CollectionName, RecordOf } from '../../src/domain/cachedCollections';
import { updateBoat } from '../../src/services/boats';
import { createCard as enqueueCardCreation, moveCard } from '../../src/services/cards';
import type { Session } from '../../src/services/session/Session';
import { createDevice, createSession } from '../support/devices';
import {
  createAdmin,
  createBoat,
  createCard,
  createMember,
  fetchServerDocument,
  fetchServerRecords,
  getDefaultBoardId,
  type TestUser,
} from '../support/factories';
import { silenceWarnings } from '../support/silenceWarnings';
import { waitUntilSynced, type TestDevice } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';

beforeEach(silenceWarnings);

function getRecord<Name extends CollectionName>(
  session: Session,
  name: Name,
  id: string,
): RecordOf<Name> {
  const record = session.sync.store.getRecords(name).get(id);
  if (!record) throw new Error(`${name}/${id} is not in the store`);
  return record;
}

function moveCardTo(session: Session, cardId: string, columnId: string): Promise<void> {
  const card = getRecord(session, 'cards', cardId);
  return moveCard(session, getRecord(session, 'boards', card.boardId), card, {
    columnId,
    index: 0,
  });
}

async function enqueueContactCreation({ sync, userId }: Session): Promise<string> {
  const id = sync.createId();
  await sync.enqueueMutation('Anke', [
    { kind: 'create', collection: 'contacts', id, fields: { name: 'Anke', ownerUserId: userId } },
  ]);
  return id;
}

async function signInAndDisconnect(user: TestUser) {
  const device = createDevice();
  const session = await device.signIn(user);
  device.isOnline.setValue(false);
  return { device, session };
}

async function reconnectDevice(device: TestDevice): Promise<void> {
  device.isOnline.setValue(true);
  await waitUntilSynced(device.getSession());
}

/** Sends the queue, then restores its storage, as if the process ended before recording the send. */
async function sendWithoutRecording(device: TestDevice): Promise<void> {
  const queueEntries = [...device.storage.entries].filter(([key]) => key.includes('/queue/'));
  await reconnectDevice(device);
  await device.sessionManager.dispose();
  await device.storage.setMany(Object.fromEntries(queueEntries));
}

it('sends a contact, its card and a move that were made offline before a restart', async () => {
  const user = await createAdmin();
  const { device, session } = await signInAndDisconnect(user);
  const contactId = await enqueueContactCreation(session);
  const board = getRecord(session, 'boards', getDefaultBoardId(user));
  const cardId = await enqueueCardCreation(session, board, 'enquiry', {
    title: 'Deposit',
    contactId,
    boatId: null,
    ownerUserId: user.id,
    priority: 'normal',
    deadline: null,
    valueEur: null,
  });
  await moveCardTo(session, cardId, 'offer');

  const { sync } = await device.restart();
  await reconnectDevice(device);

  expect(await fetchServerRecords('contacts', user)).toMatchObject([{ name: 'Anke' }]);
  expect(await fetchServerRecords('cards', user)).toMatchObject([{ contactId, columnId: 'offer' }]);
  expect(await fetchServerRecords('activities', user)).toMatchObject([
    { type: 'stage_change', cardId },
  ]);
  expect(sync.queue.mutations.getValue()).toEqual([]);
});

it('shows an offline edit as pending after a restart', async () => {
  const { device, session } = await signInAndDisconnect(await createAdmin());
  const contactId = await enqueueContactCreation(session);

  const restoredSession = await device.restart();

  expect(getRecord(restoredSession, 'contacts', contactId).name).toBe('Anke');
  expect(restoredSession.sync.store.getSyncStatus('contacts', contactId)).toBe('pending');
});

it("does not undo a colleague's later move when a move is resent", async () => {
  const user = await createAdmin();
  const card = await createCard(user, { columnId: 'enquiry' });
  const { device, session } = await signInAndDisconnect(user);
  await moveCardTo(session, card.id, 'viewing');
  await sendWithoutRecording(device);
  const colleagueSession = await createSession(await createMember(user));
  await moveCardTo(colleagueSession, card.id, 'contract');
  await waitUntilSynced(colleagueSession);

  const restoredSession = await device.restart();
  await waitUntilSynced(restoredSession);

  expect(await fetchServerRecords('cards', user)).toMatchObject([{ columnId: 'contract' }]);
  expect(await fetchServerRecords('activities', user)).toHaveLength(2);
  expect(restoredSession.sync.queue.mutations.getValue()).toEqual([]);
});

it('does not restore a deleted record when its creation is resent', async () => {
  const user = await createAdmin();
  const { device, session } = await signInAndDisconnect(user);
  const contactId = await enqueueContactCreation(session);
  await sendWithoutRecording(device);
  await adminFirestore.doc(`contacts/${contactId}`).delete();

  await waitUntilSynced(await device.restart());

  expect(await fetchServerRecords('contacts', user)).toEqual([]);
});

it('never shows the previous value between a save and its confirmation', async () => {
  const user = await createAdmin();
  const boat = await createBoat(user, { name: 'Old' });
  const session = await createSession(user);
  const displayedNames = new Set<string | undefined>();
  await updateBoat(session, getRecord(session, 'boats', boat.id), { name: 'New' });

  session.sync.store.subscribe(() =>
    displayedNames.add(session.sync.store.getRecords('boats').get(boat.id)?.name),
  );
  await waitUntilSynced(session);

  expect([...displayedNames]).toEqual(['New']);
});

it('drops and names an edit that the rules refuse', async () => {
  const user = await createAdmin();
  const boat = await createBoat(user);
  const { device, session } = await signInAndDisconnect(user);
  await updateBoat(session, getRecord(session, 'boats', boat.id), { name: 'Alba' });
  await adminFirestore.doc(`boats/${boat.id}`).delete();

  await reconnectDevice(device);

  expect((await device.restart()).sync.queue.mutations.getValue()).toMatchObject([
    { status: 'rejected', title: 'Prestige 420' },
  ]);
});

it('rejects the save, and shows nothing, when storage fails', async () => {
  const { device, session } = await signInAndDisconnect(await createAdmin());
  jest.spyOn(device.storage, 'setMany').mockRejectedValue(new Error('storage is full'));

  await expect(enqueueContactCreation(session)).rejects.toThrow('storage is full');

  expect(session.sync.store.getRecords('contacts').size).toBe(0);
});

describe('after a send fails', () => {
  async function failFirstEdit() {
    const user = await createAdmin();
    const [boat, otherBoat] = await Promise.all([createBoat(user), createBoat(user)]);
    const { device, session } = await signInAndDisconnect(user);
    await updateBoat(session, getRecord(session, 'boats', boat.id), { name: 'First' });
    await updateBoat(session, getRecord(session, 'boats', boat.id), { name: 'Second' });
    await updateBoat(session, getRecord(session, 'boats', otherBoat.id), { name: 'Unrelated' });
    jest.spyOn(device.storage, 'removeMany').mockRejectedValueOnce(new Error('storage is locked'));
    device.isOnline.setValue(true);
    await waitUntil(() =>
      expect(session.sync.store.getSyncStatus('boats', otherBoat.id)).toBe('synced'),
    );
    return { session, boatId: boat.id };
  }

  it('sends edits of other records, and holds later edits of the same record', async () => {
    const { session } = await failFirstEdit();

    expect(session.sync.queue.mutations.getValue().map(({ status }) => status)).toEqual([
      'failed',
      'pending',
    ]);
  });

  it('sends the held edits on Retry', async () => {
    const { session, boatId } = await failFirstEdit();

    session.sync.retryFailedMutations();
    await waitUntilSynced(session);

    expect(await fetchServerDocument(`boats/${boatId}`)).toMatchObject({ name: 'Second' });
  });
});

describe('after sign-out', () => {
  it("keeps none of the user's data", async () => {
    const user = await createAdmin();
    await createBoat(user);
    const { device, session } = await signInAndDisconnect(user);
    await enqueueContactCreation(session);

    await device.sessionManager.signOut();

    expect(device.storage.entries.size).toBe(0);
  });

  it("refuses a late write to the user's storage", async () => {
    const { device, session } = await signInAndDisconnect(await createAdmin());
    const chatStorage = session.storage.createScope('chat');

    await device.sessionManager.signOut();

    await expect(chatStorage.write({ draft: 'Offer accepted' })).rejects.toThrow('is closed');
  });

  it("shows the next user none of the previous user's records", async () => {
    const user = await createAdmin();
    await createBoat(user);
    const device = createDevice();
    await device.signIn(user);
    await device.sessionManager.signOut();

    const nextSession = await device.signIn(await createAdmin());

    expect(nextSession.sync.store.getRecords('boats').size).toBe(0);
  });

  it('never sends an edit that the SDK already held', async () => {
    const user = await createAdmin();
    const boat = await createBoat(user, { name: 'Original' });
    const device = createDevice();
    const session = await device.signIn(user);
    await disableNetwork(session.firestore);
    await updateBoat(session, getRecord(session, 'boats', boat.id), { name: 'Discarded' });

    for (const nextUser of [await createMember(user), user]) {
      await device.sessionManager.signOut();
      await device.signIn(nextUser);
    }

    expect(await fetchServerDocument(`boats/${boat.id}`)).toMatchObject({ name: 'Original' });
  });
});

it('keeps unsent edits across an expired credential', async () => {
  const user = await createAdmin();
  const { device, session } = await signInAndDisconnect(user);
  await enqueueContactCreation(session);
  await device.backend.auth.signOut();
  await waitUntil(() =>
    expect(device.sessionManager.state.getValue()).toEqual({
      status: 'signedOut',
      error: 'expired',
    }),
  );

  device.isOnline.setValue(true);
  await device.signIn(user);

  expect(await fetchServerRecords('contacts', user)).toMatchObject([{ name: 'Anke' }]);
});
