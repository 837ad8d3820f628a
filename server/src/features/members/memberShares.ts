import { and, desc, eq, exists, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { LiveShareSummary } from '../../../../domain/schemas/members';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { matchLiveShares } from '../access/shareState';
import { projects } from '../projects/tables';
import { shares } from '../shares/tables';
import { members } from '../workspaces/tables';
import { announceToAddresses } from '../writing/announcements';

const MAX_SUMMARY_TITLES = 3;

/** The live shares that the members who match `memberCondition` created in their workspace. */
function matchMemberShares(
  executor: Executor,
  memberCondition: SQL | undefined,
  now: Date,
): SQL | undefined {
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
  return and(matchLiveShares(now), exists(creators));
}

export async function summarizeMemberShares(
  { db, clock }: Services,
  memberCondition: SQL | undefined,
): Promise<LiveShareSummary> {
  const condition = matchMemberShares(db, memberCondition, clock.now());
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

/** Call before the members' rows are deleted. */
export async function revokeMemberShares(
  tx: Executor,
  memberCondition: SQL,
  now: Date,
): Promise<void> {
  const revokedShares = await tx
    .update(shares)
    .set({ revokedAt: now })
    .where(matchMemberShares(tx, memberCondition, now))
    .returning({ invitees: shares.invitees });
  await announceToAddresses(
    tx,
    uniq(revokedShares.flatMap(share => share.invitees)),
  );
}
