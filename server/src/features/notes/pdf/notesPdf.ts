import { sum } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import {
  MAX_PDF_COMMENTS,
  MAX_PDF_TEXT_LENGTH,
} from '../../../../../domain/limits';
import type { Version } from '../../../../../domain/schemas/assets';
import { matchAnyId, type Executor } from '../../../platform/database';
import {
  assertCountLimit,
  createInvalidInputError,
} from '../../../platform/http/errors';
import type { Services } from '../../../platform/services';
import type { ProjectAccess } from '../../access/projectAccess';
import { canSeeCleanPictures } from '../../access/watermark';
import { COMMENT_SIZE_BYTES, listCommentRecords } from '../../comments/records';
import { comments } from '../../comments/tables';
import { loadProjectLetterhead } from '../../workspaces/studios';
import { loadNoteTexts } from '../exportedComments';
import { buildNoteThreads, type Note } from '../noteThreads';
import { requestPictures, type NotePicture } from './requestPictures';
import { writeNotesPdf, type NotesContent } from './writeNotesPdf';

const MAX_STORED_MEGABYTES = 4;

async function assertSizeLimits(
  executor: Executor,
  notes: Note[],
): Promise<void> {
  const textLength = sumBy(notes, note => note.text.length);
  assertCountLimit(textLength, MAX_PDF_TEXT_LENGTH, 'A PDF', 'characters');
  const [total] = await executor
    .select({ sizeBytes: sum(COMMENT_SIZE_BYTES).mapWith(Number) })
    .from(comments)
    .where(
      matchAnyId(
        comments.id,
        notes.map(({ id }) => id),
      ),
    );
  if ((total?.sizeBytes ?? 0) > MAX_STORED_MEGABYTES * 1_000_000) {
    throw createInvalidInputError(
      `A PDF can have up to ${MAX_STORED_MEGABYTES} MB of drawings.`,
    );
  }
}

/** A note from an earlier version gets that version's picture, on which its marks were made. */
async function loadPictures(
  services: Services,
  access: ProjectAccess,
  versions: Version[],
  notes: Note[],
): Promise<Map<string, NotePicture>> {
  const startedAt = services.clock.now();
  const storedNotes = await listCommentRecords(
    services.db,
    access,
    matchAnyId(
      comments.id,
      notes.map(({ id }) => id),
    ),
  );
  const picturedNotes = storedNotes.filter(
    ({ parentId, annotation, anchor, timecodeMs }) =>
      !parentId || annotation || anchor || timecodeMs !== null,
  );
  const pictures = new Map<string, NotePicture>();
  for (const version of versions) {
    const ownNotes = picturedNotes.filter(
      ({ versionId }) => versionId === version.versionId,
    );
    for (const picture of await requestPictures(
      services,
      version,
      ownNotes,
      startedAt,
    )) {
      pictures.set(picture.note.id, picture);
    }
  }
  return pictures;
}

/** Checks the limits, loads the texts and waits for the pictures. The returned function writes the file. */
export async function prepareNotesPdf(
  services: Services,
  access: ProjectAccess,
  versions: Version[],
  content: NotesContent,
): Promise<() => Promise<Buffer>> {
  const { viewer, project } = access;
  const textlessNotes = content.threads.flatMap(({ root, replies }) => [
    root,
    ...replies,
  ]);
  assertCountLimit(textlessNotes.length, MAX_PDF_COMMENTS, 'A PDF', 'comments');
  const notes = await loadNoteTexts(services.db, access, textlessNotes);
  await assertSizeLimits(services.db, notes);
  const pictures = canSeeCleanPictures(viewer)
    ? await loadPictures(services, access, versions, notes)
    : null;
  return async () =>
    writeNotesPdf(services, {
      ...content,
      threads: buildNoteThreads(notes, 'all'),
      pictures,
      letterhead: await loadProjectLetterhead(services, project.id),
      // A visitor never learns the project's name.
      projectName: viewer.share?.title ?? project.name,
    });
}
