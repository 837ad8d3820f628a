import { and, sql, sum, type SQL } from 'drizzle-orm';
import { hasContent } from '../../../../domain/commentRules';
import {
  MAX_EXPORTED_COMMENTS,
  MAX_MARKER_TEXT_LENGTH,
} from '../../../../domain/limits';
import { isTeamRole } from '../../../../domain/permissions';
import { matchAnyId, type Executor } from '../../platform/database';
import {
  assertCountLimit,
  createInvalidInputError,
} from '../../platform/http/errors';
import type { ProjectAccess } from '../access/projectAccess';
import { matchVisibleComments } from '../access/rowFilters';
import { listCommentRecords, matchReadableComments } from '../comments/records';
import { comments } from '../comments/tables';
import { formatNoteText, type Note } from './noteThreads';
import { addShareNames } from './shareNames';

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
): Promise<Note[]> {
  await assertExportLimit(executor, access, condition);
  const records = await listCommentRecords(executor, access, condition, {
    omitDrawings: true,
    omitText: true,
  });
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

function matchNotes(notes: Note[]): SQL {
  return matchAnyId(
    comments.id,
    notes.map(({ id }) => id),
  );
}

export async function loadNoteTexts(
  executor: Executor,
  access: ProjectAccess,
  notes: Note[],
): Promise<Note[]> {
  const rows = await executor
    .select({ id: comments.id, text: comments.text })
    .from(comments)
    .where(and(matchNotes(notes), matchVisibleComments(access)));
  const textsById = new Map(rows.map(({ id, text }) => [id, text]));
  return notes.map(note =>
    prependOrigin({ ...note, text: textsById.get(note.id) ?? '' }),
  );
}

/** For the formats that are built in memory. */
export async function assertTextLimit(
  executor: Executor,
  notes: Note[],
): Promise<void> {
  const [total] = await executor
    .select({ length: sum(sql`length(${comments.text})`).mapWith(Number) })
    .from(comments)
    .where(matchNotes(notes));
  if ((total?.length ?? 0) > MAX_MARKER_TEXT_LENGTH) {
    throw createInvalidInputError(
      'These notes are too long for this format. Export them as CSV.',
    );
  }
}
