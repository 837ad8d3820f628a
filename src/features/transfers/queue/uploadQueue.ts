import { once } from 'es-toolkit';
import type { UploadResult } from '../../../../domain/schemas/uploads';
import { toRequestError } from '../../../shared/api/requestError';
import type { LocalFile } from '../../../shared/device/files';
import { scopeRecordStore } from '../../../sync/dependencies';
import { deleteUpload } from '../api/uploads';
import type { TransferDependencies } from '../transferDependencies';
import { findStoredCopy } from './findStoredCopy';
import { OutcomeResolver } from './outcomeResolver';
import { planUploads } from './planUploads';
import { ProcessingWatcher } from './processingWatcher';
import { RateMeter } from './rateMeter';
import { restoreUploads } from './restoreUploads';
import { retainUploadFile } from './retainUploadFile';
import { sendUpload, type SendContext } from './sendUpload';
import {
  FILE_CORRUPTED_CODE,
  isAccepted,
  isClearable,
  isMissingFile,
  isRetryable,
  isUnfinished,
  requeueUpload,
  type Upload,
  type UploadRequest,
} from './upload';
import { listUnblockedUploads } from './uploadOrder';
import { UploadStore } from './uploadStore';

const MAX_CONCURRENT_UPLOADS = 3;
const NO_SERVER_UPLOAD = { uploadId: undefined, isOutcomeUnknown: false };

/** One account's or visit's stored queue of uploads. It runs between `start` and `stop`. */
export class UploadQueue {
  readonly state: UploadStore['state'];
  private readonly store: UploadStore;
  private readonly processing: ProcessingWatcher;
  private readonly outcomes: OutcomeResolver;
  private rateMeter = new RateMeter();
  private readonly lifetime = new AbortController();
  private readonly runs = new Map<string, AbortController>();
  private unsubscribers: (() => void)[] = [];
  private lastSequence = 0;
  private isRunning = false;
  private isSuspended = false;

  constructor(private readonly dependencies: TransferDependencies) {
    const { api, records, storageScope, sync } = dependencies;
    this.store = new UploadStore(
      scopeRecordStore(records, storageScope, this.lifetime.signal),
    );
    this.state = this.store.state;
    this.processing = new ProcessingWatcher(this.store, sync);
    this.outcomes = new OutcomeResolver(api, this.store, {
      onCompleted: (localId, result) => this.acceptResult(localId, result),
      onRequestEnded: () => this.startQueuedUploads(),
    });
  }

  /** Rejects only if the device's store cannot be read. */
  async start(): Promise<void> {
    const { api, sync } = this.dependencies;
    this.isRunning = true;
    this.unsubscribers = [
      api.connectivity.subscribe(() => this.updatePause()),
      sync.store.subscribe(() => this.processing.finishProcessedUploads()),
      sync.retainProjects(() => this.processing.listProjectIds()),
      // The heartbeat also repeats a request that has failed.
      sync.addMessageListener(() => this.fetchResults()),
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
    await this.discardUploads(this.store.listUploads());
    this.lifetime.abort();
  }

  /** Needs no `start`, and changes nothing. */
  readStoredUploads(): Promise<Upload[]> {
    return this.store.readStoredUploads();
  }

  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    this.updatePause();
  }

