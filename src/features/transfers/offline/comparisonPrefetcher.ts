import type { StoreApi } from 'zustand/vanilla';
import { coalesceByKey } from '../../../../domain/coalesce';
import type { Asset } from '../../../../domain/schemas/assets';
import { toRequestError } from '../../../shared/api/requestError';
import {
  describeVersionPair,
  getPairKey,
  loadComparison,
  type VersionPair,
} from '../../../sync/comparisons';
import {
  selectAssetDecisions,
  selectPostedComments,
  selectProjectState,
} from '../../../sync/selectors';
import { findLastViewedVersion } from '../../../sync/viewedVersions';
import type { TransferDependencies } from '../transferDependencies';
import type { OfflineState } from './offlineStore';

const RETRY_DELAY_MS = 5000;

/** Stores the comparisons that the Player opens a kept asset with. */
export class ComparisonPrefetcher {
  private readonly settledKeys = new Set<string>();
  private isRunning = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: TransferDependencies,
    private readonly state: StoreApi<OfflineState>,
  ) {}

  start(): void {
    this.isRunning = true;
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** Waits at the first unsettled pair, so a kept folder has the server match one at a time. Never rejects. */
  readonly fetchMissingComparisons = coalesceByKey<void>(async () => {
    clearTimeout(this.retryTimer);
    const isComplete = await this.settleAllPairs().catch(() => false);
    if (!isComplete && this.canFetch()) {
      this.retryTimer = setTimeout(
        () => this.fetchMissingComparisons(),
        RETRY_DELAY_MS,
      );
    }
  });

  private canFetch(): boolean {
    return (
      this.isRunning && this.dependencies.api.connectivity.getState().isOnline
    );
  }

  private async settleAllPairs(): Promise<boolean> {
    for (const asset of this.listVersionedAssets()) {
      for (const pair of await this.listPairs(asset)) {
        if (!this.canFetch() || !(await this.settlePair(pair))) {
          return false;
        }
      }
    }
    return true;
  }

  private listVersionedAssets(): Asset[] {
    const syncState = this.dependencies.sync.store.getState();
    return [...this.state.getState().keptAssets.values()]
      .flatMap(
        ({ projectId, assetId }) =>
          selectProjectState(syncState, projectId).assets.get(assetId) ?? [],
      )
      .filter(asset => asset.olderVersions.length > 0 && !asset.processing);
  }

  /** The newest version with the previous one, the last viewed one, and each that was reviewed. */
  private async listPairs(asset: Asset): Promise<VersionPair[]> {
    const { records, store } = this.dependencies.sync;
    const { id, projectId, olderVersions } = asset;
    const neededIds = new Set(
      [
        olderVersions[0],
        await findLastViewedVersion(records, olderVersions),
        ...selectPostedComments(store.getState(), projectId, id),
        ...selectAssetDecisions(store.getState(), projectId, id),
      ].map(item => item?.versionId),
    );
    return olderVersions
      .filter(({ versionId }) => neededIds.has(versionId))
      .map(older => describeVersionPair(projectId, older, asset));
  }

  /** False while the server is still matching, or the request is worth repeating. */
  private async settlePair(pair: VersionPair): Promise<boolean> {
    const { api, sync } = this.dependencies;
    const key = getPairKey(pair);
    const isSettled =
      this.settledKeys.has(key) ||
      (await loadComparison({ api, records: sync.records }, pair).then(
        ({ state }) => state !== 'pending',
        error => toRequestError(error).isRefusal,
      ));
    if (isSettled) {
      this.settledKeys.add(key);
    }
    return isSettled;
  }
}
