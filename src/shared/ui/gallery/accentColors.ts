import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import {
  BASE_COLORS,
  type ColorScheme,
  type TintColors,
} from '../../theme/palette';

extend([a11yPlugin, mixPlugin]);

const MIN_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.02;
const WASH_RATIO = 0.12;

/** Moves the lightness of `accent` until it is readable on every background of `scheme`. */
export function deriveAccentColors(
  accent: string,
  scheme: ColorScheme,
): TintColors {
  const { backdrop, panel, well, onStatus } = BASE_COLORS[scheme];
  const mixWash = (color: Colord): string =>
    colord(panel).mix(color.toHex(), WASH_RATIO).toHex();
  const isReadable = (color: Colord): boolean =>
    [backdrop, panel, well, onStatus, mixWash(color)].every(
      background => colord(color.toHex()).contrast(background) >= MIN_CONTRAST,
    );

  let tint = colord(accent);
  while (!isReadable(tint)) {
    tint =
      scheme === 'dark'
        ? tint.lighten(LIGHTNESS_STEP)
        : tint.darken(LIGHTNESS_STEP);
  }
  return { tint: tint.toHex(), onTint: onStatus, tintWash: mixWash(tint) };
}
