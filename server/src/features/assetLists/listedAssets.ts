import { eq, sql } from 'drizzle-orm';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import { isTeamRole } from '../../../../domain/permissions';
import type { Asset } from '../../../../domain/schemas/assets';
import { getVersionName } from '../../../../domain/versions';
import type { Executor } from '../../platform/database';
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

/** Each asset once, in the order of the selection. */
export async function listSelectedAssets(
  executor: Executor,
  { access, items }: Selection,
): Promise<ListedAsset[]> {
  const rows = await executor
    .select({
      id: assets.id,
      path: selectFolderNames(sql`folders.path || folders.id`),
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
  const entries = rows.flatMap(
    ({ id, path, uploadedName, fileExtension }): ListedAsset[] => {
      const asset = recordsById[id];
      if (!asset) {
        return [];
      }
      // The team may have renamed a file to keep its first name from reviewers.
      const name =
        (isTeamRole(access.role) && uploadedName) ||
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
