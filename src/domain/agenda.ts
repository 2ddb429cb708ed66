import { getActivityTime, OUTREACH_TYPES, type Activity } from './activity';
import { addDays, toCalendarDate } from './calendarDate';
import { DEADLINE_WINDOW_DAYS, ENQUIRY_WINDOW_MS } from './callSuggestions';
import type { Card } from './card';
import type { Contact } from './contact';

type ContactsById = ReadonlyMap<string, Contact>;

export interface OpenEnquiry {
  enquiry: Activity;
  contact: Contact;
}

/** The open cards of `userId`, or of their contacts, that are overdue or due soon; earliest first. */
export function listDueCards(
  openCards: readonly Card[],
  contactsById: ContactsById,
  userId: string,
  today: string,
): Card[] {
  const lastDate = addDays(today, DEADLINE_WINDOW_DAYS);
  return openCards
    .filter((card): card is Card & { deadline: string } => card.deadline !== null)
    .filter(card => card.deadline <= lastDate)
    .filter(
      card =>
        card.ownerUserId === userId ||
        contactsById.get(card.contactId ?? '')?.ownerUserId === userId,
    )
    .sort((a, b) => (a.deadline + a.id < b.deadline + b.id ? -1 : 1));
}

/** The workgroup's recent enquiries whose client nobody has contacted since; newest first. */
export function listOpenEnquiries(
  activities: readonly Activity[],
  contactsById: ContactsById,
  now: number,
): OpenEnquiry[] {
  // `lastContactAt` does not include outreach that is still queued on this phone.
  const outreach = activities.filter(activity => OUTREACH_TYPES.includes(activity.type));
  const isAnswered = (enquiry: Activity, contact: Contact) =>
    (contact.lastContactAt ?? 0) >= enquiry.at ||
    outreach.some(other => other.contactId === contact.id && getActivityTime(other) >= enquiry.at);

  return activities
    .filter(({ type, at }) => type === 'enquiry' && at >= now - ENQUIRY_WINDOW_MS)
    .sort((a, b) => b.at - a.at)
    .flatMap(enquiry => {
      const contact = contactsById.get(enquiry.contactId ?? '');
      return contact && !isAnswered(enquiry, contact) ? [{ enquiry, contact }] : [];
    });
}

/** An email counts as the call for a contact who has no phone number. */
export function wasCalledOn(
  date: string,
  contact: Contact,
  activities: readonly Activity[],
): boolean {
  return activities.some(
    activity =>
      activity.contactId === contact.id &&
      (activity.type === 'call' || (activity.type === 'email' && contact.phones.length === 0)) &&
      toCalendarDate(getActivityTime(activity)) === date,
  );
}
