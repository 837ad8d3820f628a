import { and, desc, eq, inArray, not, sql } from 'drizzle-orm';
import type { Decision } from '../../../../domain/schemas/assets';
import { matchAnyId } from '../../platform/database';
import type { AuthorizedWrite } from '../sync/writeProject';
import { decisions } from './tables';

/** Withdraws the viewer's latest decision of `status` on each target. */
export async function withdrawDecisions(
  { tx, revision, access }: AuthorizedWrite,
  targets: Pick<Decision, 'versionId'>[],
  status: Decision['status'],
): Promise<void> {
  const versionIds = targets.map(target => target.versionId);
  const latestIds = tx
    .selectDistinctOn([decisions.versionId], { id: decisions.id })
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
  await tx
    .update(decisions)
    .set({ withdrawn: true, revision })
    .where(inArray(decisions.id, latestIds));
}
