import type { GeneratedFileLink } from '../../../../domain/schemas/downloads';
import type {
  NoteOptions,
  SelectionNoteOptions,
  SelectionNotesLink,
  SelectionNotesRequest,
} from '../../../../domain/schemas/notes';
import { READ_SNAPSHOT } from '../../platform/database';
import type {
  FileDescription,
  GeneratedFile,
} from '../../platform/http/fileReplies';
import type { Services } from '../../platform/services';
import type { Viewer } from '../access/viewer';
import {
  createDownloadToken,
  readDownloadToken,
} from '../downloads/downloadTokens';
import {
  getSelectionName,
  loadStoredSelection,
  storeSelection,
} from '../exports/selections';
import { assertExportLimit } from './exportedComments';
import { describeNotesFile } from './notesFile';
import { exportSelectionNotes, matchSelectedComments } from './selectionNotes';
import { exportVersionNotes } from './versionNotes';

const TOKEN_PURPOSE = 'notes';

type LinkSubject =
  | { assetId: string; options: NoteOptions }
  | ({ selectionId: string } & SelectionNoteOptions);

function buildLink(
  services: Services,
  viewer: Viewer,
  subject: LinkSubject,
  { fileName, mime }: FileDescription,
): GeneratedFileLink {
  const token = createDownloadToken(
    services,
    viewer,
    TOKEN_PURPOSE,
    JSON.stringify(subject),
  );
  return { url: `/notes/${token}`, fileName, mime, sizeBytes: null };
}

export async function createVersionNotesLink(
  services: Services,
  viewer: Viewer,
  assetId: string,
  options: NoteOptions,
): Promise<GeneratedFileLink> {
  // A trial export refuses bad options now: a browser's download cannot show an error.
  const file = await exportVersionNotes(services, viewer, assetId, options);
  return buildLink(services, viewer, { assetId, options }, file);
}

export async function createSelectionNotesLink(
  services: Services,
  viewer: Viewer,
  projectId: string,
  { scope, pins, ...request }: SelectionNotesRequest,
): Promise<SelectionNotesLink> {
  const selection = await storeSelection(
    services,
    { viewer, permission: 'view' },
    projectId,
    request,
  );
  const { db } = services;
  const { id, access, items } = selection;
  await assertExportLimit(db, access, matchSelectedComments(db, items));
  const file = describeNotesFile(getSelectionName(selection), 'csv');
  return {
    id,
    ...buildLink(services, viewer, { selectionId: id, scope, pins }, file),
  };
}

/** The file behind a link, with its viewer's access checked again. */
export async function getNotesByToken(
  services: Services,
  token: string,
): Promise<GeneratedFile> {
  const claims = await readDownloadToken(services, TOKEN_PURPOSE, token);
  const { viewer } = claims;
  const subject: LinkSubject = JSON.parse(claims.subject);
  if ('assetId' in subject) {
    return exportVersionNotes(
      services,
      viewer,
      subject.assetId,
      subject.options,
    );
  }
  return services.db.transaction(async tx => {
    const selection = await loadStoredSelection(
      tx,
      { viewer, permission: 'view' },
      subject.selectionId,
    );
    return exportSelectionNotes(services.db, tx, selection, subject);
  }, READ_SNAPSHOT);
}
