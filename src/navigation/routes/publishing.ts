export type PublishingRoutes = {
  Publishing: { boatId: string };
  PortalList: undefined;
  PortalDetail: { channelId: string };
  PortalEditor: { channelId: string };
  NewPortal: undefined;
  ApiKeyList: undefined;
  NewApiKey: undefined;
};
