export type TodayRoutes = Record<never, never>;
