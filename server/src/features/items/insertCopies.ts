import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { AssetFields } from '../../../../domain/fieldPatch';
import type { Executor } from '../../platform/database';
import { assets, versions, type VersionRow } from '../assets/tables';
import { reconcileCaptions } from '../captions/reconcileCaptions';
import {
  buildFieldSearchKey,
  listAssignableUserIds,
  retainValidValues,
} from '../fields/customValues';
import { listFieldRows } from '../fields/records';
import { buildNameColumns } from '../folders/siblingNames';
import type { FolderRow } from '../folders/tables';
import { refreshTitleSearchKeys } from '../versions/refreshTitleSearchKeys';
import type { AuthorizedWrite } from '../writing/writeProject';
import { matchContainedAssets, type Item } from './loadItems';

export interface SourceAsset
  extends AssetFields, Pick<VersionRow, 'posterFrame' | 'thumbnails'> {
  id: string;
  folderId: string;
  name: string;
  /** Of the newest version. */
  mediaId: string;
  versionName: string | null;
}

type FolderCopy = Pick<FolderRow, 'id' | 'parentId' | 'path' | 'name'>;

export function listSourceAssets(
  executor: Executor,
  items: Item[],
): Promise<SourceAsset[]> {
  const { id, folderId, name, status, rating, tags, custom } = assets;
  return executor
    .select({
      id,
      folderId,
      name,
      status,
      rating,
      tags,
      custom,
      mediaId: versions.mediaId,
      versionName: versions.name,
      posterFrame: versions.posterFrame,
      thumbnails: versions.thumbnails,
    })
    .from(assets)
    .innerJoin(versions, eq(versions.id, assets.versionId))
    .where(matchContainedAssets(items));
}

async function insertFolders(
  { tx, projectId, revision, now, access }: AuthorizedWrite,
  copies: FolderCopy[],
): Promise<void> {
  const rows = copies.map(copy => ({
    ...copy,
    ...buildNameColumns(copy.name),
  }));
  await tx.execute(sql`
    insert into folders (id, parent_id, path, name, name_key, search_key,
      project_id, creator_id, revision, created_at)
    select copied.*, ${projectId}, ${access.viewer.userId}, ${revision}, ${now.toISOString()}
    from json_to_recordset(${JSON.stringify(rows)}::json) as copied(
      id uuid, "parentId" uuid, path uuid[], name text, "nameKey" text, "searchKey" text)`);
}

async function insertAssets(
  write: AuthorizedWrite,
  copies: SourceAsset[],
): Promise<void> {
  const { tx, projectId, revision, now, access } = write;
  const fields = await listFieldRows(tx, [access.project.workspaceId]);
  const userIds = await listAssignableUserIds(write);
  const rows = copies.map(copy => {
    const custom = retainValidValues(copy.custom, fields, userIds);
    return {
      ...copy,
      ...buildNameColumns(copy.name),
      custom,
      fieldSearchKey: buildFieldSearchKey({ tags: copy.tags, custom }, fields),
      versionId: randomUUID(),
    };
  });
  const { userId } = access.viewer;
  const timestamp = now.toISOString();
  await tx.execute(sql`
    with copied as (
      select * from json_to_recordset(${JSON.stringify(rows)}::json) as (
        id uuid, "folderId" uuid, "versionId" uuid, "mediaId" uuid, "versionName" text, name text, "nameKey" text,
        "searchKey" text, "fieldSearchKey" text, status text, rating int, tags jsonb, custom jsonb,
        "posterFrame" int, thumbnails jsonb)
    ), inserted_assets as (
      insert into assets (id, folder_id, version_id, name, name_key, search_key, field_search_key,
        status, rating, tags, custom, project_id, uploader_id, revision, created_at, updated_at)
      select id, "folderId", "versionId", name, "nameKey", "searchKey", "fieldSearchKey",
        status, rating, tags, custom, ${projectId}, ${userId}, ${revision}, ${timestamp}, ${timestamp}
      from copied
    )
    insert into versions (id, asset_id, media_id, name, poster_frame, thumbnails, number, uploader_id, created_at)
    select "versionId", id, "mediaId", "versionName", "posterFrame", thumbnails, 1, ${userId}, ${timestamp} from copied`);
  await refreshTitleSearchKeys(
    tx,
    copies.flatMap(({ id, versionName }) => (versionName ? id : [])),
  );
}

/** Copies `items` into `destination` under their `name`s. Assets outside `items` are skipped. */
export async function insertCopies(
  write: AuthorizedWrite,
  destination: FolderRow,
  items: Item[],
  sourceAssets: SourceAsset[],
): Promise<void> {
  const itemNames = new Map(items.map(item => [item.id, item.name]));
  const folderCopies = new Map<string | null, FolderCopy>();
  for (const folder of items.flatMap(item => item.subtree)) {
    const parent = folderCopies.get(folder.parentId) ?? destination;
    folderCopies.set(folder.id, {
      id: randomUUID(),
      parentId: parent.id,
      path: [...parent.path, parent.id],
      name: itemNames.get(folder.id) ?? folder.name,
    });
  }
  const assetCopies = sourceAssets.flatMap(asset => {
    const parent = itemNames.has(asset.id)
      ? destination
      : folderCopies.get(asset.folderId);
    const name = itemNames.get(asset.id) ?? asset.name;
    return parent
      ? { ...asset, id: randomUUID(), folderId: parent.id, name }
      : [];
  });
  await insertFolders(write, [...folderCopies.values()]);
  await insertAssets(write, assetCopies);
  await reconcileCaptions(write);
}
