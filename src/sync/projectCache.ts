import { chunk, delay, sumBy } from 'es-toolkit';
import {
  RECORD_TYPES,
  type ChangePage,
  type RecordType,
} from '../../domain/schemas/sync';
import type {
  RecordBatch,
  RecordStore,
  StoredRecord,
} from '../shared/device/recordStore';
import { FIRST_FORMAT_VERSION } from '../shared/device/storedFormat';
import { getProjectScope } from './dependencies';
import {
  createEmptyProject,
  EMPTY_PROJECT,
  mapTables,
  type ProjectProgress,
  type ProjectRecords,
  type ProjectState,
} from './state';
import { migrateRecords, STORE_FORMAT_VERSION } from './storeFormat';

const HEADER_KEY = 'header';
/** The server answers a cursor that it cannot decode with `reset`, which replaces the whole log. */
const OUTDATED_CURSOR = 'outdated';
const MAX_RECORDS_PER_ENTRY = 1000;
/** The number of entries that a log may have beyond those of its snapshot. */
const MAX_APPENDED_ENTRIES = 500;
/** In characters. Parsing a longer entry takes a noticeable part of a frame. */
const LARGE_ENTRY_LENGTH = 250_000;

type LogEntry = Partial<Pick<ChangePage, RecordType | 'removed'>>;

interface LogSize {
  entryCount: number;
  recordCount: number;
}

interface LogHeader extends ProjectProgress {
  formatVersion?: number;
  size: LogSize;
}

const EMPTY_LOG: LogSize = { entryCount: 0, recordCount: 0 };

function addEntries(size: LogSize, entries: LogEntry[]): LogSize {
  const countRecords = (entry: LogEntry): number =>
    sumBy(RECORD_TYPES, type => entry[type]?.length ?? 0);
  return {
    entryCount: size.entryCount + entries.length,
    recordCount: size.recordCount + sumBy(entries, countRecords),
  };
}

function serializeHeader(
  { cursor, revision, isComplete }: ProjectProgress,
  size: LogSize,
): StoredRecord {
  return {
    key: HEADER_KEY,
    value: JSON.stringify({
      formatVersion: STORE_FORMAT_VERSION,
      cursor,
      revision,
      isComplete,
      size,
    }),
  };
}

function chunkRecords(records: ProjectRecords | ChangePage): LogEntry[] {
  return RECORD_TYPES.flatMap(type =>
    chunk([...records[type].values()], MAX_RECORDS_PER_ENTRY).map(items => ({
      [type]: items,
    })),
  );
}

function chunkPage(page: ChangePage): LogEntry[] {
  const { removed } = page;
  return [...chunkRecords(page), ...(removed.length > 0 ? [{ removed }] : [])];
}

function needsCompaction(size: LogSize, project: ProjectRecords): boolean {
  const liveCount = sumBy(RECORD_TYPES, type => project[type].size);
  const snapshotEntryCount = liveCount / MAX_RECORDS_PER_ENTRY;
  return (
    size.entryCount > snapshotEntryCount + MAX_APPENDED_ENTRIES ||
    size.recordCount > 1.5 * liveCount
  );
}

/** Yields to the event loop after each large entry, so that the screen stays responsive. */
async function parseEntries(stored: StoredRecord[]): Promise<LogEntry[]> {
  const entries: LogEntry[] = [];
  for (const { value } of stored) {
    entries.push(JSON.parse(value));
    if (value.length > LARGE_ENTRY_LENGTH) {
      await delay(0);
    }
  }
  return entries;
}

function migrateEntry(entry: LogEntry, formatVersion: number): LogEntry {
  const records = RECORD_TYPES.map(type => [
    type,
    migrateRecords(type, entry[type] ?? [], formatVersion),
  ]);
  return { ...entry, ...Object.fromEntries(records) };
}

function replayLog(entries: LogEntry[]): ProjectRecords {
  return mapTables(createEmptyProject(), (table, type) => {
    const items = new Map<string, { id: string }>();
    for (const entry of entries) {
      entry[type]?.forEach(item => items.set(item.id, item));
      entry.removed?.forEach(row => row.type === type && items.delete(row.id));
    }
    return table.withChanges([...items.values()]);
  });
}

/**
 * Stores each project as a log of change pages, compacted to a snapshot as it grows. A few large
 * values are read and written many times faster than one value per record.
 */
export class ProjectCache {
  private readonly logSizes = new Map<string, LogSize>();

  constructor(private readonly records: RecordStore) {}

  async readProject(projectId: string): Promise<ProjectState> {
    const stored = await this.records.readScope(getProjectScope(projectId));
    const header = stored.find(({ key }) => key === HEADER_KEY);
    if (!header) {
      return EMPTY_PROJECT;
    }
    const {
      formatVersion = FIRST_FORMAT_VERSION,
      size,
      ...progress
    }: LogHeader = JSON.parse(header.value);
    this.logSizes.set(projectId, size);
    const entries = await parseEntries(
      stored
        .filter(record => record !== header)
        .sort((first, second) => Number(first.key) - Number(second.key)),
    );
    if (formatVersion === STORE_FORMAT_VERSION) {
      return { ...progress, ...replayLog(entries), error: null };
    }
    return {
      ...progress,
      ...replayLog(entries.map(entry => migrateEntry(entry, formatVersion))),
      cursor: OUTDATED_CURSOR,
      error: null,
    };
  }

  /** Stores `page`, which took the project from `before` to `after`, in one write with its cursor. */
  writePage(
    projectId: string,
    before: ProjectProgress,
    page: ChangePage,
    after: ProjectState,
  ): Promise<void> {
    const previousSize = this.logSizes.get(projectId) ?? EMPTY_LOG;
    const pageEntries = chunkPage(page);
    const isSnapshot =
      page.reset ||
      needsCompaction(addEntries(previousSize, pageEntries), after);
    const baseSize = isSnapshot ? EMPTY_LOG : previousSize;
    const entries = isSnapshot ? chunkRecords(after) : pageEntries;
    const size = addEntries(baseSize, entries);
    this.logSizes.set(projectId, size);

    const batch: RecordBatch = {
      clear: isSnapshot,
      // Keeps the log unbroken when an earlier write failed, or another browser tab shares the store.
      precondition: isSnapshot
        ? undefined
        : serializeHeader(before, previousSize),
      put: [
        ...entries.map((entry, index) => ({
          key: String(baseSize.entryCount + index),
          value: JSON.stringify(entry),
        })),
        serializeHeader(after, size),
      ],
    };
    return this.records.writeBatch(getProjectScope(projectId), batch);
  }

  removeProject(projectId: string): Promise<void> {
    this.logSizes.delete(projectId);
    return this.records.clearScopes(getProjectScope(projectId));
  }
}
