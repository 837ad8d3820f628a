import { assignAvailableNames } from '../../../../domain/names';
import type { BulkResult } from '../../../../domain/schemas/common';
import type { PlaceItemsRequest } from '../../../../domain/schemas/items';
import { createInvalidInputError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { getLiveFolderRow } from '../folders/records';
import { listTakenNameKeys } from '../folders/siblingNames';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { loadItems, type Item } from './loadItems';
import { placeItems } from './placeItems';
import {
  createNestingRule,
  createUniqueNameRule,
  refuseRoot,
  reviewItems,
} from './reviewItems';

async function applyMove(
  write: AuthorizedWrite,
  { items: refs, folderId, keepBoth }: PlaceItemsRequest,
): Promise<BulkResult> {
  const { tx, access, projectId } = write;
  const destination = await getLiveFolderRow(tx, folderId);
  if (destination.projectId !== projectId) {
    // Throws 404 first for a folder that the viewer cannot see.
    await requireProjectAccess(tx, access.viewer, destination.projectId);
    throw createInvalidInputError(
      'Items can only be moved within their project. Copy them instead.',
    );
  }

  const takenKeys = await listTakenNameKeys(tx, folderId);
  const refuseTakenName = createUniqueNameRule(takenKeys);
  const isInDestination = (item: Item): boolean =>
    item.ancestorIds.at(-1) === folderId;
  const { acceptedItems, results } = reviewItems(
    refs,
    await loadItems(tx, access, refs),
    [
      refuseRoot,
      createNestingRule(destination),
      item =>
        keepBoth || isInDestination(item) ? null : refuseTakenName(item),
    ],
  );

  const placements = acceptedItems
    .filter(item => !isInDestination(item))
    .map(item => ({ ...item, parentId: folderId }));
  await placeItems(write, assignAvailableNames(placements, takenKeys));
  return { results };
}

export function moveItems(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  request: PlaceItemsRequest,
): Promise<BulkResult> {
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'organize', event: 'item.moved' },
    write => applyMove(write, request),
  );
}
