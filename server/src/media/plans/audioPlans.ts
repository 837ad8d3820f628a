import { range } from 'es-toolkit';
import { buildInputArguments, formatSeconds, toArguments } from '../ffmpeg';
import { isSpliceableFormat, type AudioTrack, type Source } from '../source';
import type { EncodePlan } from './encodePlan';
import { formatChain } from './filters';
import {
  buildFragmentArguments,
  formatBitstreamFilters,
  MP4_OUTPUT_ARGUMENTS,
} from './muxing';

export const AUDIO_FILE_NAME = 'audio.m4a';
export const AUDIO_KILOBIT_RATE = 256;
/** Signed 16-bit little-endian samples, for the waveform. */
export const SAMPLES_FILE_NAME = 'samples.pcm';

const MAX_SURROUND_CHANNELS = 8;
const SAMPLE_RATE = 48_000;
const AAC_FRAME_SAMPLES = 1024;
const AAC_FRAME_MS = (1000 * AAC_FRAME_SAMPLES) / SAMPLE_RATE;
// Both are multiples of 5 AAC frames, which hold a whole number of samples at 44.1 kHz too.
const SEGMENT_FRAME_COUNT = 100;
// Encoded on each side of a segment and then dropped, so that neighbours join without a click.
const OVERLAP_FRAME_COUNT = 10;
// A transport stream may store sound this far from its picture, by which FFmpeg seeks.
const MAX_INTERLEAVE_MS = 2000;

export interface SoundSegment {
  /** In AAC frames. */
  frameCount: number;
  durationMs: number;
}

/** Cameras and broadcast masters store left and right as two mono tracks. */
function selectTracks(tracks: AudioTrack[]): AudioTrack[] {
  const pair = tracks.slice(0, 2);
  return pair.every(track => track.channelCount === 1)
    ? pair
    : tracks.slice(0, 1);
}

/** For the tracks that FFmpeg's own conversion to stereo gets wrong. */
function buildChannelFilters(tracks: AudioTrack[]): string[] {
  const channelCount = tracks[0]?.channelCount ?? 0;
  if (tracks.length === 2) {
    return ['join=inputs=2:channel_layout=stereo'];
  }
  if (channelCount === 1) {
    // The default upmix would lower mono by 3 dB.
    return ['pan=stereo|c0=c0|c1=c0'];
  }
  // Multitrack recordings and masters have no layout, and hold their mix in the first pair.
  return channelCount > MAX_SURROUND_CHANNELS ? ['pan=stereo|c0=c0|c1=c1'] : [];
}

interface SoundWindow {
  /** With `-copyts`: the source's timestamp that becomes time 0. */
  originMs?: number;
  /** Cuts the sound to this length, or pads it with silence. */
  sampleCount?: number;
}

/** The one chain for all sound. It feeds each of `outputs` with stereo that starts at time 0. */
export function buildAudioChain(
  { audioTracks, format }: Source,
  outputs: string[],
  { originMs, sampleCount }: SoundWindow = {},
): string {
  const tracks = selectTracks(audioTracks);
  // A change of layout restarts the filters, which would pad from time 0 again.
  const padding =
    isSpliceableFormat(format) && !sampleCount ? '' : ':first_pts=0';
  return formatChain(
    tracks.map(track => `0:${track.streamIndex}`),
    [
      ...buildChannelFilters(tracks),
      ...(originMs ? [`asetpts=PTS-round(${originMs / 1000}/TB)`] : []),
      `aresample=${SAMPLE_RATE}:async=1:rematrix_maxval=1${padding}`,
      'aformat=sample_fmts=fltp:channel_layouts=stereo',
      ...(sampleCount
        ? ['apad', 'asetpts=N', `atrim=end_sample=${sampleCount}`]
        : []),
      `asplit=${outputs.length}`,
    ],
    outputs,
  );
}

export function buildAacArguments(pad: string, kilobitRate: number): string[] {
  return toArguments({
    map: `[${pad}]`,
    'c:a': 'aac',
    'b:a': `${kilobitRate}k`,
  });
}

/** The `audio` rendition and the waveform's samples, from one decode. */
export function planAudio(source: Source): string[] {
  return [
    ...buildInputArguments(source.location),
    ...['-filter_complex', buildAudioChain(source, ['sound', 'samples'])],
    ...buildAacArguments('sound', 256),
    ...MP4_OUTPUT_ARGUMENTS,
    AUDIO_FILE_NAME,
    ...toArguments({ map: '[samples]', ar: 16_000, f: 's16le' }),
    SAMPLES_FILE_NAME,
  ];
}

export function getSoundFileName(kilobitRate: number): string {
  return `sound-${kilobitRate}.m4a`;
}

/** The whole sound of a video that is encoded in pieces. One run leaves no seam in it. */
export function planSound(
  { source, originMs }: EncodePlan,
  kilobitRates: number[],
): string[] {
  const pads = kilobitRates.map(rate => `sound${rate}`);
  return [
    ...['-copyts', ...buildInputArguments(source.location)],
    ...['-filter_complex', buildAudioChain(source, pads, { originMs })],
    ...kilobitRates.flatMap(rate => [
      ...buildAacArguments(`sound${rate}`, rate),
      ...MP4_OUTPUT_ARGUMENTS,
      getSoundFileName(rate),
    ]),
  ];
}

/** They cover all of `durationMs`: a seek past the end of the sound would hang. */
export function listSoundSegments(durationMs: number): SoundSegment[] {
  const totalCount = Math.ceil(durationMs / AAC_FRAME_MS);
  return range(0, totalCount, SEGMENT_FRAME_COUNT).map(firstFrame => {
    const frameCount = Math.min(SEGMENT_FRAME_COUNT, totalCount - firstFrame);
    return { frameCount, durationMs: frameCount * AAC_FRAME_MS };
  });
}

export function planSoundSegment(
  { source, originMs }: EncodePlan,
  { frameCount }: SoundSegment,
  index: number,
  { kilobitRate, fileName }: { kilobitRate: number; fileName: string },
): string[] {
  const firstFrame = index * SEGMENT_FRAME_COUNT;
  const window = {
    originMs: originMs + (firstFrame - OVERLAP_FRAME_COUNT) * AAC_FRAME_MS,
    sampleCount: (frameCount + 2 * OVERLAP_FRAME_COUNT) * AAC_FRAME_SAMPLES,
  };
  const seekMs =
    window.originMs -
    source.startMs -
    (isSpliceableFormat(source.format) ? MAX_INTERLEAVE_MS : 0);
  // The encoder's first packet is its priming.
  const firstPacket = OVERLAP_FRAME_COUNT + 1;
  const packetFilters = formatBitstreamFilters([
    `noise=amount=0:drop=not(between(n,${firstPacket},${firstPacket + frameCount - 1}))`,
    `setts=ts=(N+${firstFrame})*${AAC_FRAME_SAMPLES}`,
  ]);
  return [
    '-copyts',
    ...(seekMs > 0 ? ['-ss', formatSeconds(seekMs)] : []),
    ...buildInputArguments(source.location),
    ...['-filter_complex', buildAudioChain(source, ['sound'], window)],
    ...buildAacArguments('sound', kilobitRate),
    ...['-bsf:a', packetFilters, ...buildFragmentArguments(index), fileName],
  ];
}
