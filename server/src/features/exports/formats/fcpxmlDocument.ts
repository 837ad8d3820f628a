import type { FrameRate } from '../../../../../domain/frames';
import { getStartFrame } from '../../../../../domain/timeFormat';
import type { PictureSize, Sequence } from './sequence';
import { writeXmlDocument } from './xmlDocument';

const SEQUENCE_FORMAT_ID = 'r1';

/** Rational seconds. */
export function formatFcpxmlTime(rate: FrameRate, frameCount: number): string {
  return `${frameCount * rate.rateDenominator}/${rate.rateNumerator}s`;
}

export function buildFcpxmlFormat(
  id: string,
  rate: FrameRate,
  { width, height }: PictureSize,
): object {
  return {
    $id: id,
    $frameDuration: formatFcpxmlTime(rate, 1),
    $width: width,
    $height: height,
  };
}

/** FCPXML 1.9 with one Final Cut Pro project. */
export function writeFcpxmlDocument(
  { title, timeline, pictureSize }: Sequence,
  {
    spine,
    formats = [],
    assets = [],
  }: { spine: object; formats?: object[]; assets?: object[] },
): string {
  const sequence = {
    $format: SEQUENCE_FORMAT_ID,
    $duration: formatFcpxmlTime(timeline, timeline.frameCount),
    $tcStart: formatFcpxmlTime(timeline, getStartFrame(timeline)),
    $tcFormat: timeline.dropFrame ? 'DF' : 'NDF',
    spine,
  };
  return writeXmlDocument('fcpxml', {
    $version: '1.9',
    resources: {
      format: [
        buildFcpxmlFormat(SEQUENCE_FORMAT_ID, timeline, pictureSize),
        ...formats,
      ],
      asset: assets,
    },
    library: { event: { $name: title, project: { $name: title, sequence } } },
  });
}
