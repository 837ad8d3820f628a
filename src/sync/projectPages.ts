import {
  RECORD_TYPES,
  type ChangePage,
  type RecordType,
} from '../../domain/schemas/sync';
import type { RecordBatch, StoredRecord } from '../shared/device/recordStore';
import {
  createEmptyProject,
  EMPTY_PROJECT,
  type ProjectProgress,
  type ProjectState,
  type RecordMap,
} from './state';

const PROGRESS_KEY = 'progress';

function mergeRecords<Item extends { id: string }>(
  current: RecordMap<Item>,
  changed: Item[],
  removedIds: string[],
): RecordMap<Item> {
  if (changed.length === 0 && removedIds.length === 0) {
    return current;
  }
  const merged = new Map(current);
  changed.forEach(item => merged.set(item.id, item));
  removedIds.forEach(id => merged.delete(id));
  return merged;
}

export function applyPage(
  project: ProjectState,
  page: ChangePage,
): ProjectState {
  const base = page.reset ? createEmptyProject() : project;
  const listRemovedIds = (type: RecordType): string[] =>
    page.removed.filter(row => row.type === type).map(row => row.id);
  return {
    folders: mergeRecords(
      base.folders,
      page.folders,
      listRemovedIds('folders'),
    ),
    assets: mergeRecords(base.assets, page.assets, listRemovedIds('assets')),
    comments: mergeRecords(
      base.comments,
      page.comments,
      listRemovedIds('comments'),
    ),
    decisions: mergeRecords(
      base.decisions,
      page.decisions,
      listRemovedIds('decisions'),
    ),
    cursor: page.cursor,
    revision: page.hasMore ? base.revision : page.revision,
    isComplete: base.isComplete || !page.hasMore,
    error: null,
  };
}

function serializeProgress({
  cursor,
  revision,
  isComplete,
}: ProjectProgress): StoredRecord {
  return {
    key: PROGRESS_KEY,
    value: JSON.stringify({ cursor, revision, isComplete }),
  };
}

/**
 * The records and the cursor in one write. The precondition keeps the stored range unbroken when
 * an earlier write failed, or another browser tab shares the store.
 */
export function buildPageBatch(
  before: ProjectProgress,
  after: ProjectProgress,
  page: ChangePage,
): RecordBatch {
  const changedRecords = RECORD_TYPES.flatMap(type =>
    page[type].map(item => ({
      key: `${type}/${item.id}`,
      value: JSON.stringify(item),
    })),
  );
  return {
    precondition: page.reset ? undefined : serializeProgress(before),
    clear: page.reset,
    put: [...changedRecords, serializeProgress(after)],
    remove: page.removed.map(({ type, id }) => `${type}/${id}`),
  };
}

export function deserializeProject(stored: StoredRecord[]): ProjectState {
  const parseRecords = <Item extends { id: string }>(
    type: RecordType,
  ): RecordMap<Item> => {
    const items = new Map<string, Item>();
    for (const { key, value } of stored) {
      if (key.startsWith(type)) {
        const item: Item = JSON.parse(value);
        items.set(item.id, item);
      }
    }
    return items;
  };
  const progress = stored.find(({ key }) => key === PROGRESS_KEY);
  if (!progress) {
    return EMPTY_PROJECT;
  }
  return {
    ...(JSON.parse(progress.value) as ProjectProgress),
    folders: parseRecords('folders'),
    assets: parseRecords('assets'),
    comments: parseRecords('comments'),
    decisions: parseRecords('decisions'),
    error: null,
  };
}
