export type ImportsRoutes = { Import: { recordType?: 'contacts' | 'boats' | 'priceLists' } };
