import { isEqual, omit, once, uniq } from 'es-toolkit';
import { scopeRecordStore } from '../../../sync/dependencies';
import type { TransferDependencies } from '../transferDependencies';
import { ComparisonPrefetcher } from './comparisonPrefetcher';
import { createSource, type KeptSource, type SourceRef } from './keptSource';
import { MediaDownloader } from './mediaDownloader';
import { OfflineStore, type Changes } from './offlineStore';
import { hasRelevantChange, reconcileLibrary } from './reconcileLibrary';

/** What one account keeps offline. It follows the records between `start` and `stop`. */
export class OfflineLibrary {
  readonly state: OfflineStore['state'];
  private readonly store: OfflineStore;
  private readonly downloader: MediaDownloader;
  private readonly prefetcher: ComparisonPrefetcher;
  private readonly lifetime = new AbortController();
  private unsubscribers: (() => void)[] = [];

  constructor(private readonly dependencies: TransferDependencies) {
    const { records, storageScope } = dependencies;
    this.store = new OfflineStore(
      scopeRecordStore(records, storageScope, this.lifetime.signal),
    );
    this.state = this.store.state;
    this.downloader = new MediaDownloader(dependencies, this.state, () =>
      this.followRecords(),
    );
    this.prefetcher = new ComparisonPrefetcher(dependencies, this.state);
  }

  /** Rejects only if the device's stores cannot be read. */
  async start(mediaGrant: string): Promise<void> {
    const { api, sync } = this.dependencies;
    this.downloader.mediaGrant = mediaGrant;
    this.prefetcher.start();
    this.unsubscribers = [
      api.connectivity.subscribe(
        ({ isOnline }) => isOnline && this.retryDownloads(),
      ),
      sync.retainProjects(() => this.listProjectIds()),
      sync.addMessageListener(() => this.downloader.resumeAfterOutage()),
      sync.store.subscribe((next, previous) => {
        if (
          this.listProjectIds().some(projectId =>
            hasRelevantChange(next, previous, projectId),
          )
        ) {
          this.followRecords();
        }
      }),
    ];
    await this.loadStore();
    // An open project stays live, which reports new assets, versions and deletions.
    this.listProjectIds().forEach(projectId => sync.pullProject(projectId));
    this.followRecords();
    this.retryDownloads();
  }

  stop(): void {
    this.downloader.mediaGrant = null;
    this.prefetcher.stop();
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.downloader.abortDownload();
  }

  /** Stops for good, and deletes everything that is kept. */
  async wipeMedia(): Promise<void> {
    await this.loadStore();
    this.stop();
    await this.releaseSources([...this.state.getState().sources.keys()]);
    this.lifetime.abort();
    // Waits for the aborted download, and deletes what it had stored.
    await this.downloader.downloadMissingMedia();
  }

  async keepSources(refs: SourceRef[]): Promise<void> {
    await this.loadStore();
    await this.updateLibrary(
      new Map(refs.map(ref => [ref.id, createSource(ref, Date.now())])),
    );
  }

  async releaseSources(ids: string[]): Promise<void> {
    await this.loadStore();
    await this.updateLibrary(new Map(ids.map(id => [id, null])));
  }

  retryDownloads(): void {
    this.state.setState({ errors: {} });
    this.prefetcher.fetchMissingComparisons();
    this.downloader.downloadMissingMedia();
  }

  private listSources(): KeptSource[] {
    return [...this.state.getState().sources.values()];
  }

  private listProjectIds(): string[] {
    return uniq(this.listSources().map(({ projectId }) => projectId));
  }

  private readonly loadStore = once(async () => {
    const { files, storageScope } = this.dependencies;
    await this.store.loadState(await files.mediaStore.listMedia(storageScope));
  });

  private followRecords(): void {
    // After a failed write, the next start derives the same changes again.
    this.updateLibrary(new Map()).catch(() => {});
  }

  private async updateLibrary(
    sourceChanges: Changes<KeptSource>,
  ): Promise<void> {
    const previous = this.state.getState();
    const changes = reconcileLibrary(
      previous,
      sourceChanges,
      this.dependencies.sync.store.getState(),
    );
    const write = this.store.saveChanges(changes);
    this.prefetcher.fetchMissingComparisons();
    if (changes.keptAssets.size === 0) {
      return write;
    }
    const outdatedIds = [...changes.keptAssets]
      .filter(
        ([id, kept]) =>
          !isEqual(kept?.required, previous.keptAssets.get(id)?.required),
      )
      .map(([id]) => id);
    this.state.setState({ errors: omit(previous.errors, outdatedIds) });
    if (outdatedIds.includes(previous.activeDownload?.assetId ?? '')) {
      this.downloader.abortDownload();
    }
    this.downloader.downloadMissingMedia();
    await Promise.all([write, this.downloader.deleteUnusedMedia()]);
  }
}
