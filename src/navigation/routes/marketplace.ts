export type MarketplaceRoutes = { Marketplace: undefined };
