import { formatSmpte } from '../../../../../domain/timeFormat';
import {
  toSingleLine,
  type MarkerFormat,
  type MarkerSequence,
} from '../markers';

/** An Avid Media Composer marker list: tab-separated, with no header. */
function writeTemplate(
  { timeline, markers }: MarkerSequence,
  textPlaceholder: string,
): string {
  return markers
    .map(marker => {
      const columns = [
        toSingleLine(marker.name),
        formatSmpte(timeline, marker.frame),
        'V1',
        marker.isResolved ? 'green' : 'blue',
        textPlaceholder,
        marker.frameCount,
      ];
      return `${columns.join('\t')}\r\n`;
    })
    .join('');
}

export const AVID_FORMAT: MarkerFormat = {
  writeTemplate,
  encodeText: toSingleLine,
};
