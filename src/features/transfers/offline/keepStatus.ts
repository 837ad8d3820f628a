import { union } from 'es-toolkit';
import { isDownloaded, sumStoredBytes, type KeptAsset } from './keptAsset';
import type { KeepableItem } from './keptSource';
import type { OfflineState } from './offlineStore';

/** Only `kept` means that everything plays without a connection. */
export type KeepStatus = 'kept' | 'downloading' | 'failed';
type StatusCounts = Record<KeepStatus, number>;

const NO_COUNTS: StatusCounts = { kept: 0, downloading: 0, failed: 0 };
const LIBRARY_ID = '';

export function getAssetStatus(
  { media, errors }: OfflineState,
  kept: KeptAsset,
): KeepStatus {
  if (errors[kept.assetId] !== undefined || kept.renditionState === 'none') {
    return 'failed';
  }
  return isDownloaded(kept, media) ? 'kept' : 'downloading';
}

function countStatuses(state: OfflineState): Map<string, StatusCounts> {
  const countsById = new Map<string, StatusCounts>();
  for (const kept of state.keptAssets.values()) {
    const status = getAssetStatus(state, kept);
    for (const id of [LIBRARY_ID, ...union(kept.sourceIds, kept.folderIds)]) {
      const counts = countsById.get(id) ?? { ...NO_COUNTS };
      counts[status] += 1;
      countsById.set(id, counts);
    }
  }
  return countsById;
}

// Each progress event is a new state, and changes no count.
const countCache = new WeakMap<
  OfflineState['keptAssets'],
  Pick<OfflineState, 'media' | 'errors'> & {
    countsById: Map<string, StatusCounts>;
  }
>();

/** Counts the kept assets of a source or a folder, or else of the whole library. */
export function selectStatusCounts(
  state: OfflineState,
  id = LIBRARY_ID,
): StatusCounts {
  const { keptAssets, media, errors } = state;
  let cached = countCache.get(keptAssets);
  if (cached?.media !== media || cached.errors !== errors) {
    cached = { media, errors, countsById: countStatuses(state) };
    countCache.set(keptAssets, cached);
  }
  return cached.countsById.get(id) ?? NO_COUNTS;
}

function combineStatuses(
  { failed, downloading }: StatusCounts,
  isResolved: boolean,
): KeepStatus {
  if (failed > 0) {
    return 'failed';
  }
  return isResolved && downloading === 0 ? 'kept' : 'downloading';
}

/** The ids of the sources that keep `item`, which may include its own. */
export function selectSourceIds(
  { sources, keptAssets }: OfflineState,
  item: KeepableItem,
): string[] {
  if ('versionId' in item) {
    return keptAssets.get(item.id)?.sourceIds ?? [];
  }
  const ancestorIds = 'path' in item ? item.path : [];
  return [...ancestorIds, item.id].filter(id => sources.has(id));
}

/** Null if no source keeps `item`. */
export function selectKeepStatus(
  state: OfflineState,
  item: KeepableItem,
): KeepStatus | null {
  const kept = state.keptAssets.get(item.id);
  if (kept) {
    return getAssetStatus(state, kept);
  }
  const sourceIds = selectSourceIds(state, item);
  if (sourceIds.length === 0) {
    return null;
  }
  const isResolved = sourceIds.some(id => state.sources.get(id)?.isResolved);
  return combineStatuses(selectStatusCounts(state, item.id), isResolved);
}

export function selectLibraryStatus(state: OfflineState): KeepStatus {
  const isResolved = [...state.sources.values()].every(
    source => source.isResolved,
  );
  return combineStatuses(selectStatusCounts(state), isResolved);
}

export function selectUsedBytes({ media }: OfflineState): number {
  return sumStoredBytes([...media.keys()], media);
}
