import { omit, sumBy, uniq } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { coalesceByKey } from '../../../../domain/coalesce';
import type { Asset } from '../../../../domain/schemas/assets';
import { toRequestError } from '../../../shared/api/requestError';
import type { StoredMedia } from '../../../shared/device/files';
import type { RecordStore } from '../../../shared/device/recordStore';
import { scopeRecordStore } from '../../../sync/dependencies';
import { probeServer } from '../api/uploads';
import type { TransferDependencies } from '../transferDependencies';
import { downloadMedia } from './downloadMedia';
import {
  listMissingMedia,
  listUsedKeys,
  reconcileKeptAsset,
  type KeptAsset,
  type OfflineState,
} from './keptAsset';
import { listRequiredMedia } from './requiredMedia';

const KEPT_ASSETS_SCOPE = 'keptAssets';

function indexMedia(media: StoredMedia[]): Map<string, StoredMedia> {
  return new Map(media.map(entry => [entry.key, entry]));
}

/** Keeps the device's media store equal to what one account's kept assets require. */
export class OfflineLibrary {
  readonly state = createStore<OfflineState>(() => ({
    isLoaded: false,
    keptAssets: new Map(),
    media: new Map(),
    activeDownload: null,
    errors: {},
  }));
  private readonly lifetime = new AbortController();
  private readonly records: RecordStore;
  private unsubscribers: (() => void)[] = [];
  private storeLoad: Promise<void> | undefined;
  private download: AbortController | undefined;
  /** Null while stopped. */
  private mediaGrant: string | null = null;

  constructor(private readonly dependencies: TransferDependencies) {
    this.records = scopeRecordStore(
      dependencies.records,
      dependencies.storageScope,
      this.lifetime.signal,
    );
  }

  /** Rejects only if the device's stores cannot be read. */
  async start(mediaGrant: string): Promise<void> {
    const { api, sync } = this.dependencies;
    this.mediaGrant = mediaGrant;
    this.unsubscribers = [
      api.connectivity.subscribe(
        ({ isOnline }) => isOnline && this.retryDownloads(),
      ),
      sync.store.subscribe((next, previous) => {
        if (
          next.projects !== previous.projects ||
          next.overview !== previous.overview
        ) {
          this.reconcileWithRecords();
        }
      }),
    ];
    await this.loadStore();
    // An open project stays live, which reports new versions and deletions.
    uniq(this.listKeptAssets().map(({ projectId }) => projectId)).forEach(
      projectId => sync.pullProject(projectId),
    );
    this.reconcileWithRecords();
    this.retryDownloads();
  }

  stop(): void {
    this.mediaGrant = null;
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.download?.abort();
  }

  /** Stops for good, and deletes everything that is kept. */
  async wipeMedia(): Promise<void> {
    await this.loadStore();
    this.stop();
    await this.releaseAssets([...this.state.getState().keptAssets.keys()]);
    this.lifetime.abort();
    // Waits for the aborted download, and deletes what it had stored.
    await this.downloadMissingMedia();
  }

  async keepAssets(assets: Asset[]): Promise<void> {
    await this.loadStore();
    const { keptAssets } = this.state.getState();
    const keptAtMs = Date.now();
    const added = assets
      .filter(({ id }) => !keptAssets.has(id))
      .map(asset => ({
        assetId: asset.id,
        projectId: asset.projectId,
        keptAtMs,
        required: listRequiredMedia(asset),
        supersededKeys: [],
      }));
    await this.saveChanges(added, []);
  }

  async releaseAssets(assetIds: string[]): Promise<void> {
    await this.loadStore();
    await this.saveChanges([], assetIds);
  }

  retryDownloads(): void {
    this.state.setState({ errors: {} });
    this.downloadMissingMedia();
  }

  private listKeptAssets(): KeptAsset[] {
    return [...this.state.getState().keptAssets.values()];
  }

  private loadStore(): Promise<void> {
    const { files, storageScope } = this.dependencies;
    this.storeLoad ??= Promise.all([
      this.records.readScope(KEPT_ASSETS_SCOPE),
      files.mediaStore.listMedia(storageScope),
    ]).then(([records, media]) =>
      this.state.setState({
        isLoaded: true,
        keptAssets: new Map(
          records.map(({ key, value }) => [key, JSON.parse(value)]),
        ),
        media: indexMedia(media),
      }),
    );
    return this.storeLoad;
  }

