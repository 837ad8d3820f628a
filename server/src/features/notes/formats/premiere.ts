import { getTimebase, isNtscRate } from '../../../../../domain/frames';
import { formatSmpte } from '../../../../../domain/timeFormat';
import { getStartFrame, type MarkerSequence } from '../markers';
import { writeXmlDocument } from './xmlDocument';

const POINT_MARKER_OUT = -1;

/** Final Cut 7 XML, which Premiere Pro imports as a new sequence. */
export function writePremiereXml({
  title,
  timeline,
  pictureSize,
  markers,
}: MarkerSequence): string {
  const rate = {
    timebase: getTimebase(timeline),
    ntsc: isNtscRate(timeline) ? 'TRUE' : 'FALSE',
  };
  return writeXmlDocument('xmeml', {
    $version: '4',
    sequence: {
      name: title,
      duration: timeline.frameCount,
      rate,
      timecode: {
        rate,
        string: formatSmpte(timeline, 0),
        frame: getStartFrame(timeline),
        displayformat: timeline.dropFrame ? 'DF' : 'NDF',
      },
      media: {
        video: {
          format: { samplecharacteristics: { rate, ...pictureSize } },
          track: '',
        },
      },
      marker: markers.map(({ name, text, frame, frameCount }) => ({
        name,
        comment: text,
        in: frame,
        out: frameCount > 1 ? frame + frameCount : POINT_MARKER_OUT,
      })),
    },
  });
}
