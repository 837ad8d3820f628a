import { eq } from 'drizzle-orm';
import type { NamedItem } from '../../../../domain/schemas/items';
import { toNameKey } from '../../../../domain/text';
import type { Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { versions } from '../assets/tables';
import { createNameConflictError, isNameTaken } from '../folders/siblingNames';
import { shareAssets } from '../shares/tables';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { loadItems } from './loadItems';
import { placeItems } from './placeItems';
import { createRootFolderError } from './reviewItems';

/** A new name also holds for the asset's existing versions, in downloads and shares. */
async function clearVersionNames(tx: Executor, assetId: string): Promise<void> {
  await tx
    .update(versions)
    .set({ name: null })
    .where(eq(versions.assetId, assetId));
  await tx
    .update(shareAssets)
    .set({ formerAssetName: null })
    .where(eq(shareAssets.assetId, assetId));
}

async function applyRename(
  write: AuthorizedWrite,
  renamed: NamedItem,
): Promise<NamedItem> {
  const [item] = await loadItems(write.tx, write.access, [renamed]);
  if (!item) {
    throw createNotFoundError('item');
  }
  const parentId = item.ancestorIds.at(-1);
  if (!parentId) {
    throw createRootFolderError();
  }
  const keepsNameKey = toNameKey(renamed.name) === toNameKey(item.name);
  if (!keepsNameKey && (await isNameTaken(write.tx, parentId, renamed.name))) {
    throw createNameConflictError(renamed.name);
  }
  await placeItems(write, [{ ...renamed, parentId }]);
  if (renamed.name !== item.name) {
    await clearVersionNames(write.tx, item.id);
  }
  return renamed;
}

export function renameItem(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  renamed: NamedItem,
): Promise<NamedItem> {
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'organize', event: 'item.renamed' },
    write => applyRename(write, renamed),
  );
}
