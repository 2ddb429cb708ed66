import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';
import { berthSchema } from '../domain/berth';
import { boatSchema, getBoatTitle, MARKETPLACE_STATUSES, type Boat } from '../domain/boat';
import { getMarketplaceListerContract, type MarketplaceItem } from '../domain/marketplace';
import { createOfferedBoat, getNetworkOfferId } from '../domain/networkOffer';
import { callFunction } from './callFunction';
import { getErrorCode } from './errors';
import { parseDocuments } from './parseDocuments';
import { createRecord, deleteRecord } from './recordMutations';
import type { Session } from './session/Session';

const PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  fetchNextPage: (() => Promise<Page<Item>>) | null;
}

/** Most recently updated first. The workgroup's own records are left out, so a page can be short. */
async function fetchSharedPage<Item extends { workgroupId: string }>(
  session: Session,
  source: Query,
  schema: z.ZodType<Item>,
  previousDocument?: QueryDocumentSnapshot,
): Promise<Page<Item>> {
  const { docs } = await getDocsFromServer(
    query(
      source,
      where('sharedToMarketplace', '==', true),
      orderBy('updatedAt', 'desc'),
      ...(previousDocument ? [startAfter(previousDocument)] : []),
      limit(PAGE_SIZE),
    ),
  );
  return {
    items: parseDocuments(schema, docs).filter(item => item.workgroupId !== session.workgroupId),
    fetchNextPage:
      docs.length < PAGE_SIZE ? null : () => fetchSharedPage(session, source, schema, docs.at(-1)),
  };
}

export function fetchSharedBoats(session: Session) {
  return fetchSharedPage(
    session,
    query(collection(session.firestore, 'boats'), where('status', 'in', MARKETPLACE_STATUSES)),
    boatSchema,
  );
}

export function fetchSharedBerths(session: Session) {
  return fetchSharedPage(session, collection(session.firestore, 'berths'), berthSchema);
}

/** Delivers null once the record is deleted, sold or unshared, which the rules report as a refusal. */
export function subscribeToSharedRecord<Item>(
  { firestore }: Session,
  item: MarketplaceItem,
  schema: z.ZodType<Item>,
  onRecord: (record: Item | null) => void,
  onError: (error: unknown) => void,
): () => void {
  return onSnapshot(
    doc(firestore, item.collection, item.id),
    { includeMetadataChanges: true },
    document => {
      if (!document.metadata.fromCache) onRecord(parseDocuments(schema, [document])[0] ?? null);
    },
    error => (getErrorCode(error) === 'permission-denied' ? onRecord(null) : onError(error)),
  );
}

export function fetchLister(session: Session, item: MarketplaceItem) {
  return callFunction(session, getMarketplaceListerContract, item);
}

/** Returns the offer's id. */
export function createNetworkOffer(session: Session, boat: Boat): Promise<string> {
  const fields = { boatId: boat.id, boat: createOfferedBoat(boat) };
  const offerId = getNetworkOfferId(session.workgroupId, boat.id);
  return createRecord(session, 'networkOffers', getBoatTitle(boat), fields, offerId);
}

export function deleteNetworkOffer(session: Session, boat: Boat): Promise<void> {
  const offerId = getNetworkOfferId(session.workgroupId, boat.id);
  return deleteRecord(session, 'networkOffers', getBoatTitle(boat), offerId);
}
