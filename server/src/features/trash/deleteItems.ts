import { randomUUID } from 'node:crypto';
import { sql, type Column } from 'drizzle-orm';
import { canDeleteItem } from '../../../../domain/permissions';
import type { DeleteResult, ItemRef } from '../../../../domain/schemas/items';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  createRefusalError,
  type ProjectAccess,
} from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { assets } from '../assets/tables';
import { reconcileCaptions } from '../captions/reconcileCaptions';
import { folders } from '../folders/tables';
import { countFolderLevels, loadItems, type Item } from '../items/loadItems';
import { refuseRoot, reviewItems, type ItemRule } from '../items/reviewItems';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { stampDiscussions } from '../writing/stampDiscussions';
import { recordDeletions } from './recordTrashChange';
import { measureShareImpact } from './shareImpact';

type DeletedItem = Item & { deletionId: string };

function createOwnershipRule(access: ProjectAccess): ItemRule {
  return ({ type, ownerId }) => {
    if (canDeleteItem(access.permissions, ownerId === access.viewer.userId)) {
      return null;
    }
    return type === 'asset'
      ? createRefusalError(access, 'deleteAny')
      : new HttpError(
          403,
          'forbidden',
          'Only admins can delete a folder that someone else made or added to.',
        );
  };
}

async function insertDeletions(
  { tx, projectId, revision, now, access }: AuthorizedWrite,
  items: DeletedItem[],
): Promise<void> {
  const rows = items.map(item => ({
    id: item.deletionId,
    itemType: item.type,
    itemId: item.id,
    descendantCount: item.descendantCount,
    folderLevelCount: countFolderLevels(item),
    ownerId: item.ownerId,
  }));
  await tx.execute(sql`
    insert into deletions (id, item_type, item_id, descendant_count, folder_level_count, owner_id,
      project_id, deleted_by, revision, created_at)
    select deletion.*, ${projectId}, ${access.viewer.userId}, ${revision}, ${now.toISOString()}
    from json_to_recordset(${JSON.stringify(rows)}::json) as deletion(id uuid, "itemType" text,
      "itemId" uuid, "descendantCount" int, "folderLevelCount" int, "ownerId" uuid)`);
}

/** Deletes the live rows whose `column` is a target's id. Rows deleted earlier keep their deletion. */
async function markDeleted(
  { tx, revision }: AuthorizedWrite,
  column: Column,
  targets: { id: string; deletionId: string }[],
): Promise<void> {
  if (targets.length === 0) {
    return;
  }
  await tx.execute(sql`
    update ${column.table} set deleted = true, deletion_id = target.deletion_id, revision = ${revision}
    from unnest(
      ${sql.param(targets.map(target => target.id))}::uuid[],
      ${sql.param(targets.map(target => target.deletionId))}::uuid[]
    ) as target(id, deletion_id)
    where ${column} = target.id and not deleted`);
}

async function applyDelete(
  write: AuthorizedWrite,
  refs: ItemRef[],
): Promise<DeleteResult> {
  const { tx, access } = write;
  const { acceptedItems, results } = reviewItems(
    refs,
    await loadItems(tx, access, refs),
    [refuseRoot, createOwnershipRule(access)],
  );
  const items = acceptedItems.map(item => ({
    ...item,
    deletionId: randomUUID(),
  }));
  const assetTargets = items.filter(item => item.type === 'asset');
  const folderTargets = items.flatMap(({ subtree, deletionId }) =>
    subtree.map(({ id }) => ({ id, deletionId })),
  );

  await insertDeletions(write, items);
  await markDeleted(write, assets.id, assetTargets);
  await markDeleted(write, assets.folderId, folderTargets);
  await markDeleted(write, folders.id, folderTargets);
  await stampDiscussions(write);
  await reconcileCaptions(write);
  const deletionIds = items.map(item => item.deletionId);
  await recordDeletions(write, deletionIds);
  const shareImpact = await measureShareImpact(write, deletionIds);
  return { results, deletionIds, shareImpact };
}

export function deleteItems(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  refs: ItemRef[],
): Promise<DeleteResult> {
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'organize', event: 'item.deleted' },
    write => applyDelete(write, refs),
  );
}
