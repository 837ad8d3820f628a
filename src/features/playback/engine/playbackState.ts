import type { Clip, Position, TimeRange } from './clip';

export const SPEEDS = [0.5, 1, 1.5, 2] as const;

export interface PlaybackState extends Position {
  clip: Clip;
  /** The version that `clip` is of, and the one that the playhead was carried over from. */
  versionId?: string;
  originVersionId?: string;
  /** The user's intent. It stays true through a load, a stall or a scrub. */
  isPlaying: boolean;
  /** Counts the moves of the playhead, other than by playback. */
  seekCount: number;
  /** Counts the times that playback ran to the end and stopped. A seek to the end is not one. */
  completionCount: number;
  bufferedMs: number;
  /** While a finger is on the scrub bar: 0 at full speed, higher for finer control. */
  scrubLevel: number | null;
  /** The part of the clip that repeats until playback pauses or leaves it. */
  loopRange: TimeRange | null;
  /** The media key of the rendition in the native player. */
  sourceKey: string | null;
  /** The source has shown the right frame, so its cover can go. */
  isSourceReady: boolean;
  isBuffering: boolean;
  /** The source has buffered enough for other downloads not to stall it. */
  hasSpareBandwidth: boolean;
  /** What the connection is known to carry. */
  bitsPerSecond: number;
  /** True from a step, scrub or comment until playback resumes. */
  needsExactFrame: boolean;
  failedKeys: string[];
  /** Renditions that the connection could not keep up with. */
  stalledKeys: string[];
  /** The greatest width, in device pixels, at which the picture has been shown. */
  displayWidthPx: number;
  hasZoomed: boolean;
}

export function createPlaybackState(
  clip: Clip,
  position: Position,
): PlaybackState {
  return {
    ...position,
    clip,
    isPlaying: false,
    seekCount: 0,
    completionCount: 0,
    bufferedMs: 0,
    scrubLevel: null,
    loopRange: null,
    sourceKey: null,
    isSourceReady: false,
    isBuffering: false,
    hasSpareBandwidth: false,
    bitsPerSecond: 0,
    needsExactFrame: false,
    failedKeys: [],
    stalledKeys: [],
    displayWidthPx: 0,
    hasZoomed: false,
  };
}
