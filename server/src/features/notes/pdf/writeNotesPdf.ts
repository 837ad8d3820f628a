import type { FrameTiming } from '../../../../../domain/schemas/media';
import type { Letterhead } from '../../../platform/letterhead';
import {
  getTimeFormatter,
  formatCount,
  PDF_COLORS,
  TEXT_STYLES,
} from '../../../platform/pdf/pdfTheme';
import {
  PARAGRAPH_GAP,
  PdfWriter,
  type Cell,
} from '../../../platform/pdf/pdfWriter';
import { createFigureLoader } from '../../../platform/pdf/storedPictures';
import type { Services } from '../../../platform/services';
import { joinDetails } from '../../../platform/text/layOutText';
import type { Note, NoteThread } from '../noteThreads';
import { drawMarks } from './drawMarks';
import {
  describeNote,
  formatNotePosition,
  POSITION_STYLE,
} from './noteParagraphs';
import type { NotePicture } from './requestPictures';

const PICTURE_SIZE = { width: 240, height: 220 };
const TEXT_INDENT = PICTURE_SIZE.width + 16;
const RESOLVED_STYLE = { ...TEXT_STYLES.label, color: PDF_COLORS.approved };

export interface NotesContent {
  filePath: string;
  versionNumber: number;
  timeline: FrameTiming | null;
  threads: NoteThread[];
  timeZone: string;
}

interface NotesDocument extends NotesContent {
  letterhead: Letterhead;
  projectName: string;
  /** By note id. Null for a viewer who may have no clean picture. */
  pictures: Map<string, NotePicture> | null;
}

/** A reply stands beside the picture before it, unless it has its own. */
function splitAtPictures(
  { root, replies }: NoteThread,
  { pictures }: NotesDocument,
): NoteThread[] {
  const rows: NoteThread[] = [{ root, replies: [] }];
  for (const reply of replies) {
    if (pictures?.has(reply.id)) {
      rows.push({ root: reply, replies: [] });
    } else {
      rows.at(-1)?.replies.push(reply);
    }
  }
  return rows;
}

function summarizeNotes(notes: NotesDocument): string {
  const { projectName, versionNumber, threads, pictures } = notes;
  const openCount = threads.filter(({ root }) => !root.resolved).length;
  return joinDetails([
    projectName,
    `Version ${versionNumber}`,
    `${formatCount(threads.length, 'note')}, ${openCount} open`,
    !pictures && 'No pictures, because this link is watermarked',
  ]);
}

export async function writeNotesPdf(
  { storage, clock }: Services,
  notes: NotesDocument,
): Promise<Buffer> {
  const { letterhead, filePath, timeline, threads, timeZone } = notes;
  const formatTime = getTimeFormatter(timeZone);
  const writer = await PdfWriter.create(letterhead, 'Review notes', filePath);
  const loadFigure = createFigureLoader(writer, storage);
  await writer.writeText(summarizeNotes(notes), TEXT_STYLES.subtitle);

  const listParagraphs = (note: Note): Cell['paragraphs'] => {
    const isRoot = note.parentId === null;
    const position = formatNotePosition(timeline, note);
    return [
      position !== '' && [position, POSITION_STYLE],
      ...describeNote(note, [
        formatTime(note.createdAt),
        isRoot && note.audience === 'team' ? 'Team only' : '',
      ]),
      isRoot && note.resolved && ['✓ Resolved', RESOLVED_STYLE],
    ];
  };
  for (const thread of threads) {
    writer.y += 6;
    writer.drawDivider(6);
    for (const { root, replies } of splitAtPictures(thread, notes)) {
      const picture = notes.pictures?.get(root.id);
      const paragraphs = [
        ...listParagraphs(root),
        ...replies.flatMap(reply => [PARAGRAPH_GAP, ...listParagraphs(reply)]),
      ];
      writer.y += 6;
      await writer.writeRow(
        [{ indent: picture ? TEXT_INDENT : 0, paragraphs }],
        picture &&
          (await loadFigure({
            key: picture.key,
            maxSize: PICTURE_SIZE,
            placeholder: "This picture couldn't be made",
            drawOverlay: size => drawMarks(writer, picture.note, size),
          })),
      );
    }
  }
  return writer.finishDocument(clock.now(), timeZone);
}
