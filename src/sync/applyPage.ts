import type { ChangePage, RecordType } from '../../domain/schemas/sync';
import { createEmptyProject, type ProjectState, type RecordMap } from './state';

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
