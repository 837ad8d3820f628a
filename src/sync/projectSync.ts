import { delay, omit } from 'es-toolkit';
import { coalesceByKey } from '../../domain/coalesce';
import { encodeFolderQuery, type FolderQuery } from '../../domain/folderQuery';
import {
  changePageSchema,
  FOLDER_PREFIX_LENGTH,
  MAX_CHANGE_PAGE_SIZE,
  MAX_FOLDER_QUERY_LENGTH,
  type ChangePage,
  type ChangesQuery,
  type ClientMessage,
  type ProjectMessage,
} from '../../domain/schemas/sync';
import { toRequestError } from '../shared/api/requestError';
import { applyPage } from './applyPage';
import { RECORDS_PER_BATCH } from './cache/cacheReader';
import { ProjectCache } from './cache/projectCache';
import type { SyncDependencies } from './dependencies';
import { EMPTY_PROJECT, type ProjectState } from './state';

// Small, so that something is drawn before the rest is fetched and parsed.
const FIRST_PAGE_SIZE = 300;

/** Asks for the open folder's first screens, then for a full page of it, then for the rest of the project. */
function buildChangesQuery(
  project: ProjectState,
  openQuery: FolderQuery | undefined,
): ChangesQuery {
  const { cursor, loadedFolderIds, prefixLengths } = project;
  const query = cursor
    ? { cursor, limit: MAX_CHANGE_PAGE_SIZE }
    : { limit: FIRST_PAGE_SIZE };
  if (
    !openQuery ||
    (loadedFolderIds.has(openQuery.folderId) &&
      !openQuery.filter.includeSubfolders)
  ) {
    return query;
  }
  const folderQuery = encodeFolderQuery(openQuery);
  const folderLimit = [FOLDER_PREFIX_LENGTH, MAX_CHANGE_PAGE_SIZE].find(
    length => length > (prefixLengths[folderQuery] ?? 0),
  );
  return folderLimit && folderQuery.length <= MAX_FOLDER_QUERY_LENGTH
    ? { ...query, folderQuery, folderLimit }
    : query;
}

