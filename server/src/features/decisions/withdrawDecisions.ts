import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { Decision } from '../../../../domain/schemas/assets';
import { matchAnyId } from '../../platform/database';
import type { AuthorizedWrite } from '../writing/writeProject';
import { decisions, type DecisionRow } from './tables';

/** The viewer's latest decision of `status` on each target. */
export function listOwnLatestDecisions(
  { tx, access }: AuthorizedWrite,
  targets: Pick<Decision, 'versionId'>[],
  status: Decision['status'],
): Promise<DecisionRow[]> {
  const versionIds = targets.map(target => target.versionId);
  return tx
    .selectDistinctOn([decisions.versionId])
    .from(decisions)
    .where(
      and(
        matchAnyId(decisions.versionId, versionIds),
        sql`${decisions.authorUserId} = ${access.viewer.userId}`,
        eq(decisions.status, status),
        not(decisions.withdrawn),
      ),
    )
    .orderBy(decisions.versionId, desc(decisions.revision));
}

export async function withdrawDecisions(
  { tx, revision }: AuthorizedWrite,
  rows: DecisionRow[],
): Promise<void> {
  const ids = rows.map(row => row.id);
  await tx
    .update(decisions)
    .set({ withdrawn: true, revision })
    .where(matchAnyId(decisions.id, ids));
}
