import { adminFirestore } from '../../dev/adminFirestore';
import { handleDeletion } from '../../functions/src/deletion/createDeletionTrigger';
import {
  createAdmin,
  createBoat,
  createCard,
  createContact,
  fetchServerDocument,
  fetchServerRecords,
  getDefaultBoardId,
} from '../support/factories';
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

it("leaves another workgroup's card alone when it names the deleted contact's id", async () => {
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
