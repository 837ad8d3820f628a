import { and, arrayContained, desc, eq, sql } from 'drizzle-orm';
import { NOTIFICATION_CHANNELS } from '../../../../domain/schemas/notifications';
import type { Executor } from '../../platform/database';
import type { ActivityOf } from '../activity/events';
import { approvalRequests } from '../approvals/tables';
import { loadRequests } from '../decisions/storedRequests';
import type {
  DeliveryPlan,
  NotificationSource,
  Recipient,
} from './planDelivery';
import type { Subscriber } from './subscribers';
import { supersedeNotifications } from './supersedeNotifications';
import { notifications } from './tables';

/** Tells the request's followers among `team`, but not the same result twice running, as after an Undo. */
export async function planSettlement(
  tx: Executor,
  { requestId, state, undoId }: ActivityOf<'approval_settled'>,
  team: Recipient[],
): Promise<DeliveryPlan | null> {
  const action = state === 'approved' ? 'signed_off' : 'rejected';
  const [request] = await loadRequests(tx, eq(approvalRequests.id, requestId));
  const [previous] = await tx
    .select({ action: notifications.action })
    .from(notifications)
    .where(
      and(
        eq(notifications.approvalRequestId, requestId),
        eq(notifications.type, 'approval_result'),
      ),
    )
    .orderBy(desc(notifications.sequence))
    .limit(1);
  if (request?.state !== state || previous?.action === action) {
    return null;
  }
  const versions = request.versions.filter(
    ({ verdict }) => state === 'approved' || verdict === 'rejected',
  );
  const onlyVersion = versions.length === 1 ? versions[0] : undefined;
  const followerIds = request.nextRequestId ? [] : request.followerIds;
  return {
    recipients: team.filter(({ userId }) => followerIds.includes(userId)),
    content: {
      action,
      approvalRequestId: requestId,
      assetIds: versions.map(({ assetId }) => assetId),
      count: versions.length,
      versionId: onlyVersion?.versionId,
      versionNumber: onlyVersion?.versionNumber,
      undoId,
    },
  };
}

/** Takes the deciding Status change off each channel by which the result arrives, so that it is told once. */
export async function supersedeStatusNotifications(
  tx: Executor,
  { projectId, authorUserId, authorVisitId, createdAt }: NotificationSource,
  assetIds: string[],
  subscribers: Subscriber[],
): Promise<void> {
  const isDecidingChange = and(
    eq(notifications.projectId, projectId),
    eq(notifications.type, 'status'),
    eq(notifications.updatedAt, createdAt),
    sql`coalesce(${notifications.authorUserId}, ${notifications.authorVisitId}) = ${authorUserId ?? authorVisitId}`,
    arrayContained(notifications.assetIds, assetIds),
  );
  await supersedeNotifications(
    tx,
    isDecidingChange,
    subscribers,
    NOTIFICATION_CHANNELS,
  );
}
