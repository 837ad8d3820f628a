import type { SoundStart } from '../../../domain/schemas/media';
import type { ColorTags } from './colorTags';
import type { Size } from './sizes';
import type { ChannelLabel } from './sound/channelLabels';

export interface FrameRate {
  rateNumerator: number;
  rateDenominator: number;
}

/** `width` and `height` are upright, in square pixels. */
export interface VideoTrack extends Size {
  streamIndex: number;
  codec: string;
  profile: string;
  /** The picture's lines, where the stored frame has vertical blanking above them. */
  activeLineCount: number | null;
  pixelFormat: string;
  /** The denominator of the time base. */
  timescale: number;
  /** The time base: the smallest step between two timestamps. */
  tickMs: number;
  /** The track's declared length. */
  tickCount: number | null;
  startMs: number;
  /** How many frames the decoder holds back for reordering. */
  reorderDelay: number;
  /** The rates that the header claims. Either may be wrong. */
  declaredRates: FrameRate[];
  color: ColorTags;
  isFullRange: boolean;
  /** Profile 5, for example, has no HDR10 or HLG picture for other decoders. */
  needsDolbyVision: boolean;
  isInterlaced: boolean;
  hasAlpha: boolean;
  hasSquarePixels: boolean;
}

export interface AudioTrack {
  streamIndex: number;
  codec: string;
  sampleRate: number;
  startMs: number;
  /** One for each channel. */
  labels: ChannelLabel[];
  title: string | null;
  language: string | null;
  isDefault: boolean;
  /** Flagged as commentary, audio description or the like. */
  isSecondary: boolean;
}

export type TextTrack = Pick<AudioTrack, 'streamIndex' | 'title' | 'language'>;

/** What the probe found in a file. Plans are pure functions of it. */
export interface Source {
  /** A local path, or the URL of a server that honours Range. */
  location: string;
  /** FFmpeg's first name for the container; `mov` includes MP4. */
  format: string;
  /** False when FFmpeg only guessed, as it does for arbitrary bytes. */
  isFormatCertain: boolean;
  isStill: boolean;
  startMs: number;
  durationMs: number | null;
  isDurationEstimated: boolean;
  /** An MP3's frame count, which omits only what was appended after encoding. */
  hasXingHeader: boolean;
  timecode: string | null;
  /** The frames in a second of `timecode`, where the file states them. */
  timecodeBase: number | null;
  soundStart: SoundStart | null;
  video: VideoTrack | null;
  hasUndecodableVideo: boolean;
  coverArt: VideoTrack | null;
  audioTracks: AudioTrack[];
  textTracks: TextTrack[];
}

export interface VideoSource extends Source {
  video: VideoTrack;
}

export function hasVideo(source: Source): source is VideoSource {
  return source.video !== null;
}

/** Broadcast and camcorder streams are joined end to end, so timestamps and layouts change midway. */
export function isSpliceableFormat(format: string | undefined): boolean {
  return format === 'mpegts' || format === 'mpeg';
}
