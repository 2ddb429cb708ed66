export type BerthsRoutes = {
  BerthList: undefined;
  BerthDetail: { berthId: string };
  BerthEditor: { berthId?: string };
};
