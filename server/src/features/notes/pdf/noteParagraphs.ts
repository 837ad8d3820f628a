import { hasContent } from '../../../../../domain/commentRules';
import { locateNote } from '../../../../../domain/noteTimeline';
import type { Comment } from '../../../../../domain/schemas/comments';
import type { FrameTiming } from '../../../../../domain/schemas/media';
import { formatSmpte } from '../../../../../domain/timeFormat';
import { PDF_COLORS, TEXT_STYLES } from '../../../platform/pdf/pdfTheme';
import type { Cell } from '../../../platform/pdf/pdfWriter';
import { joinDetails } from '../../../platform/text/layOutText';
import { formatNoteAuthor } from '../noteThreads';

export const POSITION_STYLE = { ...TEXT_STYLES.strong, color: PDF_COLORS.tint };

/** `Page 3`, a timecode, or a range of them. Empty for a note on the whole file. */
export function formatNotePosition(
  timeline: FrameTiming | null,
  note: Comment,
): string {
  if (!timeline) {
    return note.page ? `Page ${note.page}` : '';
  }
  const { firstFrame, lastFrame } = locateNote(timeline, note);
  return [firstFrame, lastFrame]
    .flatMap(frame => (frame === null ? [] : formatSmpte(timeline, frame)))
    .join(' – ');
}

/** A note's text, over a line of its author, `details` and attachments. */
export function describeNote(
  note: Comment,
  details: string[],
): Cell['paragraphs'] {
  const text = hasContent(note) ? note.text : '(deleted)';
  const attachments = note.attachments.map(({ name }) => `Attached: ${name}`);
  return [
    text !== '' && [text, TEXT_STYLES.body],
    [
      joinDetails([
        note.parentId && 'Reply',
        formatNoteAuthor(note),
        ...details,
        ...attachments,
      ]),
      TEXT_STYLES.detail,
    ],
  ];
}
