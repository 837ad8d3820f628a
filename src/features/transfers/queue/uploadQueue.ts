import { once, uniqBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { toRequestError } from '../../../shared/api/requestError';
import type { LocalFile } from '../../../shared/device/files';
import { scopeRecordStore } from '../../../sync/dependencies';
import { deleteUpload } from '../api/uploads';
import type { TransferDependencies } from '../transferDependencies';
import { ProcessingWatcher } from './processingWatcher';
import { RateMeter } from './rateMeter';
import { restoreUploads } from './restoreUploads';
import { retainUploadFile } from './retainUploadFile';
import { sendUpload } from './sendUpload';
import {
  FILE_CORRUPTED_CODE,
  isActive,
  isMissingFile,
  isRetryable,
  isUnfinished,
  requeueUpload,
  type Upload,
  type UploadRequest,
} from './upload';
import { UploadStore } from './uploadStore';

const MAX_CONCURRENT_UPLOADS = 3;

/** One account's stored queue of uploads. It runs between `start` and `stop`. */
export class UploadQueue {
  readonly state: UploadStore['state'];
  private readonly store: UploadStore;
  private readonly processing: ProcessingWatcher;
  private rateMeter = new RateMeter();
  private readonly lifetime = new AbortController();
  private readonly runs = new Map<string, AbortController>();
  private unsubscribers: (() => void)[] = [];
  private lastSequence = 0;
  private isRunning = false;
  private isSuspended = false;

  constructor(private readonly dependencies: TransferDependencies) {
    const { records, storageScope, sync } = dependencies;
    this.store = new UploadStore(
      scopeRecordStore(records, storageScope, this.lifetime.signal),
    );
    this.state = this.store.state;
    this.processing = new ProcessingWatcher(this.store, sync);
  }

  /** Rejects only if the device's store cannot be read. */
  async start(): Promise<void> {
    const { api, sync } = this.dependencies;
    this.isRunning = true;
    this.unsubscribers = [
      api.connectivity.subscribe(() => this.updatePause()),
      sync.store.subscribe(() => this.processing.finishProcessedUploads()),
      // The heartbeat also repeats a pull that has failed.
      sync.addMessageListener(() => this.processing.pullResults()),
    ];
    await this.loadStore();
    this.updatePause();
  }

  stop(): void {
    this.isRunning = false;
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.runs.forEach(run => run.abort());
  }

  /** Stops for good, and deletes the queue with its files. */
  async wipeUploads(): Promise<void> {
    await this.loadStore();
    this.stop();
    const uploads = this.store.listUploads();
    await Promise.all(uploads.map(upload => this.discardUpload(upload)));
    await this.store.removeUploads(uploads);
    this.lifetime.abort();
  }

  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    this.updatePause();
  }

  /** Takes over the files, and resolves once the uploads are stored. */
  async enqueueUploads(requests: UploadRequest[]): Promise<void> {
    await this.loadStore();
    await this.addUploads(
      requests.map(request => ({
        ...request,
        localId: createUuid(),
        sequence: ++this.lastSequence,
        state: 'queued',
        bytesSent: 0,
        attempts: 0,
      })),
    );
  }

  retryUploads(localIds: string[]): void {
    this.store.saveUploads(
      this.store.findUploads(localIds).filter(isRetryable).map(requeueUpload),
    );
    this.startQueuedUploads();
  }

  /** Sends a failed upload to `folderId` instead, from its first byte. */
  redirectUpload(upload: Upload, folderId: string): void {
    this.store.saveChange(upload.localId, {
      folderId,
      uploadId: undefined,
      bytesSent: 0,
    });
    this.retryUploads([upload.localId]);
  }

  /** Resumes each upload that has lost a file of the same name and size. Returns the other files. */
  async reattachFiles(pickedFiles: LocalFile[]): Promise<LocalFile[]> {
    const unmatchedFiles: LocalFile[] = [];
    for (const file of pickedFiles) {
      const match = this.store
        .listUploads()
        .find(
          upload =>
            isMissingFile(upload) &&
            upload.file.name === file.name &&
            upload.file.sizeBytes === file.sizeBytes,
        );
      if (match) {
        await this.addUploads([requeueUpload({ ...match, file })]);
      } else {
        unmatchedFiles.push(file);
      }
    }
    return unmatchedFiles;
  }

  cancelUploads(localIds: string[]): void {
    const cancelled = this.store
      .findUploads(localIds)
      .filter(isUnfinished)
      .map((upload): Upload => ({
        ...upload,
        state: 'cancelled',
        error: undefined,
      }));
    this.store.saveUploads(cancelled);
    for (const upload of cancelled) {
      const run = this.runs.get(upload.localId);
      if (run) {
        run.abort();
        // The row may be cleared before the run's last request ends.
        this.dependencies.files.releaseFile(upload.file);
      } else {
        this.discardUpload(upload);
      }
    }
  }

  clearFinishedUploads(): Promise<void> {
    const finished = this.store
      .listUploads()
      .filter(upload => !isUnfinished(upload));
    return this.store.removeUploads(finished);
  }

  private async addUploads(uploads: Upload[]): Promise<void> {
    const { files } = this.dependencies;
    await this.store.writeUploads(uploads);
    this.store.setUploads(
      await Promise.all(uploads.map(upload => retainUploadFile(upload, files))),
    );
    this.startQueuedUploads();
  }

  private readonly loadStore = once(async () => {
    await restoreUploads(this.store, this.dependencies.files);
    this.lastSequence = this.store.listUploads().at(-1)?.sequence ?? 0;
  });

  private updatePause(): void {
    const isPaused =
      this.isSuspended ||
      !this.dependencies.api.connectivity.getState().isOnline;
    this.resetRate();
    this.state.setState({ isPaused });
    if (this.isRunning && !isPaused) {
      this.startQueuedUploads();
      this.processing.pullResults();
      this.store
        .listUploads()
        .filter(({ state, uploadId }) => state === 'cancelled' && uploadId)
        .forEach(upload => this.discardUpload(upload));
    }
  }

  /** Time spent idle or paused must not count as slow sending. */
  private resetRate(): void {
    this.rateMeter = new RateMeter();
    this.state.setState({ bytesPerSecond: null });
  }

  private startQueuedUploads(): void {
    if (!this.isRunning || this.state.getState().isPaused) {
      return;
    }
    // The server numbers versions as they complete, so those of one asset go one at a time.
    const queued = uniqBy(
      this.store.listUploads().filter(isActive),
      upload => upload.assetId ?? upload.localId,
    ).filter(({ state }) => state === 'queued');
    for (const upload of queued.slice(
      0,
      MAX_CONCURRENT_UPLOADS - this.runs.size,
    )) {
      this.runUpload(upload);
    }
  }

  private async runUpload(upload: Upload): Promise<void> {
    const { localId, file } = upload;
    const run = new AbortController();
    this.runs.set(localId, run);
    this.store.setChange(localId, { state: 'uploading' });
    try {
      const result = await sendUpload(
        {
          ...this.dependencies,
          signal: run.signal,
          pauseStore: this.state,
          onOpened: uploadId => this.store.saveChange(localId, { uploadId }),
          onRetryChange: change => this.store.setChange(localId, change),
          onProgress: (bytesSent, addedBytes) => {
            this.store.setChange(localId, { bytesSent });
            this.state.setState({
              bytesPerSecond: this.rateMeter.addBytes(addedBytes),
            });
          },
        },
        upload,
      );
      await this.store.saveChange(localId, {
        state: 'processing',
        resultAssetId: result.assetId,
        resultVersionId: result.versionId ?? undefined,
        uploadId: undefined,
      });
      this.dependencies.files.releaseFile(file);
      this.processing.pullResults();
    } catch (error) {
      this.handleFailure(localId, error, run.signal.aborted);
    }
    this.runs.delete(localId);
    this.startQueuedUploads();
    if (this.runs.size === 0) {
      this.resetRate();
    }
  }

  private handleFailure(
    localId: string,
    cause: unknown,
    isAborted: boolean,
  ): void {
    const [upload] = this.store.findUploads([localId]);
    if (upload?.state === 'cancelled') {
      this.discardUpload(upload);
    } else if (isAborted) {
      this.store.setChange(localId, { state: 'queued' });
    } else {
      const { code, message } = toRequestError(cause);
      this.store.saveChange(localId, {
        state: 'failed',
        error: { code, message },
        ...(code === FILE_CORRUPTED_CODE && {
          uploadId: undefined,
          bytesSent: 0,
        }),
      });
    }
  }

  /** Resolves once the file is deleted. A failed request is repeated after the next pause. */
  private discardUpload({ localId, uploadId, file }: Upload): Promise<void> {
    const { api, files } = this.dependencies;
    if (uploadId) {
      deleteUpload(api, uploadId).then(
        () => this.store.saveChange(localId, { uploadId: undefined }),
        () => {},
      );
    }
    return files.releaseFile(file);
  }
}
