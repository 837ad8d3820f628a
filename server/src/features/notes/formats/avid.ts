import { formatSmpte } from '../../../../../domain/timeFormat';
import { toSingleLine, type MarkerSequence } from '../markers';

/** An Avid Media Composer marker list: tab-separated, with no header. */
export function writeAvidText({ timeline, markers }: MarkerSequence): string {
  return markers
    .map(marker => {
      const columns = [
        toSingleLine(marker.name),
        formatSmpte(timeline, marker.frame),
        'V1',
        marker.isResolved ? 'green' : 'blue',
        toSingleLine(marker.text),
        marker.frameCount,
      ];
      return `${columns.join('\t')}\r\n`;
    })
    .join('');
}
