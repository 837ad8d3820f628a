import type { ApiClient } from '../shared/api/apiClient';
import type { LocalFileServices } from '../shared/device/files';
import type { RecordStore } from '../shared/device/recordStore';
import type { SyncStore } from './state';

/** What the parts of one Sync instance share. */
export interface SyncDependencies {
  api: ApiClient;
  records: RecordStore;
  files: Pick<LocalFileServices, 'hasFile' | 'sendFile' | 'releaseFile'>;
  store: SyncStore;
  /** The device's own time, which may be wrong. */
  clock: { now(): number };
}

export const QUEUE_SCOPE = 'queue';
/** Everything under this prefix can be fetched again. */
export const CACHE_PREFIX = 'cache/';
export const OVERVIEW_SCOPE = `${CACHE_PREFIX}overview`;

export function getProjectScope(projectId: string): string {
  return `${CACHE_PREFIX}projects/${projectId}`;
}

/** Confines `records` to the scopes under `storageScope`. Writes are dropped once `signal` aborts. */
export function scopeRecordStore(
  records: RecordStore,
  storageScope: string,
  signal: AbortSignal,
): RecordStore {
  const qualifyScope = (scope: string): string => `${storageScope}/${scope}`;
  return {
    readScope: scope => records.readScope(qualifyScope(scope)),
    readValues: (scope, keys) => records.readValues(qualifyScope(scope), keys),
    writeBatch: async (scope, batch) => {
      // A late reply must not write an account's data back after sign-out has wiped it.
      if (!signal.aborted) {
        await records.writeBatch(qualifyScope(scope), batch);
      }
    },
    clearScopes: prefix => records.clearScopes(qualifyScope(prefix)),
  };
}
