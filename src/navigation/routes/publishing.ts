export type PublishingRoutes = {
  Publishing: { boatId: string };
  PortalList: undefined;
  ApiKeyList: undefined;
};
