import { and, not, sql } from 'drizzle-orm';
import { NAME_CONFLICT_CODE } from '../../../../domain/schemas/items';
import { toNameKey, toSearchKey } from '../../../../domain/text';
import { matchAnyId, type Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { assets } from '../assets/tables';
import { folders } from './tables';

/** The three columns that every write of a folder's or asset's name sets together. */
export function buildNameColumns(name: string): {
  name: string;
  nameKey: string;
  searchKey: string;
} {
  return { name, nameKey: toNameKey(name), searchKey: toSearchKey(name) };
}

/** The name keys of the live children of `folderIds`. Valid only under the project's lock. */
export function listChildNameKeys(
  tx: Executor,
  folderIds: string[],
): Promise<{ parentId: string | null; nameKey: string }[]> {
  return tx
    .select({ parentId: folders.parentId, nameKey: folders.nameKey })
    .from(folders)
    .where(and(matchAnyId(folders.parentId, folderIds), not(folders.deleted)))
    .unionAll(
      tx
        .select({ parentId: assets.folderId, nameKey: assets.nameKey })
        .from(assets)
        .where(
          and(matchAnyId(assets.folderId, folderIds), not(assets.deleted)),
        ),
    );
}

export async function listTakenNameKeys(
  tx: Executor,
  folderId: string,
): Promise<Set<string>> {
  const rows = await listChildNameKeys(tx, [folderId]);
  return new Set(rows.map(row => row.nameKey));
}

/** Two index lookups, however many children `folderId` has. Valid only under the project's lock. */
export async function isNameTaken(
  tx: Executor,
  folderId: string,
  name: string,
): Promise<boolean> {
  const nameKey = toNameKey(name);
  const { rows } = await tx.execute(sql`
    select 1 from folders where parent_id = ${folderId} and name_key = ${nameKey} and not deleted
    union all
    select 1 from assets where folder_id = ${folderId} and name_key = ${nameKey} and not deleted`);
  return rows.length > 0;
}

export function createNameConflictError(name: string): HttpError {
  return new HttpError(
    409,
    NAME_CONFLICT_CODE,
    `There is already an item named "${name}" in this folder.`,
  );
}
