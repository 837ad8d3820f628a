import { difference, isEqual, union, unionBy, uniq } from 'es-toolkit';
import { shallow } from 'zustand/shallow';
import { groupToMap } from '../../../../domain/groupToMap';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { isCurrent, isSettled } from '../../../sync/loadProgress';
import { selectProjectState } from '../../../sync/selectors';
import type { ProjectState, SyncState } from '../../../sync/state';
import { listEarlierMedia, listNotedVersions } from './earlierMedia';
import {
  isDownloaded,
  listUsedKeys,
  type KeptAsset,
  type MediaByKey,
} from './keptAsset';
import { SOURCE_DEFINITIONS, type KeptSource } from './keptSource';
import {
  applyChanges,
  type Changes,
  type OfflineChanges,
  type OfflineState,
} from './offlineStore';
import { getRenditionState, listRequiredMedia } from './requiredMedia';

type Membership = Pick<KeptAsset, 'sourceIds' | 'folderIds'>;

// Longer than the Trash holds an item.
const MAX_MISSING_MS = 45 * 24 * 3_600_000;

// Lets a change to one record skip the thousands of other assets in a kept folder.
const reconciledRecords = new WeakMap<KeptAsset, Version[]>();

function hasLostAccess(syncState: SyncState, projectId: string): boolean {
  const { cursor, error } = selectProjectState(syncState, projectId);
  const isListed =
    syncState.overview?.projects.some(({ id }) => id === projectId) ?? true;
  // A new project's records can arrive before the overview that lists it.
  return cursor === null && (!isListed || error?.status === 404);
}

function reconcileSource(
  source: KeptSource,
  syncState: SyncState,
): KeptSource | null {
  const project = selectProjectState(syncState, source.projectId);
  if (!project.isComplete) {
    return hasLostAccess(syncState, source.projectId) ? null : source;
  }
  const missingSinceMs = SOURCE_DEFINITIONS[source.type].hasSource(
    project,
    source.id,
  )
    ? null
    : (source.missingSinceMs ?? Date.now());
  if (
    missingSinceMs !== null &&
    Date.now() - missingSinceMs > MAX_MISSING_MS &&
    isCurrent(project)
  ) {
    return null;
  }
  const reconciled = {
    ...source,
    isResolved: source.isResolved || isSettled(project),
    missingSinceMs,
  };
  return shallow(reconciled, source) ? source : reconciled;
}

/** Returns `previous` if nothing changed, and null if there is nothing to play. */
function reconcileAsset(
  asset: Asset,
  notedVersions: Version[],
  membership: Membership,
  previous: KeptAsset | undefined,
  media: MediaByKey,
): KeptAsset | null {
  const records = [asset, ...notedVersions];
  if (
    previous?.supersededKeys.length === 0 &&
    shallow(reconciledRecords.get(previous), records) &&
    shallow(previous.sourceIds, membership.sourceIds) &&
    shallow(previous.folderIds, membership.folderIds)
  ) {
    return previous;
  }
  const renditionState = getRenditionState(asset);
  const required =
    renditionState === 'none'
      ? []
      : unionBy(
          listRequiredMedia(asset),
          listEarlierMedia(asset, notedVersions),
          ({ key }) => key,
        );
  const requiredKeys = required.map(({ key }) => key);
  const isReplaced =
    !asset.processing && isDownloaded({ renditionState, required }, media);
  const playableKeys =
    previous && isDownloaded(previous, media)
      ? listUsedKeys(previous)
      : (previous?.supersededKeys ?? []);
  const supersededKeys = isReplaced
    ? []
    : difference(playableKeys, requiredKeys);
  if (renditionState === 'none' && supersededKeys.length === 0) {
    return null;
  }
  const reconciled: KeptAsset = {
    ...membership,
    assetId: asset.id,
    projectId: asset.projectId,
    keptAtMs: previous?.keptAtMs ?? Date.now(),
    renditionState,
    required,
    supersededKeys,
  };
  const kept =
    previous && isEqual(previous, reconciled) ? previous : reconciled;
  reconciledRecords.set(kept, records);
  return kept;
}

function listFolderIds(
  { folders }: ProjectState,
  { folderId }: Asset,
): string[] {
  return [...(folders.get(folderId)?.path ?? []), folderId];
}

function reconcileAssets(
  { sources, keptAssets, media }: OfflineState,
  syncState: SyncState,
): Changes<KeptAsset> {
  const matches = [...sources.values()].flatMap(({ type, id, projectId }) =>
    SOURCE_DEFINITIONS[type]
      .listAssets(selectProjectState(syncState, projectId), id)
      .map(asset => ({ asset, sourceId: id })),
  );
  const matchesByAssetId = groupToMap(matches, ({ asset }) => asset.id);

  const reconcileEntry = (
    assetId: string,
    previous: KeptAsset | undefined,
  ): KeptAsset | null => {
    const assetMatches = matchesByAssetId.get(assetId) ?? [];
    const asset = assetMatches[0]?.asset;
    const project = selectProjectState(
      syncState,
      (asset ?? previous)?.projectId ?? '',
    );
    // In a partly loaded project, a missing record proves nothing.
    const assumedIds = project.isComplete
      ? []
      : (previous?.sourceIds.filter(id => sources.has(id)) ?? []);
    if (asset) {
      const sourceIds = union(
        assumedIds,
        assetMatches.map(({ sourceId }) => sourceId),
      );
      return reconcileAsset(
        asset,
        listNotedVersions(asset, project, media),
        { sourceIds, folderIds: listFolderIds(project, asset) },
        previous,
        media,
      );
    }
    if (!previous || assumedIds.length === 0) {
      return null;
    }
    return shallow(previous.sourceIds, assumedIds)
      ? previous
      : { ...previous, sourceIds: assumedIds };
  };

  const changes: Changes<KeptAsset> = new Map();
  for (const assetId of uniq([
    ...keptAssets.keys(),
    ...matchesByAssetId.keys(),
  ])) {
    const previous = keptAssets.get(assetId);
    const kept = reconcileEntry(assetId, previous);
    if (kept !== (previous ?? null)) {
      changes.set(assetId, kept);
    }
  }
  return changes;
}

/** Whether `reconcileLibrary` must run again. A page of a partial load is no reason. */
export function hasRelevantChange(
  next: SyncState,
  previous: SyncState,
  projectId: string,
): boolean {
  const listInputs = (syncState: SyncState): unknown[] => {
    const project = selectProjectState(syncState, projectId);
    const { assets, folders, collections, comments } = project;
    return project.isComplete
      ? [assets, folders, collections, comments, isSettled(project)]
      : [hasLostAccess(syncState, projectId)];
  };
  return !shallow(listInputs(next), listInputs(previous));
}

/** The changes that make `state` agree with the user's `requestedChanges` and with the records. */
export function reconcileLibrary(
  state: OfflineState,
  requestedChanges: Changes<KeptSource>,
  syncState: SyncState,
): OfflineChanges {
  const sourceChanges = new Map(requestedChanges);
  applyChanges(state.sources, requestedChanges).forEach((source, id) => {
    const reconciled = reconcileSource(source, syncState);
    if (reconciled !== source) {
      sourceChanges.set(id, reconciled);
    }
  });
  const sources = applyChanges(state.sources, sourceChanges);
  return {
    sources: sourceChanges,
    keptAssets: reconcileAssets({ ...state, sources }, syncState),
  };
}
