import { locateNote } from '../../../../../domain/noteTimeline';
import type { Comment } from '../../../../../domain/schemas/comments';
import type { FrameTiming } from '../../../../../domain/schemas/media';
import { formatSmpte } from '../../../../../domain/timeFormat';
import { writeCsvDocument, type Cell } from '../../exports/formats/csvDocument';
import {
  formatNoteAuthor,
  formatNoteText,
  type NoteThread,
} from '../noteThreads';

const HEADER = [
  'Note',
  'File',
  'Timecode in',
  'Timecode out',
  'Frame',
  'Version',
  'Author',
  'Text',
  'Reply to',
  'Resolved',
  'Date',
  'Page',
];

interface VersionNotes {
  filePath: string;
  versionNumber: number;
  timeline: FrameTiming | null;
  threads: NoteThread[];
}

function buildTimeCells(timeline: FrameTiming | null, note: Comment): Cell[] {
  if (!timeline) {
    return [null, null, null];
  }
  const { firstFrame, lastFrame } = locateNote(timeline, note);
  const formatFrame = (frame: number | null): Cell =>
    frame === null ? null : formatSmpte(timeline, frame);
  return [formatFrame(firstFrame), formatFrame(lastFrame), firstFrame];
}

/** One row per comment. "Reply to" holds the "Note" number of the thread's first row. */
export function writeCsv(sections: VersionNotes[]): string {
  const rows: Cell[][] = [];
  for (const { filePath, versionNumber, timeline, threads } of sections) {
    for (const { root, replies } of threads) {
      const rootNumber = rows.length + 1;
      for (const comment of [root, ...replies]) {
        rows.push([
          rows.length + 1,
          filePath,
          ...buildTimeCells(
            timeline,
            comment.timecodeMs === null ? root : comment,
          ),
          versionNumber,
          formatNoteAuthor(comment),
          formatNoteText(comment),
          comment === root ? null : rootNumber,
          root.resolved ? 'Yes' : 'No',
          comment.createdAt,
          comment.page ?? root.page,
        ]);
      }
    }
  }
  return writeCsvDocument([HEADER, ...rows]);
}
