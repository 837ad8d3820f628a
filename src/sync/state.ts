import { mapValues } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Author } from '../../domain/schemas/assets';
import {
  RECORD_DEFINITIONS,
  type ChangePage,
  type Overview,
  type RecordType,
} from '../../domain/schemas/sync';
import type { RequestError } from '../shared/api/requestError';
import type { CommentEdit } from './commentEdits';
import type { AssetEdit } from './fieldEdits';
import { RecordTable } from './recordTable';

export type RecordMap<Item> = ReadonlyMap<string, Item>;

export type ProjectRecords = {
  [Type in RecordType]: RecordTable<ChangePage[Type][number]>;
};

export type AnyTable = RecordTable<{ id: string }>;

/** `update` must add only records of the type that it is given. */
export function mapTables(
  records: ProjectRecords,
  update: (table: AnyTable, type: RecordType) => AnyTable,
): ProjectRecords {
  return mapValues(RECORD_DEFINITIONS, (_definition, type) =>
    update(records[type], type),
  ) as ProjectRecords;
}

export interface ProjectProgress {
  /** Null until a first page has arrived from the device's store or the server. */
  cursor: string | null;
  revision: number;
  /** False while records remain to be read from the device's store, or fetched in a first load. */
  isComplete: boolean;
}

/** The server's records of one project, without queued edits. */
export interface ProjectState extends ProjectRecords, ProjectProgress {
  /** The records are from the device's store or midway through a catch-up, so the server may have more. */
  isStale: boolean;
  /** Until `isComplete`: the folders whose assets and subfolders are all in memory. */
  loadedFolderIds: ReadonlySet<string>;
  /** Until `isComplete`: how many of a folder's first assets are in memory, by encoded `FolderQuery`. */
  prefixLengths: Readonly<Record<string, number>>;
  error: RequestError | null;
}

/** Selectors cache by table identity, so two loaded projects must never share a table. */
export function createEmptyProject(): ProjectState {
  return {
    ...(mapValues(
      RECORD_DEFINITIONS,
      ({ parentKey }) => new RecordTable(parentKey),
    ) as ProjectRecords),
    cursor: null,
    revision: 0,
    isComplete: false,
    isStale: false,
    loadedFolderIds: new Set(),
    prefixLengths: {},
    error: null,
  };
}

export const EMPTY_PROJECT = createEmptyProject();

export type Edit = AssetEdit | CommentEdit;

/** An edit as the device stores it. Changing this shape needs a migration in storeMigrations.ts. */
export type QueuedEdit<Content extends Edit = Edit> = Content & {
  id: string;
  projectId: string;
  author: Author;
  /** On the server's clock. */
  createdAt: string;
  /** Orders the queue. */
  sequence: number;
  /** By asset id, when the edit was made: a deletion removes the asset's record. */
  assetNames?: Record<string, string | undefined>;
  /** The server's reason, once it has refused the edit. */
  refusal?: string;
};

export function isCommentEdit<Content extends Edit>(
  edit: Content,
): edit is Extract<Content, CommentEdit> {
  return !('targets' in edit);
}

export function listEditAssetIds(edit: Edit): string[] {
  return isCommentEdit(edit)
    ? [edit.assetId]
    : edit.targets.map(target => target.assetId);
}

export interface SyncState {
  overview: Overview | null;
  overviewError: RequestError | null;
  projects: Record<string, ProjectState>;
  /** Edits whose result has not yet arrived in `projects`, in order. */
  queue: QueuedEdit[];
  /** The ids in `queue` that the server has already accepted. */
  acceptedEditIds: ReadonlySet<string>;
  refusedEdits: QueuedEdit[];
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    overview: null,
    overviewError: null,
    projects: {},
    queue: [],
    acceptedEditIds: new Set(),
    refusedEdits: [],
  }));
}
