import { isEqual, keyBy } from 'es-toolkit';
import { coalesceByKey } from '../../domain/coalesce';
import { overviewSchema, type Overview } from '../../domain/schemas/sync';
import type { Project } from '../../domain/schemas/projects';
import { REQUEST_TIMEOUT_MS } from '../shared/api/apiClient';
import { toRequestError } from '../shared/api/requestError';
import { isAccessReduced } from './accessLoss';
import { OVERVIEW_SCOPE, type SyncDependencies } from './dependencies';
import type { ProjectSync } from './projectSync';
import { OVERVIEW_FORMAT } from './storeFormat';

/** Keeps the identity of unchanged items and lists, so that a refresh re-renders only what changed. */
function reuseEqualItems<Item extends { id: string }>(
  previous: Item[] = [],
  next: Item[],
): Item[] {
  const previousById = new Map(previous.map(item => [item.id, item]));
  const merged = next.map(item => {
    const previousItem = previousById.get(item.id);
    return previousItem && isEqual(previousItem, item) ? previousItem : item;
  });
  return isEqual(merged, previous) ? previous : merged;
}

/** Keeps the overview current, and with it the device's offset from the server's clock. */
export class OverviewSync {
  clockOffsetMs = 0;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly projects: ProjectSync,
  ) {}

  async loadStoredOverview(): Promise<void> {
    const [record] = await this.dependencies.records.readScope(OVERVIEW_SCOPE);
    if (record) {
      const { overview, clockOffsetMs } = OVERVIEW_FORMAT.deserializeValue(
        record.value,
      );
      this.clockOffsetMs = clockOffsetMs;
      this.dependencies.store.setState({ overview });
    }
  }

  /** Never rejects; a failure becomes `overviewError`. */
  readonly refreshOverview = coalesceByKey<void>(async () => {
    try {
      await this.fetchOverview();
    } catch (error) {
      this.dependencies.store.setState({
        overviewError: toRequestError(error),
      });
    }
  });

  private async applyAccessChanges(
    previous: Project[],
    current: Project[],
  ): Promise<void> {
    const openIds = this.projects.listOpenProjectIds();
    const currentById = keyBy(current, project => project.id);
    for (const previousProject of previous) {
      const { id, permissions } = previousProject;
      const project = currentById[id];
      if (
        project &&
        openIds.includes(id) &&
        !isEqual(permissions, project.permissions)
      ) {
        this.projects.pullProject(id);
      } else if (isAccessReduced(previousProject, project)) {
        await this.projects.forgetProject(id);
      }
    }
  }

  private async fetchOverview(): Promise<void> {
    const { api, records, store, clock } = this.dependencies;
    const sentAtMs = clock.now();
    const fetched = await api.request('GET', '/overview', overviewSchema);
    const receivedAtMs = clock.now();
    // A longer wait means that the app was suspended, and `serverTime` is stale.
    if (receivedAtMs - sentAtMs <= REQUEST_TIMEOUT_MS) {
      // Ignoring the reply's travel time errs early, so an edit never claims to be later than it was.
      this.clockOffsetMs = Date.parse(fetched.serverTime) - receivedAtMs;
    }

    const previous = store.getState().overview;
    const overview: Overview = {
      ...fetched,
      workspaces: reuseEqualItems(previous?.workspaces, fetched.workspaces),
      projects: reuseEqualItems(previous?.projects, fetched.projects),
      fields: reuseEqualItems(previous?.fields, fetched.fields),
      people: reuseEqualItems(previous?.people, fetched.people),
    };
    store.setState({ overview, overviewError: null });

    await this.applyAccessChanges(previous?.projects ?? [], overview.projects);
    const value = OVERVIEW_FORMAT.serializeValue({
      overview,
      clockOffsetMs: this.clockOffsetMs,
    });
    await records.writeBatch(OVERVIEW_SCOPE, {
      put: [{ key: 'overview', value }],
    });
  }
}
