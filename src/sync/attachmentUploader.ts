import { sumBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { uploadedAttachmentSchema } from '../../domain/schemas/comments';
import { i18n } from '../i18n';
import { putFile } from '../shared/api/putFile';
import { RequestError, toRequestError } from '../shared/api/requestError';
import type { LocalFile } from '../shared/device/files';
import type { AttachmentUpload, CreateCommentEdit } from './commentEdits';
import type { SyncDependencies } from './dependencies';
import type { QueuedEdit } from './state';

/** Per file. Only failures while the server is healthy count. */
export const MAX_UPLOAD_ATTEMPTS = 4;

/** A file that cannot be uploaded. The queue treats it as a refusal of the comment. */
class AttachmentError extends RequestError {
  constructor({ name }: LocalFile, { status, code, message }: RequestError) {
    super(
      status,
      code,
      i18n.t('comments:attachments.failed', { name, reason: message }),
    );
  }

  override get isRefusal(): boolean {
    return true;
  }
}

/** Uploads the files of the comment at the head of the edit queue. */
export class AttachmentUploader {
  /** `fraction` runs from 0 to 1 over all files of the comment. */
  readonly progress = createStore<{
    commentId: string | null;
    fraction: number;
  }>(() => ({ commentId: null, fraction: 0 }));
  private editId: string | undefined;
  private finishedCount = 0;
  private failureCount = 0;
  private controller = new AbortController();

  constructor(private readonly dependencies: SyncDependencies) {}

  /** A repeated call for the same edit continues with the file that failed. */
  async uploadAttachments(edit: QueuedEdit<CreateCommentEdit>): Promise<void> {
    if (this.editId !== edit.id) {
      this.editId = edit.id;
      this.finishedCount = 0;
      this.failureCount = 0;
    }
    this.controller = new AbortController();
    for (const upload of edit.uploads?.slice(this.finishedCount) ?? []) {
      this.reportProgress(edit, 0);
      // For a lost file the server decides: it refuses the comment unless an earlier upload arrived.
      if (await this.dependencies.files.hasFile(upload.file)) {
        await this.uploadFile(edit, upload);
      }
      this.finishedCount += 1;
      this.failureCount = 0;
    }
  }

  /** Makes the running `uploadAttachments` call reject, without counting an attempt. */
  abortUpload(): void {
    this.controller.abort();
  }

  private async uploadFile(
    edit: CreateCommentEdit,
    { key, file }: AttachmentUpload,
  ): Promise<void> {
    const { signal } = this.controller;
    const path = `/assets/${edit.assetId}/attachments/${key}?versionId=${edit.request.versionId}`;
    try {
      await putFile(this.dependencies, file, path, uploadedAttachmentSchema, {
        signal,
        onProgress: sentBytes => this.reportProgress(edit, sentBytes),
      });
    } catch (cause) {
      const error = toRequestError(cause);
      if (signal.aborted || error.isDeferral) {
        throw error;
      }
      if (!error.isRefusal) {
        await this.countFailure();
      }
      throw error.isRefusal || this.failureCount >= MAX_UPLOAD_ATTEMPTS
        ? new AttachmentError(file, error)
        : error;
    }
  }

  /** Rejects during an outage, which costs no attempt. */
  private async countFailure(): Promise<void> {
    await this.dependencies.api.checkProtocol();
    this.failureCount += 1;
  }

  private reportProgress(
    { request, uploads = [] }: CreateCommentEdit,
    sentBytes: number,
  ): void {
    const getSize = ({ file }: AttachmentUpload): number => file.sizeBytes;
    const finishedBytes = sumBy(uploads.slice(0, this.finishedCount), getSize);
    this.progress.setState({
      commentId: request.id,
      fraction: (finishedBytes + sentBytes) / sumBy(uploads, getSize),
    });
  }
}
