import type { BoatPdfRequest } from '../../domain/pdfContracts';

export type QuotesRoutes = {
  QuoteList: undefined;
  QuoteDetail: { quoteId: string };
  /** `quoteId` edits that draft. The other parameters fill in a new quote. */
  QuoteEditor: {
    quoteId?: string;
    sourceQuoteId?: string;
    contactId?: string;
    priceListId?: string;
  };
  QuotePdf: { quoteId: string };
  BoatPdf: BoatPdfRequest;
  PriceLists: undefined;
  PriceListDetail: { priceListId: string };
  PriceListEditor: { priceListId?: string };
  OptionalEditor: { priceListId: string; code?: string };
};
