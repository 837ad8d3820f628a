import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { canDeleteItem, isTeamRole } from '../../../../domain/permissions';
import type {
  Deletion,
  TrashPage,
  TrashQuery,
} from '../../../../domain/schemas/items';
import type { MediaKind } from '../../../../domain/schemas/media';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import {
  createRefusalError,
  requireProjectAccess,
  type ProjectAccess,
} from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { assets, versions } from '../assets/tables';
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
  kind: MediaKind | null;
  thumbKey: string | null;
  deletedByName: string | null;
}

const parents = alias(folders, 'parents');

/** Newest first. */
export function listTrashRows(
  executor: Executor,
  projectId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<TrashRow[]> {
  return executor
    .select({
      deletion: deletions,
      name: sql<string>`coalesce(${assets.name}, ${folders.name})`,
      parent: { id: parents.id, name: parents.name, path: parents.path },
      kind: media.kind,
      thumbKey: media.thumbKey,
      deletedByName: users.displayName,
    })
    .from(deletions)
    .leftJoin(assets, eq(assets.id, deletions.itemId))
    .leftJoin(folders, eq(folders.id, deletions.itemId))
    .innerJoin(
      parents,
      eq(parents.id, sql`coalesce(${assets.folderId}, ${folders.parentId})`),
    )
    .leftJoin(versions, eq(versions.id, assets.versionId))
    .leftJoin(media, eq(media.id, versions.mediaId))
    .leftJoin(users, eq(users.id, deletions.deletedBy))
    .where(and(eq(deletions.projectId, projectId), condition))
    .orderBy(desc(deletions.sequence))
    .limit(limit);
}

export function canRestore(
  { permissions, viewer }: ProjectAccess,
  deletion: DeletionRow,
): boolean {
  return canDeleteItem(permissions, deletion.ownerId === viewer.userId);
}

function toDeletionRecord(
  access: ProjectAccess,
  { deletion, parent, kind, ...row }: TrashRow,
): Deletion {
  const purgeAtMs = deletion.createdAt.getTime() + TRASH_RETENTION_MS;
  return {
    ...row,
    id: deletion.id,
    kind: kind ?? 'folder',
    parentName: parent.name,
    descendantCount: deletion.descendantCount,
    deletedAt: deletion.createdAt.toISOString(),
    purgeAt: new Date(purgeAtMs).toISOString(),
    canRestore: canRestore(access, deletion),
  };
}

export async function listTrash(
  { db }: Services,
  viewer: UserViewer,
  projectId: string,
  { cursor, limit }: TrashQuery,
): Promise<TrashPage> {
  const access = await requireProjectAccess(db, viewer, projectId);
  // Unlike `organize`, this permission identifies the team in an archived project too.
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