/** Loads projects and keeps them current. Records change only by pages applied in cursor order. */
export class ProjectSync {
  private readonly storeLoads = new Map<string, Promise<void>>();
  private readonly openProjectIds = new Set<string>();
  private readonly pullingProjectIds = new Set<string>();
  /** The folder on screen, by project id. */
  private readonly openQueries = new Map<string, FolderQuery>();
  private readonly cache: ProjectCache;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly sendMessage: (message: ClientMessage) => void,
  ) {
    this.cache = new ProjectCache(dependencies.records);
  }

  listOpenProjectIds(): string[] {
    return [...this.openProjectIds];
  }

  /** Reads the project from the device's store into memory, unless it is there. */
  loadStoredProject(projectId: string): Promise<void> {
    const load: Promise<void> =
      this.storeLoads.get(projectId) ??
      this.readStoredProject(projectId, project => {
        // Access may have been lost during the read.
        if (this.storeLoads.get(projectId) === load) {
          this.setProject(projectId, project);
        }
      });
    this.storeLoads.set(projectId, load);
    return load;
  }

  prioritizeFolder(projectId: string, query: FolderQuery): () => void {
    this.openQueries.set(projectId, query);
    return () => {
      if (this.openQueries.get(projectId) === query) {
        this.openQueries.delete(projectId);
      }
    };
  }

  storeFolderOrder(
    projectId: string,
    query: FolderQuery,
    assetIds: string[],
  ): void {
    const { assets, isComplete } = this.getProject(projectId);
    const assetCount = query.filter.includeSubfolders
      ? assets.size
      : assets.listByParent(query.folderId).length;
    if (isComplete && assetCount > RECORDS_PER_BATCH) {
      const prefix = assetIds
        .slice(0, FOLDER_PREFIX_LENGTH)
        .flatMap(id => assets.get(id) ?? []);
      // A failed write only makes the next opening slower.
      this.cache.writeFolderPrefix(projectId, query, prefix).catch(() => {});
    }
  }

  /** Fetches everything since the cursor. Never rejects; a failure becomes the project's `error`. */
  readonly pullProject = coalesceByKey(async (projectId: string) => {
    this.openProjectIds.add(projectId);
    this.pullingProjectIds.add(projectId);
    try {
      await this.loadStoredProject(projectId);
      await this.fetchRemainingPages(projectId);
    } catch (cause) {
      const error = toRequestError(cause);
      if (error.status === 404) {
        await this.forgetProject(projectId);
      }
      this.setProject(projectId, { ...this.getProject(projectId), error });
    } finally {
      this.pullingProjectIds.delete(projectId);
    }
  });

  handleMessage({ projectId, revision, changes }: ProjectMessage): void {
    if (!this.openProjectIds.has(projectId)) {
      return;
    }
    const project = this.getProject(projectId);
    if (project.isComplete && changes?.fromCursor === project.cursor) {
      this.commitPage(projectId, changes.page);
    } else if (changes || revision !== project.revision) {
      // Also corrects the server's idea of our cursor, by subscribing again.
      this.pullProject(projectId);
    }
  }

  /** Unsubscribes every other project and drops it from memory, unless it is being pulled. */
  closeProjectsExcept(retainedIds: ReadonlySet<string>): void {
    Object.keys(this.dependencies.store.getState().projects)
      .filter(id => !retainedIds.has(id) && !this.pullingProjectIds.has(id))
      .forEach(id => this.closeProject(id));
  }

  /** Closes the project, and deletes it from the device. */
  async forgetProject(projectId: string): Promise<void> {
    this.closeProject(projectId);
    await this.cache.removeProject(projectId);
  }

  getProject(projectId: string): ProjectState {
    return (
      this.dependencies.store.getState().projects[projectId] ?? EMPTY_PROJECT
    );
  }

  private closeProject(projectId: string): void {
    if (this.openProjectIds.delete(projectId)) {
      this.sendMessage({ type: 'unsubscribe', projectId });
    }
    this.storeLoads.delete(projectId);
    this.cache.closeProject(projectId);
    this.dependencies.store.setState(({ projects }) => ({
      projects: omit(projects, [projectId]),
    }));
  }

  private async readStoredProject(
    projectId: string,
    onProgress: (project: ProjectState) => void,
  ): Promise<void> {
    try {
      const reader = await this.cache.openReader(projectId);
      while (reader) {
        onProgress(await reader.readBatch(this.openQueries.get(projectId)));
        if (reader.isDone) {
          return;
        }
        await delay(0);
      }
    } catch {
      // An unreadable cache is replaced by the next pull.
      onProgress(EMPTY_PROJECT);
    }
  }

  private setProject(projectId: string, project: ProjectState): void {
    this.dependencies.store.setState(({ projects }) => ({
      projects: { ...projects, [projectId]: project },
    }));
  }

  private async fetchRemainingPages(projectId: string): Promise<void> {
    while (this.openProjectIds.has(projectId)) {
      const project = this.getProject(projectId);
      const page = await this.dependencies.api.request(
        'GET',
        `/projects/${projectId}/changes`,
        changePageSchema,
        { params: buildChangesQuery(project, this.openQueries.get(projectId)) },
      );
      // The page is stale if the socket moved the cursor, or access was lost, meanwhile.
      if (
        this.openProjectIds.has(projectId) &&
        this.getProject(projectId).cursor === project.cursor
      ) {
        this.commitPage(projectId, page);
        if (!page.hasMore) {
          this.sendMessage({
            type: 'subscribe',
            projectId,
            cursor: page.cursor,
          });
          return;
        }
      }
    }
  }

  private commitPage(projectId: string, page: ChangePage): void {
    const before = this.getProject(projectId);
    const after = applyPage(before, page);
    this.setProject(projectId, after);
    if (after.cursor !== before.cursor || page.folderPrefix) {
      this.cache
        .writePage(projectId, { before, page, after })
        // A full disk leaves the stored copy behind but consistent; it catches up on the next start.
        .catch(() => {});
    }
  }
}
