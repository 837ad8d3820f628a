import { maxBy, sortBy, takeWhile } from 'es-toolkit';
import {
  isResolutionEncoded,
  VIDEO_RESOLUTIONS,
  WATERMARKED_RESOLUTIONS,
} from '../../../domain/renditionSizes';
import type { Media, Rendition } from '../../../domain/schemas/media';

export const RESOLUTIONS = ['auto', ...VIDEO_RESOLUTIONS, 'original'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

// A rendition slightly smaller than the view looks the same, and is much cheaper than the next one.
const MIN_PIXEL_COVERAGE = 0.85;
// A busy scene takes about twice a rendition's mean bitrate.
const PEAK_BITRATE_RATIO = 2;
// What arrives before playback starts, which is all of a very short clip.
const HEAD_START_MS = 2000;

export interface PlaybackConditions {
  resolution: Resolution;
  displayWidthPx: number;
  hasZoomed: boolean;
  /** Paused and zoomed in, where detail counts and the bitrate does not. */
  isInspectingFrame: boolean;
  bitsPerSecond: number;
  durationMs: number;
  needsExactFrame: boolean;
  isOnline: boolean;
  /** Renditions that are kept on the device. */
  localKeys: readonly string[];
  /** The rendition in the player, whose buffer outlasts the connection. */
  loadedKey: string | null;
  failedKeys: readonly string[];
  stalledKeys: readonly string[];
}

type UnavailableReason =
  | 'offline'
  | 'failed'
  | 'processing'
  | 'sourceTooSmall'
  | 'noPermission'
  | 'watermarked'
  | 'unplayableFormat';

function getWidth(rendition: Rendition): number {
  return rendition.width ?? 0;
}

function findObstacle(
  { key }: Rendition,
  conditions: PlaybackConditions,
): 'offline' | 'failed' | null {
  const isReachable = conditions.isOnline || conditions.localKeys.includes(key);
  if (conditions.failedKeys.includes(key)) {
    return isReachable ? 'failed' : 'offline';
  }
  return isReachable || key === conditions.loadedKey ? null : 'offline';
}

/** The renditions that pass `predicate`, or all of them if none does. */
function preferMatching(
  renditions: Rendition[],
  predicate: (rendition: Rendition) => boolean,
): Rendition[] {
  const matches = renditions.filter(predicate);
  return matches.length > 0 ? matches : renditions;
}

function getPeakBitrate({ sizeBytes }: Rendition, durationMs: number): number {
  return (PEAK_BITRATE_RATIO * sizeBytes * 8000) / (durationMs + HEAD_START_MS);
}

/** Of the ascending `candidates`, the lowest encoded file and those that the connection carries. */
function listSustainable(
  candidates: Rendition[],
  {
    stalledKeys,
    isInspectingFrame,
    bitsPerSecond,
    durationMs,
  }: PlaybackConditions,
): Rendition[] {
  const files = candidates.filter(({ label }) => label !== 'stream');
  const lowest = files.find(({ label }) => label !== 'original');
  const carried = takeWhile(
    files,
    ({ key }) => !stalledKeys.includes(key),
  ).filter(
    file =>
      isInspectingFrame || getPeakBitrate(file, durationMs) <= bitsPerSecond,
  );
  const sustainable = files.filter(
    file => file === lowest || carried.includes(file),
  );
  // A stream costs the server encodes, so it plays only where no file will.
  return sustainable.length > 0
    ? sustainable
    : preferMatching(candidates, ({ label }) => label === 'stream');
}

/** `candidates` ascend in size. */
function chooseAutomatically(
  candidates: Rendition[],
  conditions: PlaybackConditions,
): Rendition | undefined {
  const { displayWidthPx, hasZoomed, localKeys } = conditions;
  // An original seeks slowly and can be huge, so only zoom justifies it.
  const affordable = preferMatching(
    listSustainable(candidates, conditions),
    ({ label }) => hasZoomed || label !== 'original',
  );
  const remote =
    affordable.find(
      rendition => getWidth(rendition) >= displayWidthPx * MIN_PIXEL_COVERAGE,
    ) ?? maxBy(affordable, getWidth);
  const local = maxBy(
    candidates.filter(({ key }) => localKeys.includes(key)),
    getWidth,
  );
  if (!local || !remote) {
    return remote;
  }
  return hasZoomed && getWidth(remote) > getWidth(local) ? remote : local;
}

/** The rendition of a video or sound to play now; undefined if none can be. */
export function chooseRendition(
  renditions: Rendition[],
  conditions: PlaybackConditions,
): Rendition | undefined {
  const usable = sortBy(
    renditions.filter(rendition => !findObstacle(rendition, conditions)),
    [getWidth, ({ label }) => Number(label === 'original')],
  );
  const exact = preferMatching(usable, ({ frameExact }) => frameExact);
  const requested = usable.find(({ label }) => label === conditions.resolution);
  if (!requested) {
    return chooseAutomatically(exact, conditions);
  }
  return conditions.needsExactFrame && !requested.frameExact
    ? maxBy(exact, getWidth)
    : requested;
}

/** The rendition that a faster connection would play in place of the current one, if any. */
export function findBandwidthLimitedRendition(
  renditions: Rendition[],
  conditions: PlaybackConditions,
): Rendition | undefined {
  const chooseAt = (bitsPerSecond: number): Rendition | undefined =>
    chooseRendition(renditions, {
      ...conditions,
      bitsPerSecond,
      isInspectingFrame: false,
    });
  const unlimited = chooseAt(Infinity);
  return unlimited === chooseAt(conditions.bitsPerSecond)
    ? undefined
    : unlimited;
}

/** Why a video can't be played at `resolution` from a programme's `renditions`; null if it can. */
export function findUnavailableReason(
  media: Media,
  resolution: Exclude<Resolution, 'auto'>,
  conditions: PlaybackConditions,
  renditions = media.renditions,
): UnavailableReason | null {
  const rendition = renditions.find(({ label }) => label === resolution);
  if (rendition) {
    return findObstacle(rendition, conditions);
  }
  if (
    renditions.some(({ isWatermarked }) => isWatermarked) &&
    !WATERMARKED_RESOLUTIONS.includes(resolution)
  ) {
    return 'watermarked';
  }
  if (resolution === 'original') {
    if (media.storageKey === null) {
      return 'noPermission';
    }
    return media.processing ? 'processing' : 'unplayableFormat';
  }
  const { width, height } = media;
  if (width && height && !isResolutionEncoded({ width, height }, resolution)) {
    return 'sourceTooSmall';
  }
  return media.processing ? 'processing' : 'failed';
}
