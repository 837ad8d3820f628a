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
const MAX_SCANNED_PROJECTS = 10;
const MAX_SCANNED_COMMENTS = 20_000;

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
    searchText: sql`(${assets.searchKey} || ' ' || ${assets.titleSearchKey} || ' ' || ${assets.fieldSearchKey})`,
  });
  return rows.map(row => ({ type: 'asset', ...row }));
}

/**
 * The trigram index lists a word's matches in every project on the server. For a common word, that
 * takes longer than reading all comments of a few projects.
 */
async function hasFewComments(
  db: Database,
  memberships: Membership[],
): Promise<boolean> {
  if (memberships.length > MAX_SCANNED_PROJECTS) {
    return false;
  }
  const projectIds = memberships.map(({ project }) => project.id);
  const excessRows = await db
    .select({ projectId: comments.projectId })
    .from(comments)
    .where(matchAnyId(comments.projectId, projectIds))
    .offset(MAX_SCANNED_COMMENTS)
    .limit(1);
  return excessRows.length === 0;
}

/** Newest first. */
export async function listCommentCandidates(
  db: Database,
  memberships: Membership[],
  words: string[],
): Promise<ResultRef[]> {
  // The concatenation hides the column from its index.
  const searchKey = (await hasFewComments(db, memberships))
    ? sql`(${comments.searchKey} || '')`
    : comments.searchKey;
  const rows = await db
    .select({ id: comments.id, createdAt: comments.createdAt })
    .from(comments)
    .where(
      and(
        matchAllWords(searchKey, words),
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
