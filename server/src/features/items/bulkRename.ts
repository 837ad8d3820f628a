import { randomUUID } from 'node:crypto';
import { and, eq, lt } from 'drizzle-orm';
import { keyBy, uniqBy } from 'es-toolkit';
import { findRenameConflicts } from '../../../../domain/renameConflicts';
import type { BulkResult } from '../../../../domain/schemas/common';
import type { NamedItem, RenameResult } from '../../../../domain/schemas/items';
import { toNameKey } from '../../../../domain/text';
import { createNotFoundError, HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import {
  createNameConflictError,
  listChildNameKeys,
} from '../folders/siblingNames';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { loadItems } from './loadItems';
import { placeItems, type Placement } from './placeItems';
import { createRootFolderError } from './reviewItems';
import { bulkRenames } from './tables';
import { clearVersionNames, restoreVersionNames } from './versionNames';

const UNDO_RETENTION_MS = 3_600_000;
const RENAME_WRITE = { permission: 'organize', event: 'item.renamed' } as const;

interface RenameRequest extends NamedItem {
  /** Refuses the item unless this is its present name. */
  expectedName?: string;
}

interface RenamedItem extends Placement {
  oldName: string;
}

function createRenamedAgainError(): HttpError {
  return new HttpError(
    409,
    'renamed_again',
    'This was renamed again since, and keeps that name.',
  );
}

async function validateRenames(
  write: AuthorizedWrite,
  requests: RenameRequest[],
): Promise<BulkResult & { renamedItems: RenamedItem[] }> {
  const { tx, access } = write;
  const itemsById = keyBy(
    await loadItems(tx, access, requests),
    item => item.id,
  );
  const refusals = new Map<string, HttpError>();
  const candidates: RenamedItem[] = [];
  for (const { type, id, name, expectedName } of requests) {
    const item = itemsById[id];
    const parentId = item?.ancestorIds.at(-1);
    if (!item) {
      refusals.set(id, createNotFoundError('item'));
    } else if (!parentId) {
      refusals.set(id, createRootFolderError());
    } else if (expectedName !== undefined && item.name !== expectedName) {
      refusals.set(id, createRenamedAgainError());
    } else if (name !== item.name) {
      candidates.push({ type, id, name, parentId, oldName: item.name });
    }
  }

  const siblings = await listChildNameKeys(
    tx,
    candidates.map(item => item.parentId),
  );
  const conflictIds = findRenameConflicts(
    candidates,
    siblings.map(({ parentId, nameKey }) => ({ parentId, name: nameKey })),
  );
  candidates
    .filter(({ id }) => conflictIds.has(id))
    .forEach(({ id, name }) => refusals.set(id, createNameConflictError(name)));
  const renamedItems = candidates.filter(({ id }) => !conflictIds.has(id));
  return {
    renamedItems,
    results: requests.map(({ id }) => ({
      id,
      error: refusals.get(id)?.toBody() ?? null,
    })),
  };
}

async function applyRenames(
  write: AuthorizedWrite,
  renamedItems: RenamedItem[],
): Promise<void> {
  // The unique indexes are checked row by row, so an item first gives up a name that another takes.
  const newKeys = new Set(renamedItems.map(item => toNameKey(item.name)));
  await placeItems(
    write,
    renamedItems
      .filter(item => newKeys.has(toNameKey(item.oldName)))
      .map(item => ({ ...item, name: `/${item.id}` })),
  );
  await placeItems(write, renamedItems);
}

export function renameItems(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  items: NamedItem[],
): Promise<RenameResult> {
  return writeProjectAs(
    services,
    viewer,
    { projectId, ...RENAME_WRITE },
    async write => {
      const { tx, now } = write;
      const { renamedItems, results } = await validateRenames(
        write,
        uniqBy(items, item => item.id),
      );
      const renameId = randomUUID();
      await tx.insert(bulkRenames).values({
        id: renameId,
        projectId,
        authorId: viewer.userId,
        items: renamedItems,
        versionNames: await clearVersionNames(
          tx,
          renamedItems.map(item => item.id),
        ),
        createdAt: now,
      });
      // The version names are cleared first, so that no caption file joins by one of them.
      await applyRenames(write, renamedItems);
      const cutoff = new Date(now.getTime() - UNDO_RETENTION_MS);
      await tx
        .delete(bulkRenames)
        .where(
          and(
            eq(bulkRenames.projectId, projectId),
            lt(bulkRenames.createdAt, cutoff),
          ),
        );
      return { renameId, results };
    },
  );
}

/** Restores each old name, unless the item was renamed again or its old name has been taken. */
export function undoRename(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  renameId: string,
): Promise<BulkResult> {
  return writeProjectAs(
    services,
    viewer,
    { projectId, ...RENAME_WRITE },
    async write => {
      const [rename] = await write.tx
        .delete(bulkRenames)
        .where(
          and(
            eq(bulkRenames.id, renameId),
            eq(bulkRenames.projectId, projectId),
            eq(bulkRenames.authorId, viewer.userId),
          ),
        )
        .returning();
      if (!rename) {
        throw createNotFoundError('rename');
      }
      const { renamedItems, results } = await validateRenames(
        write,
        rename.items.map(item => ({
          ...item,
          name: item.oldName,
          expectedName: item.name,
        })),
      );
      await applyRenames(write, renamedItems);
      const restoredIds = new Set(renamedItems.map(item => item.id));
      await restoreVersionNames(
        write.tx,
        rename.versionNames.filter(({ assetId }) => restoredIds.has(assetId)),
      );
      return { results };
    },
  );
}
