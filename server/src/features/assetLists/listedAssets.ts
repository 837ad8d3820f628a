import { eq, sql } from 'drizzle-orm';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import { isTeamRole } from '../../../../domain/permissions';
import type { Asset } from '../../../../domain/schemas/assets';
import { getVersionName } from '../../../../domain/versions';
import { matchAnyId, type Executor } from '../../platform/database';
import { listViewerAccess } from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { listAssetRecords } from '../assets/records';
import { assets, versions } from '../assets/tables';
import { buildDownloadName } from '../downloads/downloadName';
import type { Selection } from '../exports/selections';
import { selectFolderNames } from '../folders/records';
import { folders } from '../folders/tables';
import { matchContainedAssets } from '../items/loadItems';
import { media } from '../media/tables';

const PATH_COLLATOR = new Intl.Collator('en', { numeric: true });

export interface ListedAsset {
  asset: Asset;
  /** From below the project's root down. */
  folderNames: string[];
  /** The name of the newest version's file on the camera card, by which an editing program relinks it. */
  fileName: string;
}

function compareByPath(first: ListedAsset, second: ListedAsset): number {
  return (
    PATH_COLLATOR.compare(
      first.folderNames.join('/'),
      second.folderNames.join('/'),
    ) || PATH_COLLATOR.compare(first.asset.name, second.asset.name)
  );
}

/**
 * The `mediaIds` whose oldest version is in a project where `viewer` is on the team. A rename may
 * keep the uploaded name from reviewers, or from those who see only a copy of a private file.
 */
async function filterTeamMediaIds(
  executor: Executor,
  viewer: Viewer,
  mediaIds: string[],
): Promise<Set<string>> {
  const origins = await executor
    .selectDistinctOn([versions.mediaId], {
      mediaId: versions.mediaId,
      projectId: assets.projectId,
    })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(matchAnyId(versions.mediaId, uniq(mediaIds)))
    .orderBy(versions.mediaId, versions.createdAt);
  const accessList = await listViewerAccess(
    executor,
    viewer,
    uniq(origins.map(({ projectId }) => projectId)),
  );
  const teamProjectIds = accessList
    .filter(({ role }) => isTeamRole(role))
    .map(({ project }) => project.id);
  return new Set(
    origins
      .filter(({ projectId }) => teamProjectIds.includes(projectId))
      .map(({ mediaId }) => mediaId),
  );
}

/** Each asset once, in the order of the selection. */
export async function listSelectedAssets(
  executor: Executor,
  { access, items }: Selection,
): Promise<ListedAsset[]> {
  const rows = await executor
    .select({
      id: assets.id,
      path: selectFolderNames(sql`folders.path || folders.id`),
      mediaId: media.id,
      uploadedName: media.uploadedName,
      fileExtension: media.fileExtension,
    })
    .from(assets)
    .innerJoin(folders, eq(folders.id, assets.folderId))
    .innerJoin(versions, eq(versions.id, assets.versionId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(matchContainedAssets(items));
  const recordsById = keyBy(
    await listAssetRecords(
      executor,
      access,
      rows.map(row => row.id),
    ),
    asset => asset.id,
  );
  const teamMediaIds = await filterTeamMediaIds(
    executor,
    access.viewer,
    rows.map(row => row.mediaId),
  );
  const entries = rows.flatMap(
    ({ id, path, mediaId, uploadedName, fileExtension }): ListedAsset[] => {
      const asset = recordsById[id];
      if (!asset) {
        return [];
      }
      const name =
        (teamMediaIds.has(mediaId) && uploadedName) ||
        getVersionName(asset, asset);
      return [
        {
          asset,
          folderNames: path.slice(1),
          fileName: buildDownloadName(name, fileExtension),
        },
      ];
    },
  );

  const entriesById = keyBy(entries, ({ asset }) => asset.id);
  const entriesByFolderId = groupBy(entries, ({ asset }) => asset.folderId);
  return uniq(
    items.flatMap(
      ({ id, subtree }) =>
        entriesById[id] ??
        subtree
          .flatMap(folder => entriesByFolderId[folder.id] ?? [])
          .sort(compareByPath),
    ),
  );
}
