import type { ChannelLayouts } from '../ffmpeg';
import type { ProbedStream } from '../probeReport';
import type { AudioTrack } from '../source';
import { readLanguage, readTitle } from '../trackTags';
import { hasFrontPair, isSpeakerLabel } from './channelLabels';

const SECONDARY_DISPOSITIONS = [
  'comment',
  'clean_effects',
  'descriptions',
  'hearing_impaired',
  'visual_impaired',
];

/** ffprobe prints a standard layout's name, or else the form `2 channels (FC+LFE)`. */
function readLabels(
  stream: ProbedStream,
  layouts: ChannelLayouts,
): AudioTrack['labels'] {
  const { channels = 0, channel_layout: layout = '' } = stream;
  const names =
    /channels \((.+)\)/.exec(layout)?.[1]?.split('+') ??
    layouts.get(layout) ??
    // Matroska gives PCM no layout, so there a title is all that marks a stereo programme.
    (channels === 2 && readTitle(stream) ? ['FL', 'FR'] : []);
  return Array.from({ length: channels }, (_value, index) => {
    const [label = ''] = names[index]?.split('@') ?? [];
    return isSpeakerLabel(label) ? label : null;
  });
}

function isCenterOnly({ labels }: AudioTrack): boolean {
  return labels.length === 1 && labels[0] === 'FC';
}

function isPartOfLayout(track: AudioTrack): boolean {
  return (
    track.labels.some(Boolean) &&
    !hasFrontPair(track.labels) &&
    !isCenterOnly(track)
  );
}

export function listAudioTracks(
  streams: ProbedStream[],
  layouts: ChannelLayouts,
): AudioTrack[] {
  const tracks = streams.flatMap(stream =>
    stream.codec_name && stream.sample_fmt && stream.channels
      ? {
          streamIndex: stream.index,
          codec: stream.codec_name,
          sampleRate: Number(stream.sample_rate),
          startMs: Number(stream.start_time ?? 0) * 1000,
          labels: readLabels(stream, layouts),
          title: readTitle(stream),
          language: readLanguage(stream),
          isDefault: stream.disposition?.default === 1,
          isSecondary: SECONDARY_DISPOSITIONS.some(
            name => stream.disposition?.[name],
          ),
        }
      : [],
  );
  // FFmpeg calls a centre channel and any other single channel "mono". Only its neighbours tell which.
  return tracks.map((track, index) =>
    isCenterOnly(track) &&
    !tracks.slice(Math.max(0, index - 1), index + 2).some(isPartOfLayout)
      ? { ...track, labels: [null] }
      : track,
  );
}
