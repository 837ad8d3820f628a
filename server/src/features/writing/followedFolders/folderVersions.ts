import { eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../platform/database';
import { matchReceivedVersion } from '../../access/followedAssets';
import { assets, versions } from '../../assets/tables';
import { captionLinks } from '../../captions/tables';
import { folders } from '../../folders/tables';

export interface FolderVersion {
  /** The asset's id. */
  id: string;
  name: string;
  versionId: string;
  /** The asset's folder and all its ancestors. */
  folderIds: string[];
  /** The newest version of a live asset, unless a visitor uploaded it or its captions are kept off shares. */
  isAdmissible: boolean;
}

/** Every version, deleted or not, of the assets that match `condition`. */
export function listFolderVersions(
  executor: Executor,
  condition: SQL | undefined,
): Promise<FolderVersion[]> {
  return executor
    .select({
      id: assets.id,
      name: assets.name,
      versionId: versions.id,
      folderIds: sql<string[]>`to_json(${folders.path} || ${folders.id})`,
      isAdmissible: sql<boolean>`${versions.id} = ${assets.versionId} and not ${assets.deleted}
        and not ${matchReceivedVersion(versions.id)}
        and not exists (
          select from ${captionLinks}
          where ${captionLinks.fileVersionId} = ${versions.id} and ${captionLinks.state} in ('pending', 'withheld')
        )`,
    })
    .from(assets)
    .innerJoin(folders, eq(folders.id, assets.folderId))
    .innerJoin(versions, eq(versions.assetId, assets.id))
    .where(condition);
}
