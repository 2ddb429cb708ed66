export type BerthsRoutes = { BerthList: undefined };
