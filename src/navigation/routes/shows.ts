export type ShowsRoutes = {
  ShowList: undefined;
  ShowDetail: { showId: string };
  ShowEditor: { showId?: string };
  ReceptionDesk: { showId: string };
};
