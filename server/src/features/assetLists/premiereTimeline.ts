import { maxBy, range } from 'es-toolkit';
import type { FrameRate } from '../../../../domain/frames';
import {
  buildPremiereRate,
  buildPremiereTiming,
  writePremiereDocument,
} from '../exports/formats/premiereDocument';
import type { Clip, ClipSequence } from './clipSequence';

/** The picture, or the number of a sound channel from 1. Each has a track of its own. */
type Track = 'video' | number;

function listTracks({ pictureSize, channelCount }: Clip): Track[] {
  const channels = range(1, channelCount + 1);
  return pictureSize ? ['video', ...channels] : channels;
}

function describeFile({
  fileName,
  fileUrl,
  source,
  pictureSize,
  channelCount,
}: Clip): object {
  return {
    name: fileName,
    pathurl: fileUrl,
    ...buildPremiereTiming(source),
    media: {
      ...(pictureSize && { video: { samplecharacteristics: pictureSize } }),
      ...(channelCount > 0 && { audio: { channelcount: channelCount } }),
    },
  };
}

function buildTrack(clips: Clip[], rate: FrameRate, track: Track): object {
  const clipitem = clips.flatMap((clip, index) => {
    const tracks = listTracks(clip);
    if (!tracks.includes(track)) {
      return [];
    }
    const getItemId = (itemTrack: Track): string =>
      `clip-${index}-${itemTrack}`;
    return {
      $id: getItemId(track),
      name: clip.name,
      duration: clip.frameCount,
      rate: buildPremiereRate(rate),
      start: clip.offset,
      end: clip.offset + clip.frameCount,
      in: 0,
      out: clip.frameCount,
      // Only a file's first element describes it.
      file: {
        $id: `file-${index}`,
        ...(track === tracks[0] && describeFile(clip)),
      },
      ...(track !== 'video' && {
        sourcetrack: { mediatype: 'audio', trackindex: track },
      }),
      link: tracks.map(linked => ({ linkclipref: getItemId(linked) })),
    };
  });
  return { clipitem };
}

export function writePremiereTimeline(sequence: ClipSequence): string {
  const { timeline, clips } = sequence;
  const channelCount =
    maxBy(clips, clip => clip.channelCount)?.channelCount ?? 0;
  return writePremiereDocument(sequence, {
    videoTrack: buildTrack(clips, timeline, 'video'),
    audioTracks: range(1, channelCount + 1).map(channel =>
      buildTrack(clips, timeline, channel),
    ),
  });
}
