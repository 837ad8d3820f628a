import { and, eq, not } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { assertPermission, listProjectAccess } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { assets } from '../assets/tables';
import { folders } from '../folders/tables';

interface Destination {
  folderId: string;
  assetId?: string | null;
}

export function createDestinationGoneError({
  assetId,
}: Destination): HttpError {
  const noun = assetId ? 'asset' : 'folder';
  return new HttpError(
    404,
    `${noun}_deleted`,
    `The ${noun} was deleted, or you no longer have access to it.`,
  );
}

/** The project of the live folder, or of the live asset for a new version. It does not check access. */
export async function getDestinationProjectId(
  executor: Executor,
  destination: Destination,
): Promise<string> {
  const { assetId, folderId } = destination;
  const table = assetId ? assets : folders;
  const [row] = await executor
    .select({ projectId: table.projectId })
    .from(table)
    .where(and(eq(table.id, assetId ?? folderId), not(table.deleted)));
  if (!row) {
    throw createDestinationGoneError(destination);
  }
  return row.projectId;
}

export async function assertCanUpload(
  executor: Executor,
  viewer: UserViewer,
  destination: Destination,
): Promise<void> {
  const projectId = await getDestinationProjectId(executor, destination);
  const [access] = await listProjectAccess(executor, [viewer], projectId);
  if (!access) {
    throw createDestinationGoneError(destination);
  }
  assertPermission(access, 'upload');
}
