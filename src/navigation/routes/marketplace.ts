export type MarketplaceRoutes = {
  Marketplace: { tab: 'boats' | 'berths' } | undefined;
  SharedBoat: { boatId: string };
  SharedBerth: { berthId: string };
};
