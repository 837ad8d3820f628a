import { getStartFrame } from '../../../../../domain/timeFormat';
import {
  formatFcpxmlTime,
  writeFcpxmlDocument,
} from '../../exports/formats/fcpxmlDocument';
import { escapeXmlText } from '../../exports/formats/xmlDocument';
import type { MarkerFormat, MarkerSequence } from '../markers';

/** A Final Cut Pro project whose one gap clip carries the markers as to-do items. */
function writeTemplate(
  sequence: MarkerSequence,
  textPlaceholder: string,
): string {
  const { timeline, markers } = sequence;
  const formatFrames = (frameCount: number): string =>
    formatFcpxmlTime(timeline, frameCount);
  const startFrame = getStartFrame(timeline);
  const start = formatFrames(startFrame);
  const duration = formatFrames(timeline.frameCount);

  const gap = {
    $name: 'Notes',
    $offset: start,
    $start: start,
    $duration: duration,
    marker: markers.map(marker => ({
      $start: formatFrames(startFrame + marker.frame),
      $duration: formatFrames(marker.frameCount),
      $value: textPlaceholder,
      $note: marker.name,
      $completed: marker.isResolved ? '1' : '0',
    })),
  };
  return writeFcpxmlDocument(sequence, { spine: { gap } });
}

export const FCPXML_FORMAT: MarkerFormat = {
  writeTemplate,
  encodeText: escapeXmlText,
};
