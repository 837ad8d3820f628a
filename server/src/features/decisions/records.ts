import { and, eq, ne, sql, type Column, type SQL } from 'drizzle-orm';
import type { Decision } from '../../../../domain/schemas/assets';
import { matchAnyId, type Executor } from '../../platform/database';
import { selectAuthor } from '../access/authors';
import type { ProjectAccess } from '../access/projectAccess';
import {
  matchLiveVersionId,
  matchVisibleDecisions,
} from '../access/rowFilters';
import { users } from '../users/tables';
import { decisions } from './tables';

/** Never null, so that a person's decisions stay together once their account is deleted. */
const DECISION_AUTHOR_ID = sql<string>`coalesce(${selectAuthor(decisions).authorId}, ${decisions.formerAuthorId}, ${decisions.id})`;

/** For a query that excludes undone decisions. */
export const DECISION_COLUMNS = {
  id: decisions.id,
  assetId: decisions.assetId,
  versionId: decisions.versionId,
  authorId: DECISION_AUTHOR_ID,
  shareId: decisions.shareId,
  status: decisions.status,
  state: sql<Decision['state']>`${decisions.state}`,
  createdAt: selectIsoTime(decisions.createdAt),
  updatedAt: selectIsoTime(decisions.updatedAt),
};

function selectIsoTime(column: Column): SQL<string> {
  return sql`${column}`.mapWith(value => new Date(value).toISOString());
}

export function listDecisionRecords(
  executor: Executor,
  access: ProjectAccess,
  ids: string[],
): Promise<Decision[]> {
  return executor
    .select({
      ...selectAuthor(decisions),
      ...DECISION_COLUMNS,
      setAsideByName: users.displayName,
    })
    .from(decisions)
    .leftJoin(users, eq(users.id, decisions.setAsideByUserId))
    .where(
      and(
        matchAnyId(decisions.id, ids),
        matchVisibleDecisions(access),
        ne(decisions.state, 'undone'),
        matchLiveVersionId(decisions.versionId),
      ),
    );
}
