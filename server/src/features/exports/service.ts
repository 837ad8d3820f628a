import { and, desc, eq } from 'drizzle-orm';
import { countBy, uniqBy } from 'es-toolkit';
import { toPortableName } from '../../../../domain/fileNames';
import type {
  CreateExportRequest,
  ExportLink,
} from '../../../../domain/schemas/items';
import {
  matchAnyId,
  READ_SNAPSHOT,
  type Executor,
} from '../../platform/database';
import type { Services } from '../../platform/services';
import type { ProjectAccess } from '../access/projectAccess';
import { matchVisibleFolders } from '../access/rowFilters';
import type { Viewer } from '../access/viewer';
import { matchLiveVisibleVersions } from '../assets/records';
import { assets, versions } from '../assets/tables';
import { buildDownloadName, VERSION_NAME } from '../downloads/downloadName';
import {
  createDownloadToken,
  readDownloadToken,
} from '../downloads/downloadTokens';
import type { Download } from '../downloads/recordDownload';
import { folders, type FolderRow } from '../folders/tables';
import { matchContainedAssets, type Item } from '../items/loadItems';
import { reviewItems } from '../items/reviewItems';
import { media } from '../media/tables';
import {
  layOutArchive,
  type ArchiveEntry,
  type ArchiveItem,
} from './archiveLayout';
import {
  getSelectionName,
  loadStoredSelection,
  storeSelection,
  type Selection,
} from './selections';

export const ZIP_MIME = 'application/zip';
const TOKEN_PURPOSE = 'export';

function buildArchiveName(selection: Selection): string {
  return toPortableName(`${getSelectionName(selection)}.zip`);
}

/** The folders between `items` and their common ancestor. They keep apart equal names from several camera cards. */
function listConnectingFolders(
  executor: Executor,
  access: ProjectAccess,
  items: Item[],
): Promise<FolderRow[]> {
  const counts = countBy(
    items.flatMap(item => item.ancestorIds),
    id => id,
  );
  const ids = Object.keys(counts).filter(id => counts[id] !== items.length);
  return executor
    .select()
    .from(folders)
    .where(and(matchAnyId(folders.id, ids), matchVisibleFolders(access)));
}

/** Every folder, and the newest version that `access` sees of every asset. */
async function listArchiveItems(
  executor: Executor,
  access: ProjectAccess,
  items: Item[],
): Promise<ArchiveItem[]> {
  const assetRows = await executor
    .selectDistinctOn([assets.id], {
      id: assets.id,
      parentId: assets.folderId,
      name: VERSION_NAME,
      modifiedAt: versions.createdAt,
      versionId: versions.id,
      fileExtension: media.fileExtension,
      object: { key: media.storageKey, sizeBytes: media.sizeBytes },
    })
    .from(assets)
    .innerJoin(versions, eq(versions.assetId, assets.id))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(and(matchContainedAssets(items), matchLiveVisibleVersions(access)))
    .orderBy(assets.id, desc(versions.number));
  const assetItems = assetRows.map<ArchiveItem>(
    ({ fileExtension, ...row }) => ({
      ...row,
      type: 'asset',
      name: buildDownloadName(row.name, fileExtension),
    }),
  );
  const folderRows = uniqBy(
    [
      ...(await listConnectingFolders(executor, access, items)),
      ...items.flatMap(item => item.subtree),
    ],
    row => row.id,
  );
  const folderItems = folderRows.map<ArchiveItem>(row => ({
    ...row,
    type: 'folder',
    modifiedAt: row.createdAt,
    object: null,
  }));
  return [...folderItems, ...assetItems];
}

export async function createExportLink(
  services: Services,
  viewer: Viewer,
  projectId: string,
  request: CreateExportRequest,
): Promise<ExportLink> {
  const selection = await storeSelection(
    services,
    { viewer, permission: 'downloadOriginal' },
    projectId,
    request,
  );
  const { id, items } = selection;
  return {
    id,
    url: `/exports/${createDownloadToken(services, viewer, TOKEN_PURPOSE, id)}`,
    fileName: buildArchiveName(selection),
    mime: ZIP_MIME,
    sizeBytes: null,
    results: reviewItems(request.items, items, []).results,
  };
}

/** The contents of a ZIP link, with access checked again. */
export async function getArchiveByToken(
  services: Services,
  token: string,
): Promise<{ fileName: string; entries: ArchiveEntry[]; download: Download }> {
  const { viewer, subject } = await readDownloadToken(
    services,
    TOKEN_PURPOSE,
    token,
  );
  return services.db.transaction(async tx => {
    const selection = await loadStoredSelection(
      tx,
      { viewer, permission: 'downloadOriginal' },
      subject,
    );
    const { access, items } = selection;
    const fileName = buildArchiveName(selection);
    const archiveItems = await listArchiveItems(tx, access, items);
    return {
      fileName,
      entries: layOutArchive(archiveItems),
      download: {
        viewer,
        projectId: access.project.id,
        versionIds: archiveItems.flatMap(item => item.versionId ?? []),
        archiveName: fileName,
      },
    };
  }, READ_SNAPSHOT);
}
