import { randomUUID } from 'node:crypto';
import { and, desc, eq, lt } from 'drizzle-orm';
import type {
  CreateExportRequest,
  ExportLink,
  ItemRef,
} from '../../../../domain/schemas/items';
import type { Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  requireProjectAccess,
  type ProjectAccess,
} from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { matchLiveVisibleVersions } from '../assets/records';
import { assets, versions } from '../assets/tables';
import { buildDownloadName } from '../downloads/downloadName';
import {
  createDownloadToken,
  readDownloadToken,
} from '../downloads/downloadTokens';
import {
  loadItems,
  matchContainedAssets,
  READ_SNAPSHOT,
  type Item,
} from '../items/loadItems';
import { assertExpandedLimit, reviewItems } from '../items/reviewItems';
import { media } from '../media/tables';
import {
  layOutArchive,
  toPortableName,
  type ArchiveEntry,
  type ArchiveItem,
} from './archiveLayout';
import { exportSelections, type ExportSelectionRow } from './tables';

export const ZIP_MIME = 'application/zip';
const TOKEN_PURPOSE = 'export';
/** Longer than the life of a download token. */
const SELECTION_RETENTION_MS = 24 * 3_600_000;

async function getSelection(
  executor: Executor,
  id: string,
): Promise<ExportSelectionRow> {
  const [row] = await executor
    .select()
    .from(exportSelections)
    .where(eq(exportSelections.id, id));
  if (!row) {
    throw createNotFoundError('export');
  }
  return row;
}

function buildArchiveName(
  { viewer, project }: ProjectAccess,
  items: Item[],
): string {
  const onlyFolder = items.length === 1 ? items[0]?.subtree[0] : undefined;
  const collectionName =
    viewer.kind === 'visitor' ? viewer.share.title : project.name;
  return `${toPortableName(onlyFolder?.name ?? collectionName)}.zip`;
}

async function loadExportableItems(
  executor: Executor,
  viewer: Viewer,
  projectId: string,
  refs: ItemRef[],
): Promise<{ access: ProjectAccess; items: Item[] }> {
  const access = await requireProjectAccess(
    executor,
    viewer,
    projectId,
    'downloadOriginal',
  );
  const items = await loadItems(executor, access, refs);
  if (items.length === 0) {
    throw createNotFoundError('item');
  }
  assertExpandedLimit(items, 'An export');
  return { access, items };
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
      name: assets.name,
      modifiedAt: versions.createdAt,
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
  const folderRows = new Set(items.flatMap(item => item.subtree));
  const folderItems = [...folderRows].map<ArchiveItem>(row => ({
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
  { items: refs, baseExportId }: CreateExportRequest,
): Promise<ExportLink> {
  const { db, clock } = services;
  const baseRefs = baseExportId
    ? (await getSelection(db, baseExportId)).items
    : [];
  const { access, items } = await loadExportableItems(db, viewer, projectId, [
    ...baseRefs,
    ...refs,
  ]);

  const id = randomUUID();
  const now = clock.now();
  await db.insert(exportSelections).values({
    id,
    projectId,
    items: items.map(item => ({ type: item.type, id: item.id })),
    createdAt: now,
  });
  const cutoff = new Date(now.getTime() - SELECTION_RETENTION_MS);
  await db
    .delete(exportSelections)
    .where(lt(exportSelections.createdAt, cutoff));
  return {
    id,
    url: `/exports/${createDownloadToken(services, viewer, TOKEN_PURPOSE, id)}`,
    fileName: buildArchiveName(access, items),
    mime: ZIP_MIME,
    sizeBytes: null,
    results: reviewItems(refs, items, []).results,
  };
}

/** The contents of a ZIP link, with access checked again. */
export async function getArchiveByToken(
  services: Services,
  token: string,
): Promise<{ fileName: string; entries: ArchiveEntry[] }> {
  const { viewer, subject } = await readDownloadToken(
    services,
    TOKEN_PURPOSE,
    token,
  );
  return services.db.transaction(async tx => {
    const selection = await getSelection(tx, subject);
    const { access, items } = await loadExportableItems(
      tx,
      viewer,
      selection.projectId,
      selection.items,
    );
    return {
      fileName: buildArchiveName(access, items),
      entries: layOutArchive(await listArchiveItems(tx, access, items)),
    };
  }, READ_SNAPSHOT);
}
