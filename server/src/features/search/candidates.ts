import {
  and,
  isNotNull,
  like,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { SearchCandidate } from '../../../../domain/search';
import { matchAnyId, type Database } from '../../platform/database';
import { assets } from '../assets/tables';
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

export async function listFolderCandidates(
  db: Database,
  projectIds: string[],
  words: string[],
): Promise<SearchCandidate[]> {
  const rows = await db
    .select({ id: folders.id, searchKey: folders.searchKey })
    .from(folders)
    .where(
      and(
        matchAnyId(folders.projectId, projectIds),
        not(folders.deleted),
        isNotNull(folders.parentId),
        matchAllWords(folders.searchKey, words),
      ),
    )
    .limit(MAX_CANDIDATES);
  return rows.map(row => ({ type: 'folder', ...row }));
}

export async function listAssetCandidates(
  db: Database,
  projectIds: string[],
  words: string[],
): Promise<SearchCandidate[]> {
  const columns = { id: assets.id, searchKey: assets.searchKey };
  const isSearchable = and(
    matchAnyId(assets.projectId, projectIds),
    not(assets.deleted),
  );
  const rows = await db
    .select(columns)
    .from(assets)
    .where(
      and(
        isSearchable,
        matchAllWords(
          sql`(${assets.searchKey} || ' ' || ${assets.fieldSearchKey})`,
          words,
        ),
      ),
    )
    .limit(MAX_CANDIDATES);

  // The cut-off is arbitrary, so the best-ranked names are fetched separately to survive it.
  if (rows.length === MAX_CANDIDATES) {
    const orderedKey = sql`${assets.searchKey} collate "C"`;
    const prefixRows = await db
      .select(columns)
      .from(assets)
      .where(
        and(
          isSearchable,
          like(orderedKey, `${escapeLikePattern(words.join(' '))}%`),
        ),
      )
      .orderBy(orderedKey)
      .limit(MAX_PREFIX_CANDIDATES);
    rows.push(...prefixRows);
  }
  return uniqBy(rows, row => row.id).map(row => ({ type: 'asset', ...row }));
}
