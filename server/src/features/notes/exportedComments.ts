import { and, type SQL } from 'drizzle-orm';
import { chunk, zipWith } from 'es-toolkit';
import { hasContent } from '../../../../domain/commentRules';
import { MAX_EXPORTED_COMMENTS } from '../../../../domain/limits';
import { isTeamRole } from '../../../../domain/permissions';
import type { NoteOptions } from '../../../../domain/schemas/notes';
import { matchAnyId, type Executor } from '../../platform/database';
import { assertCountLimit } from '../../platform/http/errors';
import type { ProjectAccess } from '../access/projectAccess';
import { matchVisibleComments } from '../access/rowFilters';
import { listCommentRecords, matchReadableComments } from '../comments/records';
import { comments } from '../comments/tables';
import { formatNoteText, type Note } from './noteThreads';
import { addShareNames } from './shareNames';

export const NOTES_PER_QUERY = 500;

/** An export is sorted in memory, so the comments that match `condition` are limited. */
export async function assertExportLimit(
  executor: Executor,
  access: ProjectAccess,
  condition: SQL,
): Promise<void> {
  assertCountLimit(
    await executor.$count(
      comments,
      and(condition, matchReadableComments(access)),
    ),
    MAX_EXPORTED_COMMENTS,
    'An export',
    'comments',
  );
}

/** The notes have no text until `loadNoteTexts`. */
export async function listExportedComments(
  executor: Executor,
  access: ProjectAccess,
  condition: SQL,
  pins: NoteOptions['pins'],
): Promise<Note[]> {
  await assertExportLimit(executor, access, condition);
  const records = await listCommentRecords(executor, access, condition, {
    omitDrawings: true,
    omitText: true,
  });
  if (pins !== 'numbered') {
    return records.map(record => ({ ...record, pinNumber: null }));
  }
  // Only the team reads the pins of several shares.
  return isTeamRole(access.role) ? addShareNames(executor, records) : records;
}

function prependOrigin(note: Note): Note {
  if (!note.origin) {
    return note;
  }
  const text = hasContent(note) ? note.text : formatNoteText(note);
  return { ...note, text: `(${note.origin}) ${text}`.trimEnd() };
}

export async function loadNoteTexts(
  executor: Executor,
  access: ProjectAccess,
  notes: Note[],
): Promise<Note[]> {
  const ids = notes.map(({ id }) => id);
  const rows = await executor
    .select({ id: comments.id, text: comments.text })
    .from(comments)
    .where(and(matchAnyId(comments.id, ids), matchVisibleComments(access)));
  const textsById = new Map(rows.map(({ id, text }) => [id, text]));
  return notes.map(note =>
    prependOrigin({ ...note, text: textsById.get(note.id) ?? '' }),
  );
}

/** Yields `entries` one batch at a time, with their notes' texts, so that memory holds only one. */
export async function* loadTextsInBatches<Entry extends { note: Note }>(
  executor: Executor,
  access: ProjectAccess,
  entries: Entry[],
): AsyncGenerator<Entry[]> {
  for (const batch of chunk(entries, NOTES_PER_QUERY)) {
    const notes = await loadNoteTexts(
      executor,
      access,
      batch.map(({ note }) => note),
    );
    yield zipWith(batch, notes, (entry, note) => ({ ...entry, note }));
  }
}
