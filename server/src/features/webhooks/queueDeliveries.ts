import { and, eq, max } from 'drizzle-orm';
import { isDecisionStatus } from '../../../../domain/permissions';
import type { Executor } from '../../platform/database';
import type { ActivityOf } from '../activity/events';
import type { ActivityRow } from '../activity/tables';
import { approvalVersions } from '../approvals/tables';
import { versions } from '../assets/tables';
import { comments } from '../comments/tables';
import { getReleaseTime } from '../notifications/undoableEdits';
import { listProjectWebhooks } from './records';
import { scheduleSending } from './sendDeliveries';
import { webhookDeliveries, type WebhookEvent } from './tables';

type PlannedEvent = WebhookEvent & { awaitedMediaId?: string };
type PlannedDelivery = Omit<typeof webhookDeliveries.$inferInsert, 'webhookId'>;

async function planUploadEvents(
  tx: Executor,
  { assetId, versionNumber }: ActivityOf<'upload'>,
): Promise<PlannedEvent[]> {
  const rows = await tx
    .select({ id: versions.id, mediaId: versions.mediaId })
    .from(versions)
    .where(
      and(eq(versions.assetId, assetId), eq(versions.number, versionNumber)),
    );
  return rows.flatMap(({ id, mediaId }): PlannedEvent[] => [
    {
      type: versionNumber > 1 ? 'version.created' : 'asset.created',
      versionIds: [id],
    },
    { type: 'upload.processed', versionIds: [id], awaitedMediaId: mediaId },
  ]);
}

async function planCommentEvents(
  tx: Executor,
  { commentId }: ActivityOf<'comment'>,
): Promise<PlannedEvent[]> {
  const rows = await tx
    .select({ versionId: comments.versionId })
    .from(comments)
    .where(eq(comments.id, commentId));
  const versionIds = rows.map(row => row.versionId);
  return [{ type: 'comment.created', versionIds, commentId }];
}

async function planSettlementEvents(
  tx: Executor,
  {
    requestId: id,
    state,
    undoId,
    undoneEditAt,
  }: ActivityOf<'approval_settled'>,
  createdAt: Date,
): Promise<PlannedEvent[]> {
  // The undone edit was never sent, so the receiver still has this result.
  if (undoneEditAt && createdAt < getReleaseTime(new Date(undoneEditAt))) {
    return [];
  }
  const rows = await tx
    .select({ versionId: approvalVersions.versionId })
    .from(approvalVersions)
    .where(eq(approvalVersions.requestId, id));
  const versionIds = rows.map(row => row.versionId);
  return [
    { type: 'approval.settled', versionIds, request: { id, state }, undoId },
  ];
}

async function planEvents(
  tx: Executor,
  { activity, createdAt }: ActivityRow,
): Promise<PlannedEvent[]> {
  switch (activity.type) {
    case 'upload':
      return planUploadEvents(tx, activity);
    case 'comment':
      return activity.isEdit ? [] : planCommentEvents(tx, activity);
    case 'approval_settled':
      return planSettlementEvents(tx, activity, createdAt);
    case 'status': {
      const { status, versionIds = [], undoId } = activity;
      return isDecisionStatus(status)
        ? [
            {
              type: 'decision.created',
              versionIds,
              decision: { status },
              undoId,
            },
          ]
        : [];
    }
    case 'withdrawal': {
      const { state: status, versionIds = [] } = activity;
      return [{ type: 'decision.withdrawn', versionIds, decision: { status } }];
    }
    default:
      return [];
  }
}

async function findLatestReleaseMs(
  tx: Executor,
  projectId: string,
): Promise<number> {
  const [latest] = await tx
    .select({ dueAt: max(webhookDeliveries.dueAt) })
    .from(webhookDeliveries)
    .where(
      and(
        eq(webhookDeliveries.projectId, projectId),
        eq(webhookDeliveries.state, 'pending'),
        eq(webhookDeliveries.attemptCount, 0),
      ),
    );
  return latest?.dueAt?.getTime() ?? 0;
}

/** An undoable decision waits until Undo has expired, and later decisions do not overtake it. */
async function planDeliveries(
  tx: Executor,
  projectId: string,
  rows: ActivityRow[],
): Promise<PlannedDelivery[]> {
  const deliveries: PlannedDelivery[] = [];
  let releaseMs = await findLatestReleaseMs(tx, projectId);
  for (const row of rows) {
    const { authorUserId, authorVisitId, createdAt } = row;
    const events = await planEvents(tx, row);
    for (const { awaitedMediaId, ...event } of events) {
      const earliestAt = event.undoId ? getReleaseTime(createdAt) : createdAt;
      releaseMs = Math.max(releaseMs, earliestAt.getTime());
      deliveries.push({
        event,
        awaitedMediaId,
        projectId,
        authorUserId,
        authorVisitId,
        dueAt:
          event.decision || event.request ? new Date(releaseMs) : createdAt,
        createdAt,
      });
    }
  }
  return deliveries;
}

/** The activity consumer that queues a delivery for each event and subscribed webhook. */
export async function queueWebhookDeliveries(
  tx: Executor,
  projectId: string,
  rows: ActivityRow[],
): Promise<void> {
  const subscribers = await listProjectWebhooks(tx, projectId);
  if (subscribers.length === 0) {
    return;
  }
  const plannedDeliveries = await planDeliveries(tx, projectId, rows);
  for (const { id: webhookId, events, createdAt } of subscribers) {
    const deliveries = plannedDeliveries
      .filter(({ event }) => events.some(type => type === event.type))
      .filter(delivery => delivery.createdAt >= createdAt)
      .map(delivery => ({ ...delivery, webhookId }));
    if (deliveries.length > 0) {
      await tx.insert(webhookDeliveries).values(deliveries);
      await scheduleSending(tx, webhookId);
    }
  }
}
