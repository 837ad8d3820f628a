import { sum, uniq } from 'es-toolkit';
import { formatSeconds } from '../ffmpeg';
import { getFoldDownGains } from '../sound/channelLabels';
import { isLabelled, type Mix } from '../sound/mixes';
import { formatPanFilter } from '../sound/panFilter';
import { isSpliceableFormat, type AudioTrack, type Source } from '../source';
import { formatChain } from './filters';

export const SAMPLE_RATE = 48_000;

export interface SoundOptions {
  /** Which of FFmpeg's inputs to read. The default is the first. */
  inputIndex?: number;
  /** The input's timestamp that becomes time 0. */
  originMs?: number;
  /** Cuts the sound to this length, or pads it with silence. */
  sampleCount?: number;
  /** The same by timestamp, which a restart of the filters does not reset. */
  endMs?: number;
}

/** From one track to the channels of `mix` on a common clock, with those of other tracks silent. */
function buildTrackFilters(
  { format }: Source,
  mix: Mix,
  track: AudioTrack,
  { originMs, sampleCount }: SoundOptions,
): string[] {
  const canChangeLayout = isSpliceableFormat(format);
  // A change of layout restarts the filters, which would pad from time 0 again.
  const padding = canChangeLayout && !sampleCount ? '' : ':first_pts=0';
  const probedLayout = track.labels.every(Boolean)
    ? track.labels.join('+')
    : `${track.labels.length}c`;
  const routes = mix.map(channel =>
    track.labels.map((_label, index) =>
      Number(channel.track === track && channel.index === index),
    ),
  );
  return [
    ...(originMs ? [`asetpts=PTS-round(${originMs / 1000}/TB)`] : []),
    `aresample=${SAMPLE_RATE}:async=1:rematrix_maxval=1${padding}`,
    `aformat=fltp${canChangeLayout ? `:channel_layouts=${probedLayout}` : ''}`,
    formatPanFilter(routes),
  ];
}

/** Each channel's gain on one side: 0 is left and 1 is right. */
function listSideGains(mix: Mix, side: 0 | 1): number[] {
  if (mix.length === 1) {
    return [1];
  }
  const gains = mix.map(({ label }, index) => {
    if (label) {
      return getFoldDownGains(label)[side];
    }
    // Any channel after the first pair may be a centre or a microphone.
    return index < 2 ? Number(index === side) : Math.SQRT1_2;
  });
  // A fold-down is lowered until it cannot clip. That would make a mix of many microphones faint.
  const divisor = isLabelled(mix) ? sum(gains) || 1 : 1;
  return gains.map(gain => gain / divisor);
}

function buildStereoFilters(mix: Mix): string[] {
  const canClip = mix.length > 2 && !isLabelled(mix);
  return [
    formatPanFilter([listSideGains(mix, 0), listSideGains(mix, 1)]),
    ...(canClip ? ['alimiter=limit=0.9:level=0:latency=1'] : []),
    'aformat=fltp:channel_layouts=stereo',
  ];
}

/** Feeds `outputPad` with the channels of `mix`, as they are before any fold-down. */
export function buildChannelChains(
  source: Source,
  mix: Mix,
  outputPad: string,
  options: SoundOptions,
): string[] {
  const { inputIndex = 0 } = options;
  const tracks = uniq(mix.map(({ track }) => track));
  const getTrackPad = ({ streamIndex }: AudioTrack): string =>
    `${outputPad}Track${streamIndex}`;
  return [
    ...tracks.map(track =>
      formatChain(
        [`${inputIndex}:${track.streamIndex}`],
        buildTrackFilters(source, mix, track, options),
        [getTrackPad(track)],
      ),
    ),
    formatChain(
      tracks.map(getTrackPad),
      // `amerge` and `join` would end with the shortest track.
      [
        tracks.length > 1
          ? `amix=inputs=${tracks.length}:normalize=0`
          : 'anull',
      ],
      [outputPad],
    ),
  ];
}

/** The one graph for all sound. It feeds each of `outputs` with `mix` as stereo that starts at time 0. */
export function buildAudioChains(
  source: Source,
  mix: Mix,
  outputs: string[],
  options: SoundOptions = {},
): string[] {
  const { sampleCount, endMs } = options;
  const channelsPad = `${outputs[0]}Channels`;
  return [
    ...buildChannelChains(source, mix, channelsPad, options),
    formatChain(
      [channelsPad],
      [
        ...buildStereoFilters(mix),
        ...(sampleCount
          ? ['apad', 'asetpts=N', `atrim=end_sample=${sampleCount}`]
          : []),
        ...(endMs ? ['apad', `atrim=end=${formatSeconds(endMs)}`] : []),
        `asplit=${outputs.length}`,
      ],
      outputs,
    ),
  ];
}
