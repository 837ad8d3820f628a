import type { Project } from '../../../domain/schemas/projects';
import type {
  SearchFilter,
  SearchResult,
} from '../../../domain/schemas/search';
import {
  listAlternateTitles,
  listMatchedValues,
  listSearchableValues,
  matchesAllWords,
  sortByRelevance,
  splitSearchWords,
} from '../../../domain/search';
import { toSearchKey } from '../../../domain/text';
import { selectAssets, selectFolders } from '../../sync/selectors';
import type { SyncState } from '../../sync/state';
import { listPathNames } from './listPathNames';
import { searchCachedComments } from './searchCachedComments';

function searchProject(
  state: SyncState,
  project: Project,
  words: string[],
): SearchResult[] {
  const folders = selectFolders(state, project.id);
  const defaults = {
    projectId: project.id,
    kind: null,
    thumbKey: null,
    path: [],
    matchedValues: [],
  };
  const results: SearchResult[] = [];

  if (matchesAllWords([project.name], words)) {
    const { id, name, thumbKey } = project;
    results.push({ ...defaults, type: 'project', id, name, thumbKey });
  }
  for (const { id, name, parentId } of folders.values()) {
    if (parentId && matchesAllWords([name], words)) {
      results.push({
        ...defaults,
        type: 'folder',
        id,
        name,
        path: listPathNames(state, project.id, parentId),
      });
    }
  }
  for (const asset of selectAssets(state, project.id).values()) {
    const { id, name, kind, thumbKey, folderId } = asset;
    const values = [
      ...listAlternateTitles(asset),
      ...listSearchableValues(asset, state.overview?.fields ?? []),
    ];
    if (matchesAllWords([name, ...values], words)) {
      results.push({
        ...defaults,
        type: 'asset',
        id,
        name,
        kind,
        thumbKey,
        path: listPathNames(state, project.id, folderId),
        matchedValues: listMatchedValues(name, values, words),
      });
    }
  }
  return results;
}

/** Searches the records in memory by the server's rule, queued edits included. */
export function searchCachedItems(
  state: SyncState,
  { q, type, projectId }: SearchFilter,
): SearchResult[] {
  const words = splitSearchWords(q);
  const projects = (state.overview?.projects ?? []).filter(
    project =>
      words.length > 0 && (projectId === undefined || project.id === projectId),
  );
  const results = projects
    .flatMap(project => searchProject(state, project, words))
    .filter(result => type === undefined || result.type === type);
  const candidates = results.map(result => ({
    ...result,
    searchKey: toSearchKey(result.name),
  }));
  const comments =
    type === undefined || type === 'comment'
      ? searchCachedComments(
          state,
          projects.map(project => project.id),
          words,
        )
      : [];
  return [...sortByRelevance(candidates, words), ...comments];
}
