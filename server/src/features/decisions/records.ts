import { and, not, sql, type SQL } from 'drizzle-orm';
import type { Decision } from '../../../../domain/schemas/assets';
import type { Executor } from '../../platform/database';
import { selectAuthor } from '../access/authors';
import type { ProjectAccess } from '../access/projectAccess';
import {
  matchLiveVersionId,
  matchVisibleDecisions,
} from '../access/rowFilters';
import { decisions } from './tables';

/** Never null, so that only each person's latest decision counts, also once their account is deleted. */
export const DECISION_AUTHOR_ID = sql<string>`coalesce(${selectAuthor(decisions).authorId}, ${decisions.formerAuthorId}, ${decisions.id})`;

export async function listDecisionRecords(
  executor: Executor,
  access: ProjectAccess,
  condition: SQL,
): Promise<Decision[]> {
  const rows = await executor
    .select({
      id: decisions.id,
      assetId: decisions.assetId,
      versionId: decisions.versionId,
      shareId: decisions.shareId,
      status: decisions.status,
      createdAt: decisions.createdAt,
      ...selectAuthor(decisions),
      authorId: DECISION_AUTHOR_ID,
    })
    .from(decisions)
    .where(
      and(
        condition,
        matchVisibleDecisions(access),
        not(decisions.withdrawn),
        matchLiveVersionId(decisions.versionId),
      ),
    );
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
