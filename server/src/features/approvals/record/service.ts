import { compact } from 'es-toolkit';
import { joinFileName, toPortableName } from '../../../../../domain/fileNames';
import type { GeneratedFileLink } from '../../../../../domain/schemas/downloads';
import { READ_SNAPSHOT } from '../../../platform/database';
import type {
  FileDescription,
  GeneratedFile,
} from '../../../platform/http/fileReplies';
import { formatCount, TEXT_STYLES } from '../../../platform/pdf/pdfTheme';
import { PdfWriter } from '../../../platform/pdf/pdfWriter';
import { createFigureLoader } from '../../../platform/pdf/storedPictures';
import type { Services } from '../../../platform/services';
import type { Viewer } from '../../access/viewer';
import {
  getStoredRequest,
  type StoredRequest,
} from '../../decisions/storedRequests';
import {
  createDownloadToken,
  readDownloadToken,
} from '../../downloads/downloadTokens';
import { FILE_TYPES } from '../../exports/formats/fileTypes';
import { loadProjectLetterhead } from '../../workspaces/studios';
import { requireTeamAccess } from '../records';
import { loadRecord, type SignOffRecord } from './loadRecord';
import { writeSectionLabel } from './recordLayout';
import { writeFileSection } from './writeFileSection';
import { writeSummary } from './writeSummary';

const TOKEN_PURPOSE = 'record';

function describeRecordFile({
  project,
  createdAt,
}: StoredRequest): FileDescription {
  const day = createdAt.toISOString().slice(0, 10);
  const fileName = joinFileName(project.name, ` sign-off ${day}.pdf`);
  return { fileName: toPortableName(fileName), mime: FILE_TYPES.pdf.mime };
}

function listRemarks({ request, omittedNoteCount }: SignOffRecord): string[] {
  return compact([
    omittedNoteCount === null
      ? "Notes are left out, because these approvers can't read each other's comments."
      : 'It lists the open notes that all of these approvers can read.',
    omittedNoteCount &&
      `It has no room for ${formatCount(omittedNoteCount, 'more open comment')}.`,
    'An address is verified when its owner has used a code or link that was emailed to it.',
    "A checksum is the SHA-256 of the hex SHA-256 digests of the original file's 8 MiB chunks. To check a file:",
    "split -b 8M --filter='sha256sum | head -c 64' FILE | sha256sum",
    `Reference ${request.id}`,
  ]);
}

async function writeRecord(
  services: Services,
  record: SignOffRecord,
): Promise<Buffer> {
  const { request, files } = record;
  const writer = await PdfWriter.create(
    await loadProjectLetterhead(services, request.projectId),
    'Sign-off record',
    request.project.name,
  );
  const loadFigure = createFigureLoader(writer, services.storage);
  await writeSummary(writer, request);
  for (const file of files) {
    await writeFileSection(writer, loadFigure, request, file);
  }
  writer.y += 12;
  await writeSectionLabel(writer, 'About this record');
  await writer.writeText(listRemarks(record).join('\n'), TEXT_STYLES.detail);
  return writer.finishDocument(services.clock.now(), request.timeZone);
}

/** The request as it stands now. Only the team may have it. */
export async function exportRecord(
  services: Services,
  viewer: Viewer,
  requestId: string,
): Promise<GeneratedFile> {
  const record = await services.db.transaction(async tx => {
    const request = await getStoredRequest(tx, requestId);
    const access = await requireTeamAccess(tx, viewer, request.projectId);
    return loadRecord(tx, access, request);
  }, READ_SNAPSHOT);
  return {
    ...describeRecordFile(record.request),
    content: () => writeRecord(services, record),
  };
}

export async function createRecordLink(
  services: Services,
  viewer: Viewer,
  requestId: string,
): Promise<GeneratedFileLink> {
  const request = await getStoredRequest(services.db, requestId);
  await requireTeamAccess(services.db, viewer, request.projectId);
  const token = createDownloadToken(services, viewer, TOKEN_PURPOSE, requestId);
  return {
    ...describeRecordFile(request),
    url: `/approval-records/${token}`,
    sizeBytes: null,
  };
}

/** The file behind a link, with its viewer's access checked again. */
export async function getRecordByToken(
  services: Services,
  token: string,
): Promise<GeneratedFile> {
  const claims = await readDownloadToken(services, TOKEN_PURPOSE, token);
  return exportRecord(services, claims.viewer, claims.subject);
}
