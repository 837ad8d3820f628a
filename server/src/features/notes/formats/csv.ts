import { locateNote } from '../../../../../domain/noteTimeline';
import type { Comment } from '../../../../../domain/schemas/comments';
import type { FrameTiming } from '../../../../../domain/schemas/media';
import { formatSmpte } from '../../../../../domain/timeFormat';
import type { Executor } from '../../../platform/database';
import type { ProjectAccess } from '../../access/projectAccess';
import { writeCsvDocument, type Cell } from '../../exports/formats/csvDocument';
import { loadTextsInBatches } from '../exportedComments';
import {
  formatNoteAuthor,
  formatNoteText,
  type Note,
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

interface NoteRow {
  section: VersionNotes;
  note: Note;
  noteNumber: number;
  root: Note;
  rootNumber: number;
}

function listRows(sections: VersionNotes[]): NoteRow[] {
  const rows: NoteRow[] = [];
  for (const section of sections) {
    for (const { root, replies } of section.threads) {
      const rootNumber = rows.length + 1;
      for (const note of [root, ...replies]) {
        const noteNumber = rows.length + 1;
        rows.push({ section, note, noteNumber, root, rootNumber });
      }
    }
  }
  return rows;
}

function buildCells({
  section,
  note,
  noteNumber,
  root,
  rootNumber,
}: NoteRow): Cell[] {
  return [
    noteNumber,
    section.filePath,
    ...buildTimeCells(section.timeline, note.timecodeMs === null ? root : note),
    section.versionNumber,
    formatNoteAuthor(note),
    formatNoteText(note),
    noteNumber === rootNumber ? null : rootNumber,
    root.resolved ? 'Yes' : 'No',
    note.createdAt,
    note.page ?? root.page,
  ];
}

/** One row per comment. "Reply to" holds the "Note" number of the thread's first row. */
export async function* streamCsv(
  executor: Executor,
  access: ProjectAccess,
  sections: VersionNotes[],
): AsyncGenerator<Buffer> {
  yield Buffer.from(writeCsvDocument([HEADER]));
  for await (const rows of loadTextsInBatches(
    executor,
    access,
    listRows(sections),
  )) {
    const cells = rows.map(buildCells);
    yield Buffer.from(writeCsvDocument(cells, { isContinuation: true }));
  }
}
