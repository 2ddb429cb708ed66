import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { getBoatTitle } from '../../../src/domain/boat';
import { DAY_MS } from '../../../src/domain/calendarDate';
import { EMPTY_CONTACT_INPUT, type Contact, type ContactInput } from '../../../src/domain/contact';
import { getLinkId } from '../../../src/domain/contactBoatLink';
import type { Listing } from '../../../src/domain/listing';
import { joinDetails } from '../../../src/i18n/joinDetails';
import { findDuplicateContact } from '../contacts/findDuplicateContact';
import { findOrCreateContact } from '../contacts/findOrCreateContact';
import { findResponsibleUser } from '../members/findResponsibleUser';
import type { ListedBoat } from '../publishing/listedBoats';
import type { PushSender } from '../push/PushSender';
import { sendPushToUser } from '../push/sendPushToUser';
import { getLanguage } from '../shared/getLanguage';
import { addUpdatedAt } from '../shared/records';
import { ApiError } from './ApiError';
import type { Enquiry } from './requestSchemas';
import {
  getVisitorReference,
  incrementInterest,
  logWebsiteActivity,
  runOncePerRequest,
} from './websiteEvents';

const VISITOR_RETENTION_MS = 365 * DAY_MS;

interface Lead {
  workgroupId: string;
  ownerUserId: string;
  enquiry: Enquiry;
  listing: Listing | undefined;
}

function getLinkReference(contactId: string, boatId: string) {
  return getFirestore().doc(`contactBoatLinks/${getLinkId(contactId, boatId)}`);
}

async function isAlreadyLinked(
  transaction: Transaction,
  input: ContactInput,
  { workgroupId, boatId }: Listing,
): Promise<boolean> {
  const contact = await findDuplicateContact(transaction, workgroupId, input);
  return contact !== null && (await transaction.get(getLinkReference(contact.id, boatId))).exists;
}

async function writeLead(
  transaction: Transaction,
  { workgroupId, ownerUserId, enquiry, listing }: Lead,
): Promise<Contact> {
  const input: ContactInput = {
    ...EMPTY_CONTACT_INPUT,
    name: enquiry.name,
    emails: [enquiry.email],
    phones: enquiry.phone ? [enquiry.phone] : [],
    lang: enquiry.lang ?? null,
  };
  // Read before findOrCreateContact writes. An existing link is kept, since its kind may be `owns`.
  const needsLink = listing && !(await isAlreadyLinked(transaction, input, listing));
  const contact = await findOrCreateContact(transaction, {
    workgroupId,
    ownerUserId,
    leadSource: 'website',
    input,
  });

  const references = { workgroupId, contactId: contact.id, boatId: listing?.boatId ?? null };
  logWebsiteActivity(transaction, { ...references, type: 'enquiry', text: enquiry.message });
  if (listing) incrementInterest(transaction, listing, 'enquiryCount');
  if (needsLink)
    transaction.set(
      getLinkReference(contact.id, listing.boatId),
      addUpdatedAt({ ...references, kind: 'interested' }),
    );
  if (enquiry.visitorId) {
    transaction.set(getVisitorReference(workgroupId, enquiry.visitorId), {
      workgroupId,
      contactId: contact.id,
      expiresAt: Timestamp.fromMillis(Date.now() + VISITOR_RETENTION_MS),
    });
  }
  return contact;
}

/** `boat` is null for a general enquiry. */
export async function recordEnquiry(
  pushSender: PushSender,
  workgroupId: string,
  enquiry: Enquiry,
  boat: ListedBoat | null,
): Promise<void> {
  const ownerUserId = (await findResponsibleUser(workgroupId, boat?.listerUserId ?? null))?.id;
  if (!ownerUserId)
    throw new ApiError(503, 'The account has no active admin to receive the enquiry');
  const contact = await runOncePerRequest(
    { workgroupId, type: 'enquiry', requestId: enquiry.requestId },
    transaction =>
      writeLead(transaction, { workgroupId, ownerUserId, enquiry, listing: boat?.listing }),
  );
  if (!contact) return;
  await sendPushToUser(pushSender, contact.ownerUserId, locale => ({
    title: getLanguage(locale).t('publishing.newEnquiry'),
    body: joinDetails(contact.name, boat && getBoatTitle(boat.advert)),
    data: { contactId: contact.id },
  }));
}
