import { buildInputArguments, toArguments } from '../ffmpeg';
import { isSpliceableFormat, type AudioTrack, type Source } from '../source';
import { formatChain } from './filters';

export const AUDIO_FILE_NAME = 'audio.m4a';
/** Signed 16-bit little-endian samples, for the waveform. */
export const SAMPLES_FILE_NAME = 'samples.pcm';

const MAX_SURROUND_CHANNELS = 8;

/** Drops all of the source's metadata, which may hold a location. */
export const MP4_OUTPUT_ARGUMENTS = toArguments({
  map_metadata: -1,
  map_chapters: -1,
  movflags: '+faststart',
});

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

/** The chain that feeds each of `outputs` with stereo sound that starts at time 0. */
export function buildAudioChain(
  { audioTracks, format }: Source,
  outputs: string[],
): string {
  const tracks = selectTracks(audioTracks);
  // A change of layout restarts the filters, which would pad from time 0 again.
  const padding = isSpliceableFormat(format) ? '' : ':first_pts=0';
  return formatChain(
    tracks.map(track => `0:${track.streamIndex}`),
    [
      ...buildChannelFilters(tracks),
      `aresample=48000:async=1:rematrix_maxval=1${padding}`,
      'aformat=sample_fmts=fltp:channel_layouts=stereo',
      `asplit=${outputs.length}`,
    ],
    outputs,
  );
}

export function buildAacArguments(pad: string, kilobitRate: number): string[] {
  return toArguments({
    map: `[${pad}]`,
    'c:a': 'aac',
    aac_coder: 'fast',
    'b:a': `${kilobitRate}k`,
  });
}

/** The `audio` rendition and the waveform's samples, from one decode. */
export function planAudio(source: Source): string[] {
  return [
    ...buildInputArguments(source.path),
    ...['-filter_complex', buildAudioChain(source, ['sound', 'samples'])],
    ...buildAacArguments('sound', 256),
    ...MP4_OUTPUT_ARGUMENTS,
    AUDIO_FILE_NAME,
    ...toArguments({ map: '[samples]', ar: 16_000, f: 's16le' }),
    SAMPLES_FILE_NAME,
  ];
}
