import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';
import { range } from 'es-toolkit';
import { getFractalNoise, getRandom } from './noise';
import { PALETTE_NAMES, PALETTES, type PaletteName } from './palettes';

extend([mixPlugin]);

const TERRAINS = ['mountains', 'lake', 'forest', 'dunes', 'mountains'] as const;
const RIDGE_COUNT = 5;
const HORIZON = 0.58;
const SHORELINE = 0.7;

type Terrain = (typeof TERRAINS)[number];

export interface Scene {
  seed: number;
  palette: PaletteName;
  terrain: Terrain;
  width: number;
  height: number;
  /** The logo's height, as a fraction of the picture's. */
  logoSize?: number;
}

/** Consecutive seeds differ in palette and terrain. */
export function createScene(
  seed: number,
  overrides: Partial<Scene> = {},
): Scene {
  return {
    seed,
    palette: PALETTE_NAMES[seed % PALETTE_NAMES.length] ?? 'sunrise',
    terrain: TERRAINS[seed % TERRAINS.length] ?? 'mountains',
    width: 1280,
    height: 720,
    ...overrides,
  };
}

/** In fractions of the picture. The sun rises as `seconds` grows. */
export function getSunPosition(
  seed: number,
  seconds = 0,
): { x: number; y: number } {
  return {
    x: 0.28 + 0.44 * getRandom(seed, 1),
    y: 0.3 + 0.14 * getRandom(seed, 2) - seconds * 0.003,
  };
}

function drawStars({ seed, width, height }: Scene): string {
  return range(90)
    .map(index => {
      const y = getRandom(seed + 2, index) * 0.45;
      return `<circle cx="${getRandom(seed + 1, index) * width}" cy="${y * height}"
        r="${((0.4 + getRandom(seed + 3, index)) * (width + height)) / 2000}"
        fill="#fff" opacity="${0.9 - 2 * y}"/>`;
    })
    .join('');
}

function drawSky(scene: Scene, seconds: number): string {
  const { width, height } = scene;
  const { zenith, horizon, sun, hasStars } = PALETTES[scene.palette];
  const { x, y } = getSunPosition(scene.seed, seconds);
  const center = `cx="${x * width}" cy="${y * height}"`;
  const unit = Math.sqrt(width * height);
  return `
    <linearGradient id="sky" x2="0" y2="${HORIZON}">
      <stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${sun}" stop-opacity="0.85"/>
      <stop offset="0.4" stop-color="${sun}" stop-opacity="0.3"/>
      <stop offset="1" stop-color="${sun}" stop-opacity="0"/>
    </radialGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    ${hasStars ? drawStars(scene) : ''}
    <circle ${center} r="${unit * 0.42}" fill="url(#glow)"/>
    <circle ${center} r="${unit * 0.05}" fill="${sun}"/>`;
}

function tracePine(x: number, y: number, size: number): string {
  return range(3)
    .map(tier => {
      const halfWidth = size * (0.26 - tier * 0.06);
      const baseY = y + size * (0.15 - tier * 0.3);
      return `M${x - halfWidth},${baseY}L${x},${baseY - size * 0.58}L${x + halfWidth},${baseY}Z`;
    })
    .join('');
}

function drawRidge(scene: Scene, ridgeIndex: number, seconds: number): string {
  const { width, height, terrain } = scene;
  const { farRidge, nearRidge } = PALETTES[scene.palette];
  const seed = scene.seed * 17 + ridgeIndex * 101;
  const nearness = ridgeIndex / (RIDGE_COUNT - 1);
  const unit = Math.sqrt(width * height);
  // Nearer ridges move faster, which gives a clip its parallax.
  const panOffset = seconds * unit * (0.002 + 0.018 * nearness ** 2);
  const getY = (x: number): number =>
    height * (HORIZON + 0.33 * nearness ** 1.3) +
    unit *
      (0.13 - 0.04 * nearness) *
      getFractalNoise(seed, (x / unit) * 2.6, terrain === 'dunes' ? 1 : 6);
  // Samples are fixed to the terrain, not to the picture, so that outlines do not shimmer.
  const listColumns = (step: number): number[] =>
    range(
      Math.floor(panOffset / step) - 2,
      Math.ceil((panOffset + width) / step) + 3,
    ).map(index => index * step);

  const outline = listColumns(unit / 240).map(x => `${x},${getY(x)}`);
  const pineSize = unit * (0.012 + 0.075 * nearness ** 2);
  const pines =
    terrain === 'forest' && ridgeIndex > 0
      ? listColumns(pineSize * 0.36)
          .filter(x => getRandom(seed, x) > 0.3)
          .map(x =>
            tracePine(x, getY(x), pineSize * (0.4 + getRandom(seed, x))),
          )
      : [];
  return `<g transform="translate(${-panOffset})" fill="${colord(farRidge).mix(nearRidge, nearness).toHex()}">
    <path d="M${panOffset},${height * 2}L${outline.join('L')}V${height * 2}Z"/>
    <path d="${pines.join('')}"/>
  </g>`;
}

function drawLake(scene: Scene, seconds: number): string {
  const { seed, width, height } = scene;
  const { zenith, horizon, sun } = PALETTES[scene.palette];
  const reflections = range(16).map(index => {
    const sway = Math.sin(seconds * 0.9 + index * 2.3) * index * 0.0012;
    return `<ellipse cx="${(getSunPosition(seed).x + sway) * width}"
      cy="${height * (SHORELINE + 0.008 + index * 0.013)}"
      rx="${width * (0.015 + (0.02 + index * 0.003) * getRandom(seed, index))}"
      ry="${height * 0.0024}" fill="${sun}" opacity="${0.8 - index * 0.045}"/>`;
  });
  return `
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="${horizon}"/><stop offset="1" stop-color="${zenith}"/>
    </linearGradient>
    <rect y="${height * SHORELINE}" width="${width}" height="${height * (1 - SHORELINE)}" fill="url(#water)"/>
    ${reflections.join('')}`;
}

/** Two peaks in a ring, near the bottom. */
function drawLogo({ width, height, logoSize }: Scene): string {
  return logoSize
    ? `<g transform="translate(${width / 2} ${height * 0.76}) scale(${(logoSize * height) / 100})">
        <circle r="47" fill="none" stroke="#fff" stroke-width="6"/>
        <path d="M-32 20-8-24 6 2 14-10 32 20Z" fill="#fff"/>
      </g>`
    : '';
}

/** The scene as an SVG document, `seconds` into its slow pan. */
export function drawLandscape(scene: Scene, seconds = 0): string {
  const layers = range(RIDGE_COUNT).map(index =>
    drawRidge(scene, index, seconds),
  );
  if (scene.terrain === 'lake') {
    layers.splice(2, 2, drawLake(scene, seconds));
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${scene.width}" height="${scene.height}">
    ${drawSky(scene, seconds)}${layers.join('')}${drawLogo(scene)}
  </svg>`;
}
