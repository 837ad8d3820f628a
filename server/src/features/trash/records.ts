import { and, desc, eq, lt, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import { canDeleteItem, isTeamRole } from '../../../../domain/permissions';
import type {
  Deletion,
  TrashPage,
  TrashQuery,
} from '../../../../domain/schemas/items';
import type { MediaKind } from '../../../../domain/schemas/media';
import { canRemoveVersion } from '../../../../domain/versions';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import {
  createRefusalError,
  requireProjectAccess,
  type ProjectAccess,
} from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import {
  assets,
  versions,
  type AssetRow,
  VERSION_THUMB_KEY,
} from '../assets/tables';
import { comments } from '../comments/tables';
import { folders, type FolderRow } from '../folders/tables';
import { media } from '../media/tables';
import { users } from '../users/tables';
import { deletions, type DeletionRow } from './tables';

export const TRASH_RETENTION_MS = 30 * 24 * 3_600_000;

export interface TrashRow {
  deletion: DeletionRow;
  name: string;
  /** The folder that held the item. It may have been deleted since. */
  parent: Pick<FolderRow, 'id' | 'name' | 'path'>;
  /** The deleted asset, or the asset of a removed version. */
  asset: Pick<AssetRow, 'id' | 'uploaderId' | 'deletionId'> | null;
  version: Deletion['version'];
  kind: MediaKind | null;
  thumbKey: string | null;
  deletedByName: string | null;
}

const parents = alias(folders, 'parents');
const removedVersions = alias(versions, 'removed_versions');

/** Newest first. */
export function listTrashRows(
  executor: Executor,
  projectId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<TrashRow[]> {
  const commentCount = executor.$count(
    comments,
    and(eq(comments.versionId, removedVersions.id), not(comments.deleted)),
  );
  return executor
    .select({
      deletion: deletions,
      name: sql<string>`coalesce(${assets.name}, ${folders.name})`,
      parent: { id: parents.id, name: parents.name, path: parents.path },
      asset: {
        id: assets.id,
        uploaderId: assets.uploaderId,
        deletionId: assets.deletionId,
      },
      version: { number: removedVersions.number, commentCount },
      kind: media.kind,
      thumbKey: VERSION_THUMB_KEY,
      deletedByName: users.displayName,
    })
    .from(deletions)
    .leftJoin(removedVersions, eq(removedVersions.id, deletions.itemId))
    .leftJoin(
      assets,
      eq(
        assets.id,
        sql`coalesce(${removedVersions.assetId}, ${deletions.itemId})`,
      ),
    )
    .leftJoin(folders, eq(folders.id, deletions.itemId))
    .innerJoin(
      parents,
      eq(parents.id, sql`coalesce(${assets.folderId}, ${folders.parentId})`),
    )
    .leftJoin(
      versions,
      eq(
        versions.id,
        sql`coalesce(${removedVersions.id}, ${assets.versionId})`,
      ),
    )
    .leftJoin(media, eq(media.id, versions.mediaId))
    .leftJoin(users, eq(users.id, deletions.deletedBy))
    .where(and(eq(deletions.projectId, projectId), condition))
    .orderBy(desc(deletions.sequence))
    .limit(limit);
}

export function canRestore(
  { permissions, viewer: { userId } }: ProjectAccess,
  { deletion: { ownerId }, asset, version }: TrashRow,
): boolean {
  return version && asset
    ? canRemoveVersion({ userId, permissions }, asset.uploaderId, ownerId)
    : canDeleteItem(permissions, ownerId === userId);
}

function toDeletionRecord(access: ProjectAccess, row: TrashRow): Deletion {
  const { deletion, parent, kind } = row;
  const purgeAtMs = deletion.createdAt.getTime() + TRASH_RETENTION_MS;
  return {
    ...pick(row, ['name', 'version', 'thumbKey', 'deletedByName']),
    id: deletion.id,
    kind: kind ?? 'folder',
    parentName: parent.name,
    descendantCount: deletion.descendantCount,
    deletedAt: deletion.createdAt.toISOString(),
    purgeAt: new Date(purgeAtMs).toISOString(),
    canRestore: canRestore(access, row),
  };
}

export async function listTrash(
  { db }: Services,
  viewer: UserViewer,
  projectId: string,
  { cursor, limit }: TrashQuery,
): Promise<TrashPage> {
  const access = await requireProjectAccess(db, viewer, projectId);
  if (!isTeamRole(access.role)) {
    throw createRefusalError(access, 'organize');
  }
  const isAfterCursor = cursor ? lt(deletions.sequence, cursor) : undefined;
  const rows = await listTrashRows(db, projectId, isAfterCursor, limit + 1);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => toDeletionRecord(access, row)),
    nextCursor: lastRow?.deletion.sequence ?? null,
  };
}
