import {
  encodeFolderQuery,
  type FolderQuery,
} from '../../../domain/folderQuery';
import type { Asset } from '../../../domain/schemas/assets';
import type { RecordStore } from '../../shared/device/recordStore';
import { getProjectScope } from '../dependencies';
import { buildPageWrite, type AppliedPage } from './buildPageWrite';
import {
  deserializeHeader,
  getQueryPrefixKey,
  HEADER_KEY,
  serializeHeader,
  type CacheHeader,
  type StoredFolderPrefix,
} from './cacheLayout';
import { CacheReader } from './cacheReader';

/** The projects in the device's store. */
export class ProjectCache {
  /** The header that each project in memory is expected to have in the store. */
  private readonly headers = new Map<string, CacheHeader>();

  constructor(private readonly records: RecordStore) {}

  /** Null if the project is not stored. */
  async openReader(projectId: string): Promise<CacheReader | null> {
    const scope = getProjectScope(projectId);
    const [value] = await this.records.readValues(scope, [HEADER_KEY]);
    if (!value) {
      return null;
    }
    const header = deserializeHeader(value);
    this.headers.set(projectId, header);
    return new CacheReader(header, keys =>
      this.records.readValues(scope, keys),
    );
  }

  /** Stores a page in one write with its cursor. The stored project must have been read to its end. */
  async writePage(projectId: string, applied: AppliedPage): Promise<void> {
    const { reset } = applied.page;
    const previous = reset ? undefined : this.getHeader(projectId);
    const { header, ...changes } = buildPageWrite(previous, applied);
    this.headers.set(projectId, header);
    await this.records.writeBatch(getProjectScope(projectId), {
      ...changes,
      clear: reset,
      // Keeps the logs unbroken when an earlier write failed, or another browser tab shares the store.
      precondition: previous && serializeHeader(previous),
    });
  }

  async writeFolderPrefix(
    projectId: string,
    query: FolderQuery,
    assets: Asset[],
  ): Promise<void> {
    const prefix: StoredFolderPrefix = {
      query: encodeFolderQuery(query),
      assets,
    };
    await this.records.writeBatch(getProjectScope(projectId), {
      precondition: serializeHeader(this.getHeader(projectId)),
      put: [
        {
          key: getQueryPrefixKey(query),
          value: JSON.stringify(prefix),
        },
      ],
    });
  }

  closeProject(projectId: string): void {
    this.headers.delete(projectId);
  }

  removeProject(projectId: string): Promise<void> {
    return this.records.clearScopes(getProjectScope(projectId));
  }

  private getHeader(projectId: string): CacheHeader {
    const header = this.headers.get(projectId);
    if (!header) {
      throw new Error(`The cache of project ${projectId} has not been read`);
    }
    return header;
  }
}
