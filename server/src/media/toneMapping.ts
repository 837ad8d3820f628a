import { PQ_TRANSFER, type ColorTags } from './colorTags';
import {
  buildSrgbMatrix,
  GAMUTS,
  transformVector,
  type Chromaticities,
  type Vector,
} from './image/chromaticities';

/** In nits. It becomes SDR white, and is the unit of light below. */
export const REFERENCE_WHITE = 203;
/** Light up to this level is unchanged. */
export const KNEE_LEVEL = 0.7;
/** Light from this level on is white. */
const PEAK_LEVEL = 10;

const PQ_PEAK_NITS = 10_000;
const HLG_PEAK_NITS = 1000;
const HLG_SYSTEM_GAMMA = 1.2;

const GAMUTS_BY_PRIMARIES: Record<string, Chromaticities> = {
  bt709: GAMUTS.rec709,
  smpte431: GAMUTS.p3d65,
  smpte432: GAMUTS.p3d65,
};

/** The display light of a signal from 0 to 1, by the formulas of ITU-R BT.2100. */
export function decodeHdrSignal(
  signal: number,
  { transfer }: ColorTags,
): number {
  if (transfer === PQ_TRANSFER) {
    const power = signal ** (1 / 78.84375);
    const ratio =
      Math.max(0, power - 0.8359375) / (18.8515625 - 18.6875 * power);
    return (PQ_PEAK_NITS / REFERENCE_WHITE) * ratio ** (1 / 0.1593017578125);
  }
  const sceneLight =
    signal <= 0.5
      ? signal ** 2 / 3
      : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return (HLG_PEAK_NITS / REFERENCE_WHITE) * sceneLight ** HLG_SYSTEM_GAMMA;
}

/** The Möbius curve that leaves the knee with slope 1, and reaches 1 at the peak. */
function compressHighlight(level: number): number {
  const curvature = 1 / (1 - KNEE_LEVEL) - 1 / (PEAK_LEVEL - KNEE_LEVEL);
  const excess = level - KNEE_LEVEL;
  return KNEE_LEVEL + excess / (1 + curvature * excess);
}

/** From HDR light to linear BT.709, keeping the hue. A colour outside that gamut has a negative value. */
export function createToneMapper({
  primaries = '',
}: ColorTags): (light: Vector) => Vector {
  const matrix = buildSrgbMatrix(
    GAMUTS_BY_PRIMARIES[primaries] ?? GAMUTS.rec2020,
  );
  return light => {
    const [red, green, blue] = transformVector(matrix, light);
    const level = Math.max(red, green, blue);
    const gain = level > KNEE_LEVEL ? compressHighlight(level) / level : 1;
    return [gain * red, gain * green, gain * blue];
  };
}
