import { throttle } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { FolderQuery } from '../../domain/folderQuery';
import type { Author } from '../../domain/schemas/assets';
import type { ServerMessage } from '../../domain/schemas/sync';
import type { ApiClient } from '../shared/api/apiClient';
import type { RecordStore } from '../shared/device/recordStore';
import type { AttachmentUploader } from './attachmentUploader';
import { scopeRecordStore, type SyncDependencies } from './dependencies';
import { EditQueue } from './editQueue';
import { EditSender, type EditOutcome } from './editSender';
import { LiveSocket } from './liveSocket';
import { OverviewSync } from './overviewSync';
import { ProjectSync } from './projectSync';
import { mapAssetNames } from './refusedEdits';
import { createSyncStore, type Edit, type QueuedEdit } from './state';

const RETRY_INTERVAL_MS = 5000;
const REFRESH_THROTTLE_MS = 1000;
const EVICTION_INTERVAL_MS = 60_000;

interface SyncOptions {
  api: ApiClient;
  records: RecordStore;
  files: SyncDependencies['files'];
  /** The prefix of this viewer's scopes in `records`. */
  storageScope: string;
  socketClass: unknown;
  author: Author;
  clock?: SyncDependencies['clock'];
}

/** One viewer's copy of the server's records: cached, edited through a queue, and kept live. */
export class Sync {
  readonly store = createSyncStore();
  readonly uploadProgress: AttachmentUploader['progress'];
  /** This viewer's part of the device's store. It drops writes after `wipeStoredData`. */
  readonly records: RecordStore;
  private readonly lifetime = new AbortController();
  private readonly dependencies: SyncDependencies;
  private readonly overview: OverviewSync;
  private readonly projects: ProjectSync;
  private readonly uploader: AttachmentUploader;
  private readonly queue: EditQueue;
  private readonly messageListeners = new Set<
    (message: ServerMessage) => void
  >();
  private readonly retainers = new Set<() => string[]>();
  private storeLoad: Promise<unknown> | undefined;
  private socket: LiveSocket | undefined;
  private timers: ReturnType<typeof setInterval>[] = [];
  private lastEditTimeMs = 0;
  private author: Author;

  constructor(private readonly options: SyncOptions) {
    this.author = options.author;
    this.dependencies = {
      api: options.api,
      files: options.files,
      store: this.store,
      clock: options.clock ?? Date,
      records: scopeRecordStore(
        options.records,
        options.storageScope,
        this.lifetime.signal,
      ),
    };
    this.records = this.dependencies.records;
    this.projects = new ProjectSync(this.dependencies, message =>
      this.socket?.sendMessage(message),
    );
    this.overview = new OverviewSync(this.dependencies, this.projects);
    const sender = new EditSender(this.dependencies, this.projects);
    this.uploader = sender.uploader;
    this.uploadProgress = this.uploader.progress;
    this.queue = new EditQueue(this.dependencies, this.projects, sender);
  }

  /** Shows the stored data, then connects. Rejects only if the device's store cannot be read. */
  async start(): Promise<void> {
    const { api, socketClass } = this.options;
    this.socket = new LiveSocket(
      api,
      {
        onMessage: message => this.handleMessage(message),
        // An HTTP request tells an outage from an expired token, and renews the token.
        onClose: () => this.refreshAllSoon(),
      },
      socketClass,
    );
    this.timers = [
      setInterval(() => this.retryFailedWork(), RETRY_INTERVAL_MS),
      setInterval(() => this.closeUnusedProjects(), EVICTION_INTERVAL_MS),
    ];
    await this.loadStore();
    await Promise.all([
      this.refreshAll(),
      this.loadStoredProjects(this.listEditedProjectIds()),
    ]);
  }

  stop(): void {
    this.timers.forEach(timer => clearInterval(timer));
    this.refreshAllSoon.cancel();
    this.refreshOverviewSoon.cancel();
    this.uploader.abortUpload();
    this.socket?.close();
    this.socket = undefined;
  }

  /** Stops for good, and deletes this viewer's records and the files of their unsent comments. */
  async wipeStoredData(): Promise<void> {
    this.stop();
    this.lifetime.abort();
    await this.queue.releaseAllFiles();
    await this.dependencies.records.clearScopes('');
  }

  /** Names the author of edits queued from now on. */
  setAuthor(author: Author): void {
    this.author = author;
  }

  /** The device's time, corrected by its last known offset from the server's clock. */
  getServerTimeMs(): number {
    return this.dependencies.clock.now() + this.overview.clockOffsetMs;
  }

  /** For a return to the foreground or a change of network. */
  reconnect(): void {
    this.socket?.reconnect();
    this.refreshAllSoon();
  }

  async refreshAll(): Promise<void> {
    await this.loadStore();
    await Promise.all([
      // The overview detects a protocol mismatch, which suspends the queue.
      this.overview.refreshOverview().then(() => this.queue.flushQueue()),
      ...this.projects.listOpenProjectIds().map(this.projects.pullProject),
    ]);
  }

  async refreshOverview(): Promise<void> {
    await this.loadStore();
    await this.overview.refreshOverview();
  }

  /** Loads a project and keeps it live. Await it after an online mutation to see the result. */
  async pullProject(projectId: string): Promise<void> {
    await this.loadStore();
    await this.projects.pullProject(projectId);
  }

