import { and, eq, not } from 'drizzle-orm';
import { toNameKey, toSearchKey } from '../../../../domain/text';
import type { Executor } from '../../platform/database';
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

/** The name keys of a folder's live children. Valid only under the project's lock. */
export async function listTakenNameKeys(
  tx: Executor,
  folderId: string,
): Promise<Set<string>> {
  const rows = await tx
    .select({ nameKey: folders.nameKey })
    .from(folders)
    .where(and(eq(folders.parentId, folderId), not(folders.deleted)))
    .unionAll(
      tx
        .select({ nameKey: assets.nameKey })
        .from(assets)
        .where(and(eq(assets.folderId, folderId), not(assets.deleted))),
    );
  return new Set(rows.map(row => row.nameKey));
}

export function createNameConflictError(name: string): HttpError {
  return new HttpError(
    409,
    'name_conflict',
    `There is already an item named "${name}" in this folder.`,
  );
}
