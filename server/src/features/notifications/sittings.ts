import {
  and,
  count,
  desc,
  eq,
  gt,
  notExists,
  sql,
  type SQL,
} from 'drizzle-orm';
import {
  definePreparedQuery,
  matchAnyId,
  UNNAMED_STATEMENT,
  type Executor,
} from '../../platform/database';
import { selectAuthor } from '../access/authors';
import { comments, type CommentRow } from '../comments/tables';
import { notifications } from './tables';

// A sitting is one author's comments on one version, with no long pause between them. Each comment
// keeps its own notification, for mail, push and access checks, and the Inbox shows the latest.

const MAX_PAUSE_MS = 30 * 60_000;

const IS_COMMENT_LIVE = sql<boolean>`coalesce(not ${comments.deleted}
  and (${comments.text} <> '' or ${comments.attachments} <> '[]' or ${comments.annotationKey} is not null), false)`;

const getLatestSittingQuery = definePreparedQuery(executor =>
  executor
    .select({ sittingId: notifications.sittingId })
    .from(notifications)
    .innerJoin(comments, eq(comments.id, notifications.commentId))
    .where(
      and(
        eq(notifications.projectId, sql.placeholder('projectId')),
        gt(notifications.updatedAt, sql.placeholder('since')),
        eq(comments.versionId, sql.placeholder('versionId')),
        eq(selectAuthor(comments).authorId, sql.placeholder('authorId')),
      ),
    )
    .orderBy(desc(notifications.updatedAt))
    .limit(1)
    .prepare(UNNAMED_STATEMENT),
);

/** The sitting that `comment` continues, or else its own id. */
export async function resolveSittingId(
  tx: Executor,
  comment: CommentRow,
): Promise<string> {
  const since = new Date(comment.createdAt.getTime() - MAX_PAUSE_MS);
  const [previous] = await getLatestSittingQuery(tx).execute({
    projectId: comment.projectId,
    versionId: comment.versionId,
    authorId: comment.authorUserId ?? comment.authorVisitId,
    since,
  });
  return previous?.sittingId ?? comment.id;
}

/** The comments that `isListed` admits, apart from mentions, which keep their own items. */
function selectSittingMembers(executor: Executor, isListed: SQL | undefined) {
  return executor
    .select({
      id: notifications.id,
      sittingId: notifications.sittingId,
      sequence: notifications.sequence,
      isLive: IS_COMMENT_LIVE.as('is_member_live'),
    })
    .from(notifications)
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .where(and(isListed, eq(notifications.type, 'comment')))
    .as('member');
}

/** Of the notifications that `isListed` admits, the Inbox's items. The query must join `comments`. */
export function matchInboxItems(
  executor: Executor,
  isListed: SQL | undefined,
): SQL | undefined {
  const member = selectSittingMembers(executor, isListed);
  const laterMembers = executor
    .select({ id: member.id })
    .from(member)
    .where(
      and(
        eq(notifications.type, 'comment'),
        eq(member.sittingId, notifications.sittingId),
        sql`(${member.isLive}, ${member.sequence}) > (${IS_COMMENT_LIVE}, ${notifications.sequence})`,
      ),
    );
  return and(isListed, notExists(laterMembers));
}

/** By the id of each of `itemIds` that stands for a sitting, its comments that are not deleted. */
export async function countSittingComments(
  executor: Executor,
  isListed: SQL | undefined,
  itemIds: string[],
): Promise<Map<string, number>> {
  const member = selectSittingMembers(executor, isListed);
  const rows = await executor
    .select({ id: notifications.id, commentCount: count() })
    .from(notifications)
    .innerJoin(member, eq(member.sittingId, notifications.sittingId))
    .where(
      and(
        matchAnyId(notifications.id, itemIds),
        eq(notifications.type, 'comment'),
        eq(member.isLive, true),
      ),
    )
    .groupBy(notifications.id);
  return new Map(rows.map(({ id, commentCount }) => [id, commentCount]));
}

/** The item `itemId`, and the earlier comments of the sitting that it stands for. */
export function matchItemNotifications(itemId: string): SQL {
  return sql`exists (
    select from notifications as item
    where item.id = ${itemId} and (
      item.id = ${notifications.id} or (
        item.type = 'comment' and ${notifications.type} = 'comment'
        and item.sitting_id = ${notifications.sittingId} and item.sequence > ${notifications.sequence})))`;
}
