import { randomUUID } from 'node:crypto';
import type { Executor } from '../../platform/database';
import type { ProjectAccess } from '../access/projectAccess';
import { loadTextsInBatches } from './exportedComments';
import type { Marker, MarkerFormat, MarkerSequence } from './markers';
import { formatNoteAuthor, formatNoteText, type Note } from './noteThreads';

/** One note's part of a marker's text. */
interface TextPart {
  note: Note;
  marker: Marker;
  markerIndex: number;
  isFirst: boolean;
}

function listTextParts(marker: Marker, markerIndex: number): TextPart[] {
  return marker.threads
    .flatMap(({ root, replies }) => [root, ...replies])
    .map((note, index) => ({
      note,
      marker,
      markerIndex,
      isFirst: index === 0,
    }));
}

function formatTextPart({ note, marker }: TextPart): string {
  const author = formatNoteAuthor(note);
  const text = formatNoteText(note);
  if (note.parentId) {
    return `> ${author}: ${text}`;
  }
  const authorPrefix = marker.threads.length > 1 ? `${author}: ` : '';
  const scopePrefix = note.timecodeMs === null ? '(general) ' : '';
  return authorPrefix + scopePrefix + text;
}

/** Streams by note, not by marker, since all notes may be on one frame. */
export async function* streamMarkers(
  executor: Executor,
  access: ProjectAccess,
  format: MarkerFormat,
  sequence: MarkerSequence,
): AsyncGenerator<Buffer> {
  const placeholder = randomUUID();
  const fragments = format
    .writeTemplate(sequence, placeholder)
    .split(placeholder);
  const encodePart = (part: TextPart): string =>
    part.isFirst
      ? fragments[part.markerIndex] +
        format.encodeText(formatTextPart(part), true)
      : format.encodeText(`\n${formatTextPart(part)}`, false);

  const parts = sequence.markers.flatMap(listTextParts);
  for await (const batch of loadTextsInBatches(executor, access, parts)) {
    yield Buffer.from(batch.map(encodePart).join(''));
  }
  yield Buffer.from(fragments.at(-1) ?? '');
}
