export type QuotesRoutes = {
  QuoteList: undefined;
  QuoteDetail: { quoteId: string };
  PriceLists: undefined;
};
