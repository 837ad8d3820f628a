import type { ChangePage } from '../../domain/schemas/sync';
import { createEmptyProject, mapTables, type ProjectState } from './state';

export function applyPage(
  project: ProjectState,
  page: ChangePage,
): ProjectState {
  const base = page.reset ? createEmptyProject() : project;
  return {
    ...mapTables(base, (table, type) =>
      table.withChanges(
        page[type],
        page.removed.filter(row => row.type === type).map(row => row.id),
      ),
    ),
    cursor: page.cursor,
    revision: page.hasMore ? base.revision : page.revision,
    isComplete: base.isComplete || !page.hasMore,
    error: null,
  };
}
