import { omit, once, uniq } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Asset } from '../../../../domain/schemas/assets';
import type { RecordStore } from '../../../shared/device/recordStore';
import { scopeRecordStore } from '../../../sync/dependencies';
import { selectProjectState } from '../../../sync/selectors';
import type { TransferDependencies } from '../transferDependencies';
import {
  indexMedia,
  KEPT_ASSET_FORMAT,
  reconcileKeptAsset,
  type KeptAsset,
  type OfflineState,
} from './keptAsset';
import { MediaDownloader } from './mediaDownloader';
import { listRequiredMedia } from './requiredMedia';

const KEPT_ASSETS_SCOPE = 'keptAssets';

/** One account's assets kept offline. It follows their records between `start` and `stop`. */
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
  private readonly downloader: MediaDownloader;
  /** Released because their assets were deleted. A restore keeps them again. */
  private readonly deletedAssets = new Set<KeptAsset>();

  constructor(private readonly dependencies: TransferDependencies) {
    this.records = scopeRecordStore(
      dependencies.records,
      dependencies.storageScope,
      this.lifetime.signal,
    );
    this.downloader = new MediaDownloader(dependencies, this.state, () =>
      this.reconcileWithRecords(),
    );
  }

  /** Rejects only if the device's stores cannot be read. */
  async start(mediaGrant: string): Promise<void> {
    const { api, sync } = this.dependencies;
    this.downloader.mediaGrant = mediaGrant;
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
    this.downloader.mediaGrant = null;
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.downloader.abortDownload();
  }

  /** Stops for good, and deletes everything that is kept. */
  async wipeMedia(): Promise<void> {
    await this.loadStore();
    this.stop();
    await this.releaseAssets([...this.state.getState().keptAssets.keys()]);
    this.lifetime.abort();
    // Waits for the aborted download, and deletes what it had stored.
    await this.downloader.downloadMissingMedia();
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
    this.downloader.downloadMissingMedia();
  }

  private listKeptAssets(): KeptAsset[] {
    return [...this.state.getState().keptAssets.values()];
  }

  private readonly loadStore = once(async () => {
    const { files, storageScope } = this.dependencies;
    const records = await this.records.readScope(KEPT_ASSETS_SCOPE);
    const media = await files.mediaStore.listMedia(storageScope);
    this.state.setState({
      isLoaded: true,
      keptAssets: new Map(
        records.map(({ key, value }) => [
          key,
          KEPT_ASSET_FORMAT.deserializeValue(value),
        ]),
      ),
      media: indexMedia(media),
    });
  });

  private reconcileWithRecords(): void {
    const syncState = this.dependencies.sync.store.getState();
    const { media } = this.state.getState();
    const changed: KeptAsset[] = [];
    const removedIds: string[] = [];
    for (const kept of this.listKeptAssets()) {
      const reconciled = reconcileKeptAsset(kept, syncState, media);
      if (!reconciled) {
        removedIds.push(kept.assetId);
        this.deletedAssets.add(kept);
      } else if (reconciled !== kept) {
        changed.push(reconciled);
      }
    }
    for (const kept of this.deletedAssets) {
      const asset = selectProjectState(syncState, kept.projectId).assets.get(
        kept.assetId,
      );
      if (asset) {
        this.deletedAssets.delete(kept);
        changed.push({ ...kept, required: listRequiredMedia(asset) });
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
      this.downloader.abortDownload();
    }
    this.downloader.downloadMissingMedia();
    await Promise.all([
      this.records.writeBatch(KEPT_ASSETS_SCOPE, {
        put: changed.map(kept => ({
          key: kept.assetId,
          value: KEPT_ASSET_FORMAT.serializeValue(kept),
        })),
        remove: removedIds,
      }),
      this.downloader.deleteUnusedMedia(),
    ]);
  }
}
