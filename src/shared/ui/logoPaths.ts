// A play symbol circled by hand, in a 48 × 48 view box.
export const LOGO_CIRCLE_PATH =
  'M29 7.5C17 5 5.5 12 5.5 25 5.5 36 14 43 24 43 35 43 43 35 43 24 43 13 35 5 23.5 4.5';
export const LOGO_PLAY_PATH = 'M19.5 17v15l13-7.5z';
