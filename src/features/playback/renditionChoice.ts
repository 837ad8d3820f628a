import { maxBy, sortBy } from 'es-toolkit';
import {
  isResolutionEncoded,
  VIDEO_RESOLUTIONS,
} from '../../../domain/renditionSizes';
import type { Media, Rendition } from '../../../domain/schemas/media';

export const RESOLUTIONS = ['auto', ...VIDEO_RESOLUTIONS, 'original'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

// A rendition slightly smaller than the view looks the same, and is much cheaper than the next one.
const MIN_PIXEL_COVERAGE = 0.85;

export interface PlaybackConditions {
  resolution: Resolution;
  displayWidthPx: number;
  hasZoomed: boolean;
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

/** `candidates` ascend in size. */
function chooseAutomatically(
  candidates: Rendition[],
  { displayWidthPx, hasZoomed, localKeys, stalledKeys }: PlaybackConditions,
): Rendition | undefined {
  const stalledIndex = candidates.findIndex(({ key }) =>
    stalledKeys.includes(key),
  );
  const sustainable =
    stalledIndex < 0
      ? candidates
      : candidates.slice(0, Math.max(1, stalledIndex));
  // An original seeks slowly and can be huge, so only zoom justifies it.
  const affordable = preferMatching(
    sustainable,
    ({ label }) => hasZoomed || label !== 'original',
  );
  const streamed =
    affordable.find(
      rendition => getWidth(rendition) >= displayWidthPx * MIN_PIXEL_COVERAGE,
    ) ?? maxBy(affordable, getWidth);
  const local = maxBy(
    candidates.filter(({ key }) => localKeys.includes(key)),
    getWidth,
  );
  if (!local || !streamed) {
    return streamed;
  }
  return hasZoomed && getWidth(streamed) > getWidth(local) ? streamed : local;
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

/** Why a video can't be played at `resolution`; null if it can. */
export function findUnavailableReason(
  media: Media,
  resolution: Exclude<Resolution, 'auto'>,
  conditions: PlaybackConditions,
): UnavailableReason | null {
  const rendition = media.renditions.find(({ label }) => label === resolution);
  if (rendition) {
    return findObstacle(rendition, conditions);
  }
  if (resolution === 'original') {
    if (media.storageKey === null) {
      return 'noPermission';
    }
    // A playable original is published together with the frame timing.
    return media.processing && !media.frameTiming
      ? 'processing'
      : 'unplayableFormat';
  }
  const { width, height } = media;
  if (width && height && !isResolutionEncoded({ width, height }, resolution)) {
    return 'sourceTooSmall';
  }
  return media.processing ? 'processing' : 'failed';
}
