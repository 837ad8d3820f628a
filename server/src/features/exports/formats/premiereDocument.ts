import {
  getTimebase,
  isNtscRate,
  type FrameRate,
} from '../../../../../domain/frames';
import type { FrameTiming } from '../../../../../domain/schemas/media';
import { formatSmpte, getStartFrame } from '../../../../../domain/timeFormat';
import type { Sequence } from './sequence';
import { writeXmlDocument } from './xmlDocument';

export function buildPremiereRate(rate: FrameRate): object {
  return {
    timebase: getTimebase(rate),
    ntsc: isNtscRate(rate) ? 'TRUE' : 'FALSE',
  };
}

/** The elements that a sequence and a file have in common. */
export function buildPremiereTiming(timing: FrameTiming): object {
  const rate = buildPremiereRate(timing);
  return {
    duration: timing.frameCount,
    rate,
    timecode: {
      rate,
      string: formatSmpte(timing, 0),
      frame: getStartFrame(timing),
      displayformat: timing.dropFrame ? 'DF' : 'NDF',
    },
  };
}

/** Final Cut 7 XML, which Premiere Pro imports as a new sequence. */
export function writePremiereDocument(
  { title, timeline, pictureSize }: Sequence,
  {
    videoTrack,
    audioTracks,
    markers,
  }: { videoTrack?: object; audioTracks?: object[]; markers?: object[] },
): string {
  const rate = buildPremiereRate(timeline);
  return writeXmlDocument('xmeml', {
    $version: '4',
    sequence: {
      name: title,
      ...buildPremiereTiming(timeline),
      media: {
        video: {
          format: { samplecharacteristics: { rate, ...pictureSize } },
          track: videoTrack ?? '',
        },
        audio: audioTracks && { track: audioTracks },
      },
      marker: markers,
    },
  });
}
