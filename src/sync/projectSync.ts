import { omit } from 'es-toolkit';
import { coalesceByKey } from '../../domain/coalesce';
import {
  changePageSchema,
  MAX_CHANGE_PAGE_SIZE,
  type ChangePage,
  type ProjectMessage,
} from '../../domain/schemas/sync';
import { precomputeNameKeys } from '../../domain/sorting';
import { toRequestError } from '../shared/api/requestError';
import type { SyncDependencies } from './dependencies';
import { applyPage } from './applyPage';
import { ProjectCache } from './projectCache';
import { addRecentProject, readRecentProjectIds } from './recentProjects';
import { EMPTY_PROJECT, type ProjectState } from './state';

// Small, so that something is drawn before the rest is fetched and parsed.
const FIRST_PAGE_SIZE = 300;

/** Loads projects and keeps them current. Records change only by pages applied in cursor order. */
export class ProjectSync {
  private readonly storeLoads = new Map<string, Promise<void>>();
  private readonly openProjectIds = new Set<string>();
  private readonly cache: ProjectCache;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly onCaughtUp: (projectId: string, cursor: string) => void,
  ) {
    this.cache = new ProjectCache(dependencies.records);
  }

  listOpenProjectIds(): string[] {
    return [...this.openProjectIds];
  }

  /** Reads the project from the device's store into memory, once. */
  loadStoredProject(projectId: string): Promise<void> {
    const load: Promise<void> =
      this.storeLoads.get(projectId) ??
      this.cache
        .readProject(projectId)
        // An unreadable cache is replaced by the next pull.
        .catch(() => EMPTY_PROJECT)
        .then(project => {
          // Access may have been lost during the read.
          if (this.storeLoads.get(projectId) === load) {
            this.setProject(projectId, project);
          }
        });
    this.storeLoads.set(projectId, load);
    return load;
  }

  /** Reads the projects that are likeliest to be opened next, so that they show at once. */
  async preloadRecentProjects(): Promise<void> {
    const projectIds = await readRecentProjectIds(this.dependencies.records);
    for (const projectId of projectIds) {
      await this.loadStoredProject(projectId);
      precomputeNameKeys(this.getProject(projectId).assets.values());
    }
  }

  /** Pulls the project, and marks it for `preloadRecentProjects`. */
  openProject(projectId: string): Promise<void> {
    // A failed write only makes the next start slower.
    addRecentProject(this.dependencies.records, projectId).catch(() => {});
    return this.pullProject(projectId);
  }

  /** Fetches everything since the cursor. Never rejects; a failure becomes the project's `error`. */
  readonly pullProject = coalesceByKey(async (projectId: string) => {
    this.openProjectIds.add(projectId);
    await this.loadStoredProject(projectId);
    try {
      await this.fetchRemainingPages(projectId);
    } catch (cause) {
      const error = toRequestError(cause);
      if (error.status === 404) {
        await this.forgetProject(projectId);
      }
      this.setProject(projectId, { ...this.getProject(projectId), error });
    }
  });

  handleMessage({ projectId, revision, changes }: ProjectMessage): void {
    if (!this.openProjectIds.has(projectId)) {
      return;
    }
    const project = this.getProject(projectId);
    if (changes?.fromCursor === project.cursor) {
      this.commitPage(projectId, changes.page);
    } else if (changes || revision !== project.revision) {
      // Also corrects the server's idea of our cursor, by subscribing again.
      this.pullProject(projectId);
    }
  }

  async forgetProject(projectId: string): Promise<void> {
    const { store } = this.dependencies;
    this.storeLoads.delete(projectId);
    this.openProjectIds.delete(projectId);
    store.setState(({ projects }) => ({
      projects: omit(projects, [projectId]),
    }));
    await this.cache.removeProject(projectId);
  }

  getProject(projectId: string): ProjectState {
    return (
      this.dependencies.store.getState().projects[projectId] ?? EMPTY_PROJECT
    );
  }

  private setProject(projectId: string, project: ProjectState): void {
    this.dependencies.store.setState(({ projects }) => ({
      projects: { ...projects, [projectId]: project },
    }));
  }

  private async fetchRemainingPages(projectId: string): Promise<void> {
    while (this.openProjectIds.has(projectId)) {
      const { cursor } = this.getProject(projectId);
      const page = await this.dependencies.api.request(
        'GET',
        `/projects/${projectId}/changes`,
        changePageSchema,
        {
          params: {
            cursor: cursor ?? undefined,
            limit: cursor ? MAX_CHANGE_PAGE_SIZE : FIRST_PAGE_SIZE,
          },
        },
      );
      // The page is stale if the socket moved the cursor, or access was lost, meanwhile.
      if (
        this.openProjectIds.has(projectId) &&
        this.getProject(projectId).cursor === cursor
      ) {
        this.commitPage(projectId, page);
        if (!page.hasMore) {
          this.onCaughtUp(projectId, page.cursor);
          return;
        }
      }
    }
  }

  private commitPage(projectId: string, page: ChangePage): void {
    const before = this.getProject(projectId);
    const after = applyPage(before, page);
    this.setProject(projectId, after);
    if (after.cursor !== before.cursor) {
      this.cache
        .writePage(projectId, before, page, after)
        // A full disk leaves the stored copy behind but consistent; it catches up on the next start.
        .catch(() => {});
    }
  }
}
