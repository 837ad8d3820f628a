import {
  and,
  desc,
  eq,
  exists,
  isNotNull,
  isNull,
  or,
  type SQL,
} from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';
import type { LiveShareSummary } from '../../../../domain/schemas/members';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { matchLiveOrPausedShares } from '../access/shareState';
import type { Viewer } from '../access/viewer';
import { recordActivities } from '../activity/recordActivity';
import { projects } from '../projects/tables';
import { shares } from '../shares/tables';
import { members } from '../workspaces/tables';
import { announceToAddresses } from '../writing/announcements';

const MAX_SUMMARY_TITLES = 3;

/** The shares that the members who match `memberCondition` created in their workspace. */
function matchMemberShares(
  executor: Executor,
  memberCondition: SQL | undefined,
): SQL {
  const creators = executor
    .select()
    .from(members)
    .innerJoin(projects, eq(projects.workspaceId, members.workspaceId))
    .where(
      and(
        memberCondition,
        eq(members.userId, shares.createdBy),
        eq(projects.id, shares.projectId),
      ),
    );
  return exists(creators);
}

export async function summarizeMemberShares(
  { db, clock }: Services,
  memberCondition: SQL | undefined,
): Promise<LiveShareSummary> {
  const condition = and(
    matchLiveOrPausedShares(clock.now()),
    matchMemberShares(db, memberCondition),
  );
  const newestShares = await db
    .select({ title: shares.title })
    .from(shares)
    .where(condition)
    .orderBy(desc(shares.createdAt))
    .limit(MAX_SUMMARY_TITLES);
  return {
    count: await db.$count(shares, condition),
    titles: newestShares.map(share => share.title),
  };
}

/**
 * Call before the members' rows are deleted. Includes the expired shares, whose date could be
 * extended. Reopening a project will not restore these shares.
 */
export async function revokeMemberShares(
  tx: Executor,
  actor: Viewer,
  memberCondition: SQL | undefined,
  now: Date,
): Promise<void> {
  const revokedShares = await tx
    .update(shares)
    .set({ revokedAt: now, revokedWith: null })
    .where(
      and(
        or(isNull(shares.revokedAt), isNotNull(shares.revokedWith)),
        matchMemberShares(tx, memberCondition),
      ),
    )
    .returning();
  await announceToAddresses(
    tx,
    uniq(revokedShares.flatMap(share => share.invitees)),
  );
  await recordActivities(
    { tx, now },
    actor,
    Object.entries(groupBy(revokedShares, share => share.projectId)).map(
      ([projectId, rows]) => ({
        projectId,
        activity: {
          type: 'share_state',
          change: 'revoked',
          shareIds: rows.map(({ id }) => id),
        },
      }),
    ),
  );
}
