import { and, eq, not } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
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
