export type ColorScheme = 'light' | 'dark';

export interface TintColors {
  tint: string;
  onTint: string;
  tintWash: string;
}

const DARK_COLORS = {
  backdrop: '#101113',
  panel: '#18191c',
  well: '#232529',
  line: '#32353a',
  ink: '#f2f3f5',
  inkSoft: '#9da3ac',
  /** Never for text. */
  inkFaint: '#6b717a',
  approved: '#56d07a',
  needsReview: '#f0c255',
  rejected: '#ff7d75',
  inProgress: '#bb9cf5',
  /** Text on a fill of a status colour. */
  onStatus: '#07111d',
  warningWash: '#2e2610',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  backdrop: '#f6f7f9',
  panel: '#ffffff',
  well: '#eceef2',
  line: '#d9dde3',
  ink: '#12151a',
  inkSoft: '#5a636e',
  inkFaint: '#868e99',
  approved: '#0a7346',
  needsReview: '#935700',
  rejected: '#c42424',
  inProgress: '#6f42c1',
  onStatus: '#ffffff',
  warningWash: '#fdf3d7',
  scrim: 'rgba(0, 0, 0, 0.25)',
};

export const BASE_COLORS = { dark: DARK_COLORS, light: LIGHT_COLORS };

export type Colors = typeof DARK_COLORS & TintColors;
export type ColorName = keyof Colors;

export const TINT_NAMES = ['blue', 'teal', 'violet', 'rose', 'amber'] as const;
type TintName = (typeof TINT_NAMES)[number];

function createTint(
  [darkTint, darkWash]: [string, string],
  [lightTint, lightWash]: [string, string],
): Record<ColorScheme, TintColors> {
  return {
    dark: { tint: darkTint, tintWash: darkWash, onTint: '#07111d' },
    light: { tint: lightTint, tintWash: lightWash, onTint: '#ffffff' },
  };
}

export const TINTS: Record<TintName, Record<ColorScheme, TintColors>> = {
  blue: createTint(['#62a8ff', '#15263d'], ['#0b63ce', '#e2eefc']),
  teal: createTint(['#4fd1c5', '#10302e'], ['#086f6a', '#dcf3f1']),
  violet: createTint(['#b3a0ff', '#262045'], ['#5b3fd1', '#ebe7fc']),
  rose: createTint(['#ff8fb8', '#3a1a28'], ['#b81d5b', '#fce5ee']),
  amber: createTint(['#ffab5e', '#382412'], ['#a4470a', '#fcebdc']),
};

/** Colours on and around media, the same in every theme. */
export const MEDIA_COLORS = {
  stage: '#000000',
  pin: '#ffd23f',
  teamPin: '#cdb4ff',
  sharePin: '#8fd3ff',
  onPin: '#12151a',
  overlay: 'rgba(0, 0, 0, 0.72)',
  onOverlay: '#ffffff',
};

export const AVATAR_COLORS = [
  '#9a5530',
  '#6b3a9e',
  '#23775c',
  '#33609b',
  '#a03d63',
  '#5d6a22',
];

export const NAMELESS_AVATAR_COLOR = DARK_COLORS.inkFaint;
