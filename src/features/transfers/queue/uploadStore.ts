import { sortBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type {
  RecordBatch,
  RecordStore,
} from '../../../shared/device/recordStore';
import { isActive, UPLOAD_FORMAT, type Upload } from './upload';

const UPLOADS_SCOPE = 'uploads';

export interface UploadQueueState {
  isLoaded: boolean;
  /** By `localId`, in queue order. */
  uploads: ReadonlyMap<string, Upload>;
  /** The uploads that have been active since the queue was last idle. */
  batchIds: ReadonlySet<string>;
  /** Offline or suspended. */
  isPaused: boolean;
  /** Of all uploads together. Null until it has been measured. */
  bytesPerSecond: number | null;
}

/** The queue's state in memory, and its copy in the device's record store. */
export class UploadStore {
  readonly state = createStore<UploadQueueState>(() => ({
    isLoaded: false,
    uploads: new Map(),
    batchIds: new Set(),
    isPaused: false,
    bytesPerSecond: null,
  }));

  constructor(private readonly records: RecordStore) {}

  async readStoredUploads(): Promise<Upload[]> {
    const records = await this.records.readScope(UPLOADS_SCOPE);
    return sortBy(
      records.map(({ value }) => UPLOAD_FORMAT.deserializeValue(value)),
      ['sequence'],
    );
  }

  listUploads(): Upload[] {
    return [...this.state.getState().uploads.values()];
  }

  findUploads(localIds: string[]): Upload[] {
    const { uploads } = this.state.getState();
    return localIds.flatMap(localId => uploads.get(localId) ?? []);
  }

  /** Adds or replaces uploads in memory only. */
  setUploads(changed: Upload[]): void {
    const previous = this.state.getState();
    const uploads = new Map(previous.uploads);
    changed.forEach(upload => uploads.set(upload.localId, upload));

    let { batchIds } = previous;
    const queuedIds = changed
      .filter(({ state }) => state === 'queued')
      .map(({ localId }) => localId);
    if (queuedIds.length > 0) {
      const wasIdle = !this.listUploads().some(isActive);
      batchIds = new Set([...(wasIdle ? [] : batchIds), ...queuedIds]);
    }
    this.state.setState({ uploads, batchIds });
  }

  /** Adds or replaces uploads in the record store only. */
  writeUploads(changed: Upload[]): Promise<void> {
    return this.writeBatch({
      put: changed.map(upload => ({
        key: upload.localId,
        value: UPLOAD_FORMAT.serializeValue(upload),
      })),
    });
  }

  async saveUploads(changed: Upload[]): Promise<void> {
    if (changed.length > 0) {
      this.setUploads(changed);
      await this.writeUploads(changed);
    }
  }

  setChange(localId: string, change: Partial<Upload>): void {
    this.setUploads(
      this.findUploads([localId]).map(upload => ({ ...upload, ...change })),
    );
  }

  saveChange(localId: string, change: Partial<Upload>): Promise<void> {
    return this.saveUploads(
      this.findUploads([localId]).map(upload => ({ ...upload, ...change })),
    );
  }

  async removeUploads(removed: Upload[]): Promise<void> {
    const localIds = removed.map(({ localId }) => localId);
    const uploads = new Map(this.state.getState().uploads);
    localIds.forEach(localId => uploads.delete(localId));
    this.state.setState({ uploads });
    await this.writeBatch({ remove: localIds });
  }

  private writeBatch(batch: RecordBatch): Promise<void> {
    // On a full device the queue goes on from memory: finishing uploads is what frees space.
    return this.records.writeBatch(UPLOADS_SCOPE, batch).catch(() => {});
  }
}
