import { randomUUID } from 'node:crypto';
import { and, eq, ne, not } from 'drizzle-orm';
import { MAX_PROJECT_COLLECTIONS } from '../../../../domain/limits';
import type {
  Collection,
  CreateCollectionRequest,
  UpdateCollectionRequest,
} from '../../../../domain/schemas/collections';
import { NAME_CONFLICT_CODE } from '../../../../domain/schemas/items';
import { toNameKey } from '../../../../domain/text';
import { getOnlyRow, type Executor } from '../../platform/database';
import {
  assertCountLimit,
  createDuplicateIdError,
  createNotFoundError,
  HttpError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { getLiveFolderRow } from '../folders/records';
import { writeProjectAs, type ProjectWrite } from '../writing/writeProject';
import { toCollectionRecord } from './records';
import { collections, type CollectionRow } from './tables';

const WRITE_OPTIONS = {
  permission: 'organize',
  event: 'collection.updated',
} as const;

async function getLiveCollectionRow(
  executor: Executor,
  id: string,
): Promise<CollectionRow> {
  const [row] = await executor
    .select()
    .from(collections)
    .where(and(eq(collections.id, id), not(collections.deleted)));
  if (!row) {
    throw createNotFoundError('item');
  }
  return row;
}

/** Throws unless the project can hold collection `id` under `name`, beside its other collections. */
async function assertCanHoldCollection(
  { tx, projectId }: ProjectWrite,
  id: string,
  name: string,
): Promise<void> {
  const others = await tx
    .select({ nameKey: collections.nameKey })
    .from(collections)
    .where(
      and(
        eq(collections.projectId, projectId),
        ne(collections.id, id),
        not(collections.deleted),
      ),
    );
  assertCountLimit(
    others.length + 1,
    MAX_PROJECT_COLLECTIONS,
    'A project',
    'collections',
  );
  if (others.some(({ nameKey }) => nameKey === toNameKey(name))) {
    throw new HttpError(
      409,
      NAME_CONFLICT_CODE,
      `There is already a collection named "${name}".`,
    );
  }
}

/** The id of a deleted collection brings it back, which is how the app undoes a deletion. */
export async function createCollection(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  { id = randomUUID(), ...content }: CreateCollectionRequest,
): Promise<Collection> {
  const options = { ...WRITE_OPTIONS, projectId };
  return writeProjectAs(services, viewer, options, async write => {
    const { tx, revision, now } = write;
    const [existing] = await tx
      .select()
      .from(collections)
      .where(eq(collections.id, id));
    if (existing && existing.projectId !== projectId) {
      throw createDuplicateIdError('collection');
    }
    await assertFolderChange(write, existing?.folderId, content.folderId);
    await assertCanHoldCollection(write, id, content.name);
    const values = { ...content, nameKey: toNameKey(content.name), revision };
    const rows = await (existing
      ? tx
          .update(collections)
          .set({ ...values, deleted: false })
          .where(eq(collections.id, id))
          .returning()
      : tx
          .insert(collections)
          .values({ ...values, id, projectId, createdAt: now })
          .returning());
    return toCollectionRecord(getOnlyRow(rows));
  });
}

/** A collection may keep a deleted folder, but can only be pointed at a live one of its project. */
async function assertFolderChange(
  { tx, projectId }: ProjectWrite,
  previousId: string | undefined,
  folderId: string,
): Promise<void> {
  if (
    folderId !== previousId &&
    (await getLiveFolderRow(tx, folderId)).projectId !== projectId
  ) {
    throw createNotFoundError('item');
  }
}

/** Applies the columns that `buildChanges` derives from the row as it is under the project's lock. */
async function writeCollection(
  services: Services,
  viewer: UserViewer,
  id: string,
  buildChanges: (
    write: ProjectWrite,
    row: CollectionRow,
  ) => Promise<Partial<CollectionRow>>,
): Promise<Collection> {
  const { projectId } = await getLiveCollectionRow(services.db, id);
  const options = { ...WRITE_OPTIONS, projectId };
  return writeProjectAs(services, viewer, options, async write => {
    const { tx, revision } = write;
    const row = await getLiveCollectionRow(tx, id);
    const rows = await tx
      .update(collections)
      .set({ ...(await buildChanges(write, row)), revision })
      .where(eq(collections.id, id))
      .returning();
    return toCollectionRecord(getOnlyRow(rows));
  });
}

export function updateCollection(
  services: Services,
  viewer: UserViewer,
  id: string,
  request: UpdateCollectionRequest,
): Promise<Collection> {
  return writeCollection(services, viewer, id, async (write, row) => {
    const { name = row.name, folderId = row.folderId } = request;
    await assertFolderChange(write, row.folderId, folderId);
    await assertCanHoldCollection(write, id, name);
    return { ...request, nameKey: toNameKey(name) };
  });
}

export async function deleteCollection(
  services: Services,
  viewer: UserViewer,
  id: string,
): Promise<void> {
  await writeCollection(services, viewer, id, async () => ({ deleted: true }));
}
