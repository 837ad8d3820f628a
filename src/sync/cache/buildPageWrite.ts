import { chunk, union, zipWith } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { groupToMap } from '../../../domain/groupToMap';
import {
  RECORD_TYPES,
  type ChangePage,
  type RecordType,
} from '../../../domain/schemas/sync';
import type { StoredRecord } from '../../shared/device/recordStore';
import { listRemovedIds } from '../applyPage';
import { getShardIndex } from '../shardedMap';
import {
  EMPTY_PROJECT,
  type AnyTable,
  type ProjectRecords,
  type ProjectState,
} from '../state';
import { STORE_FORMAT_VERSION } from '../storeFormat';
import {
  getFolderPrefixKey,
  getLogName,
  listEntryKeys,
  serializeHeader,
  SUBTREE_PREFIX_KEY,
  type CacheHeader,
  type LogEntry,
  type LogExtent,
} from './cacheLayout';

const MAX_RECORDS_PER_ENTRY = 500;
/** The number of entries that a log may have beyond those of its snapshot. */
const MAX_APPENDED_ENTRIES = 100;
/** The ratio of a log's stored records to its live ones, above which it is compacted. */
const MAX_STORED_TO_LIVE_RATIO = 1.5;
const EMPTY_LOG: LogExtent = { start: 0, end: 0, recordCount: 0 };

/** `page` took the project from `before` to `after`. */
export interface AppliedPage {
  before: ProjectRecords;
  page: ChangePage;
  after: ProjectState;
}

interface LogChange {
  type: RecordType;
  logName: string;
  changedItems: { id: string }[];
  /** Deleted, or moved to another log. */
  removedItems: { id: string }[];
  /** The log's content after the change. */
  liveItems: { id: string }[];
}

interface StoreChanges {
  put: StoredRecord[];
  remove: string[];
}

/** The earlier state of the records that the page changes or removes. */
function listReplacedItems(
  { before, page }: AppliedPage,
  type: RecordType,
): { id: string }[] {
  const table: AnyTable = (page.reset ? EMPTY_PROJECT : before)[type];
  return [
    ...page[type].map(({ id }) => id),
    ...listRemovedIds(page, type),
  ].flatMap(id => table.get(id) ?? []);
}

function listLogChanges(applied: AppliedPage, type: RecordType): LogChange[] {
  const table: AnyTable = applied.after[type];
  const getShard = (item: { id: string }): number =>
    getShardIndex(table.getParentId(item));
  const changedByShard = groupToMap(applied.page[type], getShard);
  const removedByShard = groupToMap(
    listReplacedItems(applied, type).filter(replaced => {
      const current = table.get(replaced.id);
      return !current || getShard(current) !== getShard(replaced);
    }),
    getShard,
  );
  return union([...changedByShard.keys()], [...removedByShard.keys()]).map(
    shardIndex => ({
      type,
      logName: getLogName(type, shardIndex),
      changedItems: changedByShard.get(shardIndex) ?? [],
      removedItems: removedByShard.get(shardIndex) ?? [],
      liveItems: table.listByParentShard(shardIndex),
    }),
  );
}

function listOutdatedPrefixKeys(applied: AppliedPage): string[] {
  const { page } = applied;
  const table: AnyTable = applied.after.assets;
  const keys = union(
    page.assets.map(asset => asset.folderId),
    listReplacedItems(applied, 'assets').map(asset => table.getParentId(asset)),
  ).map(getFolderPrefixKey);
  // A deleted folder needs no check, since its assets are removed with it.
  return keys.length > 0 || page.folders.length > 0
    ? [...keys, SUBTREE_PREFIX_KEY]
    : [];
}

/** Appends the change to the log, or replaces an overgrown log with a snapshot. */
function buildLogWrite(
  { generation, logs }: Pick<CacheHeader, 'generation' | 'logs'>,
  { type, logName, changedItems, removedItems, liveItems }: LogChange,
): StoreChanges & { logName: string; extent: LogExtent } {
  const log = logs[logName] ?? EMPTY_LOG;
  const recordCount =
    log.recordCount + changedItems.length + removedItems.length;
  const isSnapshot =
    log.end - log.start >
      liveItems.length / MAX_RECORDS_PER_ENTRY + MAX_APPENDED_ENTRIES ||
    recordCount > MAX_STORED_TO_LIVE_RATIO * liveItems.length;

  const entries: LogEntry[] = chunk(
    isSnapshot ? liveItems : changedItems,
    MAX_RECORDS_PER_ENTRY,
  ).map(items => ({ [type]: items }));
  if (!isSnapshot && removedItems.length > 0) {
    entries.push({ removed: removedItems.map(({ id }) => ({ type, id })) });
  }
  const added = { start: log.end, end: log.end + entries.length };
  return {
    logName,
    extent: isSnapshot
      ? { ...added, recordCount: liveItems.length }
      : { start: log.start, end: added.end, recordCount },
    put: zipWith(
      listEntryKeys(generation, logName, added),
      entries,
      (key, entry) => ({
        key,
        value: JSON.stringify(entry),
      }),
    ),
    remove: isSnapshot ? listEntryKeys(generation, logName, log) : [],
  };
}

/** The changes that store a page with its cursor. `previous` is undefined for an empty scope. */
export function buildPageWrite(
  previous: CacheHeader | undefined,
  applied: AppliedPage,
): StoreChanges & { header: CacheHeader } {
  const base = previous ?? { generation: createUuid(), logs: {} };
  const writes = RECORD_TYPES.flatMap(type =>
    listLogChanges(applied, type),
  ).map(change => buildLogWrite(base, change));
  const { cursor, revision, isComplete } = applied.after;
  const header: CacheHeader = {
    formatVersion: STORE_FORMAT_VERSION,
    cursor,
    revision,
    isComplete,
    generation: base.generation,
    logs: {
      ...base.logs,
      ...Object.fromEntries(
        writes.map(({ logName, extent }) => [logName, extent]),
      ),
    },
  };
  return {
    header,
    put: [...writes.flatMap(write => write.put), serializeHeader(header)],
    remove: [
      ...writes.flatMap(write => write.remove),
      ...listOutdatedPrefixKeys(applied),
    ],
  };
}
