import { shallow } from 'zustand/shallow';
import { groupToMap } from '../../domain/groupToMap';
import type { Asset } from '../../domain/schemas/assets';
import type { Folder } from '../../domain/schemas/folders';
import type { CommentEdit, CommentView } from './commentEdits';
import { overlayComments } from './commentOverlay';
import {
  overlayAssets,
  overlayDecisions,
  type DecisionView,
  type FieldEdit,
} from './fieldEdits';
import {
  EMPTY_PROJECT,
  type ProjectState,
  type QueuedEdit,
  type RecordMap,
  type SyncState,
} from './state';

// Every selector returns the same object until its inputs change, as zustand's hooks require.

const NO_ITEMS: never[] = [];

function memoizeOverlay<Item, View extends Item, Edit>(
  overlay: (records: RecordMap<Item>, edits: Edit[]) => RecordMap<View>,
): (records: RecordMap<Item>, edits: Edit[]) => RecordMap<Item | View> {
  const cache = new WeakMap<
    RecordMap<Item>,
    { edits: Edit[]; result: RecordMap<View> }
  >();
  return (records, edits) => {
    if (edits.length === 0) {
      return records;
    }
    const cached = cache.get(records);
    const entry =
      cached && shallow(cached.edits, edits)
        ? cached
        : { edits, result: overlay(records, edits) };
    cache.set(records, entry);
    return entry.result;
  };
}

function memoizeIndex<Item>(
  getKey: (item: Item) => string | null,
): (records: RecordMap<Item>, key: string) => Item[] {
  const cache = new WeakMap<RecordMap<Item>, Map<string | null, Item[]>>();
  return (records, key) => {
    const index = cache.get(records) ?? groupToMap(records.values(), getKey);
    cache.set(records, index);
    return index.get(key) ?? NO_ITEMS;
  };
}

const getOverlaidAssets = memoizeOverlay(overlayAssets);
const getOverlaidDecisions = memoizeOverlay(overlayDecisions);
const getOverlaidComments = memoizeOverlay(overlayComments);
const listByParent = memoizeIndex<Folder>(folder => folder.parentId);
const listByFolder = memoizeIndex<Asset>(asset => asset.folderId);
const listCommentsByAsset = memoizeIndex<CommentView>(
  comment => comment.assetId,
);
const listDecisionsByAsset = memoizeIndex<DecisionView>(
  decision => decision.assetId,
);

function listFieldEdits(
  { queue }: SyncState,
  projectId: string,
): QueuedEdit<FieldEdit>[] {
  return queue
    .filter(edit => edit.projectId === projectId)
    .filter(edit => edit.type === 'fields');
}

function listCommentEdits(
  { queue }: SyncState,
  projectId: string,
): QueuedEdit<CommentEdit>[] {
  return queue
    .filter(edit => edit.projectId === projectId)
    .filter(edit => edit.type !== 'fields');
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
): RecordMap<Folder> {
  return selectProjectState(state, projectId).folders;
}

export function selectAssets(
  state: SyncState,
  projectId: string,
): RecordMap<Asset> {
  const { assets, cursor } = selectProjectState(state, projectId);
  return cursor
    ? getOverlaidAssets(assets, listFieldEdits(state, projectId))
    : assets;
}

export function selectComments(
  state: SyncState,
  projectId: string,
): RecordMap<CommentView> {
  const { comments, cursor } = selectProjectState(state, projectId);
  return cursor
    ? getOverlaidComments(comments, listCommentEdits(state, projectId))
    : comments;
}

function selectDecisions(
  state: SyncState,
  projectId: string,
): RecordMap<DecisionView> {
  const { decisions, cursor } = selectProjectState(state, projectId);
  return cursor
    ? getOverlaidDecisions(decisions, listFieldEdits(state, projectId))
    : decisions;
}

export function selectChildFolders(
  state: SyncState,
  projectId: string,
  folderId: string,
): Folder[] {
  return listByParent(selectFolders(state, projectId), folderId);
}

export function selectFolderAssets(
  state: SyncState,
  projectId: string,
  folderId: string,
): Asset[] {
  return listByFolder(selectAssets(state, projectId), folderId);
}

export function selectAssetComments(
  state: SyncState,
  projectId: string,
  assetId: string,
): CommentView[] {
  return listCommentsByAsset(selectComments(state, projectId), assetId);
}

/** Like `selectAssetComments`, without queued edits. */
export function selectPostedComments(
  state: SyncState,
  projectId: string,
  assetId: string,
): CommentView[] {
  return listCommentsByAsset(
    selectProjectState(state, projectId).comments,
    assetId,
  );
}

export function selectAssetDecisions(
  state: SyncState,
  projectId: string,
  assetId: string,
): DecisionView[] {
  return listDecisionsByAsset(selectDecisions(state, projectId), assetId);
}

/** The unresolved threads on the asset's newest version. */
export function selectOpenThreadCount(state: SyncState, asset: Asset): number {
  return selectAssetComments(state, asset.projectId, asset.id).filter(
    comment =>
      comment.versionId === asset.versionId &&
      !comment.parentId &&
      !comment.resolved,
  ).length;
}

export function selectUnsentEditCount({
  queue,
  acceptedEditIds,
}: SyncState): number {
  return queue.length - acceptedEditIds.size;
}
