import { delay, sortBy, sumBy } from 'es-toolkit';
import {
  encodeFolderQuery,
  type FolderQuery,
} from '../../../domain/folderQuery';
import type { RecordType } from '../../../domain/schemas/sync';
import { getShardIndex } from '../shardedMap';
import { createEmptyProject, mapTables, type ProjectState } from '../state';
import { migrateRecords, STORE_FORMAT_VERSION } from '../storeFormat';
import {
  getLogName,
  getQueryPrefixKey,
  isLogOfType,
  listEntryKeys,
  type CacheHeader,
  type LogEntry,
  type LogExtent,
  type StoredFolderPrefix,
} from './cacheLayout';

/** The server answers a cursor that it cannot decode with `reset`, which replaces every log. */
const OUTDATED_CURSOR = 'outdated';
/** A batch takes no further log beyond this number of records. */
export const RECORDS_PER_BATCH = 1000;
/** In characters. Parsing more at a time takes a noticeable part of a frame. */
const MAX_PARSED_LENGTH_PER_TASK = 2_000_000;

type NamedLog = [name: string, extent: LogExtent];

function getAssetLogName(folderId: string): string {
  return getLogName('assets', getShardIndex(folderId));
}

function replayLog(entries: LogEntry[], type: RecordType): { id: string }[] {
  const items = new Map<string, { id: string }>();
  for (const entry of entries) {
    entry[type]?.forEach(item => items.set(item.id, item));
    entry.removed?.forEach(row => row.type === type && items.delete(row.id));
  }
  return [...items.values()];
}

/** Reads one stored project in batches, starting with what the open folder needs. */
export class CacheReader {
  private readonly unreadLogs: Map<string, LogExtent>;
  private readonly isOutdated: boolean;
  private project: ProjectState;

  constructor(
    private readonly header: CacheHeader,
    private readonly readValues: (
      keys: string[],
    ) => Promise<(string | undefined)[]>,
  ) {
    // Other folders' assets come last, because the open folder's tiles also show comments and decisions.
    this.unreadLogs = new Map(
      sortBy(Object.entries(header.logs), [
        ([name]) => isLogOfType(name, 'assets'),
      ]),
    );
    this.isOutdated = header.formatVersion !== STORE_FORMAT_VERSION;
    this.project = {
      ...createEmptyProject(),
      cursor: this.isOutdated ? OUTDATED_CURSOR : header.cursor,
      revision: header.revision,
      isStale: true,
    };
  }

  get isDone(): boolean {
    return this.unreadLogs.size === 0;
  }

  /** Resolves to everything read so far. Rejects if an entry is missing or corrupt. */
  async readBatch(openQuery: FolderQuery | undefined): Promise<ProjectState> {
    const hasAddedPrefix = openQuery && (await this.addFolderPrefix(openQuery));
    const logs = await this.parseLogs(
      this.takeLogs(
        hasAddedPrefix ? undefined : this.findNextLogName(openQuery),
      ),
    );
    const tables = mapTables(this.project, (table, type) => {
      // The assets of a prefix keep their identity, so that their tiles don't render again.
      const items = logs
        .flatMap(entries => replayLog(entries, type))
        .filter(({ id }) => !table.has(id));
      return table.withChanges(
        this.isOutdated
          ? migrateRecords(type, items, this.header.formatVersion)
          : items,
      );
    });
    this.project = { ...this.project, ...tables };
    return this.isDone
      ? {
          ...this.project,
          isComplete: this.header.isComplete,
          prefixLengths: {},
        }
      : {
          ...this.project,
          loadedFolderIds: new Set(this.listLoadedFolderIds()),
        };
  }

  private listLoadedFolderIds(): string[] {
    return this.project.folders
      .values()
      .map(({ id }) => id)
      .filter(
        id =>
          this.header.isComplete && !this.unreadLogs.has(getAssetLogName(id)),
      );
  }

  /** The records in the unread logs that may hold assets of the query. */
  private countUnreadAssets({ folderId, filter }: FolderQuery): number {
    const logs = [...this.unreadLogs].filter(([name]) =>
      filter.includeSubfolders
        ? isLogOfType(name, 'assets')
        : name === getAssetLogName(folderId),
    );
    return sumBy(logs, ([, extent]) => extent.recordCount);
  }

  /** False if there is no stored prefix for `folderQuery`, or no more need for it. */
  private async addFolderPrefix(folderQuery: FolderQuery): Promise<boolean> {
    const query = encodeFolderQuery(folderQuery);
    const { assets, prefixLengths } = this.project;
    if (
      this.isOutdated ||
      query in prefixLengths ||
      this.countUnreadAssets(folderQuery) <= RECORDS_PER_BATCH
    ) {
      return false;
    }
    const [value] = await this.readValues([getQueryPrefixKey(folderQuery)]);
    const prefix: StoredFolderPrefix | undefined = value && JSON.parse(value);
    if (prefix?.query !== query) {
      return false;
    }
    this.project = {
      ...this.project,
      assets: assets.withChanges(prefix.assets),
      prefixLengths: { ...prefixLengths, [query]: prefix.assets.length },
    };
    return true;
  }

  private findNextLogName(
    openQuery: FolderQuery | undefined,
  ): string | undefined {
    const openLogName = openQuery && getAssetLogName(openQuery.folderId);
    const [firstLogName] = this.unreadLogs.keys();
    return openLogName && this.unreadLogs.has(openLogName)
      ? openLogName
      : firstLogName;
  }

  /** The logs of folders and collections, and `requiredName`, then others while they fit the batch. */
  private takeLogs(requiredName: string | undefined): NamedLog[] {
    const isRequired = ([name]: NamedLog): boolean =>
      name === requiredName ||
      isLogOfType(name, 'folders') ||
      isLogOfType(name, 'collections');
    const batch: NamedLog[] = [];
    let recordCount = 0;
    for (const log of sortBy(
      [...this.unreadLogs],
      [unread => !isRequired(unread)],
    )) {
      const [name, extent] = log;
      recordCount += extent.recordCount;
      if (
        batch.length > 0 &&
        !isRequired(log) &&
        recordCount > RECORDS_PER_BATCH
      ) {
        break;
      }
      batch.push(log);
      this.unreadLogs.delete(name);
    }
    return batch;
  }

  /** The entries of each log. Yields to the event loop at intervals, so that the screen stays responsive. */
  private async parseLogs(logs: NamedLog[]): Promise<LogEntry[][]> {
    const keys = logs.flatMap(log =>
      listEntryKeys(this.header.generation, ...log),
    );
    const entries: LogEntry[] = [];
    let parsedLength = 0;
    for (const value of await this.readValues(keys)) {
      if (value === undefined) {
        throw new Error(`Cache entry ${keys[entries.length]} is missing`);
      }
      if (parsedLength > MAX_PARSED_LENGTH_PER_TASK) {
        parsedLength = 0;
        await delay(0);
      }
      entries.push(JSON.parse(value));
      parsedLength += value.length;
    }
    return logs.map(([, { start, end }]) => entries.splice(0, end - start));
  }
}
