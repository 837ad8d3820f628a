import { joinFileName, toPortableName } from '../../../../domain/fileNames';
import type {
  AssetListLink,
  AssetListRequest,
  ListFormat,
} from '../../../../domain/schemas/assetLists';
import { READ_SNAPSHOT, type Executor } from '../../platform/database';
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
import { FILE_TYPES } from '../exports/formats/fileTypes';
import {
  getSelectionName,
  loadStoredSelection,
  storeSelection,
  type Selection,
} from '../exports/selections';
import { buildClipSequence } from './clipSequence';
import { writeFcpxmlTimeline } from './fcpxmlTimeline';
import { writeFieldTable } from './fieldTable';
import { listSelectedAssets } from './listedAssets';
import { writePremiereTimeline } from './premiereTimeline';

const TOKEN_PURPOSE = 'asset-list';
const TIMELINE_WRITERS = {
  fcpxml: writeFcpxmlTimeline,
  premiere: writePremiereTimeline,
};

interface LinkSubject {
  selectionId: string;
  format: ListFormat;
  title: string;
}

function describeListFile({ title, format }: LinkSubject): FileDescription {
  const { extension, mime } = FILE_TYPES[format];
  return {
    fileName: toPortableName(joinFileName(title, `.${extension}`)),
    mime,
  };
}

/** Throws if no timeline can be built, since a browser's download cannot show an error. */
async function countOmittedAssets(
  executor: Executor,
  selection: Selection,
): Promise<number> {
  const entries = await listSelectedAssets(executor, selection);
  return entries.length - buildClipSequence('', entries).clips.length;
}

export async function createAssetListLink(
  services: Services,
  viewer: Viewer,
  projectId: string,
  { format, title, ...request }: AssetListRequest,
): Promise<AssetListLink> {
  const selection = await storeSelection(
    services,
    { viewer, permission: 'viewFields' },
    projectId,
    request,
  );
  const subject: LinkSubject = {
    selectionId: selection.id,
    format,
    title: title ?? getSelectionName(selection),
  };
  const token = createDownloadToken(
    services,
    viewer,
    TOKEN_PURPOSE,
    JSON.stringify(subject),
  );
  return {
    ...describeListFile(subject),
    id: selection.id,
    url: `/asset-lists/${token}`,
    sizeBytes: null,
    omittedCount:
      format === 'csv' ? 0 : await countOmittedAssets(services.db, selection),
  };
}

/** The file behind a link, with its viewer's access checked again. */
export async function getAssetListByToken(
  services: Services,
  token: string,
): Promise<GeneratedFile> {
  const claims = await readDownloadToken(services, TOKEN_PURPOSE, token);
  const subject: LinkSubject = JSON.parse(claims.subject);
  const { selectionId, format, title } = subject;
  const content = await services.db.transaction(async tx => {
    const selection = await loadStoredSelection(
      tx,
      { viewer: claims.viewer, permission: 'viewFields' },
      selectionId,
    );
    const entries = await listSelectedAssets(tx, selection);
    return format === 'csv'
      ? writeFieldTable(tx, selection.access.project.workspaceId, entries)
      : TIMELINE_WRITERS[format](buildClipSequence(title, entries));
  }, READ_SNAPSHOT);
  return { ...describeListFile(subject), content };
}
