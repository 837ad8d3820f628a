import { sumBy } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import { coalesceByKey } from '../../../../domain/coalesce';
import { toRequestError } from '../../../shared/api/requestError';
import type { StoredMedia } from '../../../shared/device/files';
import { probeServer } from '../api/probeServer';
import type { TransferDependencies } from '../transferDependencies';
import { downloadMedia } from './downloadMedia';
import {
  indexMedia,
  listMissingMedia,
  listUsedKeys,
  type KeptAsset,
} from './keptAsset';
import type { OfflineState } from './offlineStore';

/** Makes the device's media store hold what the kept assets use, one download at a time. */
export class MediaDownloader {
  /** Null stops further downloads. */
  mediaGrant: string | null = null;
  private download: AbortController | undefined;
  private isAwaitingServer = false;

  constructor(
    private readonly dependencies: TransferDependencies,
    private readonly state: StoreApi<OfflineState>,
    private readonly onReplacementDownloaded: () => void,
  ) {}

  abortDownload(): void {
    this.download?.abort();
  }

  resumeAfterOutage(): void {
    if (this.isAwaitingServer) {
      this.downloadMissingMedia();
    }
  }

  /** Never rejects; a failure becomes an entry of `errors`. */
  readonly downloadMissingMedia = coalesceByKey<void>(async () => {
    this.isAwaitingServer = false;
    while (!this.isAwaitingServer) {
      await this.deleteUnusedMedia();
      const kept = this.findNextDownload();
      if (!kept || this.mediaGrant === null) {
        return;
      }
      await this.downloadAsset(kept, this.mediaGrant);
      if (kept.supersededKeys.length > 0) {
        this.onReplacementDownloaded();
      }
    }
  });

  /** Copies of an asset share their media, so a file goes only with its last user. */
  async deleteUnusedMedia(): Promise<void> {
    const { files, storageScope } = this.dependencies;
    const { keptAssets, media } = this.state.getState();
    const usedKeys = new Set([...keptAssets.values()].flatMap(listUsedKeys));
    const unused = [...media.values()].filter(({ key }) => !usedKeys.has(key));
    if (unused.length > 0) {
      this.state.setState({
        media: indexMedia(
          [...media.values()].filter(({ key }) => usedKeys.has(key)),
        ),
      });
      // A file that cannot be deleted is listed, and tried, again at the next start.
      await Promise.allSettled(
        unused.map(entry => files.mediaStore.deleteMedia(storageScope, entry)),
      );
    }
  }

  private findNextDownload(): KeptAsset | undefined {
    const { keptAssets, media, errors } = this.state.getState();
    return this.dependencies.api.connectivity.getState().isOnline
      ? [...keptAssets.values()].find(
          kept =>
            !errors[kept.assetId] && listMissingMedia(kept, media).length > 0,
        )
      : undefined;
  }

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
      await this.recordFailure(assetId, error, signal);
    }
    // One update per asset, since every thumbnail on screen renders again when `media` changes.
    this.state.setState(({ media }) => ({
      activeDownload: null,
      media: indexMedia([...media.values(), ...downloaded]),
    }));
  }

  /** An abort, an outage or a protocol mismatch is no failure: the download starts again when it can. */
  private async recordFailure(
    assetId: string,
    error: unknown,
    signal: AbortSignal,
  ): Promise<void> {
    this.isAwaitingServer =
      !signal.aborted && !(await probeServer(this.dependencies.api));
    if (!signal.aborted && !this.isAwaitingServer) {
      this.state.setState(({ errors }) => ({
        errors: { ...errors, [assetId]: toRequestError(error).message },
      }));
    }
  }
}
