export const LOGO_SIZE = 100;
export const LOGO_CORNER_RADIUS = 24;

/** Two sails above a hull and keel, as SVG path data in a LOGO_SIZE square. */
export const LOGO_PATH =
  'M52 16c13 11 21 25 23 41H52zM47 28v29H28c3-11 9-21 19-29zM21 62h58c-3 7-9 11-17 11h-6l-3 11h-8l-1-11h-7c-8 0-13-4-16-11z';
