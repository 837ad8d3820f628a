import {
  and,
  isNotNull,
  like,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { orderBy, uniqBy } from 'es-toolkit';
import type { SearchCandidate } from '../../../../domain/search';
import { matchAnyId, type Database } from '../../platform/database';
import type { Membership } from '../access/projectAccess';
import {
  matchLiveVersionId,
  matchMembershipComments,
} from '../access/rowFilters';
import { assets } from '../assets/tables';
import { comments } from '../comments/tables';
import { folders } from '../folders/tables';

/** Ranking every match of a common word would take seconds, so each type ranks at most this many. */
export const MAX_CANDIDATES = 500;
const MAX_PREFIX_CANDIDATES = 50;

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

function matchAllWords(
  searchKey: SQLWrapper,
  words: string[],
): SQL | undefined {
  return and(
    ...words.map(
      word => sql`${searchKey} like ${`%${escapeLikePattern(word)}%`}`,
    ),
  );
}

export type ResultRef = Pick<SearchCandidate, 'type' | 'id'>;
type CandidateRow = Omit<SearchCandidate, 'type'>;

async function selectCandidates(
  db: Database,
  table: typeof assets | typeof folders,
  words: string[],
  {
    isSearchable,
    searchText,
  }: { isSearchable: SQL | undefined; searchText: SQLWrapper },
): Promise<CandidateRow[]> {
  const columns = { id: table.id, searchKey: table.searchKey };
  const rows = await db
    .select(columns)
    .from(table)
    .where(and(isSearchable, matchAllWords(searchText, words)))
    .limit(MAX_CANDIDATES);
  if (rows.length < MAX_CANDIDATES) {
    return rows;
  }

  // The cut-off is arbitrary, so the best-ranked names are fetched separately to survive it.
  const orderedKey = sql`${table.searchKey} collate "C"`;
  const prefixRows = await db
    .select(columns)
    .from(table)
    .where(
      and(
        isSearchable,
        like(orderedKey, `${escapeLikePattern(words.join(' '))}%`),
      ),
    )
    .orderBy(orderedKey)
    .limit(MAX_PREFIX_CANDIDATES);
  return uniqBy([...rows, ...prefixRows], row => row.id);
}

export async function listFolderCandidates(
  db: Database,
  projectIds: string[],
  words: string[],
): Promise<SearchCandidate[]> {
  const rows = await selectCandidates(db, folders, words, {
    isSearchable: and(
      matchAnyId(folders.projectId, projectIds),
      not(folders.deleted),
      isNotNull(folders.parentId),
    ),
    searchText: folders.searchKey,
  });
  return rows.map(row => ({ type: 'folder', ...row }));
}

export async function listAssetCandidates(
  db: Database,
  projectIds: string[],
  words: string[],
): Promise<SearchCandidate[]> {
  const rows = await selectCandidates(db, assets, words, {
    isSearchable: and(
      matchAnyId(assets.projectId, projectIds),
      not(assets.deleted),
    ),
    searchText: sql`(${assets.searchKey} || ' ' || ${assets.fieldSearchKey})`,
  });
  return rows.map(row => ({ type: 'asset', ...row }));
}

/** Newest first. */
export async function listCommentCandidates(
  db: Database,
  memberships: Membership[],
  words: string[],
): Promise<ResultRef[]> {
  const rows = await db
    .select({ id: comments.id, createdAt: comments.createdAt })
    .from(comments)
    .where(
      and(
        matchAllWords(comments.searchKey, words),
        matchMembershipComments(memberships),
        not(comments.deleted),
        matchLiveVersionId(comments.versionId),
      ),
    )
    .limit(MAX_CANDIDATES);
  return orderBy(rows, ['createdAt', 'id'], ['desc']).map(({ id }) => ({
    type: 'comment',
    id,
  }));
}