  /** Keeps the listed projects in memory and live once they are loaded, until the returned function is called. */
  retainProjects(listProjectIds: () => string[]): () => void {
    this.retainers.add(listProjectIds);
    return () => this.retainers.delete(listProjectIds);
  }

  /** Closes the projects that neither a retainer nor an unsent edit needs. They stay on the device. */
  closeUnusedProjects(): void {
    const retainedIds = [...this.retainers].flatMap(listProjectIds =>
      listProjectIds(),
    );
    this.projects.closeProjectsExcept(
      new Set([...retainedIds, ...this.listEditedProjectIds()]),
    );
  }

  /** Loads the folder ahead of the rest of its project, until the returned function is called. */
  prioritizeFolder(projectId: string, query: FolderQuery): () => void {
    return this.projects.prioritizeFolder(projectId, query);
  }

  /** Lets a large folder show the first of `assetIds` before it has been read, when it is next opened. */
  storeFolderOrder(
    projectId: string,
    query: FolderQuery,
    assetIds: string[],
  ): void {
    this.projects.storeFolderOrder(projectId, query, assetIds);
  }

  /** Reads every cached project into memory without fetching, for offline search. */
  async loadCachedProjects(): Promise<void> {
    await this.loadStore();
    const projectIds =
      this.store.getState().overview?.projects.map(({ id }) => id) ?? [];
    const releaseProjects = this.retainProjects(() => projectIds);
    await this.loadStoredProjects(projectIds).finally(releaseProjects);
  }

  /** Resolves once the edit is stored on the device. `onOutcome` runs when the server has answered. */
  async enqueueEdit(
    projectId: string,
    edit: Edit,
    onOutcome?: (outcome: EditOutcome) => void,
  ): Promise<void> {
    await this.loadStore();
    const previous = this.store.getState().queue.at(-1);
    // Never earlier than this device's previous edit, even if its clock was set back.
    this.lastEditTimeMs = Math.max(
      this.getServerTimeMs(),
      this.lastEditTimeMs,
      previous ? Date.parse(previous.createdAt) : 0,
    );
    const createdAt = new Date(this.lastEditTimeMs).toISOString();
    const assetNames = mapAssetNames(this.store.getState(), projectId, edit);
    await this.appendEdit(
      { ...edit, projectId, createdAt, assetNames },
      onOutcome,
    );
  }

  /**
   * Moves `edit` to the end of the queue. It keeps its date, so it overwrites no later write.
   * Rejects, keeping it, if that cannot be stored.
   */
  async retryRefusedEdit(edit: QueuedEdit): Promise<void> {
    await this.appendEdit(edit);
    await this.discardRefusedEdit(edit, { keepFiles: true });
  }

  /** With `keepFiles`, the caller takes over the edit's files. */
  discardRefusedEdit(
    edit: QueuedEdit,
    { keepFiles = false } = {},
  ): Promise<void> {
    return this.queue.discardRefusedEdit(edit, keepFiles);
  }

  /** `listener` gets every socket message. Returns the unsubscribe function. */
  addMessageListener(listener: (message: ServerMessage) => void): () => void {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  private async appendEdit(
    edit: Edit & Pick<QueuedEdit, 'projectId' | 'createdAt' | 'assetNames'>,
    onOutcome?: (outcome: EditOutcome) => void,
  ): Promise<void> {
    const previous = this.store.getState().queue.at(-1);
    await this.queue.addEdit(
      {
        ...edit,
        id: createUuid(),
        author: this.author,
        sequence: (previous?.sequence ?? 0) + 1,
        refusal: undefined,
      },
      onOutcome,
    );
    this.queue.flushQueue();
  }

  private loadStore(): Promise<unknown> {
    this.storeLoad ??= Promise.all([
      this.overview.loadStoredOverview(),
      this.queue.loadStoredEdits(),
    ]);
    return this.storeLoad;
  }

  private async loadStoredProjects(projectIds: string[]): Promise<void> {
    for (const projectId of projectIds) {
      await this.projects.loadStoredProject(projectId);
    }
  }

  private listEditedProjectIds(): string[] {
    const { queue, refusedEdits } = this.store.getState();
    return [...queue, ...refusedEdits].map(edit => edit.projectId);
  }

  private readonly refreshAllSoon = throttle(
    () => this.refreshAll(),
    REFRESH_THROTTLE_MS,
  );

  private readonly refreshOverviewSoon = throttle(
    () => this.refreshOverview(),
    REFRESH_THROTTLE_MS,
  );

  private handleMessage(message: ServerMessage): void {
    if ('projectId' in message) {
      this.projects.handleMessage(message);
    } else if (message.type === 'ready') {
      this.refreshAll();
    } else if (message.type === 'overview.changed') {
      this.refreshOverviewSoon();
    }
    this.messageListeners.forEach(listener => listener(message));
  }

  private retryFailedWork(): void {
    const { overviewError, projects, queue } = this.store.getState();
    const hasFailedPull = Object.values(projects).some(
      ({ error }) => error && !error.isRefusal,
    );
    if (
      overviewError ||
      hasFailedPull ||
      !this.options.api.connectivity.getState().isOnline
    ) {
      this.refreshAllSoon();
    } else if (queue.length > 0) {
      this.queue.flushQueue();
    }
  }
}
