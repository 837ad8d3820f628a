import { getStartFrame, type MarkerSequence } from '../markers';
import { writeXmlDocument } from './xmlDocument';

const FORMAT_ID = 'r1';

/** FCPXML 1.9: a Final Cut Pro project whose one gap clip carries the markers as to-do items. */
export function writeFcpxml({
  title,
  timeline,
  pictureSize,
  markers,
}: MarkerSequence): string {
  const formatFrames = (frameCount: number): string =>
    `${frameCount * timeline.rateDenominator}/${timeline.rateNumerator}s`;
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
      $value: marker.text,
      $note: marker.name,
      $completed: marker.isResolved ? '1' : '0',
    })),
  };
  const sequence = {
    $format: FORMAT_ID,
    $duration: duration,
    $tcStart: start,
    $tcFormat: timeline.dropFrame ? 'DF' : 'NDF',
    spine: { gap },
  };
  return writeXmlDocument('fcpxml', {
    $version: '1.9',
    resources: {
      format: {
        $id: FORMAT_ID,
        $frameDuration: formatFrames(1),
        $width: pictureSize.width,
        $height: pictureSize.height,
      },
    },
    library: { event: { $name: title, project: { $name: title, sequence } } },
  });
}
