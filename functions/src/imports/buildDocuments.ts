import {
  FieldValue,
  getFirestore,
  Timestamp,
  type DocumentReference,
} from 'firebase-admin/firestore';
import type { ImportedRecord } from '../../../src/domain/importContracts';
import { buildDuplicateKeysDocument, getDuplicateKeysReference } from '../contacts/duplicateKeys';
import {
  buildMatchesDocument,
  getMatchesReference,
  IMPORTED_MATCH_TIME,
  type Inventory,
} from '../matches/matchesDocument';
import { addUpdatedAt } from '../shared/records';

export interface DocumentContext {
  workgroupId: string;
  importId: string;
  country: string;
  inventory: Inventory;
}

interface DocumentWrite {
  reference: DocumentReference;
  fields: object;
}

/** Returns a record's own document, then those that its create triggers would have derived. */
export function buildDocuments(
  id: string,
  record: ImportedRecord,
  { workgroupId, importId, country, inventory }: DocumentContext,
): [DocumentWrite, ...DocumentWrite[]] {
  const firestore = getFirestore();
  const serverTime = FieldValue.serverTimestamp();
  const reference = firestore.doc(`${record.type}/${id}`);
  const fields = addUpdatedAt({ ...record.input, workgroupId, importId, createdAt: serverTime });
  if (record.type === 'priceLists')
    return [{ reference, fields: { ...fields, currency: record.currency } }];

  const { ownerUserId } = record;
  if (record.type === 'boats') {
    return [
      {
        reference,
        fields: { ...fields, listerUserId: ownerUserId, photos: [], sharedToMarketplace: false },
      },
    ];
  }

  const consentTime = record.marketingConsentAt;
  const marketingConsentAt = consentTime === null ? null : Timestamp.fromMillis(consentTime);
  const contact = { ...record.input, id, workgroupId, ownerUserId, lastContactAt: null };
  return [
    { reference, fields: { ...fields, ownerUserId, marketingConsentAt, leadSource: 'import' } },
    {
      reference: getMatchesReference(id),
      fields: buildMatchesDocument(contact, inventory, IMPORTED_MATCH_TIME),
    },
    {
      reference: getDuplicateKeysReference(id),
      fields: buildDuplicateKeysDocument(contact, country),
    },
    ...record.notes.map((text, index) => ({
      reference: firestore.doc(`activities/${id}-note-${index}`),
      fields: addUpdatedAt({
        workgroupId,
        importId,
        type: 'note',
        contactId: id,
        text,
        byUserId: ownerUserId,
        at: serverTime,
      }),
    })),
  ];
}
