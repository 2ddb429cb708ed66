import type { Transaction } from 'firebase-admin/firestore';
import { nullableText } from '../../../src/domain/fields';
import type { Listing } from '../../../src/domain/listing';
import { findRecord } from '../shared/records';
import type { Visit } from './requestSchemas';
import {
  getVisitorReference,
  incrementInterest,
  logWebsiteActivity,
  runOncePerRequest,
} from './websiteEvents';

async function findVisitorContact(
  transaction: Transaction,
  workgroupId: string,
  visitorId: string,
) {
  const visitor = await transaction.get(getVisitorReference(workgroupId, visitorId));
  return findRecord(
    'contacts',
    workgroupId,
    nullableText.parse(visitor.get('contactId')),
    transaction,
  );
}

/** Counts the visit, and logs it on the timeline of a visitor who has sent an enquiry before. */
export async function recordVisit(
  listing: Listing,
  { requestId, visitorId }: Visit,
): Promise<void> {
  const { workgroupId, boatId } = listing;
  await runOncePerRequest({ workgroupId, type: 'web_visit', requestId }, async transaction => {
    const contact = visitorId
      ? await findVisitorContact(transaction, workgroupId, visitorId)
      : null;
    if (contact)
      logWebsiteActivity(transaction, {
        workgroupId,
        type: 'web_visit',
        contactId: contact.id,
        boatId,
        text: '',
      });
    incrementInterest(transaction, listing, 'visitCount');
  });
}
