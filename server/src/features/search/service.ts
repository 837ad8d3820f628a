import type {
  SearchPage,
  SearchQuery,
  SearchType,
} from '../../../../domain/schemas/search';
import {
  matchesAllWords,
  sortByRelevance,
  splitSearchWords,
  type SearchCandidate,
} from '../../../../domain/search';
import type { Services } from '../../platform/services';
import { listUserMemberships } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import {
  listAssetCandidates,
  listCommentCandidates,
  listFolderCandidates,
  MAX_CANDIDATES,
} from './candidates';
import { loadResults } from './results';

const PAGE_SIZE = 40;

export async function searchItems(
  { db }: Services,
  viewer: UserViewer,
  { q, type, includeComments = false, projectId, offset }: SearchQuery,
): Promise<SearchPage> {
  const words = splitSearchWords(q);
  const memberships = (await listUserMemberships(db, viewer)).filter(
    ({ project }) => projectId === undefined || project.id === projectId,
  );
  const projects = memberships.map(membership => membership.project);
  const projectIds = projects.map(project => project.id);
  const includesType = (candidateType: SearchType): boolean =>
    words.length > 0 &&
    (type
      ? type === candidateType
      : candidateType !== 'comment' || includeComments);

  const projectCandidates = projects
    .filter(
      project =>
        includesType('project') && matchesAllWords([project.name], words),
    )
    .map(({ id, searchKey }): SearchCandidate => ({
      type: 'project',
      id,
      searchKey,
    }));
  const boundedLists = await Promise.all([
    includesType('folder') ? listFolderCandidates(db, projectIds, words) : [],
    includesType('asset') ? listAssetCandidates(db, projectIds, words) : [],
    includesType('comment')
      ? listCommentCandidates(db, memberships, words)
      : [],
  ]);

  const [folders, assets, comments] = boundedLists;
  const ranked = [
    ...sortByRelevance([...projectCandidates, ...folders, ...assets], words),
    ...comments,
  ];
  const nextOffset = offset + PAGE_SIZE;
  return {
    items: await loadResults(
      { db, memberships, words },
      ranked.slice(offset, nextOffset),
    ),
    nextOffset: nextOffset < ranked.length ? nextOffset : null,
    isTruncated: boundedLists.some(
      candidates => candidates.length >= MAX_CANDIDATES,
    ),
  };
}
