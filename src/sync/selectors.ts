import { compact, uniq } from 'es-toolkit';
import { shallow } from 'zustand/shallow';
import { hasAccessByRole } from '../../domain/permissions';
import type { Asset } from '../../domain/schemas/assets';
import type { Folder } from '../../domain/schemas/folders';
import type {
  Person,
  Project,
  ProjectRole,
} from '../../domain/schemas/projects';
import {
  overlayAssets,
  overlayDecisions,
  type DecisionView,
} from './assetOverlay';
import type { CommentEdit, CommentView } from './commentEdits';
import { overlayComments } from './commentOverlay';
import type { AssetEdit } from './fieldEdits';
import { countOpenThreads } from './queryRecords';
import type { RecordTable } from './recordTable';
import {
  EMPTY_PROJECT,
  isCommentEdit,
  listEditAssetIds,
  type Edit,
  type ProjectState,
  type QueuedEdit,
  type RecordMap,
  type SyncState,
} from './state';

// Every selector returns the same object until its inputs change, as zustand's hooks require.

/** Runs `overlay` on `affectedItems` alone, and applies the difference to `table`. */
function overlayItems<Item extends { id: string }>(
  table: RecordTable<Item>,
  affectedItems: Item[],
  overlay: (items: RecordMap<Item>) => RecordMap<Item>,
): RecordTable<Item> {
  const before = new Map(affectedItems.map(item => [item.id, item]));
  const after = overlay(before);
  return table.withChanges(
    [...after.values()].filter(item => item !== before.get(item.id)),
    [...before.keys()].filter(id => !after.has(id)),
  );
}

interface OverlayDefinition<Item extends { id: string }, Content extends Edit> {
  getTable(project: ProjectState): RecordTable<Item>;
  filterEdits(edits: QueuedEdit[]): QueuedEdit<Content>[];
  /** The records that an edit of the asset can affect. */
  listAssetItems(table: RecordTable<Item>, assetId: string): Item[];
  overlay(
    items: RecordMap<Item>,
    edits: QueuedEdit<Content>[],
    project: ProjectState,
    role: ProjectRole | undefined,
  ): RecordMap<Item>;
  /** Whatever else of the project `overlay` reads. */
  getDependency?(project: ProjectState): unknown;
}

/** A selector of a project's table with the queued edits applied. */
function createOverlaySelector<
  Item extends { id: string },
  Content extends Edit,
>({
  getTable,
  filterEdits,
  listAssetItems,
  overlay,
  getDependency,
}: OverlayDefinition<Item, Content>): (
  state: SyncState,
  projectId: string,
) => RecordTable<Item> {
  const cache = new WeakMap<
    RecordTable<Item>,
    {
      queue: QueuedEdit[];
      dependency: unknown;
      edits: QueuedEdit<Content>[];
      result: RecordTable<Item>;
    }
  >();
  return (state, projectId) => {
    const { queue } = state;
    const project = selectProjectState(state, projectId);
    const table = getTable(project);
    if (!project.cursor) {
      return table;
    }
    const dependency = getDependency?.(project);
    const entry = cache.get(table);
    const cached = entry?.dependency === dependency ? entry : undefined;
    if (cached?.queue === queue) {
      return cached.result;
    }
    const edits = filterEdits(
      queue.filter(edit => edit.projectId === projectId),
    );
    const result =
      cached && shallow(cached.edits, edits)
        ? cached.result
        : overlayItems(
            table,
            uniq(edits.flatMap(listEditAssetIds)).flatMap(assetId =>
              listAssetItems(table, assetId),
            ),
            items =>
              overlay(
                items,
                edits,
                project,
                selectProject(state, projectId)?.role,
              ),
          );
    cache.set(table, { queue, dependency, edits, result });
    return result;
  };
}

function filterAssetEdits(edits: QueuedEdit[]): QueuedEdit<AssetEdit>[] {
  return edits.filter(edit => !isCommentEdit(edit));
}

export function selectProject(
  state: SyncState,
  projectId: string,
): Project | undefined {
  return state.overview?.projects.find(project => project.id === projectId);
}

export function selectProjectState(
  state: SyncState,
  projectId: string,
): ProjectState {
  return state.projects[projectId] ?? EMPTY_PROJECT;
}

export function selectFolders(
  state: SyncState,
  projectId: string,
): RecordTable<Folder> {
  return selectProjectState(state, projectId).folders;
}

export const selectAssets = createOverlaySelector<Asset, AssetEdit>({
  getTable: project => project.assets,
  filterEdits: filterAssetEdits,
  listAssetItems: (assets, assetId) => compact([assets.get(assetId)]),
  overlay: (assets, edits, { decisions }, role) =>
    overlayAssets(
      assets,
      edits,
      assetId => decisions.listByParent(assetId),
      role,
    ),
  getDependency: project => project.decisions,
});

export const selectComments = createOverlaySelector<CommentView, CommentEdit>({
  getTable: project => project.comments,
  filterEdits: edits => edits.filter(isCommentEdit),
  listAssetItems: (comments, assetId) => comments.listByParent(assetId),
  overlay: overlayComments,
});

const selectDecisions = createOverlaySelector<DecisionView, AssetEdit>({
  getTable: project => project.decisions,
  filterEdits: filterAssetEdits,
  listAssetItems: (decisions, assetId) => decisions.listByParent(assetId),
  overlay: overlayDecisions,
});

export function selectChildFolders(
  state: SyncState,
  projectId: string,
  folderId: string,
): Folder[] {
  return selectFolders(state, projectId).listByParent(folderId);
}

export function selectFolderAssets(
  state: SyncState,
  projectId: string,
  folderId: string,
): Asset[] {
  return selectAssets(state, projectId).listByParent(folderId);
}

export function selectAssetComments(
  state: SyncState,
  projectId: string,
  assetId: string,
): CommentView[] {
  return selectComments(state, projectId).listByParent(assetId);
}

/** Like `selectAssetComments`, without queued edits. */
export function selectPostedComments(
  state: SyncState,
  projectId: string,
  assetId: string,
): CommentView[] {
  return selectProjectState(state, projectId).comments.listByParent(assetId);
}

export function selectAssetDecisions(
  state: SyncState,
  projectId: string,
  assetId: string,
): DecisionView[] {
  return selectDecisions(state, projectId).listByParent(assetId);
}

export function selectOpenThreadCount(state: SyncState, asset: Asset): number {
  return countOpenThreads(selectComments(state, asset.projectId), asset);
}

export function selectUnsentEditCount({
  queue,
  acceptedEditIds,
}: SyncState): number {
  return queue.length - acceptedEditIds.size;
}

export function selectProjectPeople(
  state: SyncState,
  projectId: string,
): Person[] {
  const project = selectProject(state, projectId);
  return (state.overview?.people ?? []).filter(
    person =>
      person.workspaceId === project?.workspaceId &&
      (hasAccessByRole(person.role, project) ||
        person.projectIds.includes(projectId)),
  );
}
