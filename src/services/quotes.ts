import { toCalendarDate } from '../domain/calendarDate';
import { getModelTitle } from '../domain/priceList';
import type { Quote, QuoteInput } from '../domain/quote';
import { calculateQuoteTotals } from '../domain/quoteTotals';
import { createActivityWrite } from './activityWrites';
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

function createUpdateWrite(quote: Quote, fields: Partial<Quote>): Write {
  return { kind: 'update', collection: 'quotes', id: quote.id, changes: diffFields(quote, fields) };
}

/** Saves a draft of the current user, and returns its id. */
export async function createQuote(session: Session, input: QuoteInput): Promise<string> {
  const id = session.sync.createId();
  const fields = {
    ...toQuoteFields(input),
    status: 'draft',
    ownerUserId: session.userId,
    createdAt: Date.now(),
  };
  await session.sync.enqueueMutation(getModelTitle(input), [
    { kind: 'create', collection: 'quotes', id, fields },
  ]);
  return id;
}

/** `quote` is the version that the user started editing. */
export function updateQuote(session: Session, quote: Quote, input: QuoteInput): Promise<void> {
  return session.sync.enqueueMutation(getModelTitle(input), [
    createUpdateWrite(quote, toQuoteFields(input)),
  ]);
}

/** Changes the fields that stay writable after a quote was sent. */
export function updateQuoteState(
  session: Session,
  quote: Quote,
  state: Partial<Pick<Quote, 'status' | 'ownerUserId'>>,
): Promise<void> {
  return session.sync.enqueueMutation(getModelTitle(quote), [createUpdateWrite(quote, state)]);
}

/** Marks a draft as sent, and logs `quote_sent` unless the contact was deleted. */
export async function recordQuoteSent(session: Session, quote: Quote): Promise<void> {
  const { id: quoteId, contactId } = quote;
  const text = getModelTitle(quote);
  const writes: Write[] = [];
  if (quote.status === 'draft') writes.push(createUpdateWrite(quote, { status: 'sent' }));
  if (session.sync.store.getRecords('contacts').has(contactId))
    writes.push(createActivityWrite(session, { type: 'quote_sent', contactId, quoteId, text }));
  if (writes.length > 0) await session.sync.enqueueMutation(text, writes);
}

export function deleteQuote(session: Session, quote: Quote): Promise<void> {
  return session.sync.enqueueMutation(getModelTitle(quote), [
    { kind: 'delete', collection: 'quotes', id: quote.id },
  ]);
}
