/** What a row's subtitle says while its data has not loaded. */
export const LOAD_STATUS_KEYS = {
  loading: 'common.loading',
  offline: 'common.offlineTitle',
  error: 'common.loadFailedTitle',
} as const;
