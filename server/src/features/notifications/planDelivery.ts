import { and, eq, max, not, or, sql } from 'drizzle-orm';
import { compact, uniqBy } from 'es-toolkit';
import type {
  NotificationAction,
  NotificationType,
} from '../../../../domain/schemas/notifications';
import { definePreparedQuery, type Executor } from '../../platform/database';
import type { Membership } from '../access/projectAccess';
import type { Activity, ActivityOf, ReviewSubject } from '../activity/events';
import type { ActivityRow } from '../activity/tables';
import { comments, type CommentRow } from '../comments/tables';
import { shares } from '../shares/tables';
import { uploads } from '../uploads/tables';
import { planSettlement } from './settlements';
import { resolveSittingId } from './sittings';
import type { NotificationRow } from './tables';
import { matchShareReader } from './visibility';

const MINUTE_MS = 60_000;
const UPLOAD_BATCH_GAP_MS = 5 * MINUTE_MS;
const BULK_EDIT_GAP_MS = MINUTE_MS;
const SHARE_VIEW_GAP_MS = 60 * MINUTE_MS;

export type Recipient = Pick<
  NotificationRow,
  'userId' | 'type' | 'requiredPermission'
>;

/** Who may be told of one activity, before their preferences apply. */
export interface DeliveryPlan {
  recipients: Recipient[];
  content: Pick<NotificationRow, 'action' | 'assetIds' | 'count'> &
    Partial<
      Pick<
        NotificationRow,
        | 'commentId'
        | 'sittingId'
        | 'approvalRequestId'
        | 'shareId'
        | 'versionId'
        | 'versionNumber'
        | 'undoId'
      >
    >;
  /** The activity merges into a notification with this key that grew after `sinceMs`. */
  batch?: { key: string; sinceMs: number };
  /** Set when the activity is an edit of this comment's mentions. */
  editedComment?: CommentRow;
  /** For what the server sends in the author's name. */
  includesAuthor?: boolean;
}

/** Who caused a notification, where and when. */
export type NotificationSource = Omit<ActivityRow, 'sequence' | 'activity'>;

interface PlanContext extends ActivityRow {
  tx: Executor;
  memberships: Membership[];
}

function listMemberRecipients(
  { memberships }: PlanContext,
  type: NotificationType,
  requiredPermission: NonNullable<Recipient['requiredPermission']>,
): Recipient[] {
  return memberships
    .filter(({ permissions }) => permissions.includes(requiredPermission))
    .map(({ userId }) => ({ userId, type, requiredPermission }));
}

/** The signed-in visitors who wrote in a share's thread. */
async function listVisitorRecipients(
  { tx, createdAt }: PlanContext,
  { parentId, shareId }: CommentRow,
): Promise<Recipient[]> {
  if (!parentId || !shareId) {
    return [];
  }
  const authors = await tx
    .selectDistinct({ userId: comments.authorUserId })
    .from(comments)
    .where(
      and(
        or(eq(comments.id, parentId), eq(comments.parentId, parentId)),
        matchShareReader(comments.authorUserId, createdAt),
      ),
    );
  return authors.flatMap(({ userId }) =>
    userId ? { userId, type: 'comment', requiredPermission: null } : [],
  );
}

const getCommentQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(comments)
    .where(
      and(eq(comments.id, sql.placeholder('commentId')), not(comments.deleted)),
    )
    .prepare('find_notified_comment'),
);

async function planComment(
  context: PlanContext,
  { commentId }: ActivityOf<'comment'>,
): Promise<DeliveryPlan | null> {
  const [comment] = await getCommentQuery(context.tx).execute({ commentId });
  if (!comment) {
    return null;
  }
  const members = listMemberRecipients(
    context,
    'comment',
    comment.audience === 'project' ? 'view' : 'viewTeamThreads',
  );
  const visitors = await listVisitorRecipients(context, comment);
  const readers = uniqBy([...members, ...visitors], ({ userId }) => userId).map(
    (reader): Recipient =>
      comment.mentionedUserIds.includes(reader.userId)
        ? { ...reader, type: 'mention' }
        : reader,
  );
  const isEdit =
    comment.editedAt !== null && context.createdAt > comment.createdAt;
  return {
    recipients: readers.filter(({ type }) => type === 'mention' || !isEdit),
    content: {
      action: comment.parentId ? 'reply' : 'comment',
      assetIds: [comment.assetId],
      count: 1,
      commentId,
      sittingId: await resolveSittingId(context.tx, comment),
      shareId: comment.shareId,
    },
    editedComment: isEdit ? comment : undefined,
  };
}

