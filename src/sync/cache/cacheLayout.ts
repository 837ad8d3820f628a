import { range } from 'es-toolkit';
import type { FolderQuery } from '../../../domain/folderQuery';
import type { Asset } from '../../../domain/schemas/assets';
import type { ChangePage, RecordType } from '../../../domain/schemas/sync';
import type { StoredRecord } from '../../shared/device/recordStore';
import { FIRST_FORMAT_VERSION } from '../../shared/device/storedFormat';
import type { ProjectProgress } from '../state';

// A project is stored as a header and one append-only log per record type and shard of parent ids.
// A folder's assets are thus in one log, which is read and compacted apart from the others.

export const HEADER_KEY = 'header';

/** Holds many records, since a few large values are read much faster than one value per record. */
export type LogEntry = Partial<
  Record<RecordType, { id: string }[]> & Pick<ChangePage, 'removed'>
>;

/** Entry indices are never reused, so a reader notices a compaction by another browser tab. */
export interface LogExtent {
  start: number;
  end: number;
  /** Includes superseded records and removals. */
  recordCount: number;
}

export interface CacheHeader extends ProjectProgress {
  formatVersion: number;
  /** Starts every entry's key, and changes with each `reset`. */
  generation: string;
  logs: Record<string, LogExtent>;
}

/** A copy of a large folder's first assets, removed whenever one of the folder's assets changes. */
export interface StoredFolderPrefix {
  /** The encoded `FolderQuery`. */
  query: string;
  assets: Asset[];
}

export function getLogName(type: RecordType, shardIndex: number): string {
  return `/${type}/${shardIndex}/`;
}

export function isLogOfType(logName: string, type: RecordType): boolean {
  return logName.startsWith(`/${type}/`);
}

export function listEntryKeys(
  generation: string,
  logName: string,
  { start, end }: Pick<LogExtent, 'start' | 'end'>,
): string[] {
  return range(start, end).map(index => `${generation}${logName}${index}`);
}

export function getFolderPrefixKey(folderId: string): string {
  return `prefix/${folderId}`;
}

/** A project stores one prefix across folders. A change to any asset or folder removes it. */
export const SUBTREE_PREFIX_KEY = 'prefix/subtree';

export function getQueryPrefixKey({ folderId, filter }: FolderQuery): string {
  return filter.includeSubfolders
    ? SUBTREE_PREFIX_KEY
    : getFolderPrefixKey(folderId);
}

export function serializeHeader(header: CacheHeader): StoredRecord {
  return { key: HEADER_KEY, value: JSON.stringify(header) };
}

export function deserializeHeader(value: string): CacheHeader {
  const header = JSON.parse(value);
  const { formatVersion = FIRST_FORMAT_VERSION, size, ...progress } = header;
  if (formatVersion !== FIRST_FORMAT_VERSION) {
    return header;
  }
  // Format 1 has a single log, whose keys are bare indices.
  const log = { start: 0, end: size.entryCount, recordCount: size.recordCount };
  return { ...progress, formatVersion, generation: '', logs: { '': log } };
}
