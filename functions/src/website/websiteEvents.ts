import { FieldValue, getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Activity } from '../../../src/domain/activity';
import { DAY_MS } from '../../../src/domain/calendarDate';
import type { BoatInterest, Listing } from '../../../src/domain/listing';
import { hashValues } from '../shared/tokens';
import { addUpdatedAt } from '../shared/records';

const RECEIPT_RETENTION_MS = 7 * DAY_MS;

interface RequestIdentity {
  workgroupId: string;
  type: 'web_visit' | 'enquiry';
  requestId: string;
}

/** Runs `writeEvent` in a transaction. Returns null, without running it, for a repeated request. */
export function runOncePerRequest<Result>(
  { workgroupId, type, requestId }: RequestIdentity,
  writeEvent: (transaction: Transaction) => Promise<Result>,
): Promise<Result | null> {
  const receipt = getFirestore().doc(`websiteRequests/${hashValues(workgroupId, type, requestId)}`);
  return getFirestore().runTransaction(async transaction => {
    if ((await transaction.get(receipt)).exists) return null;
    const result = await writeEvent(transaction);
    transaction.set(receipt, {
      workgroupId,
      expiresAt: Timestamp.fromMillis(Date.now() + RECEIPT_RETENTION_MS),
    });
    return result;
  });
}

export function getVisitorReference(workgroupId: string, visitorId: string) {
  return getFirestore().doc(`websiteVisitors/${hashValues(workgroupId, visitorId)}`);
}

export function getInterestReference(workgroupId: string, boatId: string) {
  return getFirestore().doc(`boatInterest/${hashValues(workgroupId, boatId)}`);
}

export function incrementInterest(
  transaction: Transaction,
  { workgroupId, boatId }: Listing,
  counter: keyof BoatInterest,
): void {
  transaction.set(
    getInterestReference(workgroupId, boatId),
    { workgroupId, boatId, [counter]: FieldValue.increment(1) },
    { merge: true },
  );
}

export function logWebsiteActivity(
  transaction: Transaction,
  fields: Pick<Activity, 'workgroupId' | 'type' | 'contactId' | 'boatId' | 'text'>,
): void {
  transaction.create(
    getFirestore().collection('activities').doc(),
    addUpdatedAt({
      ...fields,
      at: FieldValue.serverTimestamp(),
      byUserId: null,
      lang: null,
      translations: {},
    }),
  );
}
