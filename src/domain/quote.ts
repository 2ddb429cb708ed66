import { z } from 'zod';
import {
  calendarDateInput,
  documentIdInput,
  priceInput,
  requiredTextInput,
  storedText,
  storedTextList,
  storedTimestamp,
  workgroupRecordSchema,
} from './fields';
import { localeSchema } from './locale';
import { MAX_OPTIONAL_COUNT, optionalListSchema } from './priceList';

export const MAX_CUSTOM_LINE_COUNT = 50;

export const quoteStatusSchema = z.enum(['draft', 'sent', 'accepted', 'rejected']);
export type QuoteStatus = z.infer<typeof quoteStatusSchema>;

/** The statuses that an owner can choose, by current status. A draft becomes `sent` by sending it. */
export const MANUAL_STATUS_CHANGES: Record<QuoteStatus, Exclude<QuoteStatus, 'draft'>[]> = {
  draft: ['accepted', 'rejected'],
  sent: ['accepted', 'rejected'],
  accepted: ['rejected', 'sent'],
  rejected: ['accepted', 'sent'],
};

export const discountInput = z.number().min(0).max(50, 'quotes.discountLimit');
export const vatInput = z.number().min(0).max(30, 'quotes.vatLimit');

/** The names and prices are copies, so the quote outlives its contact and its price list. */
export const quoteSchema = workgroupRecordSchema.extend({
  ownerUserId: storedText,
  status: quoteStatusSchema.catch('draft'),
  contactId: storedText,
  contactName: storedText,
  priceListId: storedText,
  shipyard: storedText,
  model: storedText,
  basePriceEur: z.number(),
  /** The selected optionals only. */
  optionals: optionalListSchema,
  /** The codes of `optionals`. */
  selectedOptionals: storedTextList,
  customLines: z.array(z.object({ label: storedText, priceEur: z.number() })).default([]),
  discountPct: discountInput,
  vatPct: vatInput,
  /** Stored for other clients. Screens and PDFs calculate the total from the lines. */
  totalEur: z.number().catch(0),
  lang: localeSchema.catch('en'),
  /** The phone's calendar date when the draft was last saved. */
  issueDate: calendarDateInput,
  createdAt: storedTimestamp.catch(0),
});
export type Quote = z.infer<typeof quoteSchema>;

export const quoteInputSchema = z.object({
  contactId: documentIdInput,
  contactName: z.string(),
  priceListId: documentIdInput,
  shipyard: z.string(),
  model: z.string(),
  basePriceEur: priceInput,
  optionals: optionalListSchema.max(MAX_OPTIONAL_COUNT),
  customLines: z
    .array(z.object({ label: requiredTextInput, priceEur: priceInput }))
    .max(MAX_CUSTOM_LINE_COUNT),
  discountPct: discountInput.nullable().transform(discountPct => discountPct ?? 0),
  vatPct: vatInput,
  lang: localeSchema,
});
export type QuoteInput = z.infer<typeof quoteInputSchema>;

/** `2027-K3F9AB`. It derives from the id, because an offline phone cannot allocate a serial number. */
export function getQuoteNumber({ id, createdAt }: Pick<Quote, 'id' | 'createdAt'>): string {
  return `${new Date(createdAt).getUTCFullYear()}-${id.slice(0, 6).toUpperCase()}`;
}

/** Newest first. */
export function sortQuotes(quotes: readonly Quote[]): Quote[] {
  return [...quotes].sort((a, b) => b.createdAt - a.createdAt);
}

/** Sending a draft changes its status, which only its owner may write. */
export function canSendQuote(userId: string, quote: Quote): boolean {
  return quote.ownerUserId === userId || quote.status !== 'draft';
}
