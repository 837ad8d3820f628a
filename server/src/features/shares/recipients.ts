import { and, count, desc, eq, not, sql } from 'drizzle-orm';
import { difference, groupBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import type { Decision } from '../../../../domain/schemas/assets';
import type { ShareRecipient } from '../../../../domain/schemas/shares';
import { matchAnyId, type Executor } from '../../platform/database';
import { selectAuthor } from '../access/authors';
import { comments } from '../comments/tables';
import { DECISION_COLUMNS } from '../decisions/records';
import { decisions } from '../decisions/tables';
import { users } from '../users/tables';
import { loadEngagementTotals, VISIT_AUTHOR_ID } from './engagementTotals';
import { VISITOR_EMAIL } from './mailRecipients';
import type { SharedVersionRow } from './sharedAssets';
import { shareVisits, type ShareRow } from './tables';

// Every browser that opens a public link adds a visit. Guests with no name are omitted first.
export const MAX_LISTED_VISITS = 5000;

type CurrentDecision = Pick<
  Decision,
  'shareId' | 'assetId' | 'authorId' | 'status' | 'state'
>;

/** The standing decisions that each share's visitors made on its `sharedAssets`. */
export async function listCurrentDecisions(
  executor: Executor,
  sharedAssets: SharedVersionRow[],
): Promise<CurrentDecision[]> {
  const rows = await executor
    .select(DECISION_COLUMNS)
    .from(decisions)
    .where(
      and(
        matchAnyId(
          decisions.shareId,
          uniq(sharedAssets.map(row => row.shareId)),
        ),
        eq(decisions.state, 'standing'),
      ),
    );
  const getKey = (row: Pick<Decision, 'shareId' | 'versionId'>): string =>
    `${row.shareId} ${row.versionId}`;
  const sharedKeys = new Set(sharedAssets.map(getKey));
  return rows.filter(row => sharedKeys.has(getKey(row)));
}

async function countCommentsByAuthor(
  executor: Executor,
  shareId: string,
): Promise<Map<string | null, number>> {
  const { authorId } = selectAuthor(comments);
  const rows = await executor
    .select({ authorId, commentCount: count() })
    .from(comments)
    .where(and(eq(comments.shareId, shareId), not(comments.deleted)))
    .groupBy(authorId);
  return new Map(rows.map(row => [row.authorId, row.commentCount]));
}

function describeAbsentInvitee(email: string): ShareRecipient {
  return {
    email,
    authorId: null,
    authorName: null,
    authorIsGuest: false,
    viewedAt: null,
    viewCount: 0,
    commentCount: 0,
    approvedCount: 0,
    rejectedCount: 0,
    playedFraction: null,
    downloadCount: 0,
  };
}

/** Named visitors, then unnamed ones, each by their latest view, then the invitees who have not opened the share. */
export async function listRecipients(
  executor: Executor,
  share: ShareRow,
  sharedAssets: SharedVersionRow[],
  currentDecisions: CurrentDecision[],
): Promise<ShareRecipient[]> {
  const visits = await executor
    .select({
      authorId: VISIT_AUTHOR_ID,
      authorName: sql<
        string | null
      >`coalesce(${users.displayName}, ${shareVisits.guestName})`,
      authorIsGuest: sql<boolean>`${shareVisits.userId} is null`,
      email: VISITOR_EMAIL,
      viewedAt: shareVisits.viewedAt,
      viewCount: shareVisits.viewCount,
    })
    .from(shareVisits)
    .leftJoin(users, eq(users.id, shareVisits.userId))
    .where(eq(shareVisits.shareId, share.id))
    .orderBy(
      sql`${shareVisits.userId} is null and ${shareVisits.guestName} is null`,
      desc(shareVisits.viewedAt),
    )
    .limit(MAX_LISTED_VISITS);
  const commentCounts = await countCommentsByAuthor(executor, share.id);
  const getEngagement = await loadEngagementTotals(
    executor,
    share.id,
    sharedAssets,
  );
  const visitsByAuthor = groupBy(visits, visit => visit.authorId);
  const decisionsByAuthor = groupBy(
    currentDecisions,
    decision => decision.authorId ?? '',
  );

  const visitors = uniqBy(visits, visit => visit.authorId).map(
    (visit): ShareRecipient => {
      const countDecisions = (status: Decision['status']): number =>
        decisionsByAuthor[visit.authorId]?.filter(
          decision => decision.status === status,
        ).length ?? 0;
      return {
        ...visit,
        ...getEngagement(visit.authorId),
        email: share.invitees.find(email => email === visit.email) ?? null,
        viewedAt: visit.viewedAt.toISOString(),
        viewCount: sumBy(
          visitsByAuthor[visit.authorId] ?? [],
          row => row.viewCount,
        ),
        commentCount: commentCounts.get(visit.authorId) ?? 0,
        approvedCount: countDecisions('approved'),
        rejectedCount: countDecisions('rejected'),
      };
    },
  );
  const absentEmails = difference(
    share.invitees,
    visitors.flatMap(visitor => visitor.email ?? []),
  );
  return [...visitors, ...absentEmails.map(describeAbsentInvitee)];
}
