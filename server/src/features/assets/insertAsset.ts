import { randomUUID } from 'node:crypto';
import { findAvailableName } from '../../../../domain/names';
import {
  buildNameColumns,
  isNameTaken,
  listTakenNameKeys,
} from '../folders/siblingNames';
import type { ProjectWrite } from '../writing/writeProject';
import { assets, versions } from './tables';

interface NewAsset {
  folderId: string;
  name: string;
  mediaId: string;
  /** Null for a share's visitor. */
  uploaderId: string | null;
}

/** Creates an asset with its first version, suffixing `name` if it is taken. Returns its id. */
export async function insertAsset(
  { tx, projectId, revision, now }: ProjectWrite,
  { folderId, name, mediaId, uploaderId }: NewAsset,
): Promise<string> {
  const assetId = randomUUID();
  const versionId = randomUUID();
  const availableName = (await isNameTaken(tx, folderId, name))
    ? findAvailableName(name, 'asset', await listTakenNameKeys(tx, folderId))
    : name;
  await tx.insert(assets).values({
    id: assetId,
    projectId,
    folderId,
    versionId,
    ...buildNameColumns(availableName),
    uploaderId,
    revision,
    createdAt: now,
    updatedAt: now,
  });
  await tx.insert(versions).values({
    id: versionId,
    assetId,
    mediaId,
    number: 1,
    uploaderId,
    createdAt: now,
  });
  return assetId;
}
