import { randomUUID } from 'node:crypto';
import { eq, lt } from 'drizzle-orm';
import type { ProjectPermission } from '../../../../domain/permissions';
import type {
  CreateExportRequest,
  ItemRef,
} from '../../../../domain/schemas/items';
import type { Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  requireProjectAccess,
  type ProjectAccess,
} from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { loadItems, type Item } from '../items/loadItems';
import { assertExpandedLimit } from '../items/reviewItems';
import { exportSelections, type ExportSelectionRow } from './tables';

/** Longer than the life of a download token. */
const SELECTION_RETENTION_MS = 24 * 3_600_000;

/** Who exports, and the permission that this kind of export needs. */
interface Requester {
  viewer: Viewer;
  permission: ProjectPermission;
}

/** The live items of a stored selection, as `access` sees them. */
export interface Selection {
  id: string;
  access: ProjectAccess;
  items: Item[];
}

async function getSelectionRow(
  executor: Executor,
  id: string,
): Promise<ExportSelectionRow> {
  const [row] = await executor
    .select()
    .from(exportSelections)
    .where(eq(exportSelections.id, id));
  if (!row) {
    throw createNotFoundError('export');
  }
  return row;
}

async function loadExportableItems(
  executor: Executor,
  { viewer, permission }: Requester,
  projectId: string,
  refs: ItemRef[],
): Promise<Omit<Selection, 'id'>> {
  const access = await requireProjectAccess(
    executor,
    viewer,
    projectId,
    permission,
  );
  const items = await loadItems(executor, access, refs);
  if (items.length === 0) {
    throw createNotFoundError('item');
  }
  assertExpandedLimit(items, 'An export');
  return { access, items };
}

export async function storeSelection(
  { db, clock }: Services,
  requester: Requester,
  projectId: string,
  { items: refs, baseExportId }: CreateExportRequest,
): Promise<Selection> {
  const baseRefs = baseExportId
    ? (await getSelectionRow(db, baseExportId)).items
    : [];
  const { access, items } = await loadExportableItems(
    db,
    requester,
    projectId,
    [...baseRefs, ...refs],
  );

  const id = randomUUID();
  const now = clock.now();
  await db.insert(exportSelections).values({
    id,
    projectId,
    items: items.map(item => ({ type: item.type, id: item.id })),
    createdAt: now,
  });
  const cutoff = new Date(now.getTime() - SELECTION_RETENTION_MS);
  await db
    .delete(exportSelections)
    .where(lt(exportSelections.createdAt, cutoff));
  return { id, access, items };
}

export async function loadStoredSelection(
  executor: Executor,
  requester: Requester,
  id: string,
): Promise<Selection> {
  const { projectId, items } = await getSelectionRow(executor, id);
  return {
    id,
    ...(await loadExportableItems(executor, requester, projectId, items)),
  };
}

/** The name of the one selected folder, or else of the project or share. */
export function getSelectionName({
  access: { viewer, project },
  items,
}: Selection): string {
  const onlyFolder = items.length === 1 ? items[0]?.subtree[0] : undefined;
  return onlyFolder?.name ?? viewer.share?.title ?? project.name;
}
