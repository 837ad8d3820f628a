import { randomUUID } from 'node:crypto';
import { and, not } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { groupToMap } from '../../../../domain/groupToMap';
import { MAX_FOLDER_DEPTH } from '../../../../domain/limits';
import {
  findAvailableName,
  sanitizeUploadName,
} from '../../../../domain/names';
import type { CreateFolderTreeRequest } from '../../../../domain/schemas/folders';
import { matchAnyId, type Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { assets } from '../assets/tables';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { createTooDeepError } from './createFolder';
import { getLiveFolderRow } from './records';
import { buildNameColumns } from './siblingNames';
import { folders, type FolderRow } from './tables';

type FolderNode = Pick<FolderRow, 'id' | 'path'>;

/** A requested path, and the deepest of its folders that has been resolved. */
interface PathCursor {
  names: string[];
  folder: FolderNode;
}

async function mapAssetNameKeys(
  tx: Executor,
  folderIds: string[],
): Promise<Map<string, Set<string>>> {
  const rows = await tx
    .select({ folderId: assets.folderId, nameKey: assets.nameKey })
    .from(assets)
    .where(and(matchAnyId(assets.folderId, folderIds), not(assets.deleted)));
  return new Map(
    [...groupToMap(rows, row => row.folderId)].map(([folderId, group]) => [
      folderId,
      new Set(group.map(row => row.nameKey)),
    ]),
  );
}

/** Moves each cursor to its folder at `depth`, and creates those that are missing. */
async function advanceCursors(
  { tx, access, projectId, revision, now }: AuthorizedWrite,
  cursors: PathCursor[],
  depth: number,
): Promise<void> {
  const parentIds = uniq(cursors.map(cursor => cursor.folder.id));
  const assetNameKeys = await mapAssetNameKeys(tx, parentIds);
  const childRows = await tx
    .select()
    .from(folders)
    .where(and(matchAnyId(folders.parentId, parentIds), not(folders.deleted)));
  const children = new Map<string, FolderNode>(
    childRows.map(row => [`${row.parentId}/${row.nameKey}`, row]),
  );

  const newRows: (typeof folders.$inferInsert)[] = [];
  for (const cursor of cursors) {
    const { id: parentId, path } = cursor.folder;
    // Only assets count as taken, so a repeated request finds the numbered folder again.
    const nameColumns = buildNameColumns(
      findAvailableName(
        sanitizeUploadName(cursor.names[depth] ?? ''),
        'folder',
        assetNameKeys.get(parentId) ?? new Set(),
      ),
    );
    const key = `${parentId}/${nameColumns.nameKey}`;
    cursor.folder = children.get(key) ?? {
      id: randomUUID(),
      path: [...path, parentId],
    };
    if (!children.has(key)) {
      children.set(key, cursor.folder);
      newRows.push({
        ...cursor.folder,
        ...nameColumns,
        projectId,
        parentId,
        creatorId: access.viewer.userId,
        revision,
        createdAt: now,
      });
    }
  }
  if (newRows.length > 0) {
    await tx.insert(folders).values(newRows);
  }
}

/** Merges into folders of the same name, so it is idempotent. Returns the last folder id of each path. */
export async function createFolderTree(
  services: Services,
  viewer: UserViewer,
  { parentId, paths }: CreateFolderTreeRequest,
): Promise<string[]> {
  const { projectId } = await getLiveFolderRow(services.db, parentId);
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'organize', event: 'folder.created' },
    async write => {
      const folder = await getLiveFolderRow(write.tx, parentId);
      const levelCount = Math.max(0, ...paths.map(names => names.length));
      if (folder.path.length + levelCount > MAX_FOLDER_DEPTH) {
        throw createTooDeepError();
      }
      const cursors = paths.map((names): PathCursor => ({ names, folder }));
      for (let depth = 0; depth < levelCount; depth += 1) {
        await advanceCursors(
          write,
          cursors.filter(({ names }) => names.length > depth),
          depth,
        );
      }
      return cursors.map(cursor => cursor.folder.id);
    },
  );
}