  /** Takes over the files, and resolves once the uploads are stored. */
  async enqueueUploads(requests: UploadRequest[]): Promise<void> {
    await this.loadStore();
    const { uploads, replacedFiles } = planUploads(
      requests,
      this.store.listUploads(),
      () => ++this.lastSequence,
    );
    replacedFiles.forEach(file => this.dependencies.files.releaseFile(file));
    await this.addUploads(uploads);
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
      ...NO_SERVER_UPLOAD,
      bytesSent: 0,
    });
    this.retryUploads([upload.localId]);
  }

  /** Resumes each upload that has lost a file of the same name and size. Returns the other files. */
  async reattachFiles(pickedFiles: LocalFile[]): Promise<LocalFile[]> {
    const unmatchedFiles: LocalFile[] = [];
    for (const file of pickedFiles) {
      const [match, ...others] = this.store
        .listUploads()
        .filter(
          upload =>
            isMissingFile(upload) &&
            upload.file.name === file.name &&
            upload.file.sizeBytes === file.sizeBytes,
        );
      // Camera cards repeat names and sizes, so only its folder tells which file this is.
      const isAmbiguous = others.some(
        other => other.skipsDuplicate && other.folderId !== match?.folderId,
      );
      if (match && !isAmbiguous) {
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
        error: isMissingFile(upload) ? upload.error : undefined,
      }));
    this.store.saveUploads(cancelled);
    cancelled.forEach(({ localId }) => this.runs.get(localId)?.abort());
    this.outcomes.resolveOutcomes();
  }

  clearUploads(localIds: string[]): Promise<void> {
    return this.discardUploads(
      this.store.findUploads(localIds).filter(isClearable),
    );
  }

  /** For projects that the viewer has lost. Other uploads stay, since they may hold a file's only copy. */
  async clearAcceptedUploads(projectIds: string[]): Promise<void> {
    await this.loadStore();
    await this.discardUploads(
      this.store
        .listUploads()
        .filter(
          upload => isAccepted(upload) && projectIds.includes(upload.projectId),
        ),
    );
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
      this.fetchResults();
    }
  }

  private fetchResults(): void {
    this.outcomes.resolveOutcomes();
    this.processing.pullResults();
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
    const queued = listUnblockedUploads(this.store.listUploads()).filter(
      // After a quick Retry, a request of the cancelled upload may still be running.
      ({ state, localId }) =>
        state === 'queued' &&
        !this.runs.has(localId) &&
        !this.outcomes.isResolving(localId),
    );
    for (const upload of queued.slice(
      0,
      MAX_CONCURRENT_UPLOADS - this.runs.size,
    )) {
      this.runUpload(upload);
    }
  }

  private createSendContext(localId: string, signal: AbortSignal): SendContext {
    return {
      ...this.dependencies,
      signal,
      pauseStore: this.state,
      onOpened: uploadId =>
        this.store.saveChange(localId, {
          uploadId,
          isOutcomeUnknown: false,
        }),
      onCompleting: () =>
        this.store.saveChange(localId, { isOutcomeUnknown: true }),
      onRetryChange: change => this.store.setChange(localId, change),
      onProgress: (bytesSent, addedBytes) => {
        this.store.setChange(localId, { bytesSent });
        this.state.setState({
          bytesPerSecond: this.rateMeter.addBytes(addedBytes),
        });
      },
    };
  }

  private async runUpload(upload: Upload): Promise<void> {
    const { localId } = upload;
    const run = new AbortController();
    this.runs.set(localId, run);
    const context = this.createSendContext(localId, run.signal);
    this.store.setChange(localId, { state: 'uploading' });
    try {
      const storedCopy =
        upload.skipsDuplicate &&
        (await findStoredCopy(context, upload, () =>
          this.store.setChange(localId, { isComparing: true }),
        ));
      if (storedCopy) {
        this.store.setChange(localId, { isSkipped: true });
        await this.acceptResult(localId, storedCopy);
      } else {
        this.store.setChange(localId, { isComparing: false });
        await this.acceptResult(localId, await sendUpload(context, upload));
      }
    } catch (error) {
      this.handleFailure(localId, error, run.signal.aborted);
    }
    this.runs.delete(localId);
    this.startQueuedUploads();
    if (this.runs.size === 0) {
      this.resetRate();
    }
  }

  /** Both the run and the `OutcomeResolver` may report the same result. */
  private async acceptResult(
    localId: string,
    { assetId, versionId }: UploadResult,
  ): Promise<void> {
    const [upload] = this.store.findUploads([localId]);
    if (!upload || isAccepted(upload)) {
      return;
    }
    await this.store.saveChange(localId, {
      state: 'processing',
      bytesSent: upload.file.sizeBytes,
      resultAssetId: assetId,
      resultVersionId: versionId ?? undefined,
      isCancelledTooLate: upload.state === 'cancelled',
      ...NO_SERVER_UPLOAD,
      error: undefined,
    });
    this.dependencies.files.releaseFile(upload.file);
    this.processing.pullResults();
  }

  private handleFailure(
    localId: string,
    cause: unknown,
    isAborted: boolean,
  ): void {
    const [upload] = this.store.findUploads([localId]);
    if (!isAborted) {
      const { code, message } = toRequestError(cause);
      this.store.saveChange(localId, {
        state: 'failed',
        error: { code, message },
        ...(code === FILE_CORRUPTED_CODE && {
          ...NO_SERVER_UPLOAD,
          bytesSent: 0,
        }),
      });
    } else if (upload?.state === 'uploading') {
      this.store.setChange(localId, { state: 'queued' });
    }
    this.outcomes.resolveOutcomes();
  }

  /** Deletes the rows, files and chunks. If the request fails, the chunks expire on the server. */
  private async discardUploads(uploads: Upload[]): Promise<void> {
    const { api, files } = this.dependencies;
    for (const { uploadId } of uploads) {
      if (uploadId) {
        deleteUpload(api, uploadId).catch(() => {});
      }
    }
    await Promise.all(uploads.map(({ file }) => files.releaseFile(file)));
    await this.store.removeUploads(uploads);
  }
}
