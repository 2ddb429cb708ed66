import { toCalendarDate } from '../domain/calendarDate';
import { getModelTitle } from '../domain/priceList';
import type { Quote, QuoteInput } from '../domain/quote';
import { calculateQuoteTotals } from '../domain/quoteTotals';
import { createActivityWrite } from './activityWrites';
import { createRecord, deleteRecord, updateRecord } from './recordMutations';
import type { Session } from './session/Session';
import { diffFields } from './sync/diffFields';
import type { Write } from './sync/mutation';

function toQuoteFields(input: QuoteInput) {
  return {
    ...input,
    selectedOptionals: input.optionals.map(({ code }) => code),
    totalEur: calculateQuoteTotals(input).totalEur,
    issueDate: toCalendarDate(Date.now()),
  };
}

/** Saves a draft of the current user, and returns its id. */
export function createQuote(session: Session, input: QuoteInput): Promise<string> {
  return createRecord(session, 'quotes', getModelTitle(input), {
    ...toQuoteFields(input),
    status: 'draft',
    ownerUserId: session.userId,
    createdAt: Date.now(),
  });
}

/** `quote` is the version that the user started editing. */
export function updateQuote(session: Session, quote: Quote, input: QuoteInput): Promise<void> {
  return updateRecord(session, 'quotes', getModelTitle(input), quote, toQuoteFields(input));
}

/** Changes the fields that stay writable after a quote was sent. */
export function updateQuoteState(
  session: Session,
  quote: Quote,
  state: Partial<Pick<Quote, 'status' | 'ownerUserId'>>,
): Promise<void> {
  return updateRecord(session, 'quotes', getModelTitle(quote), quote, state);
}

/** Marks a draft as sent, and logs `quote_sent` unless the contact was deleted. */
export async function recordQuoteSent(session: Session, quote: Quote): Promise<void> {
  const { id: quoteId, contactId } = quote;
  const text = getModelTitle(quote);
  const writes: Write[] = [];
  if (quote.status === 'draft') {
    const changes = diffFields(quote, { status: 'sent' });
    writes.push({ kind: 'update', collection: 'quotes', id: quoteId, changes });
  }
  if (session.sync.store.getRecords('contacts').has(contactId))
    writes.push(createActivityWrite(session, { type: 'quote_sent', contactId, quoteId, text }));
  if (writes.length > 0) await session.sync.enqueueMutation(text, writes);
}

export function deleteQuote(session: Session, quote: Quote): Promise<void> {
  return deleteRecord(session, 'quotes', getModelTitle(quote), quote.id);
}
