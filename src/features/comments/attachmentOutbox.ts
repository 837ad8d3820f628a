import { omit, sortBy, sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { coalesceByKey } from '../../../domain/coalesce';
import {
  toRequestError,
  type RequestError,
} from '../../shared/api/requestError';
import type { LocalFile } from '../../shared/device/files';
import type { RecordStore } from '../../shared/device/recordStore';
import type { CreateCommentEdit } from '../../sync/commentEdits';

const BASE_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

/** A comment that waits for its attachments, as the device stores it. */
export interface OutboxEntry {
  projectId: string;
  edit: CreateCommentEdit;
  uploads: { key: string; file: LocalFile }[];
  createdAt: string;
}

export interface UploadProgress {
  /** From 0 to 1, over all of the entry's files. */
  fraction: number;
  errorMessage: string | null;
}

export interface OutboxDependencies {
  records: RecordStore;
  storageScope: string;
  uploadFile(
    file: LocalFile,
    path: string,
    options: { onProgress(sentBytes: number): void; signal: AbortSignal },
  ): Promise<unknown>;
  hasFile(file: LocalFile): Promise<boolean>;
  releaseFile(file: LocalFile): Promise<void>;
  enqueueEdit(projectId: string, edit: CreateCommentEdit): Promise<void>;
}

interface OutboxState {
  entries: OutboxEntry[];
  progressByCommentId: Record<string, UploadProgress>;
}

/** The server then refuses the comment too, which keeps its text under "Not sent". */
function ignoreRefusal(error: unknown): void {
  if (!toRequestError(error).isRefusal) {
    throw error;
  }
}

/**
 * Uploads attachments outside the edit queue, so that a large file delays no other edit, then
 * queues their comment. Keys and ids are fixed up front, which makes every step safe to repeat.
 */
export class AttachmentOutbox {
  readonly store = createStore<OutboxState>(() => ({
    entries: [],
    progressByCommentId: {},
  }));
  private readonly scope: string;
  private readonly activeUploads = new Map<string, AbortController>();
  private readonly uploadedKeys = new Set<string>();
  private readonly backoffs = new Map<
    string,
    { delayMs: number; retryAtMs: number }
  >();
  private isRunning = false;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.scope = `${dependencies.storageScope}/commentOutbox`;
  }

  /** Loads the stored entries and sends them. Rejects only if the device's store cannot be read. */
  async start(): Promise<void> {
    this.isRunning = true;
    const stored = await this.dependencies.records.readScope(this.scope);
    const entries = stored
      .filter(({ key }) => !this.findEntry(key))
      .map(({ value }): OutboxEntry => JSON.parse(value));
    this.store.setState(state => ({
      entries: [...sortBy(entries, ['createdAt']), ...state.entries],
    }));
    await this.flushEntries();
  }

  stop(): void {
    this.isRunning = false;
    this.activeUploads.forEach(controller => controller.abort());
  }

  /** Resolves once the comment is stored on the device. `files` must be durable. */
  async addComment(
    projectId: string,
    edit: CreateCommentEdit,
    files: LocalFile[],
  ): Promise<void> {
    const uploads = files.map(file => ({ key: createUuid(), file }));
    const newAttachments = uploads.map(({ key, file }) => ({
      key,
      name: file.name,
      size: file.sizeBytes,
      mime: file.mime,
    }));
    const attachments = [
      ...(edit.request.attachments ?? []),
      ...newAttachments,
    ];
    const entry: OutboxEntry = {
      projectId,
      edit: { ...edit, request: { ...edit.request, attachments } },
      uploads,
      createdAt: new Date().toISOString(),
    };
    await this.dependencies.records.writeBatch(this.scope, {
      put: [{ key: edit.request.id, value: JSON.stringify(entry) }],
    });
    this.store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    this.flushEntries();
  }

  /** Cancels the comment's upload, and deletes its entry and local files. */
  async removeComment(commentId: string): Promise<void> {
    const { records, releaseFile } = this.dependencies;
    const entry = this.findEntry(commentId);
    this.activeUploads.get(commentId)?.abort();
    this.store.setState(({ entries, progressByCommentId }) => ({
      entries: entries.filter(candidate => candidate !== entry),
      progressByCommentId: omit(progressByCommentId, [commentId]),
    }));
    await records.writeBatch(this.scope, { remove: [commentId] });
    await Promise.all(
      entry?.uploads.map(({ file }) => releaseFile(file)) ?? [],
    );
  }

  findEntry(commentId: string): OutboxEntry | undefined {
    const { entries } = this.store.getState();
    return entries.find(({ edit }) => edit.request.id === commentId);
  }

  retryNow(commentId: string): Promise<void> {
    this.backoffs.delete(commentId);
    return this.flushEntries();
  }

  /** Tries each due entry once. Never rejects: an entry that fails stays for the next call. */
  readonly flushEntries = coalesceByKey<void>(async () => {
    for (const entry of this.store.getState().entries) {
      const commentId = entry.edit.request.id;
      const isDue =
        Date.now() >= (this.backoffs.get(commentId)?.retryAtMs ?? 0);
      if (this.isRunning && isDue && this.findEntry(commentId)) {
        await this.sendEntry(entry);
      }
    }
  });

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const commentId = entry.edit.request.id;
    const controller = new AbortController();
    this.activeUploads.set(commentId, controller);
    try {
      await this.uploadFiles(entry, controller.signal);
      if (!controller.signal.aborted) {
        await this.dependencies.enqueueEdit(entry.projectId, entry.edit);
        await this.removeComment(commentId);
      }
    } catch (error) {
      this.recordFailure(commentId, toRequestError(error));
    } finally {
      this.activeUploads.delete(commentId);
    }
  }

  private async uploadFiles(
    { edit, uploads }: OutboxEntry,
    signal: AbortSignal,
  ): Promise<void> {
    const totalBytes = sumBy(uploads, ({ file }) => file.sizeBytes);
    let finishedBytes = 0;
    const onProgress = (sentBytes: number): void =>
      this.setProgress(edit.request.id, {
        fraction: (finishedBytes + sentBytes) / totalBytes,
        errorMessage: null,
      });
    for (const { key, file } of uploads) {
      // A file that the device has lost is skipped; the server then refuses the comment by its name.
      if (
        !this.uploadedKeys.has(key) &&
        (await this.dependencies.hasFile(file))
      ) {
        const path = `/assets/${edit.assetId}/attachments/${key}`;
        await this.dependencies
          .uploadFile(file, path, { onProgress, signal })
          .catch(ignoreRefusal);
        this.uploadedKeys.add(key);
      }
      finishedBytes += file.sizeBytes;
    }
  }

  /** Backs off when the server answered, since each attempt may send 25 MB. */
  private recordFailure(commentId: string, error: RequestError): void {
    this.setProgress(commentId, { fraction: 0, errorMessage: error.message });
    if (error.status !== null) {
      const previous = this.backoffs.get(commentId);
      const delayMs = previous
        ? Math.min(2 * previous.delayMs, MAX_RETRY_DELAY_MS)
        : BASE_RETRY_DELAY_MS;
      this.backoffs.set(commentId, {
        delayMs,
        retryAtMs: Date.now() + delayMs,
      });
    }
  }

  private setProgress(commentId: string, progress: UploadProgress): void {
    this.store.setState(({ progressByCommentId }) => ({
      progressByCommentId: { ...progressByCommentId, [commentId]: progress },
    }));
  }
}
