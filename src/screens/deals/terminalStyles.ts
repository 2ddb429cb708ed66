/** The icon and tone of a column, by its `terminal` value. */
export const TERMINAL_STYLES = {
  none: { icon: 'arrow-forward', tone: 'primary' },
  won: { icon: 'trophy-outline', tone: 'success' },
  lost: { icon: 'close-circle-outline', tone: 'error' },
} as const;
