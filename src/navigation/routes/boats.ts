export type BoatsRoutes = { BoatDetail: { boatId: string }; BoatEditor: { boatId?: string } };
