/** A document carries the workgroup's identity, so it does not use the app's brand colour. */
export const COLORS = {
  primary: '#10263F',
  onPrimary: '#FFFFFF',
  secondary: '#5A6878',
  accent: '#8C6D35',
  rule: '#D9DEE4',
  panel: '#F6F4EF',
};

// Lengths are in points, on A4.
export const PAGE_WIDTH = 595.28;
export const SIDE_MARGIN = 48;
export const TOP_MARGIN = 112;
export const BOTTOM_MARGIN = 68;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;
