export type ShowsRoutes = { ShowList: undefined };
