import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { hasContent } from '../../../../domain/commentRules';
import {
  asksForDecision,
  type Notification,
} from '../../../../domain/schemas/notifications';
import { truncateCharacters } from '../../../../domain/text';
import { resolveVerdict } from '../../../../domain/verdict';
import type { Executor } from '../../platform/database';
import { selectAuthor } from '../access/authors';
import { selectSharedTitle } from '../access/shareCoverage';
import { approvalRequests } from '../approvals/tables';
import {
  assets,
  VERSION_THUMB_KEY,
  versions,
  VERSION_TITLE,
} from '../assets/tables';
import { comments } from '../comments/tables';
import {
  loadReviewResolver,
  selectReview,
  type StoredReview,
} from '../decisions/selectReview';
import { media } from '../media/tables';
import { projects } from '../projects/tables';
import { shares } from '../shares/tables';
import { notifications } from './tables';

const MAX_EXCERPT_LENGTH = 500;

// Names and text are joined on each read, so a rename, an edit or a deletion shows at once.
function selectRows(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
) {
  const selectAssetIds = (filter: SQL): SQL => sql`
    select listed.id from assets as listed
    where listed.id = any(${notifications.assetIds}) and ${filter}
    order by listed.deleted, array_position(${notifications.assetIds}, listed.id)`;
  // Limits first, so that the joins run for one page whatever the plan.
  const pageIds = executor
    .select({ id: notifications.id })
    .from(notifications)
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .where(condition)
    .orderBy(desc(notifications.sequence))
    .limit(limit);
  return executor
    .select({
      row: notifications,
      author: selectAuthor(notifications),
      projectName: projects.name,
      liveAssetIds: sql<
        string[]
      >`array(${selectAssetIds(sql`not listed.deleted`)})::text[]`,
      assetName: assets.name,
      versionTitle: VERSION_TITLE,
      sharedTitle: selectSharedTitle(notifications.shareId, versions.id),
      newestVersionId: assets.versionId,
      // A purged version has no row.
      isVersionDeleted: sql<boolean>`${versions.id} is null or ${versions.deletedAt} is not null`,
      review: selectReview(notifications.versionId),
      kind: media.kind,
      thumbKey: VERSION_THUMB_KEY,
      comment: {
        text: comments.text,
        attachments: comments.attachments,
        annotationKey: comments.annotationKey,
        timecodeMs: comments.timecodeMs,
        page: comments.page,
        deleted: comments.deleted,
      },
      share: { title: shares.title, token: shares.token },
      request: approvalRequests,
    })
    .from(notifications)
    .innerJoin(projects, eq(projects.id, notifications.projectId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .leftJoin(
      approvalRequests,
      eq(approvalRequests.id, notifications.approvalRequestId),
    )
    .leftJoin(shares, eq(shares.id, notifications.shareId))
    .leftJoin(
      assets,
      eq(assets.id, sql`(${selectAssetIds(sql`true`)} limit 1)`),
    )
    .leftJoin(
      versions,
      eq(
        versions.id,
        sql`coalesce(${comments.versionId}, ${notifications.versionId}, ${assets.versionId})`,
      ),
    )
    .leftJoin(media, eq(media.id, versions.mediaId))
    .where(sql`${notifications.id} = any(array${pageIds})`)
    .orderBy(desc(notifications.sequence));
}

type JoinedRow = Awaited<ReturnType<typeof selectRows>>[number];

function findDeletedTarget({
  row,
  liveAssetIds,
  isVersionDeleted,
  comment,
}: JoinedRow): Notification['deletedTarget'] {
  if (row.assetIds.length > 0 && liveAssetIds.length === 0) {
    return 'asset';
  }
  if (row.versionId && row.count === 1 && isVersionDeleted) {
    return 'version';
  }
  const isCommentLive =
    comment && hasContent(comment) && !comment.deleted && !isVersionDeleted;
  return row.commentId && !isCommentLive ? 'comment' : null;
}

function findOlderVersion({
  row: { versionId, versionNumber },
  newestVersionId,
}: JoinedRow): Notification['olderVersion'] {
  return versionId && versionNumber && versionId !== newestVersionId
    ? { versionId, versionNumber }
    : null;
}

function findVerdict(
  {
    row: { type, versionId, count },
    liveAssetIds,
    isVersionDeleted,
  }: JoinedRow,
  review: StoredReview,
): Notification['verdict'] {
  const isLive = liveAssetIds.length > 0 && !isVersionDeleted;
  const isDecision = type === 'status' || type === 'approval_result';
  return isDecision && versionId && count === 1 && isLive
    ? resolveVerdict(review)
    : null;
}

function toExcerpt(text: string): string {
  const excerpt = truncateCharacters(text, MAX_EXCERPT_LENGTH);
  return excerpt === text ? text : `${excerpt}…`;
}

function toNotificationRecord(
  joinedRow: JoinedRow,
  review: StoredReview,
): Notification {
  const { row, author, projectName, liveAssetIds, kind, thumbKey, share } =
    joinedRow;
  const deletedTarget = findDeletedTarget(joinedRow);
  const comment = deletedTarget ? null : joinedRow.comment;
  const visitedShare = row.requiredPermission === null ? share : null;
  // An upload reads "a new version of" its asset.
  const projectTitle =
    row.type === 'upload' ? joinedRow.assetName : joinedRow.versionTitle;
  const assetName = visitedShare ? joinedRow.sharedTitle : projectTitle;
  const { request } = joinedRow;
  const text = asksForDecision(row.action) ? request?.message : comment?.text;
  return {
    ...author,
    id: row.id,
    sequence: row.sequence,
    userId: row.userId,
    type: row.type,
    action: row.action,
    read: row.read,
    projectId: row.projectId,
    projectName: visitedShare?.title ?? projectName,
    count: row.count,
    assetId: liveAssetIds[0] ?? null,
    assetIds: liveAssetIds,
    targetName: row.type === 'share_view' ? (share?.title ?? null) : assetName,
    olderVersion: findOlderVersion(joinedRow),
    verdict: findVerdict(joinedRow, review),
    kind,
    // A session's media grant does not cover a share's media.
    thumbKey:
      deletedTarget || joinedRow.isVersionDeleted || visitedShare
        ? null
        : thumbKey,
    deletedTarget,
    commentId: row.commentId,
    approvalRequest: request
      ? {
          id: request.id,
          dueAt: request.dueAt?.toISOString() ?? null,
          timeZone: request.timeZone,
        }
      : undefined,
    excerpt: text ? toExcerpt(text) : null,
    timecodeMs: comment?.timecodeMs ?? null,
    page: comment?.page ?? undefined,
    shareId: row.shareId,
    shareToken: visitedShare?.token ?? null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** Newest first. `condition` must include `matchVisibleNotifications`. */
export async function listNotificationRecords(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<Notification[]> {
  const rows = await selectRows(executor, condition, limit);
  const resolveReview = await loadReviewResolver(
    executor,
    rows.map(row => row.review),
  );
  return rows.map(row => toNotificationRecord(row, resolveReview(row.review)));
}
