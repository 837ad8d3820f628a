import type { UploadResult } from '../../../../domain/schemas/uploads';
import type { ApiClient } from '../../../shared/api/apiClient';
import { toRequestError } from '../../../shared/api/requestError';
import { setUploadPaused } from '../api/uploads';
import { isStopped, type Upload } from './upload';
import type { UploadStore } from './uploadStore';

interface Listeners {
  onCompleted(localId: string, result: UploadResult): Promise<void>;
  onRequestEnded(): void;
}

/**
 * For uploads that stopped after `complete` was sent. Pausing one on the server either prevents
 * that request from creating an asset, or reports that it has.
 */
export class OutcomeResolver {
  private readonly pendingIds = new Set<string>();

  constructor(
    private readonly api: ApiClient,
    private readonly store: UploadStore,
    private readonly listeners: Listeners,
  ) {}

  isResolving(localId: string): boolean {
    return this.pendingIds.has(localId);
  }

  /** A later call repeats the requests that have failed. */
  resolveOutcomes(): void {
    this.store
      .listUploads()
      .filter(
        upload =>
          upload.isOutcomeUnknown &&
          isStopped(upload) &&
          !this.isResolving(upload.localId),
      )
      .forEach(upload => this.resolveOutcome(upload));
  }

  private async resolveOutcome({
    localId,
    uploadId = '',
  }: Upload): Promise<void> {
    this.pendingIds.add(localId);
    const outcome = await setUploadPaused(this.api, uploadId, true).catch(
      error => (toRequestError(error).isRefusal ? { result: null } : undefined),
    );
    if (outcome?.result) {
      await this.listeners.onCompleted(localId, outcome.result);
    } else if (outcome) {
      await this.store.saveChange(localId, { isOutcomeUnknown: false });
    }
    this.pendingIds.delete(localId);
    this.listeners.onRequestEnded();
  }
}
