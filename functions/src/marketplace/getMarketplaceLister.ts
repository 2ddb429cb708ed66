import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { berthSchema } from '../../../src/domain/berth';
import { boatSchema, isOnMarketplace } from '../../../src/domain/boat';
import type { MarketplaceItem } from '../../../src/domain/marketplace';
import { findResponsibleUser } from '../members/findResponsibleUser';
import { parseDocument, requireRecord } from '../shared/records';

async function findSharedRecord({ collection, id }: MarketplaceItem) {
  const document = await getFirestore().doc(`${collection}/${id}`).get();
  if (collection === 'berths') {
    const berth = parseDocument(berthSchema, document);
    return berth?.sharedToMarketplace ? berth : null;
  }
  const boat = parseDocument(boatSchema, document);
  return boat && isOnMarketplace(boat) ? boat : null;
}

export async function getMarketplaceLister(item: MarketplaceItem) {
  const record = await findSharedRecord(item);
  if (!record)
    throw new HttpsError('not-found', `${item.collection}/${item.id} is not on the marketplace`);
  const { workgroupId, listerUserId } = record;
  const [user, workgroup] = await Promise.all([
    findResponsibleUser(workgroupId, listerUserId),
    requireRecord('workgroups', workgroupId, workgroupId),
  ]);
  return user && { userId: user.id, name: user.name, company: workgroup.name };
}
