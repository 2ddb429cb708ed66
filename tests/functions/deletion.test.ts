import { adminFirestore } from '../../dev/adminFirestore';
import { handleDeletion } from '../../functions/src/deletion/createDeletionTrigger';
import { handleBoardDeletion } from '../../functions/src/deletion/handleBoardDeletion';
import {
  createActivity,
  createAdmin,
  createBoat,
  createCard,
  createContact,
  createRecord,
  fetchServerDocument,
  fetchServerRecords,
  getDefaultBoardId,
} from '../support/factories';
import { createQuote } from '../support/quotes';
import { waitUntil } from '../support/waitUntil';

it('writes one tombstone when a delete is delivered twice', async () => {
  const user = await createAdmin();
  const document = await adminFirestore.doc(`boats/${(await createBoat(user)).id}`).get();
  await document.ref.delete();

  await handleDeletion(document);
  await handleDeletion(document);

  expect(await fetchServerRecords('tombstones', user)).toMatchObject([
    { collection: 'boats', recordId: document.id },
  ]);
});

it('ignores a late delete event for a record that exists again', async () => {
  const user = await createAdmin();
  const document = await adminFirestore.doc(`boats/${(await createBoat(user)).id}`).get();
  const removeDependents = jest.fn();

  await handleDeletion(document, removeDependents);

  expect(await fetchServerRecords('tombstones', user)).toEqual([]);
  expect(removeDependents).not.toHaveBeenCalled();
});

it("does not change another workgroup's card that names the deleted contact's id", async () => {
  const [user, outsider] = await Promise.all([createAdmin(), createAdmin()]);
  const contact = await createContact(user);
  await Promise.all([user, outsider].map(owner => createCard(owner, { contactId: contact.id })));

  await adminFirestore.doc(`contacts/${contact.id}`).delete();

  await waitUntil(async () =>
    expect(await fetchServerRecords('cards', user)).toMatchObject([{ contactId: null }]),
  );
  expect(await fetchServerRecords('cards', outsider)).toMatchObject([{ contactId: contact.id }]);
});

it('restores a deleted board that still has a card', async () => {
  const user = await createAdmin();
  await createCard(user);
  const boardPath = `boards/${getDefaultBoardId(user)}`;

  await adminFirestore.doc(boardPath).delete();

  await waitUntil(async () =>
    expect(await fetchServerDocument(boardPath)).toMatchObject({ name: 'Sales' }),
  );
});

it('keeps the new name of a restored board when its delete event is repeated', async () => {
  const user = await createAdmin();
  await createCard(user);
  const document = await adminFirestore.doc(`boards/${getDefaultBoardId(user)}`).get();
  await document.ref.update({ name: 'Charter' });

  await handleBoardDeletion(document);

  expect(await fetchServerDocument(document.ref.path)).toMatchObject({ name: 'Charter' });
});

it("keeps a deleted contact's quote with its copy of the name", async () => {
  const user = await createAdmin();
  const { id: contactId } = await createContact(user);
  await Promise.all([createQuote(user, { contactId }), createActivity(user, { contactId })]);

  await adminFirestore.doc(`contacts/${contactId}`).delete();

  await waitUntil(async () => expect(await fetchServerRecords('activities', user)).toEqual([]));
  expect(await fetchServerRecords('quotes', user)).toMatchObject([{ contactName: 'Marco Rossi' }]);
});

it("deletes a deleted boat's visit and enquiry counts", async () => {
  const user = await createAdmin();
  const { id: boatId } = await createBoat(user);
  await createRecord('boatInterest', user, { boatId, visitCount: 3 });

  await adminFirestore.doc(`boats/${boatId}`).delete();

  await waitUntil(async () => expect(await fetchServerRecords('boatInterest', user)).toEqual([]));
});
