export const VIDEO_RESOLUTIONS = ['360p', '720p', '1080p'] as const;
export type VideoResolution = (typeof VIDEO_RESOLUTIONS)[number];

/** A watermarked share encodes these for each viewer. A worker has no time for 1080p. */
export const WATERMARKED_RESOLUTIONS: readonly string[] = ['360p', '720p'];

const SHORT_SIDES: Record<VideoResolution, number> = {
  '360p': 360,
  '720p': 720,
  '1080p': 1080,
};

// The longest side that phones' hardware decoders accept.
const MAX_LONG_SIDE = 4096;

interface SourceSize {
  width: number;
  height: number;
}

function getMaxScale({ width, height }: SourceSize): number {
  return Math.min(1, MAX_LONG_SIDE / Math.max(width, height));
}

/** Never above 1: a source between two resolutions fills the higher one at its own size. */
export function getRenditionScale(
  source: SourceSize,
  resolution: VideoResolution,
): number {
  const shortSide = Math.min(source.width, source.height);
  return Math.min(getMaxScale(source), SHORT_SIDES[resolution] / shortSide);
}

/** A resolution is encoded only if it shows more detail than the one below. */
export function isResolutionEncoded(
  source: SourceSize,
  resolution: VideoResolution,
): boolean {
  const lower = VIDEO_RESOLUTIONS[VIDEO_RESOLUTIONS.indexOf(resolution) - 1];
  const shortSide = Math.min(source.width, source.height) * getMaxScale(source);
  // Sides are rounded to even numbers, so one more pixel adds nothing.
  return !lower || shortSide > SHORT_SIDES[lower] + 1;
}
