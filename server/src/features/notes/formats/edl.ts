import { formatSmpte } from '../../../../../domain/timeFormat';
import {
  toSingleLine,
  type MarkerFormat,
  type MarkerSequence,
} from '../markers';

/** A line that starts like this is read as an event, a comment or a statement. */
const STATEMENT_PATTERN = /^(?:[\d*>]|TITLE|FCM|SPLIT|AUD|M2)/;

/** An EDL has no escapes: `|` starts a field, and Resolve rejects characters above U+FFFF. */
function toEdlText(text: string): string {
  return toSingleLine(text)
    .replaceAll('|', '¦')
    .replace(/[\u{10000}-\u{10ffff}]/gu, '□')
    .trim();
}

function encodeText(part: string, isFirstPart: boolean): string {
  const text = toEdlText(part);
  if (!isFirstPart) {
    return ` ${text}`;
  }
  // After an empty text, a reply's ">" would start the line.
  return !text || STATEMENT_PATTERN.test(text) ? `Note: ${text}` : text;
}

/** A DaVinci Resolve marker EDL. */
function writeTemplate(
  { title, timeline, markers }: MarkerSequence,
  textPlaceholder: string,
): string {
  // The FCM line states drop-frame; the timecodes keep their colons.
  const formatFrame = (frame: number): string =>
    formatSmpte(timeline, frame).replace(';', ':');

  const eventLines = markers.flatMap((marker, index) => {
    const eventNumber = String(index + 1).padStart(3, '0');
    const span = `${formatFrame(marker.frame)} ${formatFrame(marker.frame + 1)}`;
    const color = marker.isResolved ? 'Green' : 'Blue';
    return [
      `${eventNumber}  001      V     C        ${span} ${span}  `,
      `${textPlaceholder} |C:ResolveColor${color} |M:${toEdlText(marker.name)} |D:${marker.frameCount}`,
      '',
    ];
  });
  return [
    `TITLE: ${toEdlText(title)}`,
    `FCM: ${timeline.dropFrame ? 'DROP FRAME' : 'NON-DROP FRAME'}`,
    '',
    ...eventLines,
    '',
  ].join('\r\n');
}

export const EDL_FORMAT: MarkerFormat = { writeTemplate, encodeText };
