import { groupBy, minBy, range } from 'es-toolkit';
import { PreviewError } from '../previewErrors';
import type { Size } from '../sizes';
import { GAMUTS, type Chromaticities } from './chromaticities';
import { getAttribute, type ExrPart } from './exrParts';

// FFmpeg decodes an EXR's pixels, but reports neither its layers nor its chromaticities.

// The names that renderers and compositors give to the finished picture, best first.
const MAIN_LAYER_PATTERNS = [
  /^$/,
  /^composite\b/i,
  /(^|\.)(combined|beauty|finalimage|rgba?|c)$/i,
];
// `LAYER.CHANNEL` or `CHANNEL`, a terminator, then 16 bytes that start with the pixel type.
const CHANNEL_PATTERN = /(?:([^\0]*)\.)?([^\0.]+)\0(.).{15}/gsy;
const HALF_FLOAT_TYPE = '\x01';

interface ExrChannel {
  /** Empty for the default layer. */
  layerName: string;
  name: string;
  isHalfFloat: boolean;
}

export interface ExrLayer {
  part: ExrPart;
  name: string;
  channels: ExrChannel[];
}

export function listChannels(part: ExrPart): ExrChannel[] {
  const list = getAttribute(part, 'channels').toString('latin1');
  return [...list.matchAll(CHANNEL_PATTERN)].map(
    ([, layerName = '', name = '', pixelType]) => ({
      layerName: Buffer.from(layerName, 'latin1').toString(),
      name: name.toUpperCase(),
      isHalfFloat: pixelType === HALF_FLOAT_TYPE,
    }),
  );
}

export function readDisplaySize(part: ExrPart): Size {
  const window = getAttribute(part, 'displayWindow');
  return {
    width: window.readInt32LE(8) - window.readInt32LE(0) + 1,
    height: window.readInt32LE(12) - window.readInt32LE(4) + 1,
  };
}

function findChromaticities({
  attributes,
}: ExrPart): Chromaticities | undefined {
  const value = attributes.get('chromaticities');
  const interopId = attributes.get('colorInteropID')?.toString();
  return value
    ? range(8).map(index => value.readFloatLE(4 * index))
    : Object.entries(GAMUTS).find(([name]) =>
        interopId?.startsWith(`lin_${name}_`),
      )?.[1];
}

/** From the first of `parts` that states a colour space. */
export function readChromaticities(parts: ExrPart[]): Chromaticities {
  return parts.map(findChromaticities).find(Boolean) ?? GAMUTS.rec709;
}

/** Lower is better: the finished picture, any other colour layer, then a luminance layer. */
function rankLayer(layer: ExrLayer): number {
  const names = layer.channels.map(({ name }) => name);
  const hasColor = ['R', 'G', 'B'].every(name => names.includes(name));
  return [
    ...MAIN_LAYER_PATTERNS.map(pattern => hasColor && pattern.test(layer.name)),
    hasColor,
    names.includes('Y') && !names.includes('X'),
    true,
  ].indexOf(true);
}

export function selectMainLayer(parts: ExrPart[]): ExrLayer {
  const layers = parts.flatMap(part =>
    Object.entries(
      groupBy(listChannels(part), ({ layerName }) => layerName),
    ).map(([name, channels]) => ({ part, name, channels })),
  );
  const layer = minBy(layers, rankLayer);
  if (!layer) {
    throw new PreviewError('unreadable', 'EXR file has no channels');
  }
  return layer;
}
