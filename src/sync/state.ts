import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Asset, Author, Decision } from '../../domain/schemas/assets';
import type { Comment } from '../../domain/schemas/comments';
import type { Folder } from '../../domain/schemas/folders';
import type { Overview } from '../../domain/schemas/sync';
import type { RequestError } from '../shared/api/requestError';
import type { CommentEdit } from './commentEdits';
import type { FieldEdit } from './fieldEdits';

export type RecordMap<Item> = ReadonlyMap<string, Item>;

export interface ProjectRecords {
  folders: RecordMap<Folder>;
  assets: RecordMap<Asset>;
  comments: RecordMap<Comment>;
  decisions: RecordMap<Decision>;
}

export interface ProjectProgress {
  /** Null until a first page has arrived from the device's store or the server. */
  cursor: string | null;
  revision: number;
  /** False while pages of a first load remain. */
  isComplete: boolean;
}

/** The server's records of one project, without queued edits. */
export interface ProjectState extends ProjectRecords, ProjectProgress {
  error: RequestError | null;
}

/** Selectors cache by map identity, so two loaded projects must never share a map. */
export function createEmptyProject(): ProjectState {
  return {
    folders: new Map(),
    assets: new Map(),
    comments: new Map(),
    decisions: new Map(),
    cursor: null,
    revision: 0,
    isComplete: false,
    error: null,
  };
}

export const EMPTY_PROJECT = createEmptyProject();

export type Edit = FieldEdit | CommentEdit;

/** An edit as the device stores it. Changing this shape needs a migration in storeFormat.ts. */
export type QueuedEdit<Content extends Edit = Edit> = Content & {
  id: string;
  projectId: string;
  author: Author;
  /** On the server's clock. */
  createdAt: string;
  /** Orders the queue. */
  sequence: number;
  /** The server's reason, once it has refused the edit. */
  refusal?: string;
};

export function listEditAssetIds(edit: Edit): string[] {
  return edit.type === 'fields'
    ? edit.targets.map(target => target.assetId)
    : [edit.assetId];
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
