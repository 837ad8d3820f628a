import { sumBy, union } from 'es-toolkit';
import type { StoredMedia } from '../../../shared/device/files';
import { defineStoredFormat } from '../../../shared/device/storedFormat';
import type { RenditionState, RequiredMedia } from './requiredMedia';

/** It is stored, so that its media stays while its project is not loaded. */
export interface KeptAsset {
  assetId: string;
  projectId: string;
  keptAtMs: number;
  /** The sources that contain the asset. Never empty. */
  sourceIds: string[];
  /** Its folder and that folder's ancestors. */
  folderIds: string[];
  renditionState: RenditionState;
  required: RequiredMedia[];
  /** Media of an earlier version or rendition, which stays until `required` can replace it. */
  supersededKeys: string[];
}

export const KEPT_ASSET_FORMAT = defineStoredFormat<KeptAsset>([
  stored => ({
    ...stored,
    sourceIds: [stored.assetId],
    folderIds: [],
    renditionState: 'ready',
  }),
]);

export type MediaByKey = ReadonlyMap<string, StoredMedia>;

export function indexMedia(media: StoredMedia[]): MediaByKey {
  return new Map(media.map(entry => [entry.key, entry]));
}

export function listMissingMedia(
  { required }: KeptAsset,
  media: MediaByKey,
): RequiredMedia[] {
  return required.filter(({ key }) => !media.has(key));
}

export function isDownloaded(
  { renditionState, required }: Pick<KeptAsset, 'renditionState' | 'required'>,
  media: MediaByKey,
): boolean {
  return (
    renditionState === 'ready' && required.every(({ key }) => media.has(key))
  );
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
