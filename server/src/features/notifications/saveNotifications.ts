import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { compact, difference, intersectionBy, keyBy, omit } from 'es-toolkit';
import type { Executor } from '../../platform/database';
import { scheduleMails } from './mailQueue';
import type {
  DeliveryPlan,
  NotificationSource,
  Recipient,
} from './planDelivery';
import type { Subscriber } from './subscribers';
import { notifications, type NotificationRow } from './tables';

const MAX_STORED_ASSET_IDS = 100;

/** Each user's newest notification that the activity could merge into. */
async function listOpenBatches(
  tx: Executor,
  { projectId }: NotificationSource,
  { batch }: DeliveryPlan,
): Promise<NotificationRow[]> {
  if (!batch) {
    return [];
  }
  return tx
    .selectDistinctOn([notifications.userId])
    .from(notifications)
    .where(
      and(
        eq(notifications.projectId, projectId),
        eq(notifications.batchKey, batch.key),
        gt(notifications.updatedAt, new Date(batch.sinceMs)),
      ),
    )
    .orderBy(notifications.userId, desc(notifications.sequence));
}

async function growBatches(
  tx: Executor,
  batches: NotificationRow[],
  { createdAt }: NotificationSource,
  { content }: DeliveryPlan,
): Promise<void> {
  if (batches.length === 0) {
    return;
  }
  const rows = batches.map(({ id, assetIds, count }) => {
    const addedAssetIds = difference(content.assetIds, assetIds);
    const repeatedCount = content.assetIds.length - addedAssetIds.length;
    return {
      id,
      assetIds: [...assetIds, ...addedAssetIds].slice(0, MAX_STORED_ASSET_IDS),
      count: count + content.count - repeatedCount,
    };
  });
  await tx.execute(sql`
    update notifications set sequence = default, asset_ids = grown."assetIds", count = grown.count,
      read = false, updated_at = ${createdAt.toISOString()}
    from json_to_recordset(${JSON.stringify(rows)}::json) as grown(id uuid, "assetIds" uuid[], count int)
    where notifications.id = grown.id`);
}

async function insertNotifications(
  tx: Executor,
  subscribers: Subscriber[],
  { projectId, authorUserId, authorVisitId, createdAt }: NotificationSource,
  { content, batch }: DeliveryPlan,
): Promise<void> {
  if (subscribers.length === 0) {
    return;
  }
  const rows = await tx
    .insert(notifications)
    .values(
      subscribers.map(subscriber => ({
        ...omit(subscriber, ['email']),
        ...content,
        action:
          subscriber.type === 'mention' ? subscriber.type : content.action,
        assetIds: content.assetIds.slice(0, MAX_STORED_ASSET_IDS),
        batchKey: batch?.key,
        projectId,
        authorUserId,
        authorVisitId,
        createdAt,
        updatedAt: createdAt,
      })),
    )
    // An edited comment is recorded again, for the sake of its new mentions.
    .onConflictDoNothing()
    .returning();
  const getKey = ({ userId, type }: Recipient): string => `${userId} ${type}`;
  await scheduleMails(
    tx,
    intersectionBy(
      rows,
      subscribers.filter(({ email }) => email),
      getKey,
    ),
  );
}

/** Merges the activity into each subscriber's open batch, or gives them a new notification. */
export async function saveNotifications(
  tx: Executor,
  subscribers: Subscriber[],
  source: NotificationSource,
  plan: DeliveryPlan,
): Promise<void> {
  const batchesByUserId = keyBy(
    await listOpenBatches(tx, source, plan),
    batch => batch.userId,
  );
  const findBatch = ({
    userId,
    inApp,
    push,
  }: Subscriber): NotificationRow | undefined => {
    const batch = batchesByUserId[userId];
    return batch?.inApp === inApp && batch.push === push ? batch : undefined;
  };
  await growBatches(tx, compact(subscribers.map(findBatch)), source, plan);
  await insertNotifications(
    tx,
    subscribers.filter(subscriber => !findBatch(subscriber)),
    source,
    plan,
  );
}
