export type MarketplaceRoutes = {
  Marketplace: undefined;
  SharedBoat: { boatId: string };
  SharedBerth: { berthId: string };
};
