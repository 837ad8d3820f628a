import { and, eq, not } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { toNameKey } from '../../../../domain/text';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { assertPermission, listProjectAccess } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { assets, versions, type AssetRow } from '../assets/tables';
import { folders } from '../folders/tables';

interface Destination {
  folderId: string;
  assetId?: string | null;
}

export function createDestinationGoneError({
  assetId,
}: Pick<Destination, 'assetId'>): HttpError {
  const noun = assetId ? 'asset' : 'folder';
  return new HttpError(
    404,
    `${noun}_deleted`,
    `The ${noun} was deleted, or you no longer have access to it.`,
  );
}

/** The live asset that receives a version sent to `assetId`: itself, or the stack that it has joined. */
export async function getDestinationAsset(
  executor: Executor,
  assetId: string,
): Promise<Pick<AssetRow, 'id' | 'projectId'>> {
  // An asset that stacking has emptied keeps its `versionId`.
  const requested = alias(assets, 'requested');
  const [asset] = await executor
    .select({ id: assets.id, projectId: assets.projectId })
    .from(requested)
    .innerJoin(versions, eq(versions.id, requested.versionId))
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(and(eq(requested.id, assetId), not(assets.deleted)));
  if (!asset) {
    throw createDestinationGoneError({ assetId });
  }
  return asset;
}

export async function findAssetIdByName(
  executor: Executor,
  folderId: string,
  name: string,
): Promise<string | undefined> {
  const [asset] = await executor
    .select({ id: assets.id })
    .from(assets)
    .where(
      and(
        eq(assets.folderId, folderId),
        eq(assets.nameKey, toNameKey(name)),
        not(assets.deleted),
      ),
    );
  return asset?.id;
}

/** The project of the live folder, or of the live asset for a new version. It does not check access. */
export async function getDestinationProjectId(
  executor: Executor,
  destination: Destination,
): Promise<string> {
  const { assetId, folderId } = destination;
  if (assetId) {
    return (await getDestinationAsset(executor, assetId)).projectId;
  }
  const [folder] = await executor
    .select({ projectId: folders.projectId })
    .from(folders)
    .where(and(eq(folders.id, folderId), not(folders.deleted)));
  if (!folder) {
    throw createDestinationGoneError(destination);
  }
  return folder.projectId;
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
