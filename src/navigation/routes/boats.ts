export type BoatsRoutes = {
  BoatDetail: { boatId: string };
  BoatEditor: { boatId?: string };
  BoatPhotos: { boatId: string };
  BoatBuyers: { boatId: string };
};