  private reconcileWithRecords(): void {
    const syncState = this.dependencies.sync.store.getState();
    const { media } = this.state.getState();
    const changed: KeptAsset[] = [];
    const removedIds: string[] = [];
    for (const kept of this.listKeptAssets()) {
      const reconciled = reconcileKeptAsset(kept, syncState, media);
      if (!reconciled) {
        removedIds.push(kept.assetId);
      } else if (reconciled !== kept) {
        changed.push(reconciled);
      }
    }
    if (changed.length + removedIds.length > 0) {
      // After a failed write, the next start derives the same changes again.
      this.saveChanges(changed, removedIds).catch(() => {});
    }
  }

  private async saveChanges(
    changed: KeptAsset[],
    removedIds: string[],
  ): Promise<void> {
    const previous = this.state.getState();
    const keptAssets = new Map(previous.keptAssets);
    changed.forEach(kept => keptAssets.set(kept.assetId, kept));
    removedIds.forEach(assetId => keptAssets.delete(assetId));
    const affectedIds = [
      ...changed.map(({ assetId }) => assetId),
      ...removedIds,
    ];
    this.state.setState({
      keptAssets,
      errors: omit(previous.errors, affectedIds),
    });
    if (
      previous.activeDownload &&
      affectedIds.includes(previous.activeDownload.assetId)
    ) {
      this.download?.abort();
    }
    this.downloadMissingMedia();
    await Promise.all([
      this.records.writeBatch(KEPT_ASSETS_SCOPE, {
        put: changed.map(kept => ({
          key: kept.assetId,
          value: JSON.stringify(kept),
        })),
        remove: removedIds,
      }),
      this.deleteUnusedMedia(),
    ]);
  }

  /** Copies of an asset share their media, so a file goes only with its last user. */
  private async deleteUnusedMedia(): Promise<void> {
    const { files, storageScope } = this.dependencies;
    const usedKeys = new Set(this.listKeptAssets().flatMap(listUsedKeys));
    const stored = [...this.state.getState().media.values()];
    const unused = stored.filter(({ key }) => !usedKeys.has(key));
    if (unused.length > 0) {
      this.state.setState({
        media: indexMedia(stored.filter(({ key }) => usedKeys.has(key))),
      });
      // A file that cannot be deleted is listed, and tried, again at the next start.
      await Promise.allSettled(
        unused.map(media => files.mediaStore.deleteMedia(storageScope, media)),
      );
    }
  }

  private findNextDownload(): KeptAsset | undefined {
    const { media, errors } = this.state.getState();
    return this.dependencies.api.connectivity.getState().isOnline
      ? this.listKeptAssets().find(
          kept =>
            !errors[kept.assetId] && listMissingMedia(kept, media).length > 0,
        )
      : undefined;
  }

  private readonly downloadMissingMedia = coalesceByKey<void>(async () => {
    await this.deleteUnusedMedia();
    for (
      let kept = this.findNextDownload();
      kept && this.mediaGrant !== null;
      kept = this.findNextDownload()
    ) {
      await this.downloadAsset(kept, this.mediaGrant);
      this.reconcileWithRecords();
      await this.deleteUnusedMedia();
    }
  });

  private async downloadAsset(
    kept: KeptAsset,
    mediaGrant: string,
  ): Promise<void> {
    const { assetId } = kept;
    const missing = listMissingMedia(kept, this.state.getState().media);
    const totalBytes = sumBy(missing, ({ sizeBytes }) => sizeBytes ?? 0);
    const downloaded: StoredMedia[] = [];
    const onProgress = (fileBytes: number): void => {
      const receivedBytes = Math.min(
        totalBytes,
        sumBy(downloaded, ({ sizeBytes }) => sizeBytes) + fileBytes,
      );
      this.state.setState({
        activeDownload: { assetId, receivedBytes, totalBytes },
      });
    };
    this.download = new AbortController();
    const { signal } = this.download;
    onProgress(0);
    try {
      for (const required of missing) {
        downloaded.push(
          await downloadMedia(this.dependencies, mediaGrant, required, {
            signal,
            onProgress,
          }),
        );
      }
    } catch (error) {
      if (!signal.aborted) {
        await this.recordFailure(assetId, error);
      }
    }
    // One update per asset, since every thumbnail on screen renders again when `media` changes.
    this.state.setState(({ media }) => ({
      activeDownload: null,
      media: indexMedia([...media.values(), ...downloaded]),
    }));
  }

  /** An outage is no failure: the download starts again when the server is back. */
  private async recordFailure(assetId: string, cause: unknown): Promise<void> {
    const { api } = this.dependencies;
    const error = toRequestError(cause);
    await probeServer(api);
    if (api.connectivity.getState().isOnline) {
      this.state.setState(({ errors }) => ({
        errors: { ...errors, [assetId]: error.message },
      }));
    }
  }
}
