import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { InitialRoute } from '../createNavigationState';
import type { ACCOUNTS } from '../seed/accounts';

export const SCREEN_STATES = ['empty', 'loading', 'error', 'offline'] as const;
export type ScreenState = (typeof SCREEN_STATES)[number];

/** One screen or sheet. It is captured in each variant that dev/scripts/screenshots.ts lists. */
export interface Scenario {
  name: string;
  route?: InitialRoute;
  /** Defaults to the brokerage's admin. Null stays signed out. */
  account?: keyof typeof ACCOUNTS | null;
  /**
   * Further captures. `empty` signs in to the empty workgroup, and `offline` loses the connection
   * after loading. `loading` and `error` start with no cache, while requests hang or fail.
   */
  states?: ScreenState[];
  /** Interactions before the capture. `t` translates to the capture's language. */
  prepare?: (page: Page, t: TFunction) => Promise<unknown>;
}