/** The gap is measured to the upload's start, so slow transfers of one queue stay one batch. */
async function planUpload(
  context: PlanContext,
  { assetId, versionNumber, shareId }: ActivityOf<'upload'>,
): Promise<DeliveryPlan> {
  const [upload] = await context.tx
    .select({ startedAt: max(uploads.createdAt) })
    .from(uploads)
    .where(eq(uploads.assetId, assetId));
  const startedAt = upload?.startedAt ?? context.createdAt;
  const action = versionNumber > 1 ? 'version' : 'upload';
  return {
    recipients: listMemberRecipients(
      context,
      'upload',
      shareId ? 'viewTeamThreads' : 'view',
    ),
    content: { action, assetIds: [assetId], count: 1 },
    batch: {
      key: compact([
        action,
        context.authorUserId ?? context.authorVisitId,
        shareId,
      ]).join(' '),
      sinceMs: startedAt.getTime() - UPLOAD_BATCH_GAP_MS,
    },
  };
}

/** The app splits a large selection into several requests, which merge again here. */
function planReview(
  context: PlanContext,
  { assetIds, versionId, versionNumber, shareId }: ReviewSubject,
  action: NotificationAction,
  undoId?: string,
): DeliveryPlan {
  const { authorUserId, authorVisitId, createdAt } = context;
  const batch = {
    key: compact([
      action,
      authorUserId ?? authorVisitId,
      versionId ? 'older' : 'newest',
      shareId,
      undoId,
    ]).join(' '),
    sinceMs: createdAt.getTime() - BULK_EDIT_GAP_MS,
  };
  return {
    recipients: listMemberRecipients(
      context,
      'status',
      shareId ? 'viewTeamThreads' : 'view',
    ),
    content: {
      action,
      assetIds,
      count: assetIds.length,
      versionId,
      versionNumber,
      undoId,
    },
    batch: assetIds.length > 1 ? batch : undefined,
  };
}

async function planShareView(
  context: PlanContext,
  { shareId }: ActivityOf<'share_view'>,
): Promise<DeliveryPlan> {
  const [share] = await context.tx
    .select()
    .from(shares)
    .where(eq(shares.id, shareId));
  return {
    recipients: listMemberRecipients(
      context,
      'share_view',
      'manageShares',
    ).filter(({ userId }) => userId === share?.createdBy),
    content: { action: 'share_view', assetIds: [], count: 1, shareId },
    batch: {
      key: `${shareId} ${context.authorUserId ?? 'guest'}`,
      sinceMs: context.createdAt.getTime() - SHARE_VIEW_GAP_MS,
    },
  };
}

/** Resolves to null when the activity's subject has been deleted meanwhile. */
export async function planDelivery(
  context: PlanContext,
  activity: Exclude<Activity, { type: 'undo' | 'version_move' }>,
): Promise<DeliveryPlan | null> {
  switch (activity.type) {
    case 'comment':
      return planComment(context, activity);
    case 'access':
    case 'copy':
    case 'download':
    case 'project':
    case 'share':
    case 'share_state':
    case 'trash':
      return null;
    case 'upload':
      return planUpload(context, activity);
    case 'status':
      return planReview(context, activity, activity.status, activity.undoId);
    case 'withdrawal':
      return planReview(context, activity, activity.state);
    case 'approval_settled':
      return planSettlement(
        context.tx,
        activity,
        listMemberRecipients(context, 'approval_result', 'viewTeamThreads'),
      );
    // The write itself tells the approvers.
    case 'approval_request':
      return null;
    case 'share_view':
      return planShareView(context, activity);
  }
}
