import { eq } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { listProjectAccess } from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { folders } from '../folders/tables';
import { createDestinationGoneError } from './destination';
import type { UploadRow } from './tables';

/** Stops a transfer whose sender has lost the project. A deleted destination doesn't, since Undo may restore it. */
export async function assertProjectVisible(
  executor: Executor,
  viewer: Viewer,
  upload: UploadRow,
): Promise<void> {
  const [folder] = await executor
    .select({ projectId: folders.projectId })
    .from(folders)
    .where(eq(folders.id, upload.folderId));
  if (
    folder &&
    (await listProjectAccess(executor, [viewer], folder.projectId)).length === 0
  ) {
    throw createDestinationGoneError(upload);
  }
}
