export const SPACE = { xs: 6, sm: 10, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { sm: 6, md: 8, lg: 12 } as const;

export const HEADER_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const TABLET_MIN_WIDTH = 768;

/** The widest that a form, sheet or settings list gets. */
export const READABLE_WIDTH = 560;

/** The widest that a list of rows with thumbnails gets. */
export const LIST_WIDTH = TABLET_MIN_WIDTH;

export const LIST_COLUMN = {
  width: '100%',
  maxWidth: LIST_WIDTH,
  alignSelf: 'center',
} as const;
