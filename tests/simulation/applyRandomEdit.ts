import type { Random } from '../../dev/createRandom';
import type { CollectionName, RecordOf } from '../../src/domain/cachedCollections';
import { updateBoat } from '../../src/services/boats';
import { createCard, deleteCard, moveCard } from '../../src/services/cards';
import type { Session } from '../../src/services/session/Session';
import { diffFields } from '../../src/services/sync/diffFields';

const EDIT_KINDS = [
  'createContact',
  'editContact',
  'editContact',
  'deleteContact',
  'createBoat',
  'createBoat',
  'editBoat',
  'editBoat',
  'editBoat',
  'deleteBoat',
  'createCard',
  'createCard',
  'moveCard',
  'moveCard',
  'moveCard',
  'deleteCard',
] as const;

/** Makes one edit that the app would offer this user. With no record to edit, it creates a contact. */
export function applyRandomEdit(session: Session, random: Random, text: string): Promise<unknown> {
  const { sync, userId } = session;

  function pickRecord<Name extends CollectionName>(
    name: Name,
    isEligible: (record: RecordOf<Name>) => boolean = () => true,
  ) {
    const records = [...sync.store.getRecords(name).values()].filter(isEligible);
    return records.length > 0 ? random.pickElement(records) : undefined;
  }

  const kind = random.pickElement(EDIT_KINDS);
  const board = pickRecord('boards');
  const contact = pickRecord('contacts', ({ ownerUserId }) => ownerUserId === userId);
  const boat = pickRecord(
    'boats',
    ({ listerUserId }) => kind !== 'deleteBoat' || listerUserId === userId,
  );
  const card = pickRecord(
    'cards',
    ({ ownerUserId }) => kind !== 'deleteCard' || ownerUserId === userId,
  );

  if (kind === 'editContact' && contact) {
    const changes = diffFields(contact, { company: text, tags: [...contact.tags.slice(-3), text] });
    return sync.enqueueMutation(text, [
      { kind: 'update', collection: 'contacts', id: contact.id, changes },
    ]);
  }
  if (kind === 'deleteContact' && contact)
    return sync.enqueueMutation(text, [{ kind: 'delete', collection: 'contacts', id: contact.id }]);
  if (kind === 'createBoat') {
    return sync.enqueueMutation(text, [
      {
        kind: 'create',
        collection: 'boats',
        id: sync.createId(),
        fields: { make: text, status: 'draft', listerUserId: userId },
      },
    ]);
  }
  if (kind === 'editBoat' && boat)
    return updateBoat(session, boat, { name: text, specs: { ...boat.specs, [userId]: text } });
  if (kind === 'deleteBoat' && boat)
    return sync.enqueueMutation(text, [{ kind: 'delete', collection: 'boats', id: boat.id }]);
  if (kind === 'createCard' && board) {
    return createCard(session, board, 'enquiry', {
      title: text,
      contactId: contact?.id ?? null,
      boatId: boat?.id ?? null,
      ownerUserId: userId,
      priority: 'normal',
      deadline: null,
      valueEur: null,
    });
  }
  if (kind === 'moveCard' && board && card)
    return moveCard(session, board, card, {
      columnId: random.pickElement(board.columns).id,
      index: random.nextInteger(0, 3),
    });
  if (kind === 'deleteCard' && card) return deleteCard(session, card);
  return sync.enqueueMutation(text, [
    {
      kind: 'create',
      collection: 'contacts',
      id: sync.createId(),
      fields: { name: text, ownerUserId: userId },
    },
  ]);
}
