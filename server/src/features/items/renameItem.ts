import type { NamedItem } from '../../../../domain/schemas/items';
import { toNameKey } from '../../../../domain/text';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { createNameConflictError, isNameTaken } from '../folders/siblingNames';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { loadItems } from './loadItems';
import { placeItems } from './placeItems';
import { createRootFolderError } from './reviewItems';
import { clearVersionNames } from './versionNames';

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
    await clearVersionNames(write.tx, [item.id]);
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
