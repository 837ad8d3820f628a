import { MAX_FOLDER_DEPTH } from '../../../../domain/limits';
import type {
  CreateFolderRequest,
  Folder,
} from '../../../../domain/schemas/folders';
import { getOnlyRow } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { writeProjectAs } from '../writing/writeProject';
import { getLiveFolderRow, toFolderRecord } from './records';
import {
  buildNameColumns,
  createNameConflictError,
  isNameTaken,
} from './siblingNames';
import { folders } from './tables';

export function createTooDeepError(): HttpError {
  return new HttpError(
    400,
    'too_deep',
    `Folders can be nested up to ${MAX_FOLDER_DEPTH} deep.`,
  );
}

export async function createFolder(
  services: Services,
  viewer: UserViewer,
  { parentId, name }: CreateFolderRequest,
): Promise<Folder> {
  const { projectId } = await getLiveFolderRow(services.db, parentId);
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'organize', event: 'folder.created' },
    async ({ tx, revision, now }) => {
      // Read again under the lock: the parent may have been moved or deleted meanwhile.
      const parent = await getLiveFolderRow(tx, parentId);
      const path = [...parent.path, parent.id];
      if (path.length > MAX_FOLDER_DEPTH) {
        throw createTooDeepError();
      }
      if (await isNameTaken(tx, parentId, name)) {
        throw createNameConflictError(name);
      }
      const rows = await tx
        .insert(folders)
        .values({
          projectId,
          parentId,
          ...buildNameColumns(name),
          path,
          creatorId: viewer.userId,
          revision,
          createdAt: now,
        })
        .returning();
      return toFolderRecord(getOnlyRow(rows));
    },
  );
}
