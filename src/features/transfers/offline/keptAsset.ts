import { difference, isEqual, sumBy, union } from 'es-toolkit';
import type { StoredMedia } from '../../../shared/device/files';
import { defineStoredFormat } from '../../../shared/device/storedFormat';
import { selectProjectState } from '../../../sync/selectors';
import type { SyncState } from '../../../sync/state';
import {
  isAwaitingRendition,
  listRequiredMedia,
  type RequiredMedia,
} from './requiredMedia';

export interface KeptAsset {
  assetId: string;
  projectId: string;
  keptAtMs: number;
  required: RequiredMedia[];
  /** Media of an earlier version or rendition, which stays until `required` is complete. */
  supersededKeys: string[];
}

export const KEPT_ASSET_FORMAT = defineStoredFormat<KeptAsset>([]);

type MediaByKey = ReadonlyMap<string, StoredMedia>;

export interface OfflineState {
  isLoaded: boolean;
  keptAssets: ReadonlyMap<string, KeptAsset>;
  media: MediaByKey;
  activeDownload: {
    assetId: string;
    receivedBytes: number;
    totalBytes: number;
  } | null;
  /** Why a download failed, by asset id. */
  errors: Readonly<Record<string, string>>;
}

export function indexMedia(media: StoredMedia[]): MediaByKey {
  return new Map(media.map(entry => [entry.key, entry]));
}

export function listMissingMedia(
  { required }: KeptAsset,
  media: MediaByKey,
): RequiredMedia[] {
  return required.filter(({ key }) => !media.has(key));
}

export function listUsedKeys({
  required,
  supersededKeys,
}: KeptAsset): string[] {
  return union(
    required.map(({ key }) => key),
    supersededKeys,
  );
}

export function sumStoredBytes(keys: string[], media: MediaByKey): number {
  return sumBy(keys, key => media.get(key)?.sizeBytes ?? 0);
}

export function selectUsedBytes({ media }: OfflineState): number {
  return sumStoredBytes([...media.keys()], media);
}

export function countUnreadyAssets(
  { keptAssets, media }: Pick<OfflineState, 'keptAssets' | 'media'>,
  syncState: SyncState,
): number {
  return [...keptAssets.values()].filter(kept => {
    const asset = selectProjectState(syncState, kept.projectId).assets.get(
      kept.assetId,
    );
    return (
      listMissingMedia(kept, media).length > 0 ||
      (asset && isAwaitingRendition(asset))
    );
  }).length;
}

/** Returns `kept` as the records now require it, the same object if unchanged, or null if it is gone. */
export function reconcileKeptAsset(
  kept: KeptAsset,
  syncState: SyncState,
  media: MediaByKey,
): KeptAsset | null {
  const project = selectProjectState(syncState, kept.projectId);
  const asset = project.assets.get(kept.assetId);
  const isListed =
    syncState.overview?.projects.some(({ id }) => id === kept.projectId) ??
    true;
  if (!asset) {
    // Otherwise the project has not been loaded yet.
    return !isListed || project.isComplete || project.error?.status === 404
      ? null
      : kept;
  }
  const required = listRequiredMedia(asset);
  const requiredKeys = required.map(({ key }) => key);
  const isComplete =
    !asset.processing && requiredKeys.every(key => media.has(key));
  const supersededKeys = isComplete
    ? []
    : difference(listUsedKeys(kept), requiredKeys);
  const reconciled = { ...kept, required, supersededKeys };
  return isEqual(reconciled, kept) ? kept : reconciled;
}
